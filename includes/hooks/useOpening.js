import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { screensFor } from '../rules/Links';
import { services } from '../services/Services';
import { glimpseStore, openStore } from '../store/Store';
import { useData, useStoreState } from './useData';
import { useCommuteIds } from './useJourney';

/** Reads what the first card needs, lets a frame be drawn, and only then opens the whole store. */
export function useOpening() {
    const status = useStoreState(state => state.status);
    const isClosed = status === 'closed';
    const [ hasDrawn, setHasDrawn ] = useState(false);

    useEffect(() => {
        if (isClosed) {
            glimpseStore();
        } else {
            requestAnimationFrame(() => setTimeout(setHasDrawn, 0, true));
        }
    }, [ isClosed ]);

    // A read can fail while the phone is locked, so each return to the app tries again.
    useEffect(() => {
        if (!hasDrawn) { return undefined; }

        const subscription = AppState.addEventListener('change', openStore);

        openStore();

        return () => subscription.remove();
    }, [ hasDrawn ]);

    return { status, hasDrawn, retry: openStore };
}

/** The commute at the top of Home; none if the app is opening on a link or on the countdown. */
export function useFirstCommuteId() {
    const [ opensOnLink ] = useState(services.links.hasInitial);
    const opensOnHome = useData(data => screensFor(null, data).at(-1).name === 'Home');
    const [ commuteId ] = useCommuteIds();

    return opensOnHome && !opensOnLink ? commuteId : undefined;
}
