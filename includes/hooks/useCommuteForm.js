import { useState } from 'react';

import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { calendarWords } from '../locales/Translate';
import { blankForm, draftFrom, formForJourney, formForSuggestion } from '../rules/CommuteDraft';
import { commuteSchema } from '../rules/CommuteForm';
import { journeyOf } from '../rules/Journey';
import { saveCommute } from '../store/CommuteActions';
import { decideSuggestion } from '../store/SettingsActions';
import { currentData } from '../store/Store';
import { usesOwnMinutes } from './OwnMinutes';

function startingValues({ commuteId, suggestion }) {
    const data = currentData();

    if (data.commutes[commuteId]) { return formForJourney(journeyOf(data, data.commutes[commuteId]), calendarWords()); }

    return suggestion ? formForSuggestion(suggestion, data.settings, calendarWords()) : blankForm(data.settings);
}

/** The Editor's form, for the commute with `commuteId`, an accepted `suggestion`, or a new commute. */
export function useCommuteForm({ commuteId, suggestion }) {
    const [ defaultValues ] = useState(() => startingValues({ commuteId, suggestion }));
    const form = useForm({ defaultValues, resolver: yupResolver(commuteSchema), context: { usesOwnMinutes: usesOwnMinutes() } });

    function store(values) {
        const result = saveCommute({ ...draftFrom(values, usesOwnMinutes()), id: commuteId, source: suggestion ? 'calendar' : 'manual' });

        if (result.ok && suggestion) { decideSuggestion(suggestion, 'accepted'); }

        return result;
    }

    return { form, store };
}
