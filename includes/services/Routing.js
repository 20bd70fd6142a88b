import PQueue from 'p-queue';
import pTimeout from 'p-timeout';

import { failedAnswer, meansNoMatch, needsLeaveNowAnswer, readMapsReply } from '../rules/MapsReply';
import { MINUTE_MS } from '../rules/Time';

const TIMEOUT_MS = 8000;

// MapKit throttles near 50 a minute. Refreshes of many commutes leave room for what the user is waiting on.
const REQUESTS_PER_MINUTE = 39;
const BULK_REQUESTS_PER_MINUTE = 30;

// Each call holds a slot for a minute. Timers, unlike the queue's own timestamps, survive the clock being set back.
function perMinute(concurrency) {
    const slots = new PQueue({ concurrency });

    return (call, priority = 0) => new Promise(resolve => slots.add(() => {
        resolve(call());

        return new Promise(release => setTimeout(release, MINUTE_MS));
    }, { priority }));
}

const isUsable = ({ label, lat, lon }) => Boolean(label) && Number.isFinite(lat) && Number.isFinite(lon);

// MapKit gives a name and an address that often begins with the same words.
const candidateFrom = ({ name, address, lat, lon }) => (
    { label: [ address?.includes(name) ? null : name, address ].filter(Boolean).join(', '), lat, lon }
);

/**
 * The RoutingService over a `maps` provider: the native module on a phone, or its stand-in.
 * A provider has searchAddress(text) and, where the platform offers travel times, travelTime(request).
 */
export function createRouting(maps) {
    const requests = perMinute(REQUESTS_PER_MINUTE);
    const bulk = perMinute(BULK_REQUESTS_PER_MINUTE);

    // The timeout starts when a request leaves the queue.
    const send = (call, priority) => requests(async () => pTimeout(call(), { milliseconds: TIMEOUT_MS }), priority);

    function ask(route, arriveAt, leaveNow, isBulk) {
        const call = async () => {
            const askedAt = Date.now();
            const raw = await maps.travelTime({ ...route, ...leaveNow ? { departAt: askedAt } : { arriveAt } });

            return { raw, mode: route.mode, arriveAt, askedAt, leaveNow };
        };

        return isBulk ? bulk(() => send(call, 0)) : send(call, 1);
    }

    return {
        hasTravelTimes: Boolean(maps.travelTime),

        /** Resolves to [ { label, lat, lon } ], empty when nothing matches; rejects when the search itself fails. */
        async geocode(text) {
            const { places = [], error } = await send(() => maps.searchAddress(text), 1);

            if (error && !meansNoMatch(error)) { throw new Error(`Address search failed: ${error.domain} ${error.code}`); }

            return [ ...new Map(places.map(candidateFrom).filter(isUsable).map(candidate => [ candidate.label, candidate ])).values() ];
        },

        /** Resolves to { status, travelMin, reason, askedAt }, and never rejects. */
        async estimate(origin, dest, mode, arriveAt, { leaveNow = false, isBulk = false } = {}) {
            const route = { fromLat: origin.lat, fromLon: origin.lon, toLat: dest.lat, toLon: dest.lon, mode };

            try {
                const first = await ask(route, arriveAt, leaveNow, isBulk);

                // If the second question fails, the first answer still stands: it already says that the time has passed.
                const second = needsLeaveNowAnswer(first) ? await ask(route, arriveAt, true, isBulk).catch(() => null) : null;
                const reply = second && readMapsReply(second).status === 'ok' ? second : first;

                return { ...readMapsReply(reply), askedAt: reply.askedAt };
            } catch (error) {
                return { ...failedAnswer(error.name === 'TimeoutError' ? 'timeout' : 'unreachable'), askedAt: Date.now() };
            }
        },
    };
}
