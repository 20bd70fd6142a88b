import { isFromTheFuture, outlookFor } from './Outlook.js';
import { clockTimeOf } from './Time.js';

/** The newest estimate that had minutes, even if the route has been lost since. */
export const lastGoodEstimate = estimate => (estimate?.status === 'ok' ? estimate : estimate?.lastGood ?? null);

function shiftBetween(kept, fresh) {
    if (kept?.status !== 'ok' || kept.arriveAt !== fresh.arriveAt) { return {}; }
    if (kept.travelMin !== fresh.travelMin) { return { shiftMin: kept.travelMin - fresh.travelMin, shiftedAt: fresh.computedAt }; }

    return kept.shiftedAt ? { shiftMin: kept.shiftMin, shiftedAt: kept.shiftedAt } : {};
}

/** What to keep when `fresh` arrives: an error never replaces an answer, and an older reply never a newer one. */
export function mergeEstimate(kept, fresh, now) {
    if (kept && kept.status !== 'error') {
        const isOlder = Date.parse(fresh.computedAt) < Date.parse(kept.computedAt) && !isFromTheFuture(kept, now);
        const isRepeat = [ 'computedAt', 'arriveAt', 'status', 'travelMin' ].every(field => fresh[field] === kept[field]);

        if (fresh.status === 'error' || isOlder || isRepeat || isFromTheFuture(fresh, now)) { return kept; }
    }

    return fresh.status === 'ok' ? { ...fresh, ...shiftBetween(kept, fresh) } : { ...fresh, lastGood: lastGoodEstimate(kept) };
}

/** Adds the clock times that the stored record carries. Screens never read them: they ask `outlookFor`. */
export function withClockTimes(estimate, commute) {
    const arriveAt = Date.parse(estimate.arriveAt);
    const { leaveBy, leaveNoBuffer } = outlookFor({ commute: { ...commute, mode: estimate.mode }, estimate, now: arriveAt, arriveAt });

    return { ...estimate, leaveBy: leaveBy && clockTimeOf(leaveBy), leaveNoBuffer: leaveNoBuffer && clockTimeOf(leaveNoBuffer) };
}
