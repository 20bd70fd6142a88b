import { registerRootComponent } from 'expo';

import App from './App';
import { setUp } from './Setup';

// Also runs when the system starts the app with no screen, so background work is registered here.
const { Frame } = setUp();

registerRootComponent(() => <App Frame={Frame} />);
