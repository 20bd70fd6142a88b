import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../rules/Time';
import { change } from '../store/Store';
import { followStore, reconcile } from '../sync/Reconcile';
import { watchClock } from './useNow';
import { useAutoRefresh } from './useRefresh';

/** The work that goes on for as long as the app is open, whichever screen is showing. */
export function useUpkeep() {
    useAutoRefresh();

    useEffect(followStore, []);

    // An empty change lets a forgotten trip expire.
    useEffect(() => watchClock(() => change(), MINUTE_MS), []);

    // On the way out too, since timers may not run again for hours.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', state => reconcile({ renew: state === 'active' }));

        return () => subscription.remove();
    }, []);
}
