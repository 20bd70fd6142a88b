import { calendarDaysBetween, clockTimeOf } from './Time.js';

// `calendar` is { hour12, am, pm, today, tomorrow, yesterday, weekdays, months } in the user's language.

/** Fills %{slots} in one pass, so that a value which looks like a slot stays text. */
export const fillSlots = (template, values) => template.replace(/%\{(\w+)\}/g, (slot, name) => String(values[name]));

export function clockParts(clockTime, calendar) {
    if (!calendar.hour12) { return { digits: clockTime, half: '' }; }

    const hour = Number(clockTime.slice(0, 2));

    return { digits: `${hour % 12 || 12}${clockTime.slice(2)}`, half: hour < 12 ? calendar.am : calendar.pm };
}

export function clockTimeLabel(clockTime, calendar) {
    const { digits, half } = clockParts(clockTime, calendar);

    return half ? `${digits} ${half}` : digits;
}

export const timeLabel = (instant, calendar) => clockTimeLabel(clockTimeOf(instant), calendar);

export function dateLabel(instant, calendar) {
    const date = new Date(instant);

    return `${calendar.weekdays[date.getDay()]} ${date.getDate()} ${calendar.months[date.getMonth()]}`;
}

/** '' for today. With `now` null the label is a date, which stays true however late it is read. */
function dayLabel(instant, now, calendar) {
    if (now === null) { return dateLabel(instant, calendar); }

    const days = calendarDaysBetween(now, instant);

    if (Math.abs(days) <= 1) { return [ calendar.yesterday, '', calendar.tomorrow ][days + 1]; }

    return days > 0 && days < 7 ? calendar.weekdays[new Date(instant).getDay()] : dateLabel(instant, calendar);
}

export const dayAndTimeLabel = (instant, now, calendar) => `${dayLabel(instant, now, calendar)} ${timeLabel(instant, calendar)}`.trim();

/** A time shown beside `anchor`: it names its own day only when midnight falls between the two. */
export function timeBesideLabel(instant, anchor, now, calendar) {
    const time = timeLabel(instant, calendar);

    return calendarDaysBetween(anchor, instant) === 0 ? time : `${dayLabel(instant, now, calendar) || calendar.today} ${time}`;
}

/** `caption` behind the day of leave-by. Today is named only when the no-buffer time falls on another day. */
export function withLeaveDay(caption, { leaveBy, leaveNoBuffer }, now, calendar) {
    const day = dayLabel(leaveBy, now, calendar) || (calendarDaysBetween(leaveBy, leaveNoBuffer) === 0 ? '' : calendar.today);

    return day ? `${day} · ${caption}` : caption;
}

/** The key of an estimate's reason among the words: "no route" is worded for each mode. */
export const reasonKey = ({ reason, mode }) => (reason === 'noRoute' ? mode : reason);
