import { useController } from 'react-hook-form';

import { usesOwnMinutes } from '../../../includes/hooks/OwnMinutes';
import { t } from '../../../includes/locales/Translate';
import { minutesText, reasonText } from '../../../includes/locales/Wording';
import { MODES } from '../../../includes/rules/Limits';
import AppText from '../../ui/AppText';
import Choices from '../../ui/Choices';
import { Field, TextField } from '../../ui/Field';
import { MODE_ICONS } from '../../ui/Icon';

export default function ModeField({ form: { control }, estimates }) {
    const { field } = useController({ control, name: 'mode' });
    const ownMinutes = useController({ control, name: 'ownMinutes' });

    const options = MODES.map(mode => ({
        key: mode,
        label: t(`mode.${mode}`),
        icon: MODE_ICONS[mode],
        note: estimates[mode]?.status === 'ok' ? minutesText(estimates[mode].travelMin) : null,
        isChosen: mode === field.value,
        isGreyed: estimates[mode]?.status === 'unavailable',

        onPress() {
            // The user's own minutes belong to one mode.
            if (mode !== field.value && usesOwnMinutes()) { ownMinutes.field.onChange(''); }

            field.onChange(mode);
        },
    }));

    const explained = MODES.map(mode => estimates[mode])
        .filter(estimate => estimate?.status === 'unavailable' || (estimate?.status === 'error' && estimate.mode === field.value));

    return (
        <>
            <Field label={t('editor.mode')}>
                <Choices label={t('editor.mode')} options={options} />
                {explained.map(estimate => <AppText key={estimate.mode} kind='small' color='muted'>{reasonText(estimate)}</AppText>)}
            </Field>
            {usesOwnMinutes() && (
                <TextField controller={ownMinutes} label={t('editor.ownMinutes')} hint={t('editor.ownMinutesWhy')} keyboardType='number-pad' />
            )}
        </>
    );
}
