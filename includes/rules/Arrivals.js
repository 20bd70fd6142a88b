import { MINUTE_MS } from './Time.js';

const hourAndMinute = commute => commute.arrivalTime.split(':').map(Number);

/** An occurrence lasts until its arrival minute ends. */
export const endOfOccurrence = arriveAt => arriveAt + MINUTE_MS;

export function oneOffArrival(commute) {
    const [ year, month, day ] = commute.date.split('-').map(Number);

    return new Date(year, month - 1, day, ...hourAndMinute(commute)).getTime();
}

/** The first arrival that is neither over nor already travelled; null once a one-off is. */
export function nextArrival(commute, now) {
    const travelled = commute.doneArriveAt ? Date.parse(commute.doneArriveAt) : -Infinity;
    const isOpen = arriveAt => now < endOfOccurrence(arriveAt) && arriveAt > travelled;

    if (commute.date) {
        const arriveAt = oneOffArrival(commute);

        return isOpen(arriveAt) ? arriveAt : null;
    }

    const from = new Date(Math.max(now, travelled));
    const [ hour, minute ] = hourAndMinute(commute);

    // From yesterday, because a clock change can push a late arrival past midnight.
    for (let ahead = -1; ahead <= 7; ahead++) {
        if (!commute.days.includes((from.getDay() + ahead + 7) % 7)) { continue; }

        const arriveAt = new Date(from.getFullYear(), from.getMonth(), from.getDate() + ahead, hour, minute).getTime();

        if (isOpen(arriveAt)) { return arriveAt; }
    }

    return null;
}

/** Every open arrival in order; endless for a weekly commute. */
export function* arrivalsFrom(commute, now) {
    for (let arriveAt = nextArrival(commute, now); arriveAt !== null; arriveAt = nextArrival(commute, endOfOccurrence(arriveAt))) {
        yield arriveAt;
    }
}
