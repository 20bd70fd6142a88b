import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../rules/Time';
import { services } from '../services/Services';
import { change } from '../store/Store';
import { followStore, reconcile } from '../sync/Reconcile';
import { watchClock } from './useNow';
import { useAutoRefresh } from './useRefresh';

/** The work that goes on for as long as the app is open, whichever screen is showing. */
export function useUpkeep() {
    useAutoRefresh();

    // After a force-stop, Android still lists the alerts whose alarms it has cancelled.
    useEffect(() => followStore({ renew: true }), []);

    // Picks up a purchase made elsewhere, approved later or left unfinished.
    useEffect(() => { services.purchases.isOwned(); }, []);

    // An empty change lets a forgotten trip expire.
    useEffect(() => watchClock(() => change(), MINUTE_MS), []);

    // On the way out too, since timers may not run again for hours.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', state => reconcile({ renew: state === 'active' }));

        return () => subscription.remove();
    }, []);
}
