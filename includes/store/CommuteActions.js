import { nanoid } from 'nanoid/non-secure';

import { withClockTimes } from '../rules/Estimates';
import { journeyOf } from '../rules/Journey';
import { clipText, LONGEST_BUFFER_MIN, LONGEST_NAME } from '../rules/Limits';
import { allows } from '../rules/Tier';
import { toIso } from '../rules/Time';
import { placeRecord } from './PlaceActions';
import { change, currentData } from './Store';
import { refused, withoutRecords, withRecord } from './Tables';

function placeFor(data, commuteId, end) {
    if (end.isHere) { return null; }
    if (data.places[end.placeId]) { return data.places[end.placeId]; }

    const { label, lat, lon } = end.point;
    const unchanged = Object.values(data.places).find(place => (
        place.commuteId === commuteId && place.address === label && place.lat === lat && place.lon === lon
    ));

    return unchanged ?? placeRecord({ name: clipText(label, LONGEST_NAME), point: end.point, commuteId });
}

const withoutOwnPlaces = (data, commuteId) => (
    withoutRecords(data, 'places', Object.values(data.places).filter(place => place.commuteId === commuteId).map(place => place.id))
);

/** Stores the commute with only the estimates that still answer its question. */
function withCommute(data, commute) {
    const kept = Object.values(journeyOf(data, commute).estimates).map(estimate => [ estimate.mode, withClockTimes(estimate, commute) ]);

    return withRecord(withRecord(data, 'commutes', commute.id, commute), 'estimates', commute.id, Object.fromEntries(kept));
}

/** Adds the commute, or replaces the one with `draft.id`. */
export function saveCommute(draft) {
    const data = currentData();
    const before = data.commutes[draft.id];

    if (!before && !allows(data, 'addCommute')) { return refused('needsPro'); }
    if (draft.alertEnabled && !before?.alertEnabled && !allows(data, 'alerts')) { return refused('needsPro'); }

    const id = before?.id ?? nanoid(10);
    const ends = [ draft.origin, draft.destination ].map(end => placeFor(data, id, end));
    const { name, arrivalTime, date, days, mode, bufferMin, ownTravelMin, alertEnabled, alertLeadMin } = draft;

    const commute = {
        id,
        name,
        originPlaceId: ends[0]?.id ?? null,
        originUsesCurrentLocation: ends[0] === null,
        destPlaceId: ends[1].id,
        arrivalTime,
        days,
        date,
        mode,
        bufferMin,
        ownTravelMin,
        alertEnabled,
        alertLeadMin,
        doneArriveAt: before?.arrivalTime === arrivalTime && before.date === date ? before.doneArriveAt : null,
        createdAt: before?.createdAt ?? toIso(Date.now()),
        source: before?.source ?? draft.source ?? 'manual',
    };
    const withEnds = ends.filter(Boolean).reduce((sofar, place) => withRecord(sofar, 'places', place.id, place), withoutOwnPlaces(data, id));

    change(() => withCommute(withEnds, commute));

    return { ok: true, id };
}

export const setBuffer = (commuteId, minutes) => change(data => (
    data.commutes[commuteId]
        ? withCommute(data, { ...data.commutes[commuteId], bufferMin: Math.min(LONGEST_BUFFER_MIN, Math.max(0, minutes)) })
        : data
));

export const deleteCommute = commuteId => change(data => (
    [ 'commutes', 'estimates', 'trips' ].reduce((sofar, table) => withoutRecords(sofar, table, [ commuteId ]), withoutOwnPlaces(data, commuteId))
));
