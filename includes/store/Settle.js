import { dequal } from 'dequal/lite';

import { journeyOf } from '../rules/Journey';
import { closedTrip, expiryOf, followedTrip, withTripFiled } from '../rules/Trips';
import { withRecord } from './Tables';

/** Ends the departure. A trip that set off joins the history; a completed one moves its commute on. */
export function withDepartureClosed(data, trip) {
    const { commuteId } = trip;
    const filed = trip.leftAt ? withRecord(data, 'trips', commuteId, withTripFiled(data.trips[commuteId] ?? [], trip)) : data;
    const movedOn = trip.state === 'completed'
        ? withRecord(filed, 'commutes', commuteId, { ...data.commutes[commuteId], doneArriveAt: trip.arriveAt })
        : filed;

    return { ...movedOn, departure: null };
}

/** Makes the departure agree with its commute and the clock. Runs on opening and after every change. */
export function settled(data, now) {
    const { departure } = data;

    if (!departure) { return data; }

    const commute = data.commutes[departure.commuteId];

    if (!commute) { return { ...data, departure: null }; }

    // History is written first, so a kill can leave a finished trip standing as the departure.
    const filed = data.trips[commute.id]?.find(trip => trip.id === departure.id);

    if (filed || now >= expiryOf(departure)) { return withDepartureClosed(data, filed ?? closedTrip(departure)); }

    const followed = followedTrip(departure, journeyOf(data, commute), now);

    return dequal(followed, departure) ? data : { ...data, departure: followed };
}
