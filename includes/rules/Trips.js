import { nextArrival } from './Arrivals.js';
import { outlookFor } from './Outlook.js';
import { HOUR_MS, MINUTE_MS, toIso, wholeMinutes } from './Time.js';
import { isCountedDuration, LONGEST_TRIP_MIN, typicalRange } from './TypicalRange.js';

const ABANDONED_AFTER_MS = HOUR_MS;
const TRIPS_KEPT_PER_MODE = 100;

const scheduleOf = commute => [ commute.arrivalTime, commute.date ?? commute.days.join('') ].join('|');

/** The countdown's outlook: tied to the trip's own arrival, and to the last estimate made for it. */
export const tripOutlook = (trip, commute, now) => (
    outlookFor({ commute, estimate: trip.estimate, now, arriveAt: Date.parse(trip.arriveAt) })
);

function aimedAt(trip, { commute, route, question }, estimate, now) {
    const aimed = { ...trip, mode: commute.mode, route, question, estimate };
    const { leaveBy, travelMin } = tripOutlook(aimed, commute, now);

    return { ...aimed, travelMin, plannedLeaveBy: leaveBy === null ? trip.plannedLeaveBy : toIso(leaveBy) };
}

export function startedTrip({ id, journey, now }) {
    const { commute, estimate } = journey;
    const trip = {
        id,
        commuteId: commute.id,
        state: 'counting',
        schedule: scheduleOf(commute),
        startedAt: toIso(now),
        arriveAt: toIso(nextArrival(commute, now)),
        leftAt: null,
        arrivedAt: null,
        durationMin: null,
    };

    return aimedAt(trip, journey, estimate, now);
}

/** The trip after an edit or a re-solve of its commute. Without a better estimate its target stays. */
export function followedTrip(trip, journey, now) {
    const { commute, estimate, question } = journey;
    const schedule = scheduleOf(commute);
    const movedTo = schedule === trip.schedule ? null : nextArrival(commute, Math.min(now, Date.parse(trip.arriveAt)));
    const rescheduled = { ...trip, schedule, arriveAt: movedTo === null ? trip.arriveAt : toIso(movedTo) };

    if (trip.state === 'travelling') { return rescheduled; }
    if (estimate?.status === 'ok' && estimate.arriveAt === rescheduled.arriveAt) { return aimedAt(rescheduled, journey, estimate, now); }

    return aimedAt(rescheduled, journey, question === trip.question ? trip.estimate : null, now);
}

export const leftTrip = (trip, now) => ({ ...trip, state: 'travelling', leftAt: toIso(now) });

export const expectedArrival = trip => (trip.travelMin === null ? null : Date.parse(trip.leftAt) + trip.travelMin * MINUTE_MS);

export const travelSpan = trip => ({ start: Date.parse(trip.leftAt), end: expectedArrival(trip) ?? Date.parse(trip.leftAt) });

/** The record that history keeps: completed when `arrivedAt` is given, otherwise cancelled. */
export function closedTrip(trip, arrivedAt = null) {
    const { estimate, question, schedule, startedAt, ...kept } = trip;

    if (arrivedAt === null) { return { ...kept, state: 'cancelled' }; }

    const durationMin = Math.max(0, wholeMinutes(arrivedAt - Date.parse(trip.leftAt)));

    return { ...kept, state: 'completed', arrivedAt: toIso(arrivedAt), durationMin };
}

/** The first instant at which a forgotten trip counts as over. */
export const expiryOf = trip => (
    trip.state === 'travelling'
        ? Date.parse(trip.leftAt) + LONGEST_TRIP_MIN * MINUTE_MS + 1
        : Date.parse(trip.arriveAt) + ABANDONED_AFTER_MS
);

export const isCounted = trip => trip.state === 'completed' && isCountedDuration(trip.durationMin);

export function withTripFiled(history, trip) {
    const all = [ ...history.filter(other => other.id !== trip.id), trip ];
    const dropped = new Set(all.filter(other => other.mode === trip.mode).slice(0, -TRIPS_KEPT_PER_MODE));

    return all.filter(other => !dropped.has(other));
}

export const tripsOnRoute = (history, route) => (history ?? []).filter(trip => trip.route === route);

export const typicalRangeOf = (history, { route, commute }) => typicalRange(
    tripsOnRoute(history, route).filter(trip => trip.mode === commute.mode && isCounted(trip)).map(trip => trip.durationMin),
);
