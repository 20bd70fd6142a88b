import { useState } from 'react';

import { useNavigation } from '@react-navigation/native';

import { useData } from '../../../includes/hooks/useData';
import { t } from '../../../includes/locales/Translate';
import { startDeparture } from '../../../includes/store/TripActions';
import AppText from '../../ui/AppText';
import { PillButton } from '../../ui/Buttons';
import Question from '../../ui/Question';

export default function StartDeparture({ reading: { journey, standing } }) {
    const navigation = useNavigation();
    const runningName = useData(({ departure, commutes }) => commutes[departure?.commuteId]?.name);
    const [ isAsking, setIsAsking ] = useState(false);

    const isBlocked = !journey.trip && standing !== 'timed';

    function showCountdown() {
        setIsAsking(false);
        navigation.navigate('Countdown');
    }

    function start(options) {
        const { ok, reason } = startDeparture(journey.commute.id, options);

        setIsAsking(reason === 'busy');

        if (ok) { showCountdown(); }
    }

    return (
        <>
            {isBlocked && <AppText kind='small' color='muted' centered>{t(standing === 'done' ? 'detail.cannotStartDone' : 'detail.cannotStart')}</AppText>}
            <PillButton icon='timer-outline' label={t(journey.trip ? 'detail.resume' : 'detail.start')} disabled={isBlocked} onPress={() => start()} />
            {isAsking && runningName && (
                <Question
                    title={t('detail.busyTitle')}
                    message={t('detail.busyMessage', { name: runningName })}
                    answers={[
                        { label: t('detail.resumeOther'), onPress: showCountdown },
                        { label: t('detail.replace'), onPress: () => start({ replace: true }) },
                    ]}
                    onDismiss={() => setIsAsking(false)}
                />
            )}
        </>
    );
}
