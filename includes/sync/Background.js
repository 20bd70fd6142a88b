import { services } from '../services/Services';
import { openStore, save } from '../store/Store';
import { followStore, reconcile } from './Reconcile';
import { adoptWidgetReplies, refreshCommutes } from './Refresh';

/** The app's own refresh with no screen mounted and no use of location. Resolves to whether all went well. */
export async function refreshInBackground() {
    if (!await openStore()) { return false; }

    // The system may end the task at any moment, so each reply reaches widgets and alerts as it comes.
    const stopFollowing = followStore();

    try {
        await adoptWidgetReplies();

        // Google refunds a purchase that goes through while the app is closed, unless it is acknowledged within three days.
        const [ failures ] = await Promise.all([ refreshCommutes({ inBackground: true }), services.purchases.isOwned() ]);

        return [ await reconcile(), await save(), failures.length === 0 ].every(Boolean);
    } finally {
        stopFollowing();
    }
}
