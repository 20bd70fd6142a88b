import { useNavigation } from '@react-navigation/native';

import { usesOwnMinutes } from '../../../includes/hooks/OwnMinutes';
import { useTypicalText } from '../../../includes/hooks/useJourney';
import { useAllModesRefresh } from '../../../includes/hooks/useRefresh';
import { t } from '../../../includes/locales/Translate';
import AppText from '../../ui/AppText';
import Row from '../../ui/Row';
import Section from '../../ui/Section';
import { LockedRow } from '../../ui/SwitchRow';
import ModeLines from './ModeLines';

/** The modes, the route and the head of the trip list. */
export default function DetailSections({ reading: { journey, outlook, standing }, hasTrips }) {
    const navigation = useNavigation();
    const typicalText = useTypicalText(journey);
    const isAsking = useAllModesRefresh(journey, outlook.arriveAt);
    const { commute, origin, destination } = journey;

    return (
        <>
            {!usesOwnMinutes() && standing !== 'done' && standing !== 'incomplete' && <ModeLines journey={journey} isAsking={isAsking} />}
            <Section title={t('detail.route')}>
                <Row icon='circle-outline' title={commute.originUsesCurrentLocation ? t('editor.here') : origin?.address ?? t('missing.origin')} />
                <Row icon='map-marker' title={destination?.address ?? t('missing.destination')} />
            </Section>
            <Section title={t('detail.trips')}>
                {typicalText
                    ? <Row icon='chart-bell-curve' title={typicalText} />
                    : <LockedRow icon='chart-bell-curve' title={t('range.title')} onPress={() => navigation.navigate('Upgrade')} />}
                {!hasTrips && <AppText kind='small' color='muted'>{t('detail.noTrips')}</AppText>}
            </Section>
        </>
    );
}
