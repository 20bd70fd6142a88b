import { StyleSheet, View } from 'react-native';

import { t } from '../../../includes/locales/Translate';
import { pairTexts, timeText, travelText } from '../../../includes/locales/Wording';
import { journeyBarFor } from '../../../includes/rules/JourneyBar';
import { isLate } from '../../../includes/rules/Outlook';
import { usePalette } from '../../../includes/Theme';
import AppText from '../../ui/AppText';
import Card from '../../ui/Card';

const BAR_PX = 14;
const MARKER_PX = 18;
const LEAD_IN_PX = 30;

/** Slides its child along a row of its own, so that it always covers `share` and never leaves the row or meets another label. */
const At = ({ share, children }) => (
    <View style={styles.row}>
        <View style={{ flexGrow: share }} />
        {children}
        <View style={{ flexGrow: 1 - share }} />
    </View>
);

const Stop = ({ label, time, align }) => (
    <View style={[ styles.stop, { alignItems: align } ]}>
        <AppText kind='small' color='muted'>{label}</AppText>
        <AppText kind='strong'>{timeText(time)}</AppText>
    </View>
);

const Key = ({ swatch, label }) => (
    <View style={styles.key}>
        <View style={[ styles.swatch, swatch ]} />
        <AppText kind='small' color='muted' style={styles.stop}>{label}</AppText>
    </View>
);

/** The journey as a bar: leave-by, buffer, no-buffer, travel, arrival, and a marker for now. */
export default function JourneyBar({ outlook, now }) {
    const { primary, outline, surface, text, tones } = usePalette();
    const { bufferShare, nowShare } = journeyBarFor(outlook, now);

    const buffer = { backgroundColor: tones.calm.fill, borderColor: primary, borderWidth: 1.5 };
    const travel = { backgroundColor: primary };
    const marker = { backgroundColor: isLate(outlook) ? tones.late.text : text, borderColor: surface };

    return (
        <Card testID='journey-bar'>
            <View style={[ styles.chart, nowShare === null && styles.afterLeadIn ]}>
                <View style={[ styles.row, styles.ends ]}>
                    <Stop label={t('phase.ahead')} time={outlook.leaveBy} align='flex-start' />
                    <Stop label={t('bar.arrive')} time={outlook.arriveAt} align='flex-end' />
                </View>
                <View aria-hidden style={styles.bar}>
                    {bufferShare > 0 && <View style={[ styles.segment, buffer, { width: `${bufferShare * 100}%` } ]} />}
                    <View style={[ styles.segment, travel, styles.rest ]} />
                    <View style={[ styles.tick, { left: `${bufferShare * 100}%`, backgroundColor: outline } ]} />
                    {nowShare === null && <View style={[ styles.leadIn, { backgroundColor: outline } ]} />}
                    <View testID='now-marker' style={[ styles.marker, marker, { left: nowShare === null ? MARKER_PX / 2 - LEAD_IN_PX : `${nowShare * 100}%` } ]} />
                </View>
                <At share={bufferShare}>
                    <AppText kind='label' style={styles.stop}>{pairTexts(outlook, now).noBuffer}</AppText>
                </At>
            </View>
            <View style={styles.legend}>
                <Key swatch={[ marker, styles.round ]} label={t('bar.now', { time: timeText(now) })} />
                {bufferShare > 0 && <Key swatch={buffer} label={t('pair.buffer', { minutes: outlook.bufferMin })} />}
                <Key swatch={travel} label={travelText(outlook)} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    chart: { gap: 10 },
    afterLeadIn: { marginLeft: LEAD_IN_PX },
    row: { flexDirection: 'row' },
    ends: { justifyContent: 'space-between', alignItems: 'flex-end', gap: 12 },
    stop: { flexShrink: 1 },
    bar: { flexDirection: 'row', height: BAR_PX },
    segment: { borderRadius: 5 },
    rest: { flex: 1 },
    tick: { position: 'absolute', top: BAR_PX, width: 2, height: 9, marginLeft: -1 },
    leadIn: { position: 'absolute', left: MARKER_PX - LEAD_IN_PX, top: BAR_PX / 2 - 1, width: LEAD_IN_PX - MARKER_PX - 3, height: 2 },
    marker: {
        position: 'absolute',
        top: (BAR_PX - MARKER_PX) / 2,
        width: MARKER_PX,
        height: MARKER_PX,
        marginLeft: -MARKER_PX / 2,
        borderWidth: 3,
        borderRadius: MARKER_PX / 2,
    },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4 },
    key: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
    swatch: { width: 10, height: 10, borderRadius: 3 },
    round: { borderRadius: 5 },
});
