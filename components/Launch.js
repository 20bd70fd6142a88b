import { useEffect, useState } from 'react';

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

/** Starts the app in two steps: the next leave-by time, then all that takes longer. */
export default function Launch({ isRecovery }) {
    const { status, hasDrawn, retry } = useOpening();
    const { OpenApp } = useLaterCode(hasDrawn && status === 'open');

    if (status === 'unreadable' || status === 'newer') { return <Trouble kind={status} onRetry={status === 'unreadable' ? retry : undefined} />; }

    return OpenApp ? <OpenApp startsAtHome={isRecovery} /> : !isRecovery && <Glance />;
}
