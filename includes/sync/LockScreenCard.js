import { t } from '../locales/Translate';
import { smallPrint, timeText } from '../locales/Wording';
import { endOfOccurrence } from '../rules/Arrivals';
import { COUNTDOWN_LINK } from '../rules/Links';
import { STALE_AFTER_MS } from '../rules/Outlook';
import { allows } from '../rules/Tier';
import { tripOutlook } from '../rules/Trips';

/** What the Lock Screen shows while a countdown runs, or null. It never says "live", since it cannot age by itself. */
export function lockScreenCard(data, now) {
    const trip = data.departure;

    if (trip?.state !== 'counting' || !allows(data, 'lockScreen')) { return null; }

    const commute = data.commutes[trip.commuteId];
    const outlook = tripOutlook(trip, commute, now);
    const { leaveBy, arriveAt, freshness, computedAt } = outlook;
    const card = { title: commute.name, link: COUNTDOWN_LINK, staleText: t('widget.stale'), endsAt: endOfOccurrence(arriveAt) };

    if (leaveBy === null || freshness === 'stale') { return { ...card, isStale: true }; }

    return {
        ...card,
        isStale: false,
        staleAt: freshness === 'own' ? card.endsAt : computedAt + STALE_AFTER_MS,

        // The system's timer crashes on a range that runs backwards.
        startedAt: Math.min(Date.parse(trip.startedAt), leaveBy),
        leaveBy,
        headline: t('alert.title', { time: timeText(leaveBy) }),
        detail: smallPrint(outlook, now),
    };
}
