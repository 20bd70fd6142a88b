const APPLE_FLAGS = { drive: 'd', transit: 'r', walk: 'w' };
const GOOGLE_MODES = { drive: 'driving', transit: 'transit', walk: 'walking', bike: 'bicycling' };

// Each gives null for a mode that the app lacks.
const LINKS = {
    apple: (point, mode) => (
        mode === 'bike'
            ? `https://maps.apple.com/directions?destination=${point}&mode=cycling`
            : `https://maps.apple.com/?daddr=${point}&dirflg=${APPLE_FLAGS[mode]}`
    ),
    google: (point, mode) => `https://www.google.com/maps/dir/?api=1&destination=${point}&travelmode=${GOOGLE_MODES[mode]}`,
    waze: (point, mode) => (mode === 'drive' ? `https://waze.com/ul?ll=${point}&navigate=yes` : null),
};

/** `offered` lists the platform's maps apps, its own first. */
export const chosenMapsApp = (preferred, offered) => (offered.includes(preferred) ? preferred : offered[0]);

export function handoffLink({ preferred, offered, destination, mode }) {
    const point = `${destination.lat.toFixed(6)},${destination.lon.toFixed(6)}`;

    return LINKS[chosenMapsApp(preferred, offered)](point, mode) ?? LINKS[offered[0]](point, mode);
}
