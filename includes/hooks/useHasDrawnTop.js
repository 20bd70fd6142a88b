import { useDeferredValue } from 'react';

/** False in a screen's first render, so that it answers the tap before drawing what lies below the fold. */
export const useHasDrawnTop = () => useDeferredValue(true, false);
