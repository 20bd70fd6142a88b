import { memo } from 'react';

import { useNavigation } from '@react-navigation/native';

import { useJourney, useReading, useTypicalText } from '../../../includes/hooks/useJourney';
import { useRefresh } from '../../../includes/hooks/useRefresh';
import { t } from '../../../includes/locales/Translate';
import { PillButton } from '../../ui/Buttons';
import JourneyCard from './JourneyCard';

function RetryButton({ commuteId }) {
    const { refresh, isRefreshing } = useRefresh({ ids: [ commuteId ] });

    return <PillButton look='tonal' icon='refresh' label={t('common.retry')} disabled={isRefreshing} onPress={refresh} />;
}

function TappableCard({ journey }) {
    const navigation = useNavigation();
    const reading = useReading(journey);
    const typicalText = useTypicalText(journey);
    const commuteId = journey.commute.id;
    const open = () => navigation.navigate(reading.standing === 'incomplete' ? 'Editor' : 'Detail', { commuteId });

    return (
        <JourneyCard reading={reading} typicalText={typicalText} onPress={open}>
            {reading.standing === 'noEstimate' && journey.estimate && <RetryButton commuteId={commuteId} />}
        </JourneyCard>
    );
}

export default memo(function CommuteCard({ commuteId }) {
    const journey = useJourney(commuteId);

    return journey && <TappableCard journey={journey} />;
});
