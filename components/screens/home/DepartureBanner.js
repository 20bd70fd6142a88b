import { useNavigation } from '@react-navigation/native';

import { useDeparture } from '../../../includes/hooks/useJourney';
import { t } from '../../../includes/locales/Translate';
import { expectedText } from '../../../includes/locales/Wording';
import Row from '../../ui/Row';

export default function DepartureBanner() {
    const navigation = useNavigation();
    const departure = useDeparture();

    if (!departure) { return null; }

    const { trip, commute } = departure;
    const isCounting = trip.state === 'counting';

    return (
        <Row
            tone='calm'
            icon={isCounting ? 'timer-outline' : 'navigation-variant'}
            title={t(isCounting ? 'home.counting' : 'home.travelling', { name: commute.name })}
            detail={isCounting ? t('home.returnToCountdown') : expectedText(trip)}
            endIcon='chevron-right'
            onPress={() => navigation.navigate('Countdown')}
        />
    );
}
