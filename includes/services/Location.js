import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

const RECENT_MS = 60000;
const CLOSE_ENOUGH_M = 200;
const FIX_TIMEOUT_MS = 8000;

let sharedFix = null;

async function findPosition(mayPrompt) {
    const { coords } = await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS, requiredAccuracy: CLOSE_ENOUGH_M })
        ?? await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: mayPrompt });

    return { lat: coords.latitude, lon: coords.longitude };
}

export const location = {
    /** 'granted', 'denied' or 'undetermined'. */
    permission: async () => (await Location.getForegroundPermissionsAsync()).status,

    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

    /** { lat, lon }, or null when there is no fix in time. Callers at the same moment share one fix. */
    position({ mayPrompt = false } = {}) {
        sharedFix ??= pTimeout(findPosition(mayPrompt), { milliseconds: FIX_TIMEOUT_MS })
            .catch(() => null)
            .finally(() => { sharedFix = null; });

        return sharedFix;
    },
};
