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

        const failures = await refreshCommutes({ inBackground: true });

        return [ await reconcile(), await save(), failures.length === 0 ].every(Boolean);
    } finally {
        stopFollowing();
    }
}
