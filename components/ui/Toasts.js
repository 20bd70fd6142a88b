import { StyleSheet, View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useLayout } from '../../includes/hooks/useLayout';
import { usePalette } from '../../includes/Theme';
import Row from './Row';

// Clear of a screen's main button.
const ABOVE_FOOTER_PX = 88;

function ToastNotice({ text1, text2 }) {
    const { column } = useLayout();
    const { tones } = usePalette();

    return (
        <View role='alert' style={column}>
            <Row tone='aging' icon='alert-circle-outline' title={text1} detail={text2} style={[ styles.edge, { borderColor: tones.aging.text } ]} />
        </View>
    );
}

// The library keeps the last toast mounted off screen, where a screen reader would still find it.
const TYPES = { notice: props => props.isVisible && <ToastNotice {...props} />, success: () => null };

export default function Toasts() {
    return <Toast config={TYPES} position='bottom' bottomOffset={useSafeAreaInsets().bottom + ABOVE_FOOTER_PX} />;
}

const styles = StyleSheet.create({
    edge: { borderWidth: 1 },
});
