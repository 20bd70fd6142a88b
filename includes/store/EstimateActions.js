import { mergeEstimate, withClockTimes } from '../rules/Estimates';
import { journeyOf } from '../rules/Journey';
import { change } from './Store';

/** The commute's estimates with `fresh` among them; null if it has since been edited or deleted, or a better one is in hand. */
function estimatesWith(data, fresh) {
    const commute = data.commutes[fresh.commuteId];
    const journey = commute && journeyOf(data, commute);

    if (journey?.question !== fresh.question || journey.missing) { return null; }

    const kept = journey.estimates[fresh.mode];
    const merged = mergeEstimate(kept, fresh, Date.now());

    return merged === kept ? null : { ...journey.estimates, [fresh.mode]: withClockTimes(merged, commute) };
}

/** Takes them in order, as one change that copies the table once. */
export const recordEstimates = replies => change(data => {
    let next = data;

    for (const fresh of replies) {
        const estimates = estimatesWith(next, fresh);

        if (estimates) {
            if (next === data) { next = { ...data, estimates: { ...data.estimates } }; }

            next.estimates[fresh.commuteId] = estimates;
        }
    }

    return next;
});
