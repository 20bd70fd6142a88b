import { StyleSheet, View } from 'react-native';

import { pairTexts } from '../../includes/locales/Wording';
import { isLate } from '../../includes/rules/Outlook';
import { RADIUS_PX, usePalette } from '../../includes/Theme';
import AppText from './AppText';

/** The buffer beside the no-buffer time: small, labelled and joined, so that it is never taken for leave-by. */
export default function BufferPair({ outlook, now }) {
    const { fill, tones } = usePalette();
    const { buffer, noBuffer } = pairTexts(outlook, now);
    const tone = (isLate(outlook) && 'late') || (outlook.freshness === 'stale' && 'stale') || (outlook.bufferMin === 0 ? 'aging' : 'calm');

    return (
        <View style={styles.pair}>
            <View style={[ styles.half, { backgroundColor: tones[tone].fill } ]}>
                <AppText kind='label' color={tone} centered>{buffer}</AppText>
            </View>
            <View style={[ styles.half, { backgroundColor: fill } ]}>
                <AppText testID='no-buffer' kind='label' color={tone === 'stale' ? 'muted' : 'text'} centered style={styles.time}>{noBuffer}</AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, overflow: 'hidden', borderRadius: RADIUS_PX.row - 4 },
    half: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', paddingHorizontal: 6, paddingVertical: 10 },
    time: { fontVariant: [ 'tabular-nums' ] },
});
