import { nanoid } from 'nanoid/non-secure';

import { journeyOf, readJourney } from '../rules/Journey';
import { closedTrip, leftTrip, startedTrip } from '../rules/Trips';
import { withDepartureClosed } from './Settle';
import { change, currentData } from './Store';
import { refused, withRecord } from './Tables';

/** The departure as of this moment: a forgotten one expires before anything else can happen to it. */
function currentDeparture() {
    change();

    return currentData().departure;
}

/** One at a time: another commute's departure gives way only with `replace`. Starting the running one again changes nothing. */
export function startDeparture(commuteId, { replace = false } = {}) {
    const running = currentDeparture();
    const data = currentData();
    const now = Date.now();

    if (running?.commuteId === commuteId) { return { ok: true }; }

    const journey = data.commutes[commuteId] && journeyOf(data, data.commutes[commuteId]);

    if (!journey || readJourney(journey, now).standing !== 'timed') { return refused('noEstimate'); }
    if (running && !replace) { return refused('busy'); }

    change(() => ({ ...running ? withDepartureClosed(data, closedTrip(running)) : data, departure: startedTrip({ id: nanoid(10), journey, now }) }));

    return { ok: true };
}

export function markLeft() {
    const trip = currentDeparture();

    if (trip?.state === 'counting') { change(data => ({ ...data, departure: leftTrip(trip, Date.now()) })); }
}

/** Gives the completed trip, or null if none was under way. */
export function markArrived() {
    const trip = currentDeparture();

    if (trip?.state !== 'travelling') { return null; }

    const completed = closedTrip(trip, Date.now());

    change(data => withDepartureClosed(data, completed));

    return completed;
}

export const cancelDeparture = () => change(data => (data.departure ? withDepartureClosed(data, closedTrip(data.departure)) : data));

/** Deleting the trip that moved a commute on brings that occurrence back. */
export const deleteTrip = ({ id, commuteId, state, arriveAt }) => change(data => {
    const commute = data.commutes[commuteId];

    if (!commute) { return data; }

    const history = data.trips[commuteId].filter(trip => trip.id !== id);
    const withoutTrip = withRecord(data, 'trips', commuteId, history);

    if (state !== 'completed' || commute.doneArriveAt !== arriveAt) { return withoutTrip; }

    const doneArriveAt = history.findLast(trip => trip.state === 'completed')?.arriveAt ?? null;

    return withRecord(withoutTrip, 'commutes', commuteId, { ...commute, doneArriveAt });
});
