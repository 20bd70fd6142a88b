import { Component, Fragment } from 'react';

import Launch from './components/Launch';
import Trouble from './components/screens/Trouble';
import Themed from './components/ui/Themed';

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

export default function App({ Frame = Fragment }) {
    return <Themed><Frame><CrashBoundary>{isRecovery => <Launch isRecovery={isRecovery} />}</CrashBoundary></Frame></Themed>;
}
