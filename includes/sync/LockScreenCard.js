import { calendarWords, t } from '../locales/Translate';
import { endOfOccurrence } from '../rules/Arrivals';
import { dayAndTimeLabel, timeBesideLabel, timeLabel } from '../rules/Labels';
import { COUNTDOWN_LINK } from '../rules/Links';
import { STALE_AFTER_MS } from '../rules/Outlook';
import { allows } from '../rules/Tier';
import { tripOutlook } from '../rules/Trips';

/** What the Lock Screen shows while a countdown runs, or null. It never says "live", since it cannot age by itself. */
export function lockScreenCard(data, now) {
    const trip = data.departure;

    if (trip?.state !== 'counting' || !allows(data, 'lockScreen')) { return null; }

    const commute = data.commutes[trip.commuteId];
    const calendar = calendarWords();
    const { leaveBy, leaveNoBuffer, arriveAt, freshness, computedAt } = tripOutlook(trip, commute, now);
    const card = { title: commute.name, link: COUNTDOWN_LINK, staleText: t('widget.stale'), endsAt: endOfOccurrence(arriveAt) };

    if (leaveBy === null || freshness === 'stale') { return { ...card, isStale: true }; }

    return {
        ...card,
        isStale: false,
        staleAt: freshness === 'own' ? card.endsAt : computedAt + STALE_AFTER_MS,

        // The system's timer crashes on a range that runs backwards.
        startedAt: Math.min(Date.parse(trip.startedAt), leaveBy),
        leaveBy,
        headline: t('alert.title', { time: timeLabel(leaveBy, calendar) }),
        detail: [
            t('pair.noBuffer', { time: timeBesideLabel(leaveNoBuffer, leaveBy, now, calendar) }),
            freshness === 'own' ? t('alert.own') : t('freshness.computed', { time: dayAndTimeLabel(computedAt, now, calendar) }),
        ].join(' · '),
    };
}
