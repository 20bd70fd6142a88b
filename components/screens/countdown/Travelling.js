import { t } from '../../../includes/locales/Translate';
import { elapsedText, expectedText } from '../../../includes/locales/Wording';
import { durationDigits } from '../../../includes/rules/Countdown';
import { travelSpan } from '../../../includes/rules/Trips';
import AppText from '../../ui/AppText';
import Freshness from '../../ui/Freshness';
import RingStage from './RingStage';

export default function Travelling({ trip, outlook, now }) {
    const span = travelSpan(trip);

    return (
        <RingStage
            tone='calm'
            span={span}
            digitsAt={second => durationDigits(second - span.start)}
            digitsTestID='trip-elapsed'
            caption={t('countdown.elapsed')}
            spoken={elapsedText(trip, now)}
        >
            <AppText kind='headline' centered>{t('standing.onTheWay')}</AppText>
            <AppText centered>{expectedText(trip)}</AppText>
            {outlook.freshness && <Freshness outlook={outlook} now={now} centered />}
        </RingStage>
    );
}
