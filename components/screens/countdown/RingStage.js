import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../../includes/hooks/useLayout';
import { useNow } from '../../../includes/hooks/useNow';
import { SECOND_MS } from '../../../includes/rules/Time';
import AppText from '../../ui/AppText';
import BigDigits from '../../ui/BigDigits';
import Ring from '../../ui/Ring';
import { ScrollColumn } from '../../ui/ScreenFrame';

const RING_PX = { least: 168, roomy: 260, most: 340 };

// Room for the header, the buttons and, in portrait, the words under the ring, which grow with the system's text size.
const RESERVED_PX = { portrait: 440, landscape: 200 };

/** The only part of the screen that re-renders each second. */
function TickingDigits({ digitsAt, ringPx, color, testID }) {
    const digits = digitsAt(useNow({ stepMs: SECOND_MS }));

    return <BigDigits testID={testID} digits={digits} size={Math.floor(ringPx * 1.12 / Math.max(4.5, digits.length))} color={color} />;
}

/** The ring with its digits, and `children` below it or, in landscape, beside it. A screen reader hears `spoken`, not the seconds. */
export default function RingStage({ digitsAt, digitsTestID, caption, spoken, children, ...ring }) {
    const { columnPx, height, fontScale, isLandscape } = useLayout();
    const room = height - (isLandscape ? RESERVED_PX.landscape : RESERVED_PX.portrait * fontScale);
    const ringPx = Math.max(RING_PX.least, Math.min(RING_PX.most, columnPx - 24, room));
    const isTight = room < RING_PX.roomy;
    const color = ring.tone === 'calm' ? 'text' : ring.tone;

    return (
        <ScrollColumn style={[ styles.stage, isTight && styles.tight, isLandscape && styles.sideBySide ]}>
            <View accessible role='timer' aria-label={spoken} aria-live='polite'>
                <View aria-hidden>
                    <Ring size={ringPx} {...ring}>
                        <TickingDigits testID={digitsTestID} digitsAt={digitsAt} ringPx={ringPx} color={color} />
                        <AppText kind='label' color={ring.tone === 'calm' ? 'muted' : color} centered maxFontSizeMultiplier={1.3}>{caption}</AppText>
                    </Ring>
                </View>
            </View>
            <View style={[ styles.words, isTight && styles.tight, isLandscape && styles.beside ]}>{children}</View>
        </ScrollColumn>
    );
}

const styles = StyleSheet.create({
    stage: { flexGrow: 1, justifyContent: 'center', gap: 24, paddingBottom: 8 },
    sideBySide: { flexDirection: 'row', alignItems: 'center', maxWidth: 680, gap: 24 },
    words: { gap: 12 },
    tight: { gap: 6 },
    beside: { flex: 1 },
});
