import { t } from '../../includes/locales/Translate';
import { createHandoff } from '../../includes/services/MapsApps';
import { createAndroidWidgets } from './android/AndroidWidgets';

const createOngoingCountdown = system => ({
    async show(card) {
        if (!card || card.isStale || card.staleAt <= Date.now()) { return system.hideCountdown(); }

        return system.showCountdown({
            channelName: t('countdown.channel'),
            title: card.headline,
            text: `${card.title} · ${card.detail}`,
            link: card.link,
            leaveBy: card.leaveBy,
            timeoutMs: card.staleAt - Date.now(),
        });
    },
});

/** What differs between the phones. `system` is the local module. */
export const createPlatformServices = system => ({
    widgets: createAndroidWidgets(),
    lockScreen: createOngoingCountdown(system),
    handoff: createHandoff([ 'google', 'waze' ]),
    hasFamilySharing: false,
});
