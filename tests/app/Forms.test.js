import { act, fireEvent, screen } from '@testing-library/react-native';

import { services } from '../../includes/services/Services';
import { savePlace } from '../../includes/store/PlaceActions';
import { currentData } from '../../includes/store/Store';
import { fillCommute, launch, openDetail, pass, pickAddress, press, type } from '../support/App';
import { addCommute, startCore } from '../support/Core';
import { at, OFFICE } from '../support/Examples';

const commutes = () => Object.values(currentData().commutes);

async function openNewCommute(options) {
    const world = await startCore(options);

    await launch();
    await press('Add first commute');

    return world;
}

async function flip(name, value) {
    fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
    await pass();
}

test('bad input is named at its field, and the form keeps what was typed', async () => {
    const world = await openNewCommute();
    const geocode = jest.spyOn(services.routing, 'geocode');

    await type('Name', 'x'.repeat(41));
    await type('From', 'y'.repeat(301));
    await type('To', 'nowhere street');
    await type('Arrival time', '25:00');

    for (const day of [ 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday' ]) { await press(day, 'checkbox'); }

    await press('Save');

    [ /name can have 40/, /address can have 300/, 'Address not found', /isn't a time of day/, 'Choose at least one day.' ]
        .forEach(message => expect(screen.getByText(message)).toBeOnTheScreen());
    expect(screen.getByLabelText('Arrival time')).toHaveDisplayValue('25:00');
    expect(geocode.mock.calls).toEqual([ [ 'nowhere street' ] ]);

    act(() => world.setOnline(false));
    await type('To', '1 Market Street');
    expect(screen.getByText(/^Couldn't search/)).toBeOnTheScreen();
    expect(commutes()).toEqual([]);
});

test('the same address at both ends is refused', async () => {
    await openNewCommute();
    await fillCommute();
    await press('Change: To');
    await pickAddress('To', ' 12  alder ROAD ');
    await press('Save');

    expect(screen.getByText('The destination is the same as the starting point.')).toBeOnTheScreen();
});

test('typed input is tidied, and a double tap on Save stores one commute', async () => {
    await openNewCommute({ isPro: true });
    await fillCommute({ name: `  ${'🚲'.repeat(40)}\n`, arrival: ' 5.30 pm' });
    fireEvent.press(screen.getByText('Save'));
    await press('Save');

    expect(commutes()).toEqual([ expect.objectContaining({ name: '🚲'.repeat(40), arrivalTime: '17:30', source: 'manual' }) ]);
});

test('leaving a changed form asks first', async () => {
    await openNewCommute();
    await type('Name', 'Work');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Work');

    await press('Back');
    await press('Discard');
    expect(screen.getByText('No commutes yet')).toBeOnTheScreen();
});

test('with no travel-time service the user\'s own minutes are asked for, and belong to one mode', async () => {
    await openNewCommute({ hasTravelTimes: false });
    await fillCommute();
    await type('Your travel minutes', '34');
    await press(/Bike/, 'radio');
    await press('Save');
    expect(screen.getByText(/Enter whole minutes/)).toBeOnTheScreen();

    await type('Your travel minutes', '25');
    await press('Save');
    await pass(45 * 60000);
    expect(screen.getByTestId('leave-by')).toHaveTextContent('08:25');
    expect(screen.getByTestId('freshness')).toHaveTextContent(/Your time · no traffic$/);
});

test('location is asked for only when chosen, and turning it off asks for an origin', async () => {
    await openNewCommute();

    const request = jest.spyOn(services.location, 'requestPermission');

    await fillCommute();
    expect(request).not.toHaveBeenCalled();

    await press('Change: From');
    await type('From', '');
    await press('Current location');
    await press('Save');
    expect(screen.getByTestId('leave-by')).toHaveTextContent('08:16');

    await press('Settings');
    await flip('Use location', false);
    await press('Back');
    expect(screen.getByText('Choose a starting point')).toBeOnTheScreen();
});

test('the alert switch is locked for free, and with Pro shows what blocks it', async () => {
    const world = await openNewCommute({ alertObstacle: 'blocked' });

    await fillCommute();
    await press(/Leave-by alert/);
    await press('Buy');
    await press('Done');
    await flip('Leave-by alert', true);
    await pass();
    expect(screen.getByText(/Notifications are blocked/)).toBeOnTheScreen();

    await press('Save');
    await pass(1000);
    expect([ ...world.pendingAlerts.values() ][0].fireAt).toBe(at('08:06'));
});

test('an unreachable store shows an error and changes nothing', async () => {
    await openNewCommute({ isStoreDown: true, ownsPro: true });
    await press(/Leave-by alert/);
    await press('Restore');

    expect(screen.getByText(/Couldn't reach the store/)).toBeOnTheScreen();
    expect(currentData().settings.isPro).toBe(false);
});

test('a place in use names its commute, editing it re-solves, and Delete asks first', async () => {
    const world = await startCore();

    await addCommute({ destination: { placeId: savePlace({ name: 'Office', point: OFFICE }).id } });
    await launch();
    await press(/Places/);
    await press(/Office/);
    await press('Delete place');
    expect(screen.getByText(/use it first: Work$/)).toBeOnTheScreen();

    world.minutes.drive = 20;
    await press('OK');
    await press('Change: Address');
    await pickAddress('Address', '5 New Street');
    await press('Save');
    await press('Back');
    expect(screen.getByTestId('leave-by')).toHaveTextContent('08:30');

    await openDetail();
    await press('Edit');
    await press('Delete commute');
    expect(commutes()).toHaveLength(1);
    await press('Delete');
    expect(screen.getByText('No commutes yet')).toBeOnTheScreen();
});

test('the maps note is shown once', async () => {
    const world = await startCore();

    await addCommute();
    await launch();
    await openDetail();
    await press('Open in maps');
    expect(screen.getByText(/does not guarantee/)).toBeOnTheScreen();

    await press('Continue');
    await press('Open in maps');
    expect(world.openedLinks).toEqual(Array(2).fill('https://maps.apple.com/?daddr=40.760000,-73.920000&dirflg=d'));
});

describe('calendar', () => {
    async function openSuggestions(options) {
        await startCore({ isPro: true, ...options });
        jest.spyOn(services.calendar, 'events').mockResolvedValue([ 9, 11 ].map(day => (
            { id: 'same', title: 'Dentist', location: '1260 Kestrel Ave; Zoom passcode 4411', startAt: at('15:00', day) }
        )));
        await launch();
        await press('Skip');
        await press(/Calendar suggestions/);
        await press('Look in my calendar');
        await pass();
    }

    test('dismissing Tuesday leaves Thursday, and accepting makes a one-off from the address alone', async () => {
        await openSuggestions();

        const geocode = jest.spyOn(services.routing, 'geocode');

        fireEvent.press(screen.getAllByText('Dismiss')[0]);
        expect(screen.getByTestId('suggestion')).toHaveTextContent(/Thu 15:00/);

        await press('Accept');
        await pass();
        expect(geocode.mock.calls).toEqual([ [ '1260 Kestrel Ave' ] ]);

        fireEvent.press(screen.getAllByTestId('candidate')[0]);
        await pickAddress('From', '12 Alder Road');
        await press('Save');
        expect(commutes()).toEqual([ expect.objectContaining({ name: 'Dentist', date: '2027-03-11', arrivalTime: '15:00', source: 'calendar' }) ]);

        jest.setSystemTime(at('15:00', 11));
        await pass(120000);
        expect(screen.getByText('Done')).toBeOnTheScreen();
    });

    test('when access is denied it explains, and detection stays off', async () => {
        await openSuggestions({ isCalendarDenied: true });

        expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
        expect(currentData().settings.calendarEnabled).toBe(false);
    });
});
