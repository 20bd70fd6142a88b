import { createHandoff } from '../../includes/services/MapsApps';
import { createIphoneWidgets } from './iphone/IphoneWidgets';
import { createLiveCountdown } from './iphone/LiveCountdown';

/** What differs between the phones. `system` is the local module. */
export const createPlatformServices = system => ({
    widgets: createIphoneWidgets(system),
    lockScreen: createLiveCountdown(),
    handoff: createHandoff([ 'apple', 'google', 'waze' ]),
    hasFamilySharing: true,
});
