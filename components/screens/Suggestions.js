import { StyleSheet, View } from 'react-native';

import { ActivityIndicator } from 'react-native-paper';

import { useNow } from '../../includes/hooks/useNow';
import { openSystemSettings } from '../../includes/hooks/usePermissions';
import { useSuggestions } from '../../includes/hooks/useSuggestions';
import { t } from '../../includes/locales/Translate';
import { whenText } from '../../includes/locales/Wording';
import { suggestionKey } from '../../includes/rules/Suggestions';
import { decideSuggestion } from '../../includes/store/SettingsActions';
import AppText from '../ui/AppText';
import { PillButton } from '../ui/Buttons';
import Card from '../ui/Card';
import ColumnList from '../ui/ColumnList';
import Notice from '../ui/Notice';
import ScreenFrame from '../ui/ScreenFrame';

const SuggestionCard = ({ suggestion, now, onAccept }) => (
    <Card testID='suggestion'>
        <View>
            <AppText kind='title'>{suggestion.title || t('calendar.untitled')}</AppText>
            <AppText kind='strong' color='primary'>{whenText(Date.parse(suggestion.start), now)}</AppText>
            <AppText color='muted'>{suggestion.locationText}</AppText>
        </View>
        <View style={styles.answers}>
            <PillButton look='plain' label={t('calendar.dismiss')} onPress={() => decideSuggestion(suggestion, 'dismissed')} style={styles.answer} />
            <PillButton look='tonal' icon='check' label={t('calendar.accept')} onPress={onAccept} style={styles.answer} />
        </View>
    </Card>
);

export default function Suggestions({ navigation }) {
    const { state, suggestions, enable, rescan } = useSuggestions();
    const now = useNow();

    const action = {
        off: { label: t('calendar.enable'), onPress: enable },
        denied: { label: t('common.openSettings'), onPress: openSystemSettings },
        failed: { label: t('common.retry'), onPress: rescan },
    }[state];

    const header = state === 'scanning'
        ? <ActivityIndicator aria-label={t('calendar.scanning')} />
        : suggestions.length === 0 && (
            <>
                <Notice icon='calendar-outline' title={t(`calendar.${state}Title`)} message={t(`calendar.${state}Message`)} action={action} />
                {state === 'denied' && <PillButton look='plain' label={t('common.retry')} onPress={enable} />}
            </>
        );

    return (
        <ScreenFrame title={t('calendar.title')}>
            <ColumnList
                data={suggestions}
                keyExtractor={suggestionKey}
                renderItem={suggestion => <SuggestionCard suggestion={suggestion} now={now} onAccept={() => navigation.navigate('Editor', { suggestion })} />}
                header={header}
            />
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    answers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    answer: { flexGrow: 1, paddingHorizontal: 12 },
});
