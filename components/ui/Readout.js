import { StyleSheet, View } from 'react-native';

import { standingTexts } from '../../includes/locales/Wording';
import AppText from './AppText';
import Freshness from './Freshness';
import Icon from './Icon';
import TimeBlock from './TimeBlock';

const STANDING_ICONS = {
    onTheWay: 'navigation-variant',
    done: 'check-circle-outline',
    incomplete: 'map-marker-question-outline',
    noRoute: 'map-marker-off-outline',
    noEstimate: 'clock-outline',
};

/** A commute's leave-by time, or whatever stands in its place. */
export default function Readout({ reading }) {
    const { outlook, standing, now } = reading;

    if (standing === 'timed') { return <TimeBlock outlook={outlook} now={now} />; }

    const { headline, detail } = standingTexts(reading, now);

    return (
        <>
            {standing === 'noRoute' && <Freshness outlook={outlook} now={now} />}
            <View style={styles.standing}>
                <Icon name={STANDING_ICONS[standing]} size={36} color={standing === 'onTheWay' ? 'primary' : 'muted'} />
                <AppText kind='headline' centered>{headline}</AppText>
                {detail && <AppText kind='small' color='muted' centered>{detail}</AppText>}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    standing: { alignItems: 'center', gap: 8, paddingVertical: 16 },
});
