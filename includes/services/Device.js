import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import * as Network from 'expo-network';

export function readRegion() {
    const [ { timeZone, uses24hourClock } ] = getCalendars();
    const locales = getLocales();

    return {
        languages: locales.map(locale => locale.languageCode),
        usesMiles: locales[0].measurementSystem === 'us' || locales[0].measurementSystem === 'uk',
        hour12: uses24hourClock === false,
        timeZone,
    };
}

export const device = {
    openSettings: () => Linking.openSettings(),

    tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),

    /** Calls back with true or false, now and on each change. A state that is not yet known counts as online. */
    watchOnline(listener) {
        const report = state => listener(state.isConnected !== false);
        const subscription = Network.addNetworkStateListener(report);

        Network.getNetworkStateAsync().then(report);

        return () => subscription.remove();
    },
};
