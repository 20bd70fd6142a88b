import { useState } from 'react';

import { useController, useWatch } from 'react-hook-form';

import { useHasDrawnTop } from '../../../includes/hooks/useHasDrawnTop';
import { calendarWords, currentRegion, t } from '../../../includes/locales/Translate';
import { dateText } from '../../../includes/locales/Wording';
import { oneOffArrival } from '../../../includes/rules/Arrivals';
import { parseClockTime } from '../../../includes/rules/ClockTime';
import { clockTimeLabel } from '../../../includes/rules/Labels';
import { IconButton, PillButton } from '../../ui/Buttons';
import Choices from '../../ui/Choices';
import { Field, TextField } from '../../ui/Field';
import Row from '../../ui/Row';
import { ClockDial } from './ClockDial';

const MONDAY_FIRST = [ 1, 2, 3, 4, 5, 6, 0 ];

function ArrivalField({ control }) {
    const controller = useController({ control, name: 'arrivalTime' });
    const [ isPicking, setIsPicking ] = useState(false);
    const hasDrawnTop = useHasDrawnTop();

    const clockTime = parseClockTime(controller.field.value);
    const show = time => controller.field.onChange(clockTimeLabel(time, calendarWords()));

    return (
        <>
            <TextField
                controller={controller}
                label={t('editor.arrival')}
                placeholder={t('editor.arrivalExample', { time: clockTimeLabel('09:00', calendarWords()) })}
                keyboardType='numbers-and-punctuation'
                autoCorrect={false}
                onBlur={() => clockTime && show(clockTime)}
                end={<IconButton label={t('editor.pickTime')} icon='clock-outline' onPress={() => setIsPicking(true)} />}
            />
            {hasDrawnTop && (
                <ClockDial isOpen={isPicking} label={t('editor.arrival')} clockTime={clockTime ?? '09:00'} onPick={show} onClose={() => setIsPicking(false)} />
            )}
        </>
    );
}

function DaysField({ control }) {
    const { field: { value: days, onChange }, fieldState } = useController({ control, name: 'days' });

    const options = MONDAY_FIRST.map(day => ({
        key: day,
        label: calendarWords().weekdays[day],
        name: currentRegion().longWeekdays[day],
        isChosen: days.includes(day),
        onPress: () => onChange(days.includes(day) ? days.filter(other => other !== day) : [ ...days, day ]),
    }));

    return <Field label={t('editor.days')} problem={fieldState.error?.message}><Choices multiple label={t('editor.days')} options={options} /></Field>;
}

export default function WhenFields({ form: { control, setValue }, isOver }) {
    const date = useWatch({ control, name: 'date' });

    return (
        <>
            <ArrivalField control={control} />
            {date
                ? (
                        <Field label={t('editor.oneOff')} hint={isOver && t('editor.oneOffOver')}>
                            <Row icon='calendar-outline' title={dateText(oneOffArrival({ date, arrivalTime: '12:00' }))} />
                            <PillButton look='tonal' icon='repeat' label={t('editor.makeWeekly')} onPress={() => setValue('date', null, { shouldDirty: true })} />
                        </Field>
                    )
                : <DaysField control={control} />}
        </>
    );
}
