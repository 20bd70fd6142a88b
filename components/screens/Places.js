import { useData } from '../../includes/hooks/useData';
import { useTier } from '../../includes/hooks/useTier';
import { t } from '../../includes/locales/Translate';
import { savedPlaces } from '../../includes/rules/Journey';
import { PillButton } from '../ui/Buttons';
import ColumnList from '../ui/ColumnList';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import ScreenFrame from '../ui/ScreenFrame';

export default function Places({ navigation }) {
    const places = useData(data => savedPlaces(data.places));
    const { isLocked, guard } = useTier('addPlace');

    const edit = placeId => navigation.navigate('PlaceEditor', { placeId });

    return (
        <ScreenFrame title={t('places.title')} footer={<PillButton icon={isLocked ? 'lock-outline' : 'plus'} label={t('places.add')} onPress={guard(() => edit())} />}>
            <ColumnList
                data={places}
                keyExtractor={place => place.id}
                renderItem={place => <Row icon='map-marker' title={place.name} detail={place.address} endIcon='pencil-outline' onPress={() => edit(place.id)} />}
                header={places.length === 0 && <Notice icon='map-marker-outline' title={t('places.emptyTitle')} message={t('places.emptyMessage')} />}
                gap={8}
            />
        </ScreenFrame>
    );
}
