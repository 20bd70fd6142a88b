import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { usesOwnMinutes } from '../../../includes/hooks/OwnMinutes';
import { useHandoff } from '../../../includes/hooks/useHandoff';
import { useRefresh } from '../../../includes/hooks/useRefresh';
import { t } from '../../../includes/locales/Translate';
import { TileButton } from '../../ui/Buttons';
import Question from '../../ui/Question';

export default function DetailActions({ journey }) {
    const navigation = useNavigation();
    const commuteId = journey.commute.id;
    const { refresh, isRefreshing } = useRefresh({ ids: [ commuteId ], allModes: true });
    const handoff = useHandoff(journey);

    return (
        <View style={styles.row}>
            {!usesOwnMinutes() && <TileButton label={t('common.refresh')} icon='refresh' isBusy={isRefreshing} onPress={refresh} />}
            {journey.destination && <TileButton label={t('handoff.open')} icon='directions' onPress={handoff.begin} />}
            <TileButton label={t('common.edit')} icon='pencil-outline' onPress={() => navigation.navigate('Editor', { commuteId })} />
            {handoff.isNoting && (
                <Question
                    title={t('handoff.noteTitle')}
                    message={t('handoff.note')}
                    answers={[ { label: t('handoff.continue'), onPress: handoff.confirm } ]}
                    onDismiss={handoff.cancel}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
