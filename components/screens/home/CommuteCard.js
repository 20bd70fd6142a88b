import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useJourney, useReading, useTypicalText } from '../../../includes/hooks/useJourney';
import { useRefresh } from '../../../includes/hooks/useRefresh';
import { t } from '../../../includes/locales/Translate';
import { cardSentence, isLate, toGoText } from '../../../includes/locales/Wording';
import AppText from '../../ui/AppText';
import { PillButton } from '../../ui/Buttons';
import Card from '../../ui/Card';
import Icon, { MODE_ICONS } from '../../ui/Icon';
import Readout from '../../ui/Readout';

function RetryButton({ commuteId }) {
    const { refresh, isRefreshing } = useRefresh({ ids: [ commuteId ] });

    return <PillButton look='tonal' icon='refresh' label={t('common.retry')} disabled={isRefreshing} onPress={refresh} />;
}

function JourneyCard({ journey }) {
    const navigation = useNavigation();
    const reading = useReading(journey);
    const typicalText = useTypicalText(journey);

    const { id: commuteId, name, mode } = journey.commute;
    const { outlook, standing, now } = reading;
    const isTimed = standing === 'timed';

    return (
        <View testID='commute-card' style={styles.stack}>
            <Card
                aria-label={cardSentence(reading, now, typicalText)}
                isLate={isTimed && isLate(outlook)}
                onPress={() => navigation.navigate(standing === 'incomplete' ? 'Editor' : 'Detail', { commuteId })}
            >
                <View style={styles.top}>
                    <Icon name={MODE_ICONS[mode]} size={24} color='primary' />
                    <AppText kind='title' numberOfLines={2} style={styles.name}>{name}</AppText>
                    {isTimed && <AppText kind='label' color='muted'>{toGoText(outlook)}</AppText>}
                </View>
                <Readout reading={reading} />
                {isTimed && typicalText && <AppText kind='small' color='muted' centered style={styles.typical}>{typicalText}</AppText>}
            </Card>
            {standing === 'noEstimate' && journey.estimate && <RetryButton commuteId={commuteId} />}
        </View>
    );
}

export default memo(function CommuteCard({ commuteId }) {
    const journey = useJourney(commuteId);

    return journey && <JourneyCard journey={journey} />;
});

const styles = StyleSheet.create({
    stack: { gap: 8 },
    top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
    name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
    typical: { marginTop: -8 },
});
