import { rangeText } from '../locales/Wording';
import { allJourneys, journeyOf, readJourney, soonestFirst } from '../rules/Journey';
import { outlookEdges } from '../rules/Outlook';
import { allows } from '../rules/Tier';
import { tripOutlook, tripsOnRoute, typicalRangeOf } from '../rules/Trips';
import { useData } from './useData';
import { useNow } from './useNow';

const RECENT_TRIPS = 10;

export const useJourney = commuteId => useData(data => (data.commutes[commuteId] ? journeyOf(data, data.commutes[commuteId]) : null));

/** { journey, outlook, standing, now }, renewed at the very moment that any of it changes. */
export function useReading(journey) {
    const now = useNow({ edges: outlookEdges(journey.estimate) });

    return { journey, now, ...readJourney(journey, now) };
}

export function useCommuteIds() {
    const now = useNow();

    return useData(data => soonestFirst(allJourneys(data), now).map(journey => journey.commute.id));
}

/** Null on the free tier. */
export const useTypicalText = journey => useData(data => (
    allows(data, 'typicalRange') ? rangeText(typicalRangeOf(data.trips[journey.commute.id], journey)) : null
));

export const useRecentTrips = ({ commute, route }) => useData(data => tripsOnRoute(data.trips[commute.id], route).slice(-RECENT_TRIPS).reverse());

/** The running departure as { trip, commute, outlook, now }, or null. */
export function useDeparture() {
    const running = useData(({ departure, commutes }) => departure && { trip: departure, commute: commutes[departure.commuteId] });
    const now = useNow({ edges: outlookEdges(running?.trip.estimate) });

    return running && { ...running, now, outlook: tripOutlook(running.trip, running.commute, now) };
}
