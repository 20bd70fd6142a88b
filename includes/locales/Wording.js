import { clockParts, dateLabel, dayAndTimeLabel, reasonKey, timeBesideLabel, timeLabel, withLeaveDay } from '../rules/Labels';
import { isLate } from '../rules/Outlook';
import { clockTimeOf, wholeMinutes } from '../rules/Time';
import { expectedArrival, isCounted } from '../rules/Trips';
import { TRIPS_NEEDED } from '../rules/TypicalRange';
import { calendarWords, currentRegion, t } from './Translate';

// Turns what the rules worked out into the sentences that screens show.

const METRES_PER_MILE = 1609.344;

export const timeText = instant => timeLabel(instant, calendarWords());

export const whenText = (instant, now) => dayAndTimeLabel(instant, now, calendarWords());

export const dateText = instant => dateLabel(instant, calendarWords());

export const timeParts = instant => clockParts(clockTimeOf(instant), calendarWords());

export const minutesText = minutes => t('unit.minutes', { minutes });

const spanText = minutes => (minutes < 60 ? minutesText(minutes) : t('unit.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 }));

export const reasonText = estimate => t(`reasons.${reasonKey(estimate)}`);

export const phaseText = ({ phase, minutesLate, arriveAt }) => t(`phase.${phase}`, { minutes: minutesLate, time: timeText(arriveAt) });

export const leaveByText = (outlook, now) => withLeaveDay(t('phase.ahead'), outlook, now, calendarWords());

export const captionText = (outlook, now) => (
    withLeaveDay(outlook.isForecast ? t('card.forecast', { caption: phaseText(outlook) }) : phaseText(outlook), outlook, now, calendarWords())
);

/** A stale estimate is not counted down to. */
export const toGoText = ({ minutesToGo, freshness }) => (
    minutesToGo === null || minutesToGo > 120 || freshness === 'stale' ? null : t('card.toGo', { span: spanText(minutesToGo) })
);

export const freshnessTexts = ({ freshness, computedAt }, now) => ({
    badge: t(`freshness.${freshness}`),
    computed: freshness === 'own' ? null : t('freshness.computed', { time: whenText(computedAt, now) }),
});

function bufferText(outlook) {
    if (outlook.bufferMin === 0) { return t('pair.noMargin'); }
    if (!isLate(outlook)) { return t('pair.buffer', { minutes: outlook.bufferMin }); }

    return outlook.bufferLeftMin > 0 ? t('pair.left', { minutes: outlook.bufferLeftMin }) : t('pair.spent');
}

export const pairTexts = (outlook, now) => ({
    buffer: bufferText(outlook),
    noBuffer: t('pair.noBuffer', { time: timeBesideLabel(outlook.leaveNoBuffer, outlook.leaveBy, now, calendarWords()) }),
});

/** The line that qualifies leave-by away from the app: in an alert, or on the Lock Screen. */
export function smallPrint(outlook, now) {
    const { freshness, computedAt } = outlook;
    const age = freshness === 'own' ? t('alert.own') : t(freshness === 'stale' ? 'alert.stale' : 'freshness.computed', { time: whenText(computedAt, now) });

    return `${pairTexts(outlook, now).noBuffer} · ${age}`;
}

export const travelText = ({ travelMin, mode }) => t(`travel.${mode}`, { minutes: travelMin });

export function summaryText(outlook, now) {
    const { arriveAt, leaveBy } = outlook;

    return leaveBy === null
        ? t('card.arriveAlone', { time: whenText(arriveAt, now) })
        : `${travelText(outlook)} · ${t('card.arrive', { time: timeBesideLabel(arriveAt, leaveBy, now, calendarWords()) })}`;
}

export const shiftText = ({ shiftMin }) => (
    shiftMin ? t(shiftMin < 0 ? 'shift.earlier' : 'shift.later', { minutes: Math.abs(shiftMin) }) : null
);

export const rangeText = range => (
    range ? t(range.low === range.high ? 'range.steady' : 'range.usually', range) : t('range.tooFew', { trips: TRIPS_NEEDED })
);

export function expectedText(trip) {
    const expectedAt = expectedArrival(trip);

    return [
        t('trip.left', { time: timeText(Date.parse(trip.leftAt)) }),
        expectedAt && t('trip.expected', { time: timeText(expectedAt) }),
    ].filter(Boolean).join(' · ');
}

export const elapsedText = (trip, now) => t('trip.elapsed', { span: spanText(Math.max(0, wholeMinutes(now - Date.parse(trip.leftAt)))) });

export const spokenCountdown = outlook => (
    outlook.phase === 'ahead' ? t('countdown.spoken', { span: spanText(outlook.minutesToGo) }) : phaseText(outlook)
);

export function verdictText(trip) {
    if (!isCounted(trip)) { return t('trip.notCountedWhy'); }
    if (trip.travelMin === null) { return null; }

    const overMin = trip.durationMin - trip.travelMin;

    return t(overMin === 0 ? 'trip.asEstimated' : overMin > 0 ? 'trip.slower' : 'trip.faster', { minutes: Math.abs(overMin), estimate: trip.travelMin });
}

export const tripTexts = trip => ({
    title: trip.state === 'completed' ? minutesText(trip.durationMin) : t('trip.unfinished'),
    detail: [ whenText(Date.parse(trip.leftAt), null), !isCounted(trip) && t('trip.notCounted') ].filter(Boolean).join(' · '),
});

export function distanceText(metres) {
    const { usesMiles, language } = currentRegion();
    const distance = (metres / (usesMiles ? METRES_PER_MILE : 1000)).toLocaleString(language, { maximumFractionDigits: 1 });

    return t(usesMiles ? 'unit.miles' : 'unit.kilometres', { distance });
}

/** What stands in place of the time when a commute has none to show. */
export function standingTexts({ journey, outlook, standing }, now) {
    const { estimate, missing, trip } = journey;

    return {
        onTheWay: () => ({ headline: t('standing.onTheWay'), detail: expectedText(trip) }),
        done: () => ({ headline: t('standing.done'), detail: whenText(outlook.arriveAt, null) }),
        incomplete: () => ({ headline: t(`missing.${missing}`), detail: journey.commute.originUsesCurrentLocation ? t('standing.locationOff') : null }),
        noRoute: () => ({ headline: reasonText(estimate), detail: summaryText(outlook, now) }),
        noEstimate: () => ({ headline: t('standing.noEstimate'), detail: estimate ? reasonText(estimate) : summaryText(outlook, now) }),
    }[standing]();
}

/** The whole card as one sentence for a screen reader. */
export function cardSentence(reading, now, typicalText) {
    const { journey, outlook, standing } = reading;
    const facts = standing === 'timed'
        ? [
                ...isLate(outlook) ? [ phaseText(outlook), t('phase.ahead') ] : [ captionText(outlook, now) ],
                timeText(outlook.leaveBy),
                ...Object.values(freshnessTexts(outlook, now)),
                shiftText(outlook),
                ...Object.values(pairTexts(outlook, now)),
                summaryText(outlook, now),
                typicalText,
            ]
        : Object.values(standingTexts(reading, now));

    return `${journey.commute.name}: ${facts.filter(Boolean).join(', ').replaceAll(' · ', ', ')}.`;
}
