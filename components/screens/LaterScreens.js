// Every screen but the first ones, in one file so that the browser can load them after the number is showing.
// Each is required on first use, so that opening one does not run the others' libraries.

export default {
    Detail: () => require('./Detail').default,
    Countdown: () => require('./Countdown').default,
    Editor: () => require('./Editor').default,
    Places: () => require('./Places').default,
    PlaceEditor: () => require('./PlaceEditor').default,
    Suggestions: () => require('./Suggestions').default,
    Settings: () => require('./Settings').default,
    Upgrade: () => require('./Upgrade').default,
};
