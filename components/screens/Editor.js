import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useController, useWatch } from 'react-hook-form';

import { useCommuteForm } from '../../includes/hooks/useCommuteForm';
import { useDraftPreview } from '../../includes/hooks/useDraftPreview';
import { useHasDrawnTop } from '../../includes/hooks/useHasDrawnTop';
import { useLeaveGuard } from '../../includes/hooks/useLeaveGuard';
import { useCurrentPoint } from '../../includes/hooks/usePermissions';
import { t } from '../../includes/locales/Translate';
import { LONGEST_BUFFER_MIN } from '../../includes/rules/Limits';
import { deleteCommute } from '../../includes/store/CommuteActions';
import AppText from '../ui/AppText';
import { IconButton, PillButton } from '../ui/Buttons';
import { TextField } from '../ui/Field';
import Question, { DiscardQuestion } from '../ui/Question';
import ScreenFrame, { ScrollColumn } from '../ui/ScreenFrame';
import Stepper from '../ui/Stepper';
import AlertFields from './editor/AlertFields';
import DraftPreview from './editor/DraftPreview';
import EndField from './editor/EndField';
import ModeField from './editor/ModeField';
import WhenFields from './editor/WhenFields';

export default function Editor({ navigation, route: { params = {} } }) {
    const { form, store } = useCommuteForm(params);
    const { control, formState } = form;
    const values = useWatch({ control });
    const preview = useDraftPreview(values);
    const here = useCurrentPoint(Boolean(values.origin.isHere));
    const guard = useLeaveGuard(formState.isDirty);
    const hasDrawnTop = useHasDrawnTop();
    const [ isDeleting, setIsDeleting ] = useState(false);

    const name = useController({ control, name: 'name' });
    const origin = useController({ control, name: 'origin' });
    const destination = useController({ control, name: 'destination' });

    const goHome = () => navigation.popTo('Home');

    const save = form.handleSubmit(valid => guard.finish(() => {
        const { ok } = store(valid);

        if (!ok) { navigation.navigate('Upgrade'); }

        return ok;
    }, goHome));

    const remove = () => guard.finish(() => {
        deleteCommute(params.commuteId);

        return true;
    }, goHome);

    const lowerFields = (
        <>
            <ModeField form={form} estimates={preview.estimates} />
            <Stepper
                label={t('editor.buffer')}
                value={values.bufferMin}
                most={LONGEST_BUFFER_MIN}
                onChange={minutes => form.setValue('bufferMin', minutes, { shouldDirty: true })}
            />
            <DraftPreview {...preview} />
            <AlertFields control={control} />
            {params.commuteId && <PillButton look='danger' icon='trash-can-outline' label={t('editor.delete')} onPress={() => setIsDeleting(true)} />}
        </>
    );

    const footer = (
        <>
            {Object.keys(formState.errors).length > 0 && <AppText kind='label' color='late' centered>{t('form.checkFields')}</AppText>}
            <PillButton label={t('common.save')} onPress={save} />
        </>
    );

    return (
        <ScreenFrame
            title={t(params.commuteId ? 'editor.editTitle' : 'editor.newTitle')}
            end={<IconButton label={t('places.title')} icon='map-marker-multiple-outline' onPress={() => navigation.navigate('Places')} />}
            footer={footer}
        >
            <ScrollColumn style={styles.form}>
                <TextField controller={name} label={t('form.name')} placeholder={t('editor.nameExample')} />
                <EndField controller={origin} label={t('editor.origin')} otherPoint={values.destination.point} offersPlaces offersHere />
                <EndField controller={destination} label={t('editor.destination')} otherPoint={values.origin.point ?? here} offersPlaces />
                <WhenFields form={form} isOver={preview.isOver} />
                {hasDrawnTop && lowerFields}
            </ScrollColumn>
            <DiscardQuestion guard={guard} />
            {isDeleting && (
                <Question
                    title={t('editor.deleteTitle', { name: formState.defaultValues.name })}
                    message={t('editor.deleteMessage')}
                    answers={[ { label: t('common.delete'), look: 'danger', onPress: remove } ]}
                    onDismiss={() => setIsDeleting(false)}
                />
            )}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    form: { gap: 18 },
});
