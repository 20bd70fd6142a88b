import { StyleSheet, View } from 'react-native';

import { GAP_PX, RADIUS_PX, usePalette } from '../../includes/Theme';
import Tappable from './Tappable';

export default function Card({ isLate = false, style, ...props }) {
    const { surface, outline, tones } = usePalette();
    const Box = props.onPress ? Tappable : View;

    return <Box style={[ styles.card, { backgroundColor: surface, borderColor: isLate ? tones.late.text : outline }, style ]} {...props} />;
}

const styles = StyleSheet.create({
    card: { gap: GAP_PX, padding: 20, borderRadius: RADIUS_PX.card, borderWidth: StyleSheet.hairlineWidth },
});
