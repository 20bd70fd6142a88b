import { useEffect } from 'react';

import * as SplashScreen from 'expo-splash-screen';

/** For whatever can be the first thing drawn. The splash stays until one of them is. */
export function useHidesSplash() {
    useEffect(() => { SplashScreen.hide(); }, []);
}
