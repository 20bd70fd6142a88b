import { isLate } from './Outlook.js';
import { MINUTE_MS, SECOND_MS, twoDigits } from './Time.js';

const HURRY_MS = 2 * MINUTE_MS;
const AWAKE_WITHIN_MS = 30 * MINUTE_MS;

/** How much of the span from `start` to `end` is still to come: always 0 to 1, whatever the clock does. */
export const shareLeft = (start, end, now) => (end > start ? Math.min(1, Math.max(0, (end - now) / (end - start))) : Number(now < end));

/** 'mm:ss', or 'h:mm:ss' from an hour up. */
export function durationDigits(spanMs) {
    const seconds = Math.max(0, Math.floor(spanMs / SECOND_MS));
    const minutesAndSeconds = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;

    return seconds < 3600 ? minutesAndSeconds : `${Math.floor(seconds / 3600)}:${minutesAndSeconds}`;
}

/** Down to leave-by, resting on zero for that minute, then up. */
export function countdownDigits(leaveBy, now) {
    if (now >= leaveBy + MINUTE_MS) { return `+${durationDigits(now - leaveBy)}`; }

    return durationDigits(Math.ceil((leaveBy - now) / SECOND_MS) * SECOND_MS);
}

export function countdownTone(outlook, now) {
    if (isLate(outlook)) { return 'late'; }

    return outlook.leaveBy - now <= HURRY_MS ? 'hurry' : 'calm';
}

export const keepsScreenAwake = ({ leaveBy, phase }, now) => leaveBy !== null && phase !== 'unlikely' && leaveBy - now <= AWAKE_WITHIN_MS;

/** The ring drains from the start to leave-by. After that an inner arc drains the buffer, if there is one. */
export const countdownSpans = (trip, { leaveBy, leaveNoBuffer, phase }) => ({
    span: { start: Date.parse(trip.startedAt), end: leaveBy },
    innerSpan: phase !== 'ahead' && leaveNoBuffer > leaveBy ? { start: leaveBy, end: leaveNoBuffer } : null,
});
