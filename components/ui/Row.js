import { StyleSheet, View } from 'react-native';

import { toneOf } from '../../includes/Palette';
import { GAP_PX, RADIUS_PX, usePalette } from '../../includes/Theme';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

/** A filled row: icon, title, detail, and `children` at the end. With a `tone` it is a banner. */
export default function Row({ icon, title, detail, tone, isDimmed = false, endIcon, style, children, ...props }) {
    const palette = usePalette();
    const Box = props.onPress ? Tappable : View;
    const color = tone ?? (isDimmed ? 'muted' : 'text');

    return (
        <Box style={[ styles.row, { backgroundColor: tone ? toneOf(palette, tone).fill : palette.fill }, style ]} {...props}>
            {icon && <Icon name={icon} color={tone ?? (isDimmed ? 'outline' : 'primary')} />}
            <View style={styles.words}>
                <AppText kind={isDimmed ? 'body' : 'strong'} color={color}>{title}</AppText>
                {Boolean(detail) && <AppText kind='small' color={tone ?? 'muted'}>{detail}</AppText>}
            </View>
            {children}
            {endIcon && <Icon name={endIcon} size={20} color={tone ?? 'muted'} />}
        </Box>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: GAP_PX, minHeight: 56, paddingHorizontal: 16, borderRadius: RADIUS_PX.row },
    words: { flex: 1, paddingVertical: 10 },
});
