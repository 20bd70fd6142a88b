import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import App from '../../App';
import * as Wording from '../../includes/locales/Wording';
import { commuteLink } from '../../includes/rules/Links';
import { setBuffer } from '../../includes/store/CommuteActions';
import { currentData, save } from '../../includes/store/Store';
import { markArrived, markLeft, startDeparture } from '../../includes/store/TripActions';
import { pass } from '../support/App';
import { addCommute, closeStore, startCore } from '../support/Core';
import { at } from '../support/Examples';
import { disk } from '../support/MemoryStorage';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

let world;
let workId;
let drawFrame;

/** Starts the app from the disk and holds it at its first frame. */
async function firstFrame() {
    await closeStore();
    jest.spyOn(global, 'requestAnimationFrame').mockImplementation(callback => { drawFrame = callback; });
    render(<App />);
    await pass();
    requestAnimationFrame.mockRestore();
}

async function restOfLaunch() {
    drawFrame();
    await pass();
    await pass();
}

beforeEach(async () => {
    SplashScreen.hide.mockClear();
    world = await startCore({ isPro: true });
    await addCommute({ name: 'Gym', arrivalTime: '18:00' });
    workId = await addCommute();
});

test('the first frame shows the next leave-by time at its true age, and Home then takes its place', async () => {
    jest.setSystemTime(at('08:05'));
    await firstFrame();

    expect(screen.getByTestId('commute-card')).toHaveTextContent(/Work.*Stale.*computed 07:30.*08:16.*No buffer 08:26/);
    expect(SplashScreen.hide).toHaveBeenCalled();

    await restOfLaunch();

    expect(screen.getAllByTestId('commute-card')).toHaveLength(2);
    expect(screen.getByRole('button', { name: /^Work:.*Live/ })).toBeOnTheScreen();
});

test('the first frame leaves the trip history unread, and nothing can write over it', async () => {
    startDeparture(workId);
    markLeft();
    jest.setSystemTime(at('08:00'));
    markArrived();
    await firstFrame();

    const stored = new Map(disk.entries);

    setBuffer(workId, 20);

    expect(currentData().trips).toEqual({});
    expect(await save()).toBe(false);
    expect(disk.entries).toEqual(stored);

    await restOfLaunch();

    expect(currentData().trips[workId]).toHaveLength(1);
});

test.each([
    [ 'a running countdown', () => startDeparture(workId), 'I\'ve left' ],
    [ 'a tapped widget', () => world.screens.setState({ link: { url: commuteLink(workId) } }), 'Start departure' ],
])('for %s the splash stays until that screen is ready', async (_, arrange, button) => {
    arrange();
    await firstFrame();

    expect(screen.queryByTestId('commute-card')).toBeNull();
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    await restOfLaunch();

    expect(screen.getByText(button)).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
});

test.each([
    [ 'the first card', () => {}, () => {} ],
    [ 'the countdown', () => startDeparture(workId), restOfLaunch ],
])('a crash in %s is not left under the splash', async (_, arrange, goOn) => {
    const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
    const broken = jest.spyOn(Wording, 'summaryText').mockImplementation(() => { throw new Error('A bug'); });

    arrange();
    await firstFrame();
    await goOn();
    broken.mockRestore();
    quiet.mockRestore();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
});
