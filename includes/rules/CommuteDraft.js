import { parseClockTime } from './ClockTime.js';
import { parseMinutes, placePoint, typedEnd } from './CommuteForm.js';
import { clockTimeLabel } from './Labels.js';
import { DEFAULT_LEAD_MIN } from './Limits.js';
import { clockTimeOf, dateOf } from './Time.js';

const WORKING_DAYS = [ 1, 2, 3, 4, 5 ];

function endOf(place) {
    if (!place) { return typedEnd(); }

    return place.commuteId ? typedEnd(place.address, placePoint(place)) : { placeId: place.id, point: placePoint(place) };
}

export const blankForm = settings => ({
    name: '',
    origin: typedEnd(),
    destination: typedEnd(),
    arrivalTime: '',
    date: null,
    days: WORKING_DAYS,
    mode: settings.defaultMode,
    bufferMin: settings.defaultBufferMin,
    ownMinutes: '',
    alertEnabled: false,
    alertLeadMin: DEFAULT_LEAD_MIN,
});

export function formForSuggestion(suggestion, settings, calendar) {
    const startAt = Date.parse(suggestion.start);

    return {
        ...blankForm(settings),
        name: suggestion.title,
        destination: typedEnd(suggestion.locationText),
        arrivalTime: clockTimeLabel(clockTimeOf(startAt), calendar),
        date: dateOf(startAt),
        days: [ new Date(startAt).getDay() ],
    };
}

export function formForJourney({ commute, origin, destination, missing }, calendar) {
    const { name, date, days, mode, bufferMin, alertEnabled, alertLeadMin } = commute;

    return {
        name,
        origin: commute.originUsesCurrentLocation && missing !== 'origin' ? { isHere: true, point: null } : endOf(origin),
        destination: endOf(destination),
        arrivalTime: clockTimeLabel(commute.arrivalTime, calendar),
        date,
        days,
        mode,
        bufferMin,
        ownMinutes: String(commute.ownTravelMin ?? ''),
        alertEnabled,
        alertLeadMin,
    };
}

/** The form's values with typed text read into the fields that a commute stores. */
export function draftFrom({ arrivalTime, ownMinutes, days, ...rest }, usesOwnMinutes) {
    return {
        ...rest,
        arrivalTime: parseClockTime(arrivalTime),
        days: [ ...days ].sort(),
        ownTravelMin: usesOwnMinutes ? parseMinutes(ownMinutes) : null,
    };
}
