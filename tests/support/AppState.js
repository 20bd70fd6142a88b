const listeners = new Set();

/** React Native's AppState, moved by the test. */
export const appState = {
    currentState: 'active',

    addEventListener(type, listener) {
        const entry = { listener };

        if (type === 'change') { listeners.add(entry); }

        return { remove: () => listeners.delete(entry) };
    },

    moveTo(state) {
        appState.currentState = state;
        [ ...listeners ].forEach(({ listener }) => listener(state));
    },

    reset() {
        appState.currentState = 'active';
        listeners.clear();
    },
};
