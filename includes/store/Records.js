import { LONGEST_BUFFER_MIN, LONGEST_LEAD_MIN, MODES } from '../rules/Limits';

// What a stored record must look like to be opened. Plain checks, because they run on every cold start.

const isObject = value => typeof value === 'object' && value !== null && !Array.isArray(value);
const isText = value => typeof value === 'string';
const isFlag = value => typeof value === 'boolean';
const isInstant = value => isText(value) && !Number.isNaN(Date.parse(value));
const matches = pattern => value => isText(value) && pattern.test(value);
const oneOf = (...allowed) => value => allowed.includes(value);
const between = (least, most) => value => Number.isFinite(value) && value >= least && value <= most;
const optional = check => value => value === null || value === undefined || check(value);

function shape(checks, holds = () => true) {
    const fields = Object.entries(checks);

    return value => isObject(value) && fields.every(([ field, check ]) => check(value[field])) && holds(value);
}

const isMode = oneOf(...MODES);
const isMinutes = between(0, Infinity);

const isSettings = shape({
    defaultBufferMin: between(0, LONGEST_BUFFER_MIN),
    defaultMode: isMode,
    handoffApp: isText,
    calendarEnabled: isFlag,
    locationEnabled: isFlag,
    isPro: isFlag,
    appearance: oneOf('system', 'light', 'dark'),
});

const isPlace = shape({ id: isText, name: isText, address: isText, lat: between(-90, 90), lon: between(-180, 180), createdAt: isInstant });

const isCommute = shape({
    id: isText,
    name: isText,
    originPlaceId: optional(isText),
    destPlaceId: isText,
    arrivalTime: matches(/^([01]\d|2[0-3]):[0-5]\d$/),
    days: days => Array.isArray(days) && days.every(oneOf(0, 1, 2, 3, 4, 5, 6)),
    date: optional(date => matches(/^\d{4}-\d\d-\d\d$/)(date) && isInstant(date)),
    doneArriveAt: optional(isInstant),
    ownTravelMin: optional(isMinutes),
    mode: isMode,
    bufferMin: between(0, LONGEST_BUFFER_MIN),
    alertLeadMin: between(0, LONGEST_LEAD_MIN),
    createdAt: isInstant,
}, commute => Boolean(commute.date) || commute.days.length > 0);

const isEstimate = shape({
    mode: isMode,
    status: oneOf('ok', 'unavailable', 'error'),
    computedAt: isInstant,
    arriveAt: isInstant,
    lastGood: optional(estimate => isEstimate(estimate)),
}, estimate => (estimate.status === 'ok' ? isMinutes(estimate.travelMin) : isText(estimate.reason)));

const isClosedTrip = shape({
    id: isText,
    mode: isMode,
    state: oneOf('completed', 'cancelled'),
    leftAt: isInstant,
    durationMin: optional(isMinutes),
});

const isActiveTrip = shape({
    id: isText,
    commuteId: isText,
    state: oneOf('counting', 'travelling'),
    startedAt: isInstant,
    arriveAt: isInstant,
    travelMin: optional(isMinutes),
    estimate: optional(isEstimate),
}, trip => trip.state === 'counting' || isInstant(trip.leftAt));

// A reader gives back the value itself when all is well, the readable part of a collection, or undefined.
const whole = check => value => (check(value) ? value : undefined);

const listOf = check => value => {
    if (!Array.isArray(value)) { return undefined; }

    return value.every(check) ? value : value.filter(check);
};

const mapOf = check => value => {
    if (!isObject(value)) { return undefined; }

    return Object.values(value).every(check) ? value : Object.fromEntries(Object.entries(value).filter(([ , entry ]) => check(entry)));
};

/**
 * The stored tables, in the order of writing: whatever a record points to is written before it.
 * A `keyed` table has one storage entry per id.
 */
export const TABLES = {
    settings: { read: whole(isSettings) },
    places: { read: whole(isPlace), keyed: true },
    trips: { read: listOf(isClosedTrip), keyed: true },
    commutes: { read: whole(isCommute), keyed: true },
    estimates: { read: mapOf(isEstimate), keyed: true },
    departure: { read: whole(isActiveTrip) },
    suggestions: { read: mapOf(shape({ start: isInstant, status: isText })) },
    alerts: { read: mapOf(shape({ fireAt: Number.isFinite, leaveBy: Number.isFinite, fired: Number.isFinite })) },
    widgets: { read: mapOf(isText) },
};

export const EMPTY_DATA = {
    settings: {
        defaultBufferMin: 10,
        defaultMode: 'drive',
        handoffApp: '',
        calendarEnabled: false,
        locationEnabled: false,
        isPro: false,
        proVerifiedAt: null,
        appearance: 'system',
        onboarded: false,
        handoffNoted: false,
    },
    places: {},
    trips: {},
    commutes: {},
    estimates: {},
    departure: null,
    suggestions: {},
    alerts: {},
    widgets: {},
};
