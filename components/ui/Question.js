import { ScrollView, StyleSheet } from 'react-native';

import { Modal, Portal } from 'react-native-paper';

import { t } from '../../includes/locales/Translate';
import { RADIUS_PX, usePalette } from '../../includes/Theme';
import AppText from './AppText';
import { PillButton } from './Buttons';

/** A dialog, shown while it is mounted. `answers` are PillButton props; the way out is added last. */
export default function Question({ title, message, answers = [], dismissLabel = t('common.cancel'), onDismiss }) {
    const { surface, outline } = usePalette();

    return (
        <Portal>
            <Modal
                visible
                onDismiss={onDismiss}
                overlayAccessibilityLabel={t('common.close')}
                contentContainerStyle={[ styles.box, { backgroundColor: surface, borderColor: outline } ]}
            >
                <ScrollView role='alertdialog' aria-label={title} contentContainerStyle={styles.content}>
                    <AppText kind='title' role='heading' aria-level={2}>{title}</AppText>
                    <AppText color='muted' style={styles.message}>{message}</AppText>
                    {answers.map(answer => <PillButton key={answer.label} look='tonal' {...answer} />)}
                    <PillButton look='plain' label={dismissLabel} onPress={onDismiss} />
                </ScrollView>
            </Modal>
        </Portal>
    );
}

export const DiscardQuestion = ({ guard }) => guard.isAsking && (
    <Question
        title={t('form.discardTitle')}
        message={t('form.discardMessage')}
        answers={[ { label: t('form.discard'), look: 'danger', onPress: guard.discard } ]}
        dismissLabel={t('form.keepEditing')}
        onDismiss={guard.stay}
    />
);

const styles = StyleSheet.create({
    box: { alignSelf: 'center', width: '88%', maxWidth: 400, maxHeight: '90%', borderRadius: RADIUS_PX.card, borderWidth: StyleSheet.hairlineWidth },
    content: { gap: 8, padding: 24, paddingBottom: 12 },
    message: { marginBottom: 8 },
});
