import { outlookFor } from './Outlook.js';

const pointKey = place => `${place.lat.toFixed(5)},${place.lon.toFixed(5)}`;

export const isSameSpot = (one, other) => pointKey(one) === pointKey(other);

export const byCreation = (one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt) || (one.id < other.id ? -1 : 1);

/** Typed addresses are Places too, but belong to their commute and are not listed. */
export const savedPlaces = places => Object.values(places).filter(place => !place.commuteId).sort(byCreation);

export const commutesUsing = (commutes, placeId) => (
    Object.values(commutes).filter(commute => commute.originPlaceId === placeId || commute.destPlaceId === placeId)
);

/**
 * A commute with everything that belongs to it.
 * `route` names its ends, and trips count only on the same route.
 * `question` names what the maps service is asked, and an estimate counts only for the same question.
 */
export function journeyOf(data, commute) {
    const origin = data.places[commute.originPlaceId] ?? null;
    const destination = data.places[commute.destPlaceId] ?? null;

    const hasOrigin = commute.originUsesCurrentLocation ? data.settings.locationEnabled : origin !== null;
    const missing = (!hasOrigin && 'origin') || (!destination && 'destination') || null;

    const route = `${origin ? pointKey(origin) : 'here'}>${destination ? pointKey(destination) : ''}`;
    const question = [ route, commute.mode, commute.arrivalTime, commute.date ?? '' ].join('|');
    const estimates = Object.fromEntries(
        Object.entries(data.estimates[commute.id] ?? {}).filter(([ , estimate ]) => !missing && estimate.question === question),
    );
    const trip = data.departure?.commuteId === commute.id ? data.departure : null;

    return { commute, origin, destination, missing, route, question, estimates, estimate: estimates[commute.mode] ?? null, trip };
}

export const allJourneys = data => Object.values(data.commutes).map(commute => journeyOf(data, commute));

/** Which of its faces a commute shows: 'onTheWay', 'done', 'incomplete', 'noRoute', 'noEstimate' or 'timed'. */
export function standingOf({ missing, isTravelling }, outlook) {
    if (isTravelling) { return 'onTheWay'; }
    if (outlook.phase === 'done') { return 'done'; }
    if (missing) { return 'incomplete'; }
    if (outlook.hasNoRoute) { return 'noRoute'; }

    return outlook.leaveBy === null ? 'noEstimate' : 'timed';
}

export function readJourney(journey, now) {
    const outlook = outlookFor({ commute: journey.commute, estimate: journey.estimate, now });

    return { outlook, standing: standingOf({ missing: journey.missing, isTravelling: journey.trip?.state === 'travelling' }, outlook) };
}

/** Soonest leave-by first; finished one-offs last. */
export function soonestFirst(journeys, now) {
    const ranked = journeys.map(journey => {
        const { outlook } = readJourney(journey, now);

        return { journey, rank: outlook.phase === 'done' ? Number.MAX_SAFE_INTEGER : outlook.leaveBy ?? outlook.arriveAt };
    });

    return ranked.sort((a, b) => a.rank - b.rank || byCreation(a.journey.commute, b.journey.commute)).map(({ journey }) => journey);
}
