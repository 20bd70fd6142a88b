import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 500;

/** `value` once typing has paused, and a function that takes it at once. */
export function useDebounced(value) {
    const [ settled, setSettled ] = useState(value);

    useEffect(() => {
        const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);

        return () => clearTimeout(timer);
    }, [ value ]);

    return [ settled, () => setSettled(value) ];
}
