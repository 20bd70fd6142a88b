import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import { services } from '../services/Services';

/** The defaults would retry an 8-second timeout three times, and wait for ever while offline. */
export function createQueryClient() {
    focusManager.setEventListener(setFocused => {
        const subscription = AppState.addEventListener('change', state => setFocused(state !== 'background'));

        return () => subscription.remove();
    });
    onlineManager.setEventListener(services.device.watchOnline);

    return new QueryClient({
        defaultOptions: {
            queries: { retry: false, networkMode: 'always', refetchOnReconnect: true, gcTime: 0 },
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });
}

export const useIsOnline = () => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
