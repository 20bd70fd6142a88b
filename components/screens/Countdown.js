import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsSettling } from '../../includes/hooks/useCountdownEffects';
import { useDeparture } from '../../includes/hooks/useJourney';
import { useLayout } from '../../includes/hooks/useLayout';
import { t } from '../../includes/locales/Translate';
import { cancelDeparture, markArrived, markLeft } from '../../includes/store/TripActions';
import { PillButton } from '../ui/Buttons';
import ScreenFrame, { BackButton } from '../ui/ScreenFrame';
import Arrived from './countdown/Arrived';
import Counting from './countdown/Counting';
import Travelling from './countdown/Travelling';

export default function Countdown({ navigation }) {
    const departure = useDeparture();
    const { isLandscape } = useLayout();
    const [ arrival, setArrival ] = useState(null);

    const stage = arrival ? 'arrived' : departure?.trip.state;
    const resting = useIsSettling(stage);

    useEffect(() => {
        if (!stage && navigation.isFocused()) { navigation.goBack(); }
    }, [ stage, navigation ]);

    if (!stage) { return null; }

    function arrive() {
        const trip = markArrived();

        if (trip) { setArrival({ trip, commute: departure.commute }); }
    }

    const main = {
        counting: { label: t('countdown.left'), icon: 'exit-run', onPress: markLeft },
        travelling: { label: t('countdown.arrived'), icon: 'flag-checkered', onPress: arrive },
        arrived: { label: t('common.done'), onPress: () => navigation.popTo('Home') },
    }[stage];

    const footer = (
        <View style={isLandscape ? styles.sideBySide : styles.stacked}>
            <PillButton {...main} resting={resting} style={isLandscape && styles.wide} />
            {!arrival && <PillButton look='plain' label={t('common.cancel')} resting={resting} onPress={cancelDeparture} />}
        </View>
    );

    return (
        <ScreenFrame title={(arrival ?? departure).commute.name} start={<BackButton icon='chevron-down' />} footer={footer}>
            {stage === 'counting' && <Counting {...departure} />}
            {stage === 'travelling' && <Travelling {...departure} />}
            {stage === 'arrived' && <Arrived trip={arrival.trip} />}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    stacked: { gap: 4 },
    sideBySide: { flexDirection: 'row-reverse', gap: 12 },
    wide: { flex: 1 },
});
