import { useEffect } from 'react';

import { usesOwnMinutes } from '../../includes/hooks/OwnMinutes';
import { useJourney, useReading, useRecentTrips, useTypicalText } from '../../includes/hooks/useJourney';
import { useAllModesRefresh } from '../../includes/hooks/useRefresh';
import { t } from '../../includes/locales/Translate';
import { cardSentence, isLate } from '../../includes/locales/Wording';
import { LONGEST_BUFFER_MIN } from '../../includes/rules/Limits';
import { setBuffer } from '../../includes/store/CommuteActions';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ColumnList from '../ui/ColumnList';
import Readout from '../ui/Readout';
import Row from '../ui/Row';
import ScreenFrame from '../ui/ScreenFrame';
import Section from '../ui/Section';
import Stepper from '../ui/Stepper';
import { LockedRow } from '../ui/SwitchRow';
import DetailActions from './detail/DetailActions';
import JourneyBar from './detail/JourneyBar';
import ModeLines from './detail/ModeLines';
import StartDeparture from './detail/StartDeparture';
import TripRow from './detail/TripRow';
import AlertObstacle from './editor/AlertObstacle';

function JourneyDetail({ journey, navigation }) {
    const reading = useReading(journey);
    const typicalText = useTypicalText(journey);
    const trips = useRecentTrips(journey);
    const isAsking = useAllModesRefresh(journey, reading.outlook.arriveAt);

    const { commute, origin, destination } = journey;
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
            {!usesOwnMinutes() && standing !== 'done' && standing !== 'incomplete' && <ModeLines journey={journey} isAsking={isAsking} />}
            <Section title={t('detail.route')}>
                <Row icon='circle-outline' title={commute.originUsesCurrentLocation ? t('editor.here') : origin?.address ?? t('missing.origin')} />
                <Row icon='map-marker' title={destination?.address ?? t('missing.destination')} />
            </Section>
            <Section title={t('detail.trips')}>
                {typicalText
                    ? <Row icon='chart-bell-curve' title={typicalText} />
                    : <LockedRow icon='chart-bell-curve' title={t('range.title')} onPress={() => navigation.navigate('Upgrade')} />}
                {trips.length === 0 && <AppText kind='small' color='muted'>{t('detail.noTrips')}</AppText>}
            </Section>
        </>
    );

    return (
        <ScreenFrame title={commute.name} footer={<StartDeparture reading={reading} />}>
            <ColumnList data={trips} keyExtractor={trip => trip.id} renderItem={trip => <TripRow key={trip.id} trip={trip} />} header={header} gap={8} />
        </ScreenFrame>
    );
}

export default function Detail({ navigation, route }) {
    const journey = useJourney(route.params.commuteId);

    useEffect(() => {
        if (!journey && navigation.isFocused()) { navigation.popTo('Home'); }
    }, [ journey, navigation ]);

    return journey && <JourneyDetail journey={journey} navigation={navigation} />;
}
