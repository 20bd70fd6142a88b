import { StyleSheet } from 'react-native';

import { useHidesSplash } from '../../includes/hooks/useHidesSplash';
import { t } from '../../includes/locales/Translate';
import Notice from '../ui/Notice';
import ScreenFrame, { ScrollColumn } from '../ui/ScreenFrame';

/** In place of the app when it cannot go on: `kind` is 'unreadable', 'newer' or 'crashed'. */
export default function Trouble({ kind, onRetry }) {
    useHidesSplash();

    return (
        <ScreenFrame>
            <ScrollColumn style={styles.column}>
                <Notice
                    icon='alert-circle-outline'
                    title={t(`trouble.${kind}Title`)}
                    message={t(`trouble.${kind}Message`)}
                    action={onRetry && { label: t(`trouble.${kind}Action`), onPress: onRetry }}
                />
            </ScrollColumn>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    column: { flexGrow: 1, justifyContent: 'center' },
});
