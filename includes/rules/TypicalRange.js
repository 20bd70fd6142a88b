export const TRIPS_NEEDED = 5;
const SHORTEST_TRIP_MIN = 1;
export const LONGEST_TRIP_MIN = 240;

const TRIPS_USED = 30;

export const isCountedDuration = minutes => minutes >= SHORTEST_TRIP_MIN && minutes <= LONGEST_TRIP_MIN;

// Linear between neighbours, in whole tenths so that a half always rounds up.
function decile(sorted, tenths) {
    const position = (sorted.length - 1) * tenths;
    const below = Math.floor(position / 10);

    return Math.round((sorted[below] * 10 + (sorted[below + 1] - sorted[below]) * (position % 10)) / 10);
}

/** The 10th to 90th percentile of the newest counted trips, or null while there are too few. */
export function typicalRange(durationsOldestFirst) {
    const sorted = durationsOldestFirst.filter(isCountedDuration).slice(-TRIPS_USED).sort((a, b) => a - b);

    return sorted.length < TRIPS_NEEDED ? null : { low: decile(sorted, 1), high: decile(sorted, 9) };
}
