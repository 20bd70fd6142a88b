import { services } from '../services/Services';
import { deleteAllData } from '../store/SettingsActions';
import { reconcile } from './Reconcile';

/** "Delete all data": storage, then alerts, widgets and the Lock Screen. */
export async function eraseEverything() {
    await deleteAllData();
    await reconcile();
    await services.alerts.clearDelivered();
}
