import { useEffect, useRef, useState } from 'react';

import { services } from '../services/Services';

const DOUBLE_TAP_MS = 600;

/** One haptic tap when the count reaches zero; none when the screen opens already past it. */
export function useTapAtZero(phase) {
    const previous = useRef(phase);

    useEffect(() => {
        if (previous.current === 'ahead' && phase === 'now') { services.device.tap(); }

        previous.current = phase;
    }, [ phase ]);
}

/** True just after `stage` changes, when a double tap would land on the button that has taken the last one's place. */
export function useIsSettling(stage) {
    const [ settledStage, setSettledStage ] = useState(null);

    useEffect(() => {
        const timer = setTimeout(() => setSettledStage(stage), DOUBLE_TAP_MS);

        return () => clearTimeout(timer);
    }, [ stage ]);

    return settledStage !== stage;
}
