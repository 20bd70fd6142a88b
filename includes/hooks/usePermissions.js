import { useQuery } from '@tanstack/react-query';

import { services } from '../services/Services';
import { updateSettings } from '../store/SettingsActions';

// Permissions are read again on each return to the app, since they are changed in the system's settings.

export const openSystemSettings = () => services.device.openSettings();

export const useLocationPermission = () => useQuery({ queryKey: [ 'locationPermission' ], queryFn: () => services.location.permission() }).data;

/** Asks for location, as only choosing "Current location" may. Resolves to an end for the form, or null if refused. */
export async function chooseCurrentLocation() {
    if (!await services.location.requestPermission()) { return null; }

    updateSettings({ locationEnabled: true });

    return { isHere: true, point: null };
}

/** Where the phone is, for sorting address candidates; null unless `isWanted`. */
export const useCurrentPoint = isWanted => useQuery({
    queryKey: [ 'position', isWanted ],
    queryFn: () => (isWanted ? services.location.position({ mayPrompt: true }) : null),
    refetchOnWindowFocus: false,
}).data ?? null;

export const requestAlertPermission = () => services.alerts.requestPermission();

export function useAlertAccess() {
    const { data: obstacle } = useQuery({ queryKey: [ 'alertObstacle' ], queryFn: () => services.alerts.obstacle() });

    return { obstacle, openSettings: () => services.alerts.openSettings(obstacle) };
}

/** Turns detection on if access is given. Resolves to whether it was. */
export async function enableCalendar() {
    const calendarEnabled = await services.calendar.requestPermission();

    updateSettings({ calendarEnabled });

    return calendarEnabled;
}
