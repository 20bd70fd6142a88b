// As a namespace, because a named import is only run on first use, and Expo's runtime must be in place before the set-up.
import * as Expo from 'expo';

import App from './App';
import { setUp } from './Setup';

// Also runs when the system starts the app with no screen, so background work is registered here.
const { Frame } = setUp();

Expo.registerRootComponent(() => <App Frame={Frame} />);
