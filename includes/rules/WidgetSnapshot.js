import { arrivalsFrom, endOfOccurrence, oneOffArrival } from './Arrivals.js';
import { lastGoodEstimate } from './Estimates.js';
import { allJourneys, byCreation } from './Journey.js';
import { leaveNowFrom } from './MapsReply.js';
import { LIVE_FOR_MS, outlookFor, STALE_AFTER_MS } from './Outlook.js';
import { allows } from './Tier.js';
import { DAY_MS, floorToMinute, HOUR_MS, MINUTE_MS, SECOND_MS } from './Time.js';
import { expiryOf } from './Trips.js';

const PLANNED_AHEAD_MS = 14 * DAY_MS;
const WAKE_BEFORE_LEAVE_BY_MIN = [ 90, 75, 60, 45, 30, 15, 0 ];
const LONGEST_SLEEP_MS = 4 * HOUR_MS;

// Each snapshot reloads the widget, which need not repeat a question that the app has just asked.
const TRUST_APP_FOR_MS = 2 * MINUTE_MS;

// An estimate changes its face only on clock minutes and at two ages, and not at all once it is stale.
const DRAW_OFFSETS = {
    fromMinute: Array.from({ length: STALE_AFTER_MS / MINUTE_MS }, (_, index) => (index + 1) * MINUTE_MS),
    fromInstant: [ LIVE_FOR_MS + SECOND_MS, STALE_AFTER_MS + SECOND_MS ],
};

// A null in an iPhone widget's props would crash the write to UserDefaults.
const withoutNulls = record => Object.fromEntries(Object.entries(record).filter(([ , value ]) => value !== null && value !== undefined));

function itemOf({ commute, estimate, question, missing, trip }) {
    const { id, name, arrivalTime, days, date, doneArriveAt, mode, bufferMin, ownTravelMin } = commute;
    const { lastGood, shiftMin, shiftedAt, ...answer } = estimate ?? {};

    return withoutNulls({
        id,
        name,
        question,
        missing,
        commute: withoutNulls({ arrivalTime, days, date, doneArriveAt, mode, bufferMin, ownTravelMin }),
        estimate: estimate && estimate.status !== 'error' ? withoutNulls(answer) : null,
        travel: trip?.state === 'travelling' ? { leftAt: Date.parse(trip.leftAt), until: expiryOf(trip) } : null,
    });
}

function drawInstants({ commute, estimate, travel }) {
    const computedAt = estimate && Date.parse(estimate.computedAt);

    return [
        ...estimate ? DRAW_OFFSETS.fromMinute.map(offset => floorToMinute(computedAt) + offset) : [],
        ...estimate ? DRAW_OFFSETS.fromInstant.map(offset => computedAt + offset) : [],
        ...travel ? [ travel.until ] : [],
        ...commute.date ? [ endOfOccurrence(oneOffArrival(commute)) ] : [],
    ];
}

function refreshPlan({ commute, estimate, origin, destination, missing }, now) {
    if (missing || commute.originUsesCurrentLocation || typeof commute.ownTravelMin === 'number') { return null; }

    const asks = [];
    const wakeAt = [];

    for (const arriveAt of arrivalsFrom(commute, now)) {
        if (asks.length > 0 && arriveAt > asks[0].arriveAt + PLANNED_AHEAD_MS) { break; }

        const { leaveBy, leaveNoBuffer } = outlookFor({ commute, estimate: lastGoodEstimate(estimate), now, arriveAt });
        const until = endOfOccurrence(arriveAt);

        asks.push({ arriveAt, until, leaveNowFrom: leaveNowFrom(leaveNoBuffer ?? arriveAt) });
        wakeAt.push(...WAKE_BEFORE_LEAVE_BY_MIN.map(minutes => (leaveBy ?? arriveAt - HOUR_MS) - minutes * MINUTE_MS), until);
    }

    const isAnswered = estimate && estimate.status !== 'error' && Date.parse(estimate.arriveAt) === asks[0]?.arriveAt;

    return {
        route: { fromLat: origin.lat, fromLon: origin.lon, toLat: destination.lat, toLon: destination.lon, mode: commute.mode },
        quietUntil: isAnswered ? Date.parse(estimate.computedAt) + TRUST_APP_FOR_MS : 0,
        asks,
        wakeAt,
    };
}

const oldestFirst = data => allJourneys(data).sort((a, b) => byCreation(a.commute, b.commute));

/** All that any widget needs to draw itself. It holds no address and no null. */
export const widgetSnapshot = (data, words) => ({ isPro: allows(data, 'widgetPerCommute'), words, items: oldestFirst(data).map(itemOf) });

/** The snapshot plus what the iPhone's timeline provider needs: what to ask, when to draw and when to wake. */
export function timelineSnapshot(data, words, now) {
    const snapshot = widgetSnapshot(data, words);
    const plans = oldestFirst(data).map((journey, index) => (
        [ journey.commute.id, withoutNulls({ drawAt: drawInstants(snapshot.items[index]), refresh: refreshPlan(journey, now) }) ]
    ));

    return { ...snapshot, plans: Object.fromEntries(plans), drawOffsets: DRAW_OFFSETS, longestSleepMs: LONGEST_SLEEP_MS };
}

/** What one widget shows: a Pro user's choice, otherwise the first commute. */
export function widgetProps({ isPro, items, words }, chosenId) {
    const id = (isPro && chosenId) || items[0]?.id;

    return { words, item: items.find(item => item.id === id), isDeleted: items.length > 0 };
}
