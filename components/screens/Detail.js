import { useEffect } from 'react';

import { useHasDrawnTop } from '../../includes/hooks/useHasDrawnTop';
import { useJourney, useReading, useRecentTrips } from '../../includes/hooks/useJourney';
import { t } from '../../includes/locales/Translate';
import { cardSentence } from '../../includes/locales/Wording';
import { LONGEST_BUFFER_MIN } from '../../includes/rules/Limits';
import { isLate } from '../../includes/rules/Outlook';
import { setBuffer } from '../../includes/store/CommuteActions';
import Card from '../ui/Card';
import ColumnList from '../ui/ColumnList';
import Readout from '../ui/Readout';
import ScreenFrame from '../ui/ScreenFrame';
import Stepper from '../ui/Stepper';
import DetailActions from './detail/DetailActions';
import DetailSections from './detail/DetailSections';
import JourneyBar from './detail/JourneyBar';
import StartDeparture from './detail/StartDeparture';
import TripRow from './detail/TripRow';
import AlertObstacle from './editor/AlertObstacle';

function JourneyDetail({ journey }) {
    const reading = useReading(journey);
    const trips = useRecentTrips(journey);
    const hasDrawnTop = useHasDrawnTop();

    const { commute } = journey;
    const { outlook, standing, now } = reading;
    const isTimed = standing === 'timed';

    const header = (
        <>
            <Card accessible role='group' aria-label={cardSentence(reading, now)} isLate={isTimed && isLate(outlook)}>
                <Readout reading={reading} />
            </Card>
            {isTimed && <JourneyBar outlook={outlook} now={now} />}
            <Stepper label={t('editor.buffer')} value={commute.bufferMin} most={LONGEST_BUFFER_MIN} onChange={minutes => setBuffer(commute.id, minutes)} />
            <DetailActions journey={journey} />
            {commute.alertEnabled && <AlertObstacle />}
            {hasDrawnTop && <DetailSections reading={reading} hasTrips={trips.length > 0} />}
        </>
    );

    return (
        <ScreenFrame title={commute.name} footer={<StartDeparture reading={reading} />}>
            <ColumnList
                data={hasDrawnTop ? trips : []}
                keyExtractor={trip => trip.id}
                renderItem={trip => <TripRow key={trip.id} trip={trip} />}
                header={header}
                gap={8}
            />
        </ScreenFrame>
    );
}

export default function Detail({ navigation, route }) {
    const journey = useJourney(route.params.commuteId);

    useEffect(() => {
        if (!journey && navigation.isFocused()) { navigation.popTo('Home'); }
    }, [ journey, navigation ]);

    return journey && <JourneyDetail journey={journey} />;
}
