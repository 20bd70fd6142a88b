import { mergeEstimate } from './Estimates.js';
import { standingOf } from './Journey.js';
import { clockParts, dayAndTimeLabel, fillSlots, reasonKey, timeBesideLabel, timeLabel, withLeaveDay } from './Labels.js';
import { commuteLink, HOME_LINK, UPGRADE_LINK } from './Links.js';
import { estimateFrom, readMapsReply } from './MapsReply.js';
import { LIVE_FOR_MS, outlookFor, STALE_AFTER_MS } from './Outlook.js';
import { clockTimeOf } from './Time.js';

/** The newer of the app's estimate and the widget's own replies to the same question. */
const newestEstimate = (item, replies, now) => replies
    .filter(reply => reply.question === item.question)
    .reduce((kept, reply) => mergeEstimate(kept, estimateFrom(reply, readMapsReply(reply)), now), item.estimate);

function badgeOf({ freshness, computedAt }, words, today) {
    if (freshness === 'own') { return { badge: words.own, tone: 'own' }; }

    const until = timeLabel(computedAt + (freshness === 'live' ? LIVE_FOR_MS : STALE_AFTER_MS), words.calendar);

    return {
        badge: today === null ? fillSlots(words.until, { freshness: words[freshness], time: until }) : words[freshness],
        tone: freshness,
        computed: fillSlots(words.computed, { time: dayAndTimeLabel(computedAt, today, words.calendar) }),
    };
}

function timesOf(outlook, words, today) {
    const { leaveBy, leaveNoBuffer, arriveAt, bufferMin } = outlook;
    const { calendar } = words;
    const phase = today === null ? 'ahead' : outlook.phase;

    if (phase === 'unlikely') { return { message: fillSlots(words.unlikely, { time: timeLabel(arriveAt, calendar) }), isLate: true }; }

    const pair = {
        buffer: bufferMin === 0 ? words.noMargin : fillSlots(words.buffer, { minutes: bufferMin }),
        noBuffer: fillSlots(words.noBuffer, { time: timeBesideLabel(leaveNoBuffer, leaveBy, today, calendar) }),
    };

    if (phase === 'late') { return { ...pair, message: fillSlots(words.late, { time: timeLabel(leaveBy, calendar) }), isLate: true }; }

    return {
        ...pair,
        caption: phase === 'now' ? words.leaveNow : withLeaveDay(words.leaveBy, outlook, today, calendar),
        time: clockParts(clockTimeOf(leaveBy), calendar),
    };
}

function commuteFace({ item, replies = [], words }, now, today) {
    const estimate = newestEstimate(item, replies, now);
    const outlook = outlookFor({ commute: item.commute, estimate, now });
    const standing = standingOf({ missing: item.missing, isTravelling: now < item.travel?.until }, outlook);

    if (standing === 'onTheWay') {
        return { message: words.onTheWay, computed: fillSlots(words.left, { time: dayAndTimeLabel(item.travel.leftAt, null, words.calendar) }) };
    }

    if (standing === 'done' || standing === 'noEstimate') { return { message: words[standing] }; }
    if (standing === 'incomplete') { return { message: words.missing[item.missing] }; }

    // Dated, because a stale face is never redrawn and "07:42" alone would later read as today's.
    if (outlook.freshness === 'stale') { return { message: words.stale, computed: badgeOf(outlook, words, null).computed }; }

    if (standing === 'noRoute') { return { ...badgeOf(outlook, words, today), message: words.reasons[reasonKey(estimate)] }; }

    return { ...badgeOf(outlook, words, today), ...timesOf(outlook, words, today) };
}

/**
 * The words on a widget at `now`, for every platform: { title, link } and any of
 * { caption, time, message, isLate, buffer, noBuffer, badge, tone, computed }.
 * A `still` widget is a picture that may not be redrawn for hours, so it gets dates and no late states.
 */
export function widgetFace(props, now, { still = false } = {}) {
    const { item, words } = props;

    if (props.isLocked) { return { title: words.appName, message: words.locked, link: UPGRADE_LINK }; }
    if (!item) { return { title: words.appName, message: props.isDeleted ? words.deleted : words.noCommute, link: HOME_LINK }; }

    return { title: item.name, link: commuteLink(item.id), ...commuteFace(props, now, still ? null : now) };
}

export const faceSentence = ({ title, caption, time, message, buffer, noBuffer, badge, computed }) => (
    [ title, caption, time && `${time.digits} ${time.half}`.trim(), message, buffer, noBuffer, badge, computed ].filter(Boolean).join(', ')
);
