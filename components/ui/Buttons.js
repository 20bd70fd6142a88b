import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS_PX, usePalette } from '../../includes/Theme';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

const looksOf = ({ primary, fill, tones }) => ({
    main: { color: 'onPrimary', backgroundColor: primary },
    tonal: { color: 'calm', backgroundColor: tones.calm.fill },
    plain: { color: 'primary' },
    danger: { color: 'late' },
    disabled: { color: 'muted', backgroundColor: fill },
});

/** `look` is 'main', 'tonal', 'plain' or 'danger'. A `resting` button ignores taps without changing its look. */
export function PillButton({ label, icon, look = 'main', disabled = false, resting = false, style, ...props }) {
    const { color, backgroundColor } = looksOf(usePalette())[disabled ? 'disabled' : look];

    return (
        <Tappable disabled={disabled || resting} style={[ styles.pill, look === 'main' && styles.main, { backgroundColor }, style ]} {...props}>
            {icon && <Icon name={icon} size={20} color={color} />}
            <AppText kind='strong' color={color} centered style={styles.label}>{label}</AppText>
        </Tappable>
    );
}

export function IconButton({ label, icon, tonal = false, isBusy = false, style, ...props }) {
    const palette = usePalette();

    return (
        <Tappable aria-label={label} aria-busy={isBusy} style={[ styles.round, tonal && { backgroundColor: palette.tones.calm.fill }, style ]} {...props}>
            {isBusy
                ? <ActivityIndicator aria-hidden color={palette.primary} />
                : <Icon name={icon} size={24} color={props.disabled ? 'outline' : tonal ? 'calm' : 'text'} />}
        </Tappable>
    );
}

/** An icon above its label, for a row of equal actions. */
export function TileButton({ label, icon, isBusy = false, ...props }) {
    const palette = usePalette();

    return (
        <Tappable aria-busy={isBusy} style={[ styles.tile, { backgroundColor: palette.fill } ]} {...props}>
            {isBusy ? <ActivityIndicator aria-hidden color={palette.primary} style={styles.spinner} /> : <Icon name={icon} color='primary' />}
            <AppText kind='label' centered>{label}</AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 20,
        paddingVertical: 8,
        borderRadius: RADIUS_PX.pill,
    },
    main: { minHeight: 56 },
    label: { flexShrink: 1 },
    round: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS_PX.pill },
    tile: { flexGrow: 1, flexBasis: 'auto', minWidth: 84, alignItems: 'center', justifyContent: 'center', gap: 4, padding: 10, borderRadius: RADIUS_PX.row },
    spinner: { height: 22 },
});
