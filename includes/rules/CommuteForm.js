import { array, boolean, mixed, number, object, string } from 'yup';

import { parseClockTime } from './ClockTime.js';
import { isSameSpot } from './Journey.js';
import { fitsIn, LONGEST_ADDRESS, LONGEST_BUFFER_MIN, LONGEST_LEAD_MIN, LONGEST_NAME, LONGEST_OWN_TRAVEL_MIN, MODES, tidyText } from './Limits.js';

// Messages are keys under `problem` in the locales.
// An end of a commute is { text, point } when typed, { placeId, point } when saved, or { isHere, point }.

export const typedEnd = (text = '', point = null) => ({ text, point });

export const placePoint = place => ({ label: place.address, lat: place.lat, lon: place.lon });

const DURATION = /^(?:(\d{1,2}) ?(?:h|hrs?|hours?|horas?|:) ?)?(?:(\d{1,4}) ?(?:m|mins?\.?|minutes?|minutos?|')?)?$/;

/** Reads '35', '35 min', '1h 20' or '1:20' into minutes, or null. */
export function parseMinutes(typed) {
    const [ , hours = 0, minutes = 0 ] = DURATION.exec(tidyText(typed).normalize('NFKC').toLowerCase()) ?? [];
    const total = Number(hours) * 60 + Number(minutes);

    return total >= 1 && total <= LONGEST_OWN_TRAVEL_MIN && !(hours && minutes > 59) ? total : null;
}

/** Why this text cannot be searched for, or null. */
export function addressProblem(text) {
    const address = tidyText(text);

    if (!address) { return 'addressMissing'; }

    return fitsIn(address, LONGEST_ADDRESS) ? null : 'addressTooLong';
}

const name = string().transform(tidyText).required('nameMissing').test('length', 'nameTooLong', text => fitsIn(text, LONGEST_NAME));

const end = mixed().test('chosen', (value, { createError }) => (
    Boolean(value.isHere || value.point) || createError({ message: addressProblem(value.text) ?? 'addressNotPicked' })
));

export const placeSchema = object({ name, address: end });

export const commuteSchema = object({
    name,
    origin: end,
    destination: end.test('distinct', 'sameEnds', ({ point }, { parent: { origin } }) => (
        !point || !origin.point || Boolean(origin.isHere) || !isSameSpot(point, origin.point)
    )),
    arrivalTime: string().trim().required('timeMissing').test('time', 'timeUnreadable', text => !text || parseClockTime(text) !== null),
    date: string().nullable(),
    days: array().when('date', { is: null, then: days => days.min(1, 'daysMissing') }),
    mode: string().oneOf(MODES),
    bufferMin: number().integer().min(0).max(LONGEST_BUFFER_MIN),
    ownMinutes: string().when('$usesOwnMinutes', {
        is: true,
        then: typed => typed.test('minutes', 'minutesUnreadable', text => parseMinutes(text) !== null),
    }),
    alertEnabled: boolean(),
    alertLeadMin: number().integer().min(0).max(LONGEST_LEAD_MIN),
});
