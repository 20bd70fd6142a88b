import { floorToMinute, MINUTE_MS, SECOND_MS, toIso, wholeMinutes } from './Time.js';

const MAPKIT_DOMAIN = 'MKErrorDomain';
const THROTTLED = 3;
const PLACEMARK_NOT_FOUND = 4;
const DIRECTIONS_NOT_FOUND = 5;

// Undocumented values of MKDirectionsErrorCode, which MapKit reports under a general server failure.
const NO_ROUTE_INNER_CODES = [ 1, 8, 16 ];

// Our own shim's word for a mode that this iOS version cannot route.
const UNSUPPORTED_DOMAIN = 'LeaveByUnsupportedMode';

export const failedAnswer = reason => ({ status: 'error', travelMin: null, reason });

const unavailableAnswer = reason => ({ status: 'unavailable', travelMin: null, reason });

export const meansNoMatch = error => error.domain === MAPKIT_DOMAIN && error.code === PLACEMARK_NOT_FOUND;

function readError(error) {
    if (error.domain === UNSUPPORTED_DOMAIN) { return unavailableAnswer('unsupported'); }
    if (error.domain !== MAPKIT_DOMAIN) { return failedAnswer('unreachable'); }
    if (error.code === THROTTLED) { return failedAnswer('throttled'); }

    const hasNoRoute = meansNoMatch(error) || error.code === DIRECTIONS_NOT_FOUND || NO_ROUTE_INNER_CODES.includes(error.innerCode);

    return hasNoRoute ? unavailableAnswer('noRoute') : failedAnswer('refused');
}

const connectionIsLate = ({ raw, mode, arriveAt }) => mode === 'transit' && floorToMinute(raw.arriveAt) > arriveAt;

function transitMinutes(reply) {
    const { raw, arriveAt, askedAt, leaveNow } = reply;
    const fromSetOff = wholeMinutes(arriveAt - floorToMinute(raw.departAt));
    const fromNow = wholeMinutes(raw.arriveAt - floorToMinute(askedAt));

    // Counting the wait on the platform keeps a missed train from reading as on time.
    return leaveNow || connectionIsLate(reply) ? Math.max(fromNow, fromSetOff) : fromSetOff;
}

/**
 * Reads what the maps service said, for the app and the iPhone widget alike.
 * A reply is { raw, mode, arriveAt, askedAt, leaveNow }; `raw` is { travelSeconds, departAt, arriveAt } or { error }.
 */
export function readMapsReply(reply) {
    const { raw, mode } = reply;

    if (raw?.error) { return readError(raw.error); }
    if (!Number.isFinite(raw?.travelSeconds)) { return failedAnswer('refused'); }

    const travelMin = mode === 'transit' ? transitMinutes(reply) : wholeMinutes(raw.travelSeconds * SECOND_MS);

    return travelMin >= 0 ? { status: 'ok', travelMin, reason: null } : failedAnswer('refused');
}

/** From this instant on, the question is no longer "when do I leave?" but "what if I leave now?". */
export const leaveNowFrom = leaveNoBuffer => leaveNoBuffer + MINUTE_MS;

/** True when an answer about arriving on time describes a journey that can no longer be made. */
export function needsLeaveNowAnswer(reply) {
    const { status, travelMin } = readMapsReply(reply);

    return !reply.leaveNow && status === 'ok'
        && (connectionIsLate(reply) || reply.askedAt >= leaveNowFrom(reply.arriveAt - travelMin * MINUTE_MS));
}

export const estimateFrom = ({ commuteId, question, mode, arriveAt, askedAt }, { status, travelMin, reason }) => (
    { commuteId, question, mode, status, travelMin, reason, computedAt: toIso(askedAt), arriveAt: toIso(arriveAt) }
);
