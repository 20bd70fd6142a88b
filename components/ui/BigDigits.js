import { StyleSheet, Text } from 'react-native';

import { FONTS } from '../../includes/Theme';
import AppText from './AppText';

/** The large number. It is sized to its space already, so the system's text size does not grow it further. */
export default function BigDigits({ digits, half, size, ...props }) {
    return (
        <AppText allowFontScaling={false} centered style={[ styles.digits, { fontSize: size, lineHeight: size * 1.12, letterSpacing: -size / 40 } ]} {...props}>
            {digits}
            {Boolean(half) && <Text style={[ styles.half, { fontSize: size / 4 } ]}>{` ${half}`}</Text>}
        </AppText>
    );
}

const styles = StyleSheet.create({
    digits: { fontFamily: FONTS.heavy, fontVariant: [ 'tabular-nums' ] },
    half: { letterSpacing: 0 },
});
