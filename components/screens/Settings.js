import { useState } from 'react';
import { Platform } from 'react-native';

import { useSettings } from '../../includes/hooks/useData';
import { offeredMapsApps } from '../../includes/hooks/useHandoff';
import { usePurchase } from '../../includes/hooks/usePurchase';
import { t } from '../../includes/locales/Translate';
import { chosenMapsApp } from '../../includes/rules/Handoff';
import { LONGEST_BUFFER_MIN, MODES } from '../../includes/rules/Limits';
import { updateSettings } from '../../includes/store/SettingsActions';
import { eraseEverything } from '../../includes/sync/Erase';
import AppText from '../ui/AppText';
import { PillButton } from '../ui/Buttons';
import Choices from '../ui/Choices';
import Question from '../ui/Question';
import Row from '../ui/Row';
import ScreenFrame, { ScrollColumn } from '../ui/ScreenFrame';
import Section from '../ui/Section';
import Stepper from '../ui/Stepper';
import AccessRows from './settings/AccessRows';
import PickerRow from './settings/PickerRow';
import PurchaseMessage from './settings/PurchaseMessage';

export default function Settings({ navigation }) {
    const settings = useSettings();
    const purchase = usePurchase();
    const [ isErasing, setIsErasing ] = useState(false);

    const setter = name => value => updateSettings({ [name]: value });

    const appearances = [ 'system', 'light', 'dark' ].map(appearance => ({
        key: appearance,
        label: t(`settings.appearances.${appearance}`),
        isChosen: appearance === settings.appearance,
        onPress: () => updateSettings({ appearance }),
    }));

    function erase() {
        eraseEverything();
        navigation.popTo('Home');
    }

    return (
        <ScreenFrame title={t('settings.title')}>
            <ScrollColumn>
                <Section title={t('settings.commutes')}>
                    <Stepper label={t('settings.defaultBuffer')} value={settings.defaultBufferMin} most={LONGEST_BUFFER_MIN} onChange={setter('defaultBufferMin')} />
                    <PickerRow label={t('settings.defaultMode')} group='mode' values={MODES} value={settings.defaultMode} onChange={setter('defaultMode')} />
                    <PickerRow
                        label={t('settings.mapsApp')}
                        group='handoff.apps'
                        values={offeredMapsApps()}
                        value={chosenMapsApp(settings.handoffApp, offeredMapsApps())}
                        onChange={setter('handoffApp')}
                    />
                </Section>
                <Section title={t('settings.appearance')}><Choices label={t('settings.appearance')} options={appearances} /></Section>
                <Section title={t('settings.access')}><AccessRows /></Section>
                <Section title={t('pro.title')}>
                    {settings.isPro
                        ? <Row icon='check-decagram' title={t('pro.unlocked')} />
                        : <Row icon='star-four-points-outline' title={t('pro.upgrade')} endIcon='chevron-right' onPress={() => navigation.navigate('Upgrade')} />}
                    <Row icon='restore' title={t('pro.restorePurchases')} disabled={purchase.isBusy} onPress={purchase.restore} />
                    <PurchaseMessage {...purchase} />
                </Section>
                <Section title={t('settings.widget')}>
                    <AppText color='muted'>{t(Platform.OS === 'android' ? 'settings.widgetAndroid' : 'settings.widgetIphone')}</AppText>
                </Section>
                <Section title={t('settings.privacy')}>
                    <AppText color='muted'>{t('settings.privacyText')}</AppText>
                    <PillButton look='danger' icon='trash-can-outline' label={t('settings.erase')} onPress={() => setIsErasing(true)} />
                </Section>
            </ScrollColumn>
            {isErasing && (
                <Question
                    title={t('settings.eraseTitle')}
                    message={t('settings.eraseMessage')}
                    answers={[ { label: t('settings.eraseConfirm'), look: 'danger', onPress: erase } ]}
                    onDismiss={() => setIsErasing(false)}
                />
            )}
        </ScreenFrame>
    );
}
