import { useState } from 'react';

import Toast from 'react-native-toast-message';

import { t } from '../locales/Translate';
import { handoffLink } from '../rules/Handoff';
import { services } from '../services/Services';
import { updateSettings } from '../store/SettingsActions';
import { useSettings } from './useData';

export const offeredMapsApps = () => services.handoff.apps;

/** "Open in maps". The first time, it waits for the user to read that arrival is not guaranteed. */
export function useHandoff({ commute, destination }) {
    const { handoffApp, handoffNoted } = useSettings();
    const [ isNoting, setIsNoting ] = useState(false);

    const open = () => services.handoff
        .open(handoffLink({ preferred: handoffApp, offered: offeredMapsApps(), destination, mode: commute.mode }))
        .catch(() => Toast.show({ type: 'notice', text1: t('handoff.failed') }));

    return {
        isNoting,
        begin: () => (handoffNoted ? open() : setIsNoting(true)),
        cancel: () => setIsNoting(false),

        confirm() {
            setIsNoting(false);
            updateSettings({ handoffNoted: true });
            open();
        },
    };
}
