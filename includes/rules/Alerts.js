import { arrivalsFrom } from './Arrivals.js';
import { lastGoodEstimate } from './Estimates.js';
import { allJourneys } from './Journey.js';
import { outlookFor } from './Outlook.js';
import { allows } from './Tier.js';
import { dateOf, DAY_MS, HOUR_MS, MINUTE_MS } from './Time.js';

// iOS silently keeps only 64 pending notifications.
const MOST_SCHEDULED = 60;
const REPEAT_IF_EARLIER_BY_MS = 5 * MINUTE_MS;
const REMEMBER_FOR_MS = 2 * DAY_MS;

// An alert that "fired" further ahead than this did so under a clock that was wrong.
const WRONG_CLOCK_MS = 12 * HOUR_MS;

function* alertsOf({ commute, estimate, question, trip }, now) {
    const basis = lastGoodEstimate(estimate);

    for (const arriveAt of arrivalsFrom(commute, now)) {
        const { leaveBy } = outlookFor({ commute, estimate: basis, now, arriveAt });

        if (leaveBy === null) { return; }
        if (trip?.state === 'travelling' && dateOf(Date.parse(trip.arriveAt)) === dateOf(arriveAt)) { continue; }

        const dueAt = leaveBy - commute.alertLeadMin * MINUTE_MS;

        yield {
            id: `${commute.id}/${dateOf(arriveAt)}`,
            setup: [ question, commute.bufferMin, commute.alertLeadMin, commute.ownTravelMin ].join('|'),
            commute,
            fireAt: Math.max(dueAt, now),
            outlook: outlookFor({ commute, estimate: basis, now: Math.max(dueAt, now), arriveAt }),
        };
    }
}

/** Merges the commutes' endless lists lazily, so that the cost follows the number of commutes. */
function* inFiringOrder(lists) {
    const heads = lists.map(list => ({ list, alert: list.next().value }));

    while (true) {
        const soonest = heads.reduce((best, head) => (head.alert && !(best?.alert.fireAt <= head.alert.fireAt) ? head : best), null);

        if (!soonest) { return; }

        yield soonest.alert;
        soonest.alert = soonest.list.next().value;
    }
}

/** A schedule that has passed counts as fired. */
function firedEntries(log, now) {
    return Object.fromEntries(Object.entries(log)
        .filter(([ , entry ]) => entry.fired > 0 || entry.fireAt <= now)
        .filter(([ , entry ]) => now - entry.fireAt < REMEMBER_FOR_MS && entry.fireAt - now < WRONG_CLOCK_MS)
        .map(([ id, entry ]) => [ id, { ...entry, fired: Math.max(1, entry.fired) } ]));
}

function verdictOn({ fireAt, setup, outlook }, { fired, wasScheduled }, now) {
    if (fireAt > now && (!fired || fired.setup !== setup)) { return 'schedule'; }
    if (!fired) { return wasScheduled || outlook.phase === 'ahead' || outlook.phase === 'now' ? 'fire' : 'none'; }

    return fired.fired === 1 && fired.leaveBy > now && fired.leaveBy - outlook.leaveBy >= REPEAT_IF_EARLIER_BY_MS ? 'fire' : 'none';
}

/**
 * What the notification centre should hold: `scheduled` for later, `immediate` for now, and the `log` to store first.
 * `passedIds` have had their time; Android may still be about to deliver them, so they are not to be cancelled.
 */
export function planAlerts(data, now) {
    const log = firedEntries(data.alerts, now);
    const plan = { scheduled: [], immediate: [], passedIds: [], log };
    const journeys = allows(data, 'alerts') ? allJourneys(data).filter(({ commute, missing }) => commute.alertEnabled && !missing) : [];

    for (const alert of inFiringOrder(journeys.map(journey => alertsOf(journey, now)))) {
        if (plan.scheduled.length === MOST_SCHEDULED) { break; }

        const { id, setup, fireAt, outlook } = alert;
        const verdict = verdictOn(alert, { fired: log[id], wasScheduled: id in data.alerts }, now);

        if (verdict === 'none') {
            plan.passedIds.push(id);
        } else {
            log[id] = { setup, fireAt, leaveBy: outlook.leaveBy, fired: verdict === 'fire' ? (log[id]?.fired ?? 0) + 1 : 0 };
            plan[verdict === 'fire' ? 'immediate' : 'scheduled'].push(alert);
        }
    }

    return plan;
}
