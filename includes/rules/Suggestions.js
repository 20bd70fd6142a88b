import { placeQueryFrom } from './EventLocation.js';
import { clipText, LONGEST_NAME, tidyText } from './Limits.js';
import { DAY_MS, toIso } from './Time.js';

export const SCANNED_AHEAD_MS = 7 * DAY_MS;

/** Occurrences of a recurring event share an id, so the start is part of the key. */
export const suggestionKey = ({ eventId, start }) => `${eventId}@${start}`;

function skipReasonOf(event, now) {
    if (event.allDay) { return 'allDay'; }
    if (event.isCancelled) { return 'cancelled'; }
    if (event.isDeclined) { return 'declined'; }

    return event.startAt > now && event.startAt <= now + SCANNED_AHEAD_MS ? null : 'outOfRange';
}

function judge(event, now) {
    const skipReason = skipReasonOf(event, now);
    const query = skipReason ? null : placeQueryFrom(event.location);

    return {
        eventId: event.id,
        title: clipText(tidyText(event.title ?? ''), LONGEST_NAME),
        start: toIso(event.startAt),
        locationText: query ?? '',
        status: query ? 'new' : 'skipped',
        skipReason: query ? null : skipReason ?? 'noPlace',
    };
}

/** The events worth offering, soonest first. */
export function suggestionsFrom(events, now) {
    const offered = [ ...events ].sort((a, b) => a.startAt - b.startAt).map(event => judge(event, now)).filter(({ status }) => status === 'new');

    return [ ...new Map(offered.map(suggestion => [ suggestionKey(suggestion), suggestion ])).values() ];
}
