import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerWidgetConfigurationScreen, registerWidgetTaskHandler } from 'react-native-android-widget';

import { createPlatformServices } from '../../components/widgets/PlatformServices.android';
import { installServices } from '../../includes/services/Services';
import { deleteCommute } from '../../includes/store/CommuteActions';
import { grantPro } from '../../includes/store/SettingsActions';
import { store } from '../../includes/store/Store';
import { markLeft, startDeparture } from '../../includes/store/TripActions';
import { reconcile } from '../../includes/sync/Reconcile';
import { pass } from '../support/App';
import { addCommute, startCore } from '../support/Core';
import { at, AWKWARD_NAMES } from '../support/Examples';
import { nodesOf, textsOf } from '../support/IphoneWidget';

const mockLauncher = { ids: [], drawn: {} };

// Only the native module and the two registrations are replaced; the library builds the trees itself.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
    AndroidWidget: {
        getWidgetInfo: async () => mockLauncher.ids.map(widgetId => ({ widgetId })),
        drawWidgetById: (trees, _, widgetId) => { mockLauncher.drawn[widgetId] = trees; },
    },
}));
jest.mock('react-native-android-widget', () => ({
    ...jest.requireActual('react-native-android-widget/lib/commonjs'),
    registerWidgetTaskHandler: jest.fn(),
    registerWidgetConfigurationScreen: jest.fn(),
}));

const system = { showCountdown: jest.fn(), hideCountdown: jest.fn() };

const drawn = widgetId => textsOf(mockLauncher.drawn[widgetId].light);
const systemEvent = (widgetAction, widgetId = 5) => registerWidgetTaskHandler.mock.lastCall[0]({ widgetAction, widgetInfo: { widgetId } });

beforeEach(async () => {
    Object.assign(mockLauncher, { ids: [ 5 ], drawn: {} });
    await startCore();
    installServices(createPlatformServices(system));
});

test('acceptance 4: stale widget, in the Android tree', async () => {
    await addCommute();
    await reconcile();
    expect(drawn(5)).toEqual(expect.arrayContaining([ '08:16', 'Live until 07:40' ]));

    jest.setSystemTime(at('08:15'));
    await systemEvent('WIDGET_UPDATE');
    expect(drawn(5)).toEqual([ 'Work', 'Stale — tap to update', 'computed Mon 8 Mar 07:30' ]);
});

test('own minutes are drawn with their date and no late state, with no screen mounted', async () => {
    const id = await addCommute({ ownTravelMin: 34 });

    await reconcile();
    store.setState({ status: 'closed' });
    jest.setSystemTime(at('08:20'));
    await systemEvent('WIDGET_UPDATE');

    const { light, dark } = mockLauncher.drawn[5];

    expect(drawn(5)).toEqual([ 'Work', 'Mon 8 Mar · Leave by', '08:16', '10 min buffer · No buffer 08:26', 'Your time' ]);
    expect(light.props).toMatchObject({ clickAction: 'OPEN_URI', clickActionData: { uri: `leaveby://commute/${id}` } });
    expect(nodesOf(dark)[0].props.backgroundColor).not.toBe(light.props.backgroundColor);

    jest.setSystemTime(at('09:01'));
    await reconcile();
    expect(drawn(5)).toContain('Tue 9 Mar · Leave by');
});

test.each(AWKWARD_NAMES)('the name %s stays text', async name => {
    await addCommute({ name });
    await reconcile();

    expect(drawn(5)[0]).toBe(name);
});

test('a second free widget shows the lock until the first is removed', async () => {
    await addCommute();
    mockLauncher.ids = [ 9, 5 ];
    await systemEvent('WIDGET_ADDED', 9);
    expect([ drawn(5)[0], drawn(9)[1] ]).toEqual([ 'Work', 'More widgets come with Pro' ]);

    mockLauncher.ids = [ 9 ];
    await systemEvent('WIDGET_DELETED', 5);
    expect(drawn(9)[0]).toBe('Work');
});

test('with Pro each widget picks its commute by name', async () => {
    await grantPro();
    await addCommute();
    jest.setSystemTime(at('07:31'));

    const gym = await addCommute({ name: 'Gym' });
    const Chooser = registerWidgetConfigurationScreen.mock.lastCall[0];
    const setResult = jest.fn();

    mockLauncher.ids = [ 5, 9 ];
    render(<Chooser widgetInfo={{ widgetId: 9 }} setResult={setResult} />);
    fireEvent.press(screen.getByText('Gym'));
    await pass();
    screen.unmount();

    expect([ drawn(5)[0], drawn(9)[0] ]).toEqual([ 'Work', 'Gym' ]);
    expect(setResult).toHaveBeenCalledWith('ok');

    deleteCommute(gym);
    await reconcile();
    expect(drawn(9)).toContain('Commute deleted — edit this widget');
});

test('the ongoing countdown is for Pro, times out by itself, and ends on leaving', async () => {
    startDeparture(await addCommute({ ownTravelMin: 34 }));
    await reconcile();
    expect(system.showCountdown).not.toHaveBeenCalled();

    await grantPro();
    await reconcile();
    expect(system.showCountdown).toHaveBeenCalledWith(expect.objectContaining({ title: 'Leave by 08:16', leaveBy: at('08:16'), timeoutMs: 91 * 60000 }));

    system.hideCountdown.mockClear();
    markLeft();
    await reconcile();
    expect(system.hideCountdown).toHaveBeenCalledTimes(1);
});
