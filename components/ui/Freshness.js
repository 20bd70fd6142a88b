import { StyleSheet, View } from 'react-native';

import { freshnessTexts } from '../../includes/locales/Wording';
import AppText from './AppText';
import Badge from './Badge';

export const FRESHNESS_ICONS = { live: 'access-point', aging: 'timer-sand', stale: 'history', own: 'account-clock-outline' };

export default function Freshness({ outlook, now, centered = false }) {
    const { badge, computed } = freshnessTexts(outlook, now);

    return (
        <View testID='freshness' style={[ styles.row, centered && styles.centered ]}>
            <Badge tone={outlook.freshness} icon={FRESHNESS_ICONS[outlook.freshness]} label={badge} />
            {computed && <AppText kind='small' color='muted'>{computed}</AppText>}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 4 },
    centered: { justifyContent: 'center' },
});
