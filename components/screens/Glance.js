import { StyleSheet, View } from 'react-native';

import { useHidesSplash } from '../../includes/hooks/useHidesSplash';
import { useJourney, useReading } from '../../includes/hooks/useJourney';
import { useLayout } from '../../includes/hooks/useLayout';
import { useFirstCommuteId } from '../../includes/hooks/useOpening';
import { t } from '../../includes/locales/Translate';
import { GAP_PX } from '../../includes/Theme';
import ScreenFrame from '../ui/ScreenFrame';
import JourneyCard from './home/JourneyCard';

function FirstCard({ journey }) {
    const reading = useReading(journey);

    useHidesSplash();

    return (
        <View style={styles.untouchable}>
            <ScreenFrame title={t('appName')} start={null}>
                <View style={[ useLayout().column, styles.first ]}><JourneyCard reading={reading} /></View>
            </ScreenFrame>
        </View>
    );
}

/** Home's first card, in its place, for the moment that the rest of the app takes to start. */
export default function Glance() {
    const journey = useJourney(useFirstCommuteId());

    return journey && <FirstCard journey={journey} />;
}

const styles = StyleSheet.create({
    untouchable: { flex: 1, pointerEvents: 'none' },
    first: { paddingTop: GAP_PX },
});
