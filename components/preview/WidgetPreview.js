import { StyleSheet, View } from 'react-native';

import { useStore } from 'zustand';

import { useNow } from '../../includes/hooks/useNow';
import { outlookEdges } from '../../includes/rules/Outlook';
import { faceSentence, widgetFace } from '../../includes/rules/WidgetFace';
import { widgetProps } from '../../includes/rules/WidgetSnapshot';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import BigDigits from '../ui/BigDigits';
import Card from '../ui/Card';
import { FRESHNESS_ICONS } from '../ui/Freshness';

function Face({ props, still, onOpenLink }) {
    const face = widgetFace(props, useNow({ edges: outlookEdges(props.item?.estimate) }), { still });

    return (
        <Card testID='widget' aria-label={faceSentence(face)} onPress={() => onOpenLink(face.link)} style={styles.widget}>
            <View style={styles.line}>
                <AppText kind='strong' numberOfLines={1} style={styles.title}>{face.title}</AppText>
                {face.badge && <Badge tone={face.tone} icon={FRESHNESS_ICONS[face.tone]} label={face.badge} />}
            </View>
            <View style={styles.middle}>
                {face.caption && <AppText kind='small' color='muted'>{face.caption}</AppText>}
                {face.time && <BigDigits {...face.time} size={52} />}
                {face.message && <AppText kind='title' color={face.isLate ? 'late' : 'text'}>{face.message}</AppText>}
            </View>
            {face.buffer && <AppText kind='label'>{`${face.buffer} · ${face.noBuffer}`}</AppText>}
            {face.computed && <AppText kind='small' color='muted'>{face.computed}</AppText>}
        </Card>
    );
}

/** The widget as the phones draw it: from the same snapshot, by the same rule. */
export default function WidgetPreview({ world, onOpenLink }) {
    const snapshot = useStore(world.screens, state => state.widget);

    return snapshot && <Face props={widgetProps(snapshot)} still={!world.hasTravelTimes} onOpenLink={onOpenLink} />;
}

const styles = StyleSheet.create({
    widget: { alignSelf: 'center', width: '100%', maxWidth: 342, minHeight: 170, gap: 2, padding: 16 },
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
    title: { flexGrow: 1, flexShrink: 1 },
    middle: { flexGrow: 1, alignItems: 'flex-start', justifyContent: 'center' },
});
