import { StyleSheet } from 'react-native';

import { useKeepAwake } from 'expo-keep-awake';

import { useTapAtZero } from '../../../includes/hooks/useCountdownEffects';
import { useRefresh } from '../../../includes/hooks/useRefresh';
import { t } from '../../../includes/locales/Translate';
import { leaveByText, phaseText, shiftText, spokenCountdown, summaryText, timeText } from '../../../includes/locales/Wording';
import { countdownDigits, countdownSpans, countdownTone, keepsScreenAwake } from '../../../includes/rules/Countdown';
import { isLate } from '../../../includes/rules/Outlook';
import AppText from '../../ui/AppText';
import Badge from '../../ui/Badge';
import BufferPair from '../../ui/BufferPair';
import Freshness from '../../ui/Freshness';
import Notice from '../../ui/Notice';
import { ScrollColumn } from '../../ui/ScreenFrame';
import { shiftLook } from '../../ui/TimeBlock';
import RingStage from './RingStage';

// Large already; growing it in full would push the badge off the screen.
const HEADLINE = { kind: 'headline', maxFontSizeMultiplier: 1.3 };

function StayAwake() {
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    return null;
}

/** After an edit, until the new question is answered. */
function AwaitingEstimate({ commuteId }) {
    const { refresh, isRefreshing } = useRefresh({ ids: [ commuteId ] });
    const retry = { label: t('common.retry'), look: 'tonal', disabled: isRefreshing, onPress: refresh };

    return (
        <ScrollColumn>
            <Notice icon='clock-outline' title={t('standing.noEstimate')} message={t('countdown.awaiting')} action={retry} />
        </ScrollColumn>
    );
}

export default function Counting({ trip, outlook, now }) {
    useTapAtZero(outlook.phase);

    if (outlook.leaveBy === null) { return <AwaitingEstimate commuteId={trip.commuteId} />; }

    const tone = countdownTone(outlook, now);
    const shift = shiftText(outlook);
    const isAhead = outlook.phase === 'ahead';
    const leaveByLook = { kind: 'strong', color: outlook.freshness === 'stale' ? 'muted' : 'text', ...isAhead && HEADLINE };

    return (
        <RingStage
            {...countdownSpans(trip, outlook)}
            tone={tone}
            digitsAt={second => countdownDigits(outlook.leaveBy, second)}
            digitsTestID='countdown-remaining'
            caption={t(isLate(outlook) ? 'countdown.past' : tone === 'hurry' ? 'countdown.hurry' : 'countdown.until')}
            spoken={spokenCountdown(outlook)}
        >
            {keepsScreenAwake(outlook, now) && <StayAwake />}
            {!isAhead && <AppText {...HEADLINE} color={tone} centered>{phaseText(outlook)}</AppText>}
            <AppText {...leaveByLook} centered>
                {`${leaveByText(outlook, now)} `}
                <AppText testID='leave-by' {...leaveByLook}>{timeText(outlook.leaveBy)}</AppText>
            </AppText>
            {shift && <Badge {...shiftLook(outlook)} label={t('countdown.trafficChanged', { shift })} style={styles.shift} />}
            <BufferPair outlook={outlook} now={now} />
            <Freshness outlook={outlook} now={now} centered />
            <AppText kind='small' color='muted' centered>{summaryText(outlook, now)}</AppText>
        </RingStage>
    );
}

const styles = StyleSheet.create({
    shift: { alignSelf: 'center' },
});
