import { createLiveActivity } from 'expo-widgets';

import layouts from '../generated/Layouts.json';

export function createLiveCountdown() {
    const factory = createLiveActivity('LeaveByCountdown', layouts.lockScreen);

    return {
        // The system is asked what is running, so a relaunch neither duplicates nor orphans an activity.
        async show(card) {
            const running = factory.getInstances();
            const kept = card ? running.shift() : null;

            await Promise.all(running.map(activity => activity.end('immediate')));

            if (!card) { return; }

            const staleDate = card.isStale ? undefined : new Date(card.staleAt);

            if (kept) {
                await kept.update(card, staleDate);
            } else {
                factory.start(card, card.link, staleDate);
            }
        },
    };
}
