import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Directions, Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../includes/hooks/useLayout';
import { t } from '../../includes/locales/Translate';
import { GAP_PX, RADIUS_PX, usePalette } from '../../includes/Theme';
import AppText from './AppText';
import { IconButton } from './Buttons';

/** A bottom sheet. It closes by its button, a tap outside, or a swipe down on its title. */
export default function Sheet({ title, onClose, children }) {
    const { scrim, surface } = usePalette();
    const { column } = useLayout();
    const { top, bottom } = useSafeAreaInsets();

    return (
        <GestureHandlerRootView style={[ styles.scrim, { backgroundColor: scrim, paddingTop: top + GAP_PX } ]}>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
            <View role='dialog' aria-modal aria-label={title} style={[ column, styles.sheet, { backgroundColor: surface } ]}>
                <GestureDetector gesture={Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose)}>
                    <View collapsable={false} style={styles.top}>
                        <AppText kind='headline' role='heading' aria-level={1} style={styles.outside}>{title}</AppText>
                        <IconButton label={t('common.close')} icon='close' onPress={onClose} />
                    </View>
                </GestureDetector>
                <ScrollView contentContainerStyle={[ styles.content, { paddingBottom: bottom + GAP_PX } ]}>{children}</ScrollView>
            </View>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    scrim: { flex: 1 },
    outside: { flex: 1 },
    sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS_PX.card, borderTopRightRadius: RADIUS_PX.card },
    top: { flexDirection: 'row', alignItems: 'center', paddingTop: 16, paddingBottom: 4 },
    content: { gap: GAP_PX },
});
