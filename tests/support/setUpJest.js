import 'react-native-gesture-handler/jestSetup';

import fc from 'fast-check';

import { appState } from './AppState';
import { disk } from './MemoryStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({ __esModule: true, default: global.memoryDisk.storage }));
jest.mock('react-native/Libraries/AppState/AppState', () => ({ __esModule: true, default: global.memoryAppState }));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// Globals, so that they outlive the module registry when a test kills the app.
global.memoryDisk = disk;
global.memoryAppState = appState;

fc.configureGlobal({ seed: 816 });

beforeEach(() => {
    setTimeZone('America/New_York');
    jest.useFakeTimers({ now: Date.parse('2027-03-08T07:30:00-05:00'), doNotFake: [ 'queueMicrotask', 'nextTick' ] });
    disk.reset();
    appState.reset();
});
