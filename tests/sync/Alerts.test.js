import { services } from '../../includes/services/Services';
import { deleteCommute, saveCommute } from '../../includes/store/CommuteActions';
import { markArrived, markLeft, startDeparture } from '../../includes/store/TripActions';
import { eraseEverything } from '../../includes/sync/Erase';
import { reconcile } from '../../includes/sync/Reconcile';
import { addCommute, reopen, reSolve, startCore } from '../support/Core';
import { at, AWKWARD_NAMES, draft, EVERY_DAY } from '../support/Examples';

let world;

const pending = () => [ ...world.pendingAlerts.values() ].sort((a, b) => a.fireAt - b.fireAt);
const deliveredTitles = () => world.delivered.map(({ title }) => title);

async function addAlerted(overrides) {
    const id = await addCommute({ alertEnabled: true, ...overrides });

    await reconcile();

    return id;
}

async function travelBecomes(minutes, time) {
    jest.setSystemTime(at(time));
    await services.alerts.pending();
    await reSolve(world, at(time), minutes);
    await reconcile();
}

beforeEach(async () => { world = await startCore({ isPro: true }); });

test('last opened on Sunday evening: 08:06 on each weekday, each saying that its estimate is stale', async () => {
    jest.setSystemTime(at('20:00', 7));
    await addAlerted();

    expect(pending().slice(0, 6).map(({ fireAt }) => fireAt)).toEqual([ 8, 9, 10, 11, 12, 15 ].map(day => at('08:06', day)));
    expect(pending()[0]).toMatchObject({ title: 'Leave by 08:16', body: 'Work · No buffer 08:26 · Estimate is stale, computed Yesterday 20:00. Tap to update.' });
    expect(pending().filter(({ body }) => !body.includes('stale'))).toEqual([]);
});

test('an estimate that will still be fresh gives its computed minute only', async () => {
    await addAlerted();
    await travelBecomes(34, '07:40');

    expect(pending()[0].body).toBe('Work · No buffer 08:26 · computed 07:40');
});

test('a jump that moves the alert into the past fires it at once, and once only', async () => {
    await addAlerted();
    await travelBecomes(48, '08:00');
    await reopen();
    await travelBecomes(48, '08:01');
    await travelBecomes(48, '08:07');

    expect(deliveredTitles()).toEqual([ 'Leave by 08:02' ]);
});

test('after it has fired, easing traffic raises no second alert', async () => {
    await addAlerted();
    await travelBecomes(31, '08:07');
    await travelBecomes(31, '08:10');

    expect(deliveredTitles()).toEqual([ 'Leave by 08:16' ]);
});

test('it repeats once, for five minutes earlier but not four', async () => {
    await addAlerted();
    await travelBecomes(38, '08:07');
    await travelBecomes(39, '08:08');
    await travelBecomes(50, '08:09');

    expect(deliveredTitles()).toEqual([ 'Leave by 08:16', 'Leave by 08:11' ]);
});

test('it does not repeat once leave-by has passed', async () => {
    await addAlerted();
    await travelBecomes(50, '08:17');

    expect(deliveredTitles()).toEqual([ 'Leave by 08:16' ]);
});

test('"I\'ve left" cancels today\'s, and arriving does not bring it back', async () => {
    startDeparture(await addAlerted());
    markLeft();
    await travelBecomes(60, '07:45');
    markArrived();
    await travelBecomes(60, '08:07');

    expect(deliveredTitles()).toEqual([]);
    expect(pending()[0].fireAt).toBe(at('07:40', 9));
});

test('an alert that Android is late in delivering is not cancelled', async () => {
    await addAlerted();
    jest.spyOn(services.alerts, 'pending').mockImplementation(async () => pending());
    jest.spyOn(services.alerts, 'schedule').mockResolvedValue();
    jest.setSystemTime(at('08:08'));
    await reconcile({ renew: true });

    expect(pending()[0].fireAt).toBe(at('08:06'));
});

test('a lost route keeps the last good minutes', async () => {
    await addAlerted();
    await travelBecomes('none', '07:50');

    expect(pending()[0]).toMatchObject({ fireAt: at('08:06'), body: expect.stringContaining('stale, computed 07:30') });
});

test('an edit re-plans it, and a delete cancels it', async () => {
    const id = await addAlerted();

    saveCommute(draft({ id, alertEnabled: true, alertLeadMin: 0 }));
    await reconcile();
    expect(pending()[0].fireAt).toBe(at('08:16'));

    deleteCommute(id);
    await reconcile();
    expect(pending()).toEqual([]);
});

test('20 daily commutes get the soonest 60', async () => {
    for (let index = 0; index < 20; index++) { await addAlerted({ arrivalTime: `10:${10 + index}`, days: EVERY_DAY }); }

    expect(pending().map(({ fireAt }) => fireAt))
        .toEqual([ 8, 9, 10 ].flatMap(day => Array.from({ length: 20 }, (_, index) => at(`09:${16 + index}`, day))));
});

test('a one-off gets one alert, and none when it is over', async () => {
    await addAlerted({ date: '2027-03-10' });
    await addAlerted({ date: '2027-03-01' });

    expect(pending().map(({ fireAt }) => fireAt)).toEqual([ at('08:06', 10) ]);
});

test.each(AWKWARD_NAMES)('the name %s stays text, and no address appears', async name => {
    await addAlerted({ name, ownTravelMin: 20 });

    expect(pending()[0].body).toBe(`${name} · No buffer 08:40 · your time, no traffic`);
});

test('"Delete all data" clears alerts, widgets and the Lock Screen', async () => {
    startDeparture(await addAlerted());
    await travelBecomes(34, '08:07');
    expect(world.screens.getState().lockScreen).toMatchObject({ headline: 'Leave by 08:16' });

    await eraseEverything();

    expect([ pending(), world.delivered ]).toEqual([ [], [] ]);
    expect(world.screens.getState()).toMatchObject({ lockScreen: null, widget: { items: [], isPro: true } });
});
