import { Component, Fragment, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';

import Navigation from './components/Navigation';
import Trouble from './components/screens/Trouble';
import Themed from './components/ui/Themed';
import Toasts from './components/ui/Toasts';
import { createQueryClient } from './includes/hooks/Queries';
import { useStoreState } from './includes/hooks/useData';
import { useUpkeep } from './includes/hooks/useUpkeep';
import { openStore } from './includes/store/Store';

/** After a crash the way back is Home, not the screen that crashed. */
class CrashBoundary extends Component {
    state = { hasCrashed: false, isRecovery: false };

    static getDerivedStateFromError() {
        return { hasCrashed: true };
    }

    render() {
        return this.state.hasCrashed
            ? <Trouble kind='crashed' onRetry={() => this.setState({ hasCrashed: false, isRecovery: true })} />
            : this.props.children(this.state.isRecovery);
    }
}

function Upkeep() {
    useUpkeep();

    return null;
}

function OpenApp() {
    const [ queryClient ] = useState(createQueryClient);

    return (
        <QueryClientProvider client={queryClient}>
            <CrashBoundary>
                {isRecovery => (
                    <>
                        <Navigation startsAtHome={isRecovery} />
                        <Upkeep />
                    </>
                )}
            </CrashBoundary>
            <Toasts />
        </QueryClientProvider>
    );
}

function StoreGate() {
    const status = useStoreState(state => state.status);

    // A read can fail while the phone is locked, so each return to the app tries again.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', openStore);

        openStore();

        return () => subscription.remove();
    }, []);

    useEffect(() => {
        if (status !== 'opening') { SplashScreen.hide(); }
    }, [ status ]);

    if (status === 'open') { return <OpenApp />; }

    return status !== 'opening' && <Trouble kind={status} onRetry={status === 'unreadable' ? openStore : undefined} />;
}

export default function App({ Frame = Fragment }) {
    return <Themed><Frame><StoreGate /></Frame></Themed>;
}
