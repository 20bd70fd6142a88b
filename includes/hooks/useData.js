import { dequal } from 'dequal/lite';
import { useStoreWithEqualityFn } from 'zustand/traditional';

import { store } from '../store/Store';

/** Re-renders only when what `select` picks from the store's state has really changed. */
export const useStoreState = select => useStoreWithEqualityFn(store, select, dequal);

export const useData = select => useStoreState(state => select(state.data));

export const useSettings = () => useData(data => data.settings);
