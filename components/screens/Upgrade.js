import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../includes/hooks/useData';
import { hasFamilySharing, usePrice, usePurchase } from '../../includes/hooks/usePurchase';
import { t } from '../../includes/locales/Translate';
import { PRO_FEATURES } from '../../includes/rules/Tier';
import AppText from '../ui/AppText';
import { PillButton } from '../ui/Buttons';
import Icon from '../ui/Icon';
import Sheet from '../ui/Sheet';
import PurchaseMessage from './settings/PurchaseMessage';

function Offer() {
    const price = usePrice();
    const purchase = usePurchase();

    const priceProblem = price.isError && !purchase.message && { message: t('pro.outcome.error'), isError: true };

    return (
        <>
            {price.data && <AppText kind='title' centered>{t('pro.price', { price: price.data })}</AppText>}
            <PurchaseMessage {...priceProblem || purchase} />
            <PillButton label={t('pro.buy')} disabled={purchase.isBusy || price.isPending} onPress={purchase.buy} />
            <PillButton look='plain' label={t('pro.restore')} resting={purchase.isBusy} onPress={purchase.restore} />
        </>
    );
}

export default function Upgrade({ navigation }) {
    const { isPro } = useSettings();

    const close = () => navigation.isFocused() && navigation.goBack();

    return (
        <Sheet title={t('pro.title')} onClose={close}>
            <AppText color='muted'>{t(hasFamilySharing() ? 'pro.termsWithFamily' : 'pro.terms')}</AppText>
            {PRO_FEATURES.map(feature => (
                <View key={feature} style={styles.feature}>
                    <Icon name='check-circle' color='primary' />
                    <AppText kind='strong' style={styles.words}>{t(`pro.features.${feature}`)}</AppText>
                </View>
            ))}
            <View style={styles.offer}>
                {isPro
                    ? (
                            <>
                                <AppText kind='title' role='alert' color='live' centered>{t('pro.unlocked')}</AppText>
                                <PillButton label={t('common.done')} onPress={close} />
                            </>
                        )
                    : <Offer />}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    feature: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    words: { flex: 1 },
    offer: { gap: 8, paddingTop: 12 },
});
