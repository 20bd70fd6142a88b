import * as fc from 'fast-check';

import { allJourneys, readJourney } from '../../includes/rules/Journey';
import { MODES } from '../../includes/rules/Limits';
import { clockTimeOf, dateOf, DAY_MS, MINUTE_MS } from '../../includes/rules/Time';
import { widgetFace } from '../../includes/rules/WidgetFace';
import { widgetProps } from '../../includes/rules/WidgetSnapshot';
import { createStandInAlerts } from '../../includes/services/standins/StandInAlerts';
import { createWorld } from '../../includes/services/standins/StandIns';
import { draft, EVERY_DAY, GYM, HOME, OFFICE } from '../support/Examples';
import { disk } from '../support/MemoryStorage';
import { createMoodyMaps, launchProcess } from '../support/SimulatedPhone';

const WEEKS_PER_SEED = 50;
const STEPS_PER_MORNING = 6;
const ZONES = [ 'America/New_York', 'America/Chicago', 'Europe/Berlin', 'Asia/Kolkata' ];

function seededRandom(seed) {
    const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 60000 });

    return below => numbers.pop() % below;
}

function checkSurfacesAgree(app, world, maps) {
    const now = Date.now();

    for (const journey of allJourneys(app.currentData())) {
        const { outlook, standing } = readJourney(journey, now);
        const face = widgetFace(widgetProps(world.screens.getState().widget, journey.commute.id), now);
        const alert = world.pendingAlerts.get(`${journey.commute.id}/${dateOf(outlook.arriveAt)}`);
        const isCurrent = standing === 'timed' && outlook.freshness !== 'stale';

        expect(journey.missing).toBeNull();
        expect(face.time?.digits).toBe(isCurrent && [ 'ahead', 'now' ].includes(outlook.phase) ? clockTimeOf(outlook.leaveBy) : undefined);
        expect(Boolean(face.noBuffer) && !isCurrent).toBe(false);

        if (isCurrent) {
            expect(now - outlook.computedAt).toBeLessThanOrEqual(30 * MINUTE_MS);
            expect(maps.answers.has(`${outlook.mode} ${outlook.computedAt}`)).toBe(true);
        }

        if (alert && standing === 'timed' && alert.fireAt > now) {
            expect([ alert.title, alert.fireAt ]).toEqual([ `Leave by ${clockTimeOf(outlook.leaveBy)}`, outlook.leaveBy - journey.commute.alertLeadMin * MINUTE_MS ]);
        }
    }
}

/** After a kill, each record is as it was before the interrupted change or after it. */
function checkNothingLost(found, before, after) {
    for (const table of [ 'commutes', 'trips' ]) {
        for (const id of Object.keys(before[table]).filter(key => key in after[table])) {
            expect([ before[table][id], after[table][id] ]).toContainEqual(found[table][id]);
        }
    }
}

test.each([ 1, 2, 3, 4 ])(`${WEEKS_PER_SEED} weeks of edits, failures, clock changes and kills (seed %i)`, async seed => {
    const random = seededRandom(seed);
    const pick = options => options[random(options.length)];
    const world = createWorld();
    const maps = createMoodyMaps(random);
    const seen = { kills: 0, alerts: 0, repeats: 0, trips: 0 };

    // Per commute, how often each occurrence has fired since the last edit, which re-plans its alerts.
    const fired = new Map();

    let app = await launchProcess(world, maps);

    const journeys = () => allJourneys(app.currentData());
    const anyId = () => pick(journeys())?.commute.id;
    const edited = id => fired.delete(id) || true;

    function saveRandomCommute(id) {
        edited(id);
        app.saveCommute(draft({
            id,
            origin: { point: HOME },
            destination: { point: pick([ OFFICE, GYM ]) },
            arrivalTime: pick([ '00:20', '02:30', '09:00', '09:00', '17:45' ]),
            days: pick([ EVERY_DAY, [ 1, 2, 3, 4, 5 ], [ random(7) ] ]),
            mode: pick(MODES),
            bufferMin: random(25),
            alertEnabled: true,
            alertLeadMin: 5 + random(30),
        }));
    }

    function moveTripOn() {
        if (app.markArrived()) { return seen.trips++; }

        return app.currentData().departure ? app.markLeft() : app.startDeparture(anyId());
    }

    const actions = [
        () => saveRandomCommute(journeys().length < 3 ? undefined : anyId()),
        () => random(4) === 0 && app.deleteCommute(anyId()),
        (id = anyId()) => edited(id) && app.setBuffer(id, random(30)),
        () => app.startDeparture(anyId(), { replace: true }),
        ...Array(4).fill(moveTripOn),
        () => { maps.isOffline = random(3) === 0; },
        () => random(3) === 0 && jest.setSystemTime(Date.now() + (random(240) - 120) * MINUTE_MS),
        () => random(6) === 0 && setTimeZone(pick(ZONES)),
        ...Array(8).fill(() => {}),
    ];

    async function countDeliveries() {
        // Being asked makes the stand-in deliver what is due.
        await createStandInAlerts(world).pending();

        for (const { id, title } of world.delivered.splice(0)) {
            const [ commuteId, date ] = id.split('/');
            const titles = [ ...fired.get(commuteId)?.[date] ?? [], title ];

            fired.set(commuteId, { ...fired.get(commuteId), [date]: titles });
            seen[titles.length === 1 ? 'alerts' : 'repeats']++;

            expect(titles.length).toBeLessThanOrEqual(2);
            expect(new Set(titles).size).toBe(titles.length);
        }
    }

    async function step() {
        await countDeliveries();
        await app.reconcile();
        await app.save();
        await countDeliveries();

        const before = app.currentData();
        const isKilled = random(12) === 0;

        if (isKilled) { disk.writesUntilKill = random(4); }

        // A refresh is in flight while the user acts, and another starts after.
        app.refreshCommutes();
        pick(actions)();
        app.refreshCommutes({ ids: [ anyId() ] }).then(() => app.reconcile());
        await jest.advanceTimersByTimeAsync(20000);

        if (isKilled) {
            const after = app.currentData();

            app = await launchProcess(world, maps);
            checkNothingLost(app.currentData(), before, after);
            expect(app.store.getState()).toMatchObject({ status: 'open', hasDamage: false });
            seen.kills++;
        }

        expect(await app.reconcile()).toBe(true);
        checkSurfacesAgree(app, world, maps);
        await countDeliveries();
    }

    await app.grantPro();

    for (const end = Date.now() + WEEKS_PER_SEED * 7 * DAY_MS; Date.now() < end;) {
        if (journeys().length === 0) { saveRandomCommute(); }

        // The app stays closed for some days, then is used through one commute's morning.
        await jest.advanceTimersByTimeAsync((1 + random(5)) * DAY_MS);
        jest.setSystemTime(Math.max(Date.now(), readJourney(pick(journeys()), Date.now()).outlook.arriveAt - 100 * MINUTE_MS));

        for (let count = 0; count < STEPS_PER_MORNING; count++) {
            await step();
            await jest.advanceTimersByTimeAsync((1 + random(22)) * MINUTE_MS);
        }
    }

    // The run must have met the things that it checks.
    expect(Object.keys(seen).filter(kind => seen[kind] === 0)).toEqual([]);
});
