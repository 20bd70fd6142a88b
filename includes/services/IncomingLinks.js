import * as Linking from 'expo-linking';

import { onAlertTapped, takeTappedAlertLink } from './Notifications';

/** Taps on widgets, the Lock Screen and alerts, all as leaveby:// links. */
export const links = {
    takeInitial() {
        const link = takeTappedAlertLink() ?? Linking.getLinkingURL();

        Linking.clearInitialURL();

        return link;
    },

    subscribe(listener) {
        const subscriptions = [ Linking.addEventListener('url', ({ url }) => listener(url)), onAlertTapped(listener) ];

        return () => subscriptions.forEach(subscription => subscription.remove());
    },
};
