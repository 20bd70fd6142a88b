import { useState } from 'react';

import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';

import { useData } from '../../includes/hooks/useData';
import { useLeaveGuard } from '../../includes/hooks/useLeaveGuard';
import { t } from '../../includes/locales/Translate';
import { placePoint, placeSchema, typedEnd } from '../../includes/rules/CommuteForm';
import { deletePlace, savePlace } from '../../includes/store/PlaceActions';
import { PillButton } from '../ui/Buttons';
import { TextField } from '../ui/Field';
import Question, { DiscardQuestion } from '../ui/Question';
import ScreenFrame, { ScrollColumn } from '../ui/ScreenFrame';
import EndField from './editor/EndField';

export default function PlaceEditor({ navigation, route: { params: { placeId } } }) {
    const place = useData(data => data.places[placeId]);
    const { control, formState, handleSubmit } = useForm({
        defaultValues: { name: place?.name ?? '', address: place ? typedEnd(place.address, placePoint(place)) : typedEnd() },
        resolver: yupResolver(placeSchema),
    });
    const name = useController({ control, name: 'name' });
    const address = useController({ control, name: 'address' });
    const guard = useLeaveGuard(formState.isDirty);
    const [ refusal, setRefusal ] = useState(null);

    const finishWith = action => guard.finish(() => {
        const result = action();

        if (result.reason === 'needsPro') { navigation.navigate('Upgrade'); }
        if (result.commuteNames) { setRefusal(result); }

        return result.ok;
    }, navigation.goBack);

    const save = handleSubmit(values => finishWith(() => savePlace({ id: placeId, name: values.name, point: values.address.point })));

    return (
        <ScreenFrame title={t(placeId ? 'places.editTitle' : 'places.newTitle')} footer={<PillButton label={t('common.save')} onPress={save} />}>
            <ScrollColumn>
                <TextField controller={name} label={t('form.name')} placeholder={t('places.nameExample')} />
                <EndField controller={address} label={t('places.address')} />
                {placeId && <PillButton look='danger' icon='trash-can-outline' label={t('places.delete')} onPress={() => finishWith(() => deletePlace(placeId))} />}
            </ScrollColumn>
            <DiscardQuestion guard={guard} />
            {refusal && (
                <Question
                    title={t(`places.${refusal.reason}Title`)}
                    message={t(`places.${refusal.reason}`, { names: refusal.commuteNames.join(', ') })}
                    dismissLabel={t('common.ok')}
                    onDismiss={() => setRefusal(null)}
                />
            )}
        </ScreenFrame>
    );
}
