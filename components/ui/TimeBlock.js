import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../includes/hooks/useLayout';
import { captionText, shiftText, summaryText, timeParts } from '../../includes/locales/Wording';
import { isLate } from '../../includes/rules/Outlook';
import AppText from './AppText';
import Badge from './Badge';
import BigDigits from './BigDigits';
import BufferPair from './BufferPair';
import Freshness from './Freshness';

const DIGITS_PX = { least: 72, most: 96 };

export const shiftLook = ({ shiftMin }) => (shiftMin < 0 ? { tone: 'aging', icon: 'arrow-left-bold' } : { tone: 'calm', icon: 'arrow-right-bold' });

/** The leave-by time with all that qualifies it, for an outlook that has one. */
export default function TimeBlock({ outlook, now }) {
    const { columnPx } = useLayout();
    const parts = timeParts(outlook.leaveBy);
    const size = Math.max(DIGITS_PX.least, Math.min(DIGITS_PX.most, Math.floor((columnPx - 40) / (parts.half ? 3.6 : 3))));

    const isUrgent = isLate(outlook) || outlook.phase === 'now';
    const urgentColor = isLate(outlook) ? 'late' : 'hurry';
    const shift = shiftText(outlook);

    return (
        <>
            <Freshness outlook={outlook} now={now} />
            <View style={styles.time}>
                <AppText kind={isUrgent ? 'title' : 'body'} color={isUrgent ? urgentColor : 'muted'} centered>{captionText(outlook, now)}</AppText>
                <BigDigits testID='leave-by' {...parts} size={size} color={outlook.freshness === 'stale' ? 'dimmed' : isLate(outlook) ? 'late' : 'text'} />
                {shift && <Badge {...shiftLook(outlook)} label={shift} />}
            </View>
            <BufferPair outlook={outlook} now={now} />
            <AppText kind='small' color='muted' centered>{summaryText(outlook, now)}</AppText>
        </>
    );
}

const styles = StyleSheet.create({
    time: { alignItems: 'center', paddingTop: 4 },
});
