import { createRouting } from '../../includes/services/Routing';
import { createStandInMaps } from '../../includes/services/standins/StandInMaps';
import { createWorld } from '../../includes/services/standins/StandIns';
import { at, HOME, OFFICE } from '../support/Examples';

const mapKitError = (code, innerCode) => ({ error: { domain: 'MKErrorDomain', code, innerCode } });
const connection = (from, to) => ({ travelSeconds: (at(to) - at(from)) / 1000, departAt: at(from), arriveAt: at(to) });

/** The iPhone module's raw replies, for the same situations that the stand-in is put in. */
const nativeModule = drive => ({
    searchAddress: async text => (/nowhere/.test(text) ? mapKitError(4) : { places: [ { name: 'Cafe', address: '1 Main St', lat: 1, lon: 2 } ] }),
    travelTime: ({ mode }) => ({
        slow: new Promise(() => {}),
        refuse: Promise.resolve(mapKitError(3)),
        34: Promise.resolve(mode === 'transit' ? mapKitError(2, 16) : { travelSeconds: 34 * 60 + 59, departAt: 0, arriveAt: 0 }),
    })[drive],
});

const ask = (routing, mode = 'drive', options = {}) => routing.estimate(HOME, OFFICE, mode, at('09:00'), options);

describe.each([
    [ 'native module', nativeModule ],
    [ 'stand-in', drive => createStandInMaps(createWorld({ minutes: { drive } })) ],
])('RoutingService over the %s', (_, provider) => {
    test('finds labelled points, or none', async () => {
        const routing = createRouting(provider(34));

        expect(await routing.geocode('1 Main St')).toContainEqual({ label: expect.stringContaining('1 Main St'), lat: expect.any(Number), lon: expect.any(Number) });
        expect(await routing.geocode('nowhere')).toEqual([]);
    });

    test('gives whole minutes, rounded down', async () => {
        expect(await ask(createRouting(provider(34)))).toMatchObject({ status: 'ok', travelMin: 34, reason: null });
    });

    test('calls a mode with no route unavailable', async () => {
        expect(await ask(createRouting(provider(34)), 'transit')).toMatchObject({ status: 'unavailable', travelMin: null, reason: 'noRoute' });
    });

    test('calls a refusal an error', async () => {
        expect(await ask(createRouting(provider('refuse')))).toMatchObject({ status: 'error', travelMin: null });
    });

    test('gives up after eight seconds, not before', async () => {
        const settled = jest.fn();

        ask(createRouting(provider('slow'))).then(settled);
        await jest.advanceTimersByTimeAsync(7999);
        expect(settled).not.toHaveBeenCalled();
        await jest.advanceTimersByTimeAsync(1);
        expect(settled).toHaveBeenCalledWith(expect.objectContaining({ status: 'error', reason: 'timeout' }));
    });
});

test.each([
    [ 'directionsNotFound', mapKitError(5), 'unavailable' ],
    [ 'placemarkNotFound', mapKitError(4), 'unavailable' ],
    ...[ 1, 8, 16 ].map(inner => [ `serverFailure with inner code ${inner}`, mapKitError(2, inner), 'unavailable' ]),
    [ 'cycling before iOS 26', { error: { domain: 'LeaveByUnsupportedMode', code: 0 } }, 'unavailable' ],
    [ 'serverFailure alone', mapKitError(2), 'error' ],
    [ 'serverFailure with another inner code', mapKitError(2, 3), 'error' ],
    [ 'loadingThrottled, whatever its inner code', mapKitError(3, 1), 'error' ],
    [ 'unknown', mapKitError(1), 'error' ],
    [ 'a URL error that shares a code', { error: { domain: 'NSURLErrorDomain', code: 5 } }, 'error' ],
    [ 'an empty reply', {}, 'error' ],
    [ 'negative seconds', { travelSeconds: -60 }, 'error' ],
])('%s', async (_, raw, status) => {
    expect(await ask(createRouting({ travelTime: async () => raw }))).toMatchObject({ status, travelMin: null });
});

test.each([
    [ 'a URL error', async () => ({ error: { domain: 'NSURLErrorDomain', code: -1009 } }) ],
    [ 'no geocoder on Android', async () => ({ error: { domain: 'GeocoderAbsent', code: 0 } }) ],
    [ 'a module that throws', () => { throw new Error('gone'); } ],
])('a search that meets %s fails, and is not "not found"', async (_, searchAddress) => {
    await expect(createRouting({ searchAddress }).geocode('1 Main St')).rejects.toThrow();
});

test('Android gives addresses, drops those without a label, and has no travel times', async () => {
    const routing = createRouting({ searchAddress: async () => ({ places: [ { address: '1 Main St', lat: 1, lon: 2 }, { address: null, lat: 3, lon: 4 } ] }) });

    expect(await routing.geocode('main')).toEqual([ { label: '1 Main St', lat: 1, lon: 2 } ]);
    expect(routing.hasTravelTimes).toBe(false);
});

test('transit counts from setting off, though the connection arrives early', async () => {
    expect((await ask(createRouting({ travelTime: async () => connection('08:20', '08:50') }), 'transit')).travelMin).toBe(40);
});

test.each([
    [ 'arrives late', connection('08:49', '09:19'), 51 ],
    [ 'still arrives in time', connection('08:30', '08:55'), 30 ],
])('after a missed train, the next one %s', async (_, next, travelMin) => {
    const travelTime = jest.fn(async ({ departAt }) => (departAt ? next : connection('08:20', '08:50')));

    jest.setSystemTime(at('08:28:40'));

    expect((await ask(createRouting({ travelTime }), 'transit')).travelMin).toBe(travelMin);
    expect(travelTime.mock.calls.map(([ { arriveAt, departAt } ]) => [ arriveAt, departAt ])).toEqual([ [ at('09:00'), undefined ], [ undefined, at('08:28:40') ] ]);
});

test('100 requests stay under 40 a minute, none times out waiting, and the user\'s own goes first', async () => {
    const sentAt = [];
    const routing = createRouting({ travelTime: async () => sentAt.push(performance.now()) && { travelSeconds: 600 } });
    const answers = Promise.all(Array.from({ length: 100 }, () => ask(routing, 'drive', { isBulk: true })));

    await jest.advanceTimersByTimeAsync(1000);
    expect((await ask(routing)).status).toBe('ok');

    jest.setSystemTime(at('05:00'));
    await jest.advanceTimersByTimeAsync(4 * 60000);

    expect((await answers).filter(({ status }) => status === 'ok')).toHaveLength(100);
    expect(Math.max(...sentAt.map(from => sentAt.filter(time => time >= from && time < from + 60000).length))).toBeLessThan(40);
});
