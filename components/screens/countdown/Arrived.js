import { StyleSheet } from 'react-native';

import { t } from '../../../includes/locales/Translate';
import { verdictText } from '../../../includes/locales/Wording';
import Notice from '../../ui/Notice';
import { ScrollColumn } from '../../ui/ScreenFrame';

export default function Arrived({ trip }) {
    return (
        <ScrollColumn style={styles.column}>
            <Notice icon='flag-checkered' title={t('trip.took', { minutes: trip.durationMin })} message={verdictText(trip)} />
        </ScrollColumn>
    );
}

const styles = StyleSheet.create({
    column: { flexGrow: 1, justifyContent: 'center' },
});
