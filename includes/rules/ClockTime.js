import { twoDigits } from './Time.js';

const LONGEST_TYPED = 40;
const NAMED_TIMES = new Map([ [ 'noon', '12:00' ], [ 'midday', '12:00' ], [ 'mediodia', '12:00' ], [ 'midnight', '00:00' ], [ 'medianoche', '00:00' ] ]);

// Arabic-Indic, Persian and Devanagari digits; each run starts on a multiple of 16, or 6 past one.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;
const toAsciiDigit = digit => digit.charCodeAt(0) % 16 - (digit >= '\u0966' ? 6 : 0);

const TIME = /^(\d{1,2})(?:(?: ?[:.,;h] ?| )?(\d{2})(?::00)?)? ?(?:([ap])\.? ?(?:m\.?)?|(?:h|hs|hrs?|horas?|uhr|o['’]?clock)\.?)?$/;

/** Reads a time as people type it ('9', '930', '9.30', '5:30 PM', '21h30') into 'HH:MM', or null. */
export function parseClockTime(typed) {
    if (typeof typed !== 'string' || typed.trim().length > LONGEST_TYPED) { return null; }

    const text = typed.normalize('NFKD').toLowerCase()
        .replace(/[\u0300-\u036f\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
        .replace(OTHER_DIGITS, toAsciiDigit)
        .replace(/\s+/g, ' ')
        .trim();
    const match = TIME.exec(text);

    if (!match) { return NAMED_TIMES.get(text) ?? null; }

    const [ , typedHour, minute = '00', half ] = match;
    const hour = Number(typedHour);

    if (Number(minute) > 59 || (half ? hour < 1 || hour > 12 : hour > 23)) { return null; }

    return `${twoDigits(half ? hour % 12 + (half === 'p' ? 12 : 0) : hour)}:${minute}`;
}

export const dialFromClockTime = clockTime => ({ hours: Number(clockTime.slice(0, 2)), minutes: Number(clockTime.slice(3)) });

/** The time picker's keyboard entry can give hour 24. */
export const clockTimeFromDial = ({ hours, minutes }) => `${twoDigits(hours % 24)}:${twoDigits(minutes)}`;
