import { getDistance } from 'geolib';

const AT_DESTINATION_WITHIN_M = 500;

export const isAtDestination = (position, destination) => getDistance(position, destination) <= AT_DESTINATION_WITHIN_M;

/** Adds `distanceM` and sorts by it when the other end is known; otherwise the service's order stands. */
export const nearestFirst = (candidates, otherEnd) => (
    otherEnd
        ? candidates.map(candidate => ({ ...candidate, distanceM: getDistance(candidate, otherEnd) })).sort((a, b) => a.distanceM - b.distanceM)
        : candidates
);
