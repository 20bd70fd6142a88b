import { useIsOnline } from '../../includes/hooks/Queries';
import { usesOwnMinutes } from '../../includes/hooks/OwnMinutes';
import { useStoreState } from '../../includes/hooks/useData';
import { useCommuteIds } from '../../includes/hooks/useJourney';
import { useRefresh } from '../../includes/hooks/useRefresh';
import { useTier } from '../../includes/hooks/useTier';
import { t } from '../../includes/locales/Translate';
import { acknowledgeDamage } from '../../includes/store/Store';
import { IconButton } from '../ui/Buttons';
import ColumnList from '../ui/ColumnList';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import ScreenFrame from '../ui/ScreenFrame';
import CommuteCard from './home/CommuteCard';
import DepartureBanner from './home/DepartureBanner';

export default function Home({ navigation }) {
    const commuteIds = useCommuteIds();
    const isOnline = useIsOnline();
    const hasDamage = useStoreState(state => state.hasDamage);
    const { refresh, isRefreshing } = useRefresh();
    const pull = useRefresh();
    const calendar = useTier('calendar');

    const add = useTier('addCommute').guard(() => navigation.navigate('Editor'));
    const canRefresh = commuteIds.length > 0 && !usesOwnMinutes();

    const actions = (
        <>
            {canRefresh && <IconButton label={t('common.refresh')} icon='refresh' isBusy={isRefreshing} onPress={refresh} />}
            {commuteIds.length > 0 && <IconButton tonal label={t('home.add')} icon='plus' onPress={add} />}
        </>
    );

    const header = (
        <>
            {hasDamage && <Row tone='aging' icon='alert-outline' title={t('storage.damaged')} detail={t('storage.damagedHelp')} endIcon='close' onPress={acknowledgeDamage} />}
            {!isOnline && !usesOwnMinutes() && <Row role='alert' tone='stale' icon='cloud-off-outline' title={t('home.offline')} />}
            <DepartureBanner />
            {commuteIds.length === 0 && (
                <Notice icon='clock-fast' title={t('home.emptyTitle')} message={t('home.emptyMessage')} action={{ label: t('home.add'), icon: 'plus', onPress: add }} />
            )}
        </>
    );

    const footer = (
        <>
            <Row icon='map-marker-outline' title={t('places.title')} endIcon='chevron-right' onPress={() => navigation.navigate('Places')} />
            <Row
                icon='calendar-outline'
                title={t('calendar.title')}
                endIcon={calendar.isLocked ? 'lock-outline' : 'chevron-right'}
                accessibilityHint={calendar.isLocked ? t('pro.locked') : undefined}
                onPress={calendar.guard(() => navigation.navigate('Suggestions'))}
            />
        </>
    );

    return (
        <ScreenFrame
            title={t('appName')}
            start={<IconButton label={t('settings.title')} icon='cog-outline' onPress={() => navigation.navigate('Settings')} />}
            end={actions}
            endCount={2}
        >
            <ColumnList
                testID='commute-list'
                data={commuteIds}
                keyExtractor={id => id}
                renderItem={id => <CommuteCard commuteId={id} />}
                header={header}
                footer={footer}
                refreshing={pull.isRefreshing}
                onRefresh={canRefresh ? pull.refresh : undefined}
            />
        </ScreenFrame>
    );
}
