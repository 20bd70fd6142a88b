import { isAtDestination } from '../rules/Distance';
import { allJourneys, soonestFirst } from '../rules/Journey';
import { MODES } from '../rules/Limits';
import { estimateFrom, failedAnswer, leaveNowFrom } from '../rules/MapsReply';
import { outlookFor } from '../rules/Outlook';
import { services } from '../services/Services';
import { recordEstimates } from '../store/EstimateActions';
import { currentData, diskIsIdle } from '../store/Store';

// Not a failure: there was nothing to ask.
const AT_DESTINATION = 'atDestination';

const inFlight = new Map();
const unrecorded = [];

// Replies that come while the disk is busy go in together, so that many commutes cost few changes.
async function record(estimate) {
    unrecorded.push(estimate);
    await diskIsIdle();
    recordEstimates(unrecorded.splice(0));
}

/** Asks about one mode from `origin`, or from where the phone is when that is null. The Editor's preview uses it too. */
export async function askForTravel({ origin, destination, mode, arriveAt, ...options }) {
    const from = origin ?? await services.location.position();
    const obstacle = !origin && (from ? isAtDestination(from, destination) && AT_DESTINATION : 'noPosition');

    return obstacle ? { ...failedAnswer(obstacle), askedAt: Date.now() } : services.routing.estimate(from, destination, mode, arriveAt, options);
}

function refreshMode({ commute, origin, destination, question, estimates }, mode, isBulk) {
    const now = Date.now();
    const { arriveAt, leaveNoBuffer, freshness } = outlookFor({ commute: { ...commute, mode }, estimate: estimates[mode], now });
    const leaveNow = leaveNoBuffer !== null && freshness !== 'stale' && now >= leaveNowFrom(leaveNoBuffer);
    const key = [ commute.id, question, mode, arriveAt, isBulk ].join('|');

    if (!inFlight.has(key)) {
        inFlight.set(key, askForTravel({ origin, destination, mode, arriveAt, leaveNow, isBulk }).then(async answer => {
            await record(estimateFrom({ commuteId: commute.id, question, mode, arriveAt, askedAt: answer.askedAt }, answer));

            return mode === commute.mode && answer.status === 'error' && answer.reason !== AT_DESTINATION ? answer.reason : null;
        }).finally(() => inFlight.delete(key)));
    }

    return inFlight.get(key);
}

function canRefresh({ commute, missing, trip }, inBackground) {
    const needsPosition = commute.originUsesCurrentLocation;

    return !missing
        && typeof commute.ownTravelMin !== 'number'
        && outlookFor({ commute, now: Date.now() }).phase !== 'done'
        && !(needsPosition && (inBackground || trip?.state === 'travelling'));
}

/**
 * Re-solves the commutes in `ids`, or all of them, soonest first.
 * Resolves to the distinct reasons why a commute's own mode could not be refreshed; empty when all went well.
 */
export async function refreshCommutes({ ids, allModes = false, inBackground = false } = {}) {
    if (!services.routing.hasTravelTimes) { return []; }

    const chosen = ids && new Set(ids);
    const journeys = allJourneys(currentData()).filter(journey => (!chosen || chosen.has(journey.commute.id)) && canRefresh(journey, inBackground));

    const failures = await Promise.all(soonestFirst(journeys, Date.now()).flatMap(journey => {
        const modes = new Set([ journey.commute.mode, ...allModes ? MODES : [] ]);

        return [ ...modes ].map(mode => refreshMode(journey, mode, journeys.length > 1));
    }));

    return [ ...new Set(failures.filter(Boolean)) ].sort();
}

/** Takes over what the iPhone widget has learned by itself since the app last ran. */
export async function adoptWidgetReplies() {
    recordEstimates(await services.widgets.replies());
}
