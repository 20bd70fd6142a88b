import { nanoid } from 'nanoid/non-secure';

import { commutesUsing, isSameSpot } from '../rules/Journey';
import { clipText, LONGEST_ADDRESS } from '../rules/Limits';
import { allows } from '../rules/Tier';
import { toIso } from '../rules/Time';
import { change, currentData } from './Store';
import { refused, withoutRecords, withRecord } from './Tables';

export const placeRecord = ({ id = nanoid(10), createdAt = toIso(Date.now()), commuteId = null, name, point }) => (
    { id, name, address: clipText(point.label, LONGEST_ADDRESS), lat: point.lat, lon: point.lon, createdAt, commuteId }
);

const namesOf = commutes => ({ commuteNames: commutes.map(commute => commute.name) });

/** Adds a listed place, or replaces the one with `id`. */
export function savePlace({ id, name, point }) {
    const data = currentData();
    const before = data.places[id];

    if (!before && !allows(data, 'addPlace')) { return refused('needsPro'); }

    const place = placeRecord({ ...before, name, point });
    const collapsed = commutesUsing(data.commutes, place.id).filter(({ originPlaceId, destPlaceId }) => {
        const otherEnd = data.places[originPlaceId === place.id ? destPlaceId : originPlaceId];

        return otherEnd && isSameSpot(otherEnd, place);
    });

    if (collapsed.length > 0) { return refused('sameEnds', namesOf(collapsed)); }

    change(() => withRecord(data, 'places', place.id, place));

    return { ok: true, id: place.id };
}

export function deletePlace(placeId) {
    const users = commutesUsing(currentData().commutes, placeId);

    if (users.length > 0) { return refused('inUse', namesOf(users)); }

    change(data => withoutRecords(data, 'places', [ placeId ]));

    return { ok: true };
}
