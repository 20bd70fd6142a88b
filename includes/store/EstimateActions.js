import { mergeEstimate, withClockTimes } from '../rules/Estimates';
import { journeyOf } from '../rules/Journey';
import { change } from './Store';
import { withRecord } from './Tables';

/** Keeps the estimate unless its commute has since been edited or deleted, or a better one is in hand. */
export const recordEstimate = fresh => change(data => {
    const commute = data.commutes[fresh.commuteId];
    const journey = commute && journeyOf(data, commute);

    if (journey?.question !== fresh.question || journey.missing) { return data; }

    const kept = journey.estimates[fresh.mode];
    const merged = mergeEstimate(kept, fresh, Date.now());

    return merged === kept ? data : withRecord(data, 'estimates', commute.id, { ...journey.estimates, [fresh.mode]: withClockTimes(merged, commute) });
});
