import { AppState } from 'react-native';

import { dequal } from 'dequal/lite';
import { reloadAppAsync, requireNativeModule } from 'expo';
import * as BackgroundTask from 'expo-background-task';
import * as SplashScreen from 'expo-splash-screen';
import * as TaskManager from 'expo-task-manager';

import { createPlatformServices } from './components/widgets/PlatformServices';
import { setRegion, t } from './includes/locales/Translate';
import { calendar } from './includes/services/Calendar';
import { device, readRegion } from './includes/services/Device';
import { links } from './includes/services/IncomingLinks';
import { location } from './includes/services/Location';
import { createAlerts } from './includes/services/Notifications';
import { createPurchases } from './includes/services/Purchases';
import { createRouting } from './includes/services/Routing';
import { installServices } from './includes/services/Services';
import { grantPro } from './includes/store/SettingsActions';
import { openStore, save } from './includes/store/Store';
import { refreshInBackground } from './includes/sync/Background';

const REFRESH_TASK = 'leave-by-refresh';
const REFRESH_TASK_EVERY_MIN = 15;

// Hermes keeps the time zone that it started in, so a change of zone, language or clock restarts the JavaScript.
function restartWhenRegionChanges(region) {
    AppState.addEventListener('change', async state => {
        if (state === 'active' && !dequal(readRegion(), region) && await save()) { reloadAppAsync('The region changed.'); }
    });
}

function registerBackgroundRefresh() {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;

    TaskManager.defineTask(REFRESH_TASK, async () => (await refreshInBackground() ? Success : Failed));
    BackgroundTask.registerTaskAsync(REFRESH_TASK, { minimumInterval: REFRESH_TASK_EVERY_MIN });
}

/** Chooses the phone's services. The browser preview has Setup.web.js instead. */
export function setUp() {
    const system = requireNativeModule('LeaveBySystem');
    const region = readRegion();

    SplashScreen.preventAutoHideAsync();
    setRegion(region);

    const { hasFamilySharing, ...platformServices } = createPlatformServices(system);

    installServices({
        ...platformServices,
        routing: createRouting(system),
        alerts: createAlerts(system, t('alert.channel')),
        purchases: createPurchases({ hasFamilySharing, onOwned: async () => await openStore() && grantPro() }),
        calendar,
        device,
        links,
        location,
    });

    registerBackgroundRefresh();
    restartWhenRegionChanges(region);

    return {};
}
