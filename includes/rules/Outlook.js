import { nextArrival, oneOffArrival } from './Arrivals.js';
import { HOUR_MS, MINUTE_MS, wholeMinutes } from './Time.js';

export const LIVE_FOR_MS = 10 * MINUTE_MS;
export const STALE_AFTER_MS = 30 * MINUTE_MS;

const CLOCK_SLACK_MS = MINUTE_MS;
const FORECAST_BEYOND_MS = 2 * HOUR_MS;
const SHIFT_SHOWN_FOR_MS = 10 * MINUTE_MS;

/** True for an estimate dated so far ahead that the clock must have been set back since. */
export const isFromTheFuture = (estimate, now) => Date.parse(estimate.computedAt) - now > CLOCK_SLACK_MS;

function freshnessOf(estimate, arriveAt, now) {
    const ageMs = now - Date.parse(estimate.computedAt);

    if (ageMs > STALE_AFTER_MS || isFromTheFuture(estimate, now) || Date.parse(estimate.arriveAt) !== arriveAt) { return 'stale'; }

    return ageMs > LIVE_FOR_MS ? 'aging' : 'live';
}

export const isLate = ({ phase }) => phase === 'late' || phase === 'unlikely';

function phaseOf(leaveBy, leaveNoBuffer, now) {
    if (leaveBy === null || now < leaveBy) { return 'ahead'; }
    if (now < leaveBy + MINUTE_MS) { return 'now'; }

    return now < leaveNoBuffer + MINUTE_MS ? 'late' : 'unlikely';
}

/**
 * The one place that works out leave-by, no-buffer, lateness and freshness.
 * `arriveAt` pins the answer to one occurrence, as a trip or an alert needs; without it the next one is taken.
 */
export function outlookFor({ commute, estimate, now, arriveAt: pinnedArrival }) {
    const openArrival = pinnedArrival ?? nextArrival(commute, now);
    const arriveAt = openArrival ?? (commute.date ? oneOffArrival(commute) : null);

    const isOwn = typeof commute.ownTravelMin === 'number';
    const answer = !isOwn && estimate?.mode === commute.mode && estimate.status !== 'error' ? estimate : null;
    const answeredMin = answer?.status === 'ok' ? answer.travelMin : null;
    const travelMin = isOwn ? commute.ownTravelMin : answeredMin;

    const leaveNoBuffer = travelMin === null || arriveAt === null ? null : arriveAt - Math.floor(travelMin) * MINUTE_MS;
    const leaveBy = leaveNoBuffer === null ? null : leaveNoBuffer - commute.bufferMin * MINUTE_MS;
    const phase = openArrival === null ? 'done' : phaseOf(leaveBy, leaveNoBuffer, now);
    const minutesLate = isLate({ phase }) ? wholeMinutes(now - leaveBy) : 0;

    const freshness = isOwn ? 'own' : answer && freshnessOf(answer, arriveAt, now);
    const hasRecentShift = freshness !== 'stale' && answer?.shiftedAt && now - Date.parse(answer.shiftedAt) <= SHIFT_SHOWN_FOR_MS;

    return {
        arriveAt,
        leaveBy,
        leaveNoBuffer,
        phase,
        minutesLate,
        freshness,
        travelMin,
        mode: commute.mode,
        bufferMin: commute.bufferMin,
        bufferLeftMin: Math.max(0, commute.bufferMin - minutesLate),
        minutesToGo: phase === 'ahead' && leaveBy !== null ? Math.ceil((leaveBy - now) / MINUTE_MS) : null,
        computedAt: answer && Date.parse(answer.computedAt),
        isForecast: answeredMin !== null && leaveBy - now > FORECAST_BEYOND_MS,
        hasNoRoute: answer?.status === 'unavailable',
        shiftMin: hasRecentShift ? answer.shiftMin : 0,
    };
}

/** The instants, other than whole clock minutes, at which an outlook built on this estimate changes. */
export function outlookEdges(estimate) {
    if (!estimate) { return []; }

    const computedAt = Date.parse(estimate.computedAt);
    const edges = [ computedAt - CLOCK_SLACK_MS, computedAt + LIVE_FOR_MS + 1, computedAt + STALE_AFTER_MS + 1 ];

    return estimate.shiftedAt ? [ ...edges, Date.parse(estimate.shiftedAt) + SHIFT_SHOWN_FOR_MS + 1 ] : edges;
}
