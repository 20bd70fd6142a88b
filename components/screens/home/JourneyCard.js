import { StyleSheet, View } from 'react-native';

import { cardSentence, toGoText } from '../../../includes/locales/Wording';
import { isLate } from '../../../includes/rules/Outlook';
import AppText from '../../ui/AppText';
import Card from '../../ui/Card';
import Icon, { MODE_ICONS } from '../../ui/Icon';
import Readout from '../../ui/Readout';

export default function JourneyCard({ reading, typicalText, onPress, children }) {
    const { journey: { commute }, outlook, standing, now } = reading;
    const isTimed = standing === 'timed';

    return (
        <View testID='commute-card' style={styles.stack}>
            <Card aria-label={onPress && cardSentence(reading, now, typicalText)} isLate={isTimed && isLate(outlook)} onPress={onPress}>
                <View style={styles.top}>
                    <Icon name={MODE_ICONS[commute.mode]} size={24} color='primary' />
                    <AppText kind='title' numberOfLines={2} style={styles.name}>{commute.name}</AppText>
                    {isTimed && <AppText kind='label' color='muted'>{toGoText(outlook)}</AppText>}
                </View>
                <Readout reading={reading} />
                {isTimed && typicalText && <AppText kind='small' color='muted' centered style={styles.typical}>{typicalText}</AppText>}
            </Card>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: 8 },
    top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
    name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
    typical: { marginTop: -8 },
});
