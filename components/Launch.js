import { useEffect, useState } from 'react';

import * as SplashScreen from 'expo-splash-screen';

import { useOpening } from '../includes/hooks/useOpening';
import Glance from './screens/Glance';
import Trouble from './screens/Trouble';

const loadLaterCode = () => import('./LaterCode');

function useLaterCode(isWanted) {
    const [ laterCode ] = useState(loadLaterCode);
    const [ loaded, setLoaded ] = useState({});

    useEffect(() => {
        if (isWanted) { laterCode.then(({ requireOpenApp }) => ({ OpenApp: requireOpenApp() })).catch(error => ({ error })).then(setLoaded); }
    }, [ isWanted, laterCode ]);

    if (loaded.error) { throw loaded.error; }

    return loaded;
}

/** Starts the app in two steps: the next leave-by time first, then all that takes longer to read and to run. */
export default function Launch({ isRecovery }) {
    const { status, hasDrawn, retry } = useOpening();
    const { OpenApp } = useLaterCode(hasDrawn && status === 'open');
    const hasTrouble = status === 'unreadable' || status === 'newer';

    useEffect(() => {
        if (hasTrouble || OpenApp) { SplashScreen.hide(); }
    }, [ hasTrouble, OpenApp ]);

    if (hasTrouble) { return <Trouble kind={status} onRetry={status === 'unreadable' ? retry : undefined} />; }

    return OpenApp ? <OpenApp startsAtHome={isRecovery} /> : !isRecovery && <Glance />;
}
