import { useEffect, useRef } from 'react';

import { useMutation, useQuery } from '@tanstack/react-query';
import Toast from 'react-native-toast-message';

import { t } from '../locales/Translate';
import { nextArrival } from '../rules/Arrivals';
import { allJourneys } from '../rules/Journey';
import { MINUTE_MS } from '../rules/Time';
import { adoptWidgetReplies, refreshCommutes } from '../sync/Refresh';
import { useData } from './useData';
import { useNow } from './useNow';

const REFRESH_EVERY_MS = 5 * MINUTE_MS;

let toldFailures = [];

/** One toast for a failed refresh. One that the user did not ask for stays quiet about a failure already told. */
async function refreshAndTell({ isManual = false, ...scope } = {}) {
    const failures = await refreshCommutes(scope);

    if (failures.some(reason => isManual || !toldFailures.includes(reason))) {
        Toast.show({ type: 'notice', text1: t('refresh.failed'), text2: t(`reasons.${failures[0]}`) });
    }

    toldFailures = scope.ids ? [ ...new Set([ ...toldFailures, ...failures ]) ] : failures;

    return failures;
}

/** For a Refresh button or a pull. `scope` is { ids, allModes }; without it, every commute. */
export function useRefresh(scope) {
    const { mutate, isPending } = useMutation({ mutationFn: () => refreshAndTell({ ...scope, isManual: true }) });

    return { refresh: () => mutate(), isRefreshing: isPending };
}

/** Detail asks about all four modes while it is open. */
export const useAllModesRefresh = ({ commute, question }, arriveAt) => useQuery({
    queryKey: [ 'allModes', commute.id, question, arriveAt ],
    queryFn: () => refreshAndTell({ ids: [ commute.id ], allModes: true }),
}).isFetching;

function useChangedQuestionRefresh() {
    const now = useNow();
    const questions = useData(data => Object.fromEntries(allJourneys(data).map(({ commute, question, missing }) => (
        [ commute.id, [ question, missing, nextArrival(commute, now) ].join('|') ]
    ))));
    const asked = useRef(questions);

    useEffect(() => {
        const ids = Object.keys(questions).filter(id => questions[id] !== asked.current[id]);

        asked.current = questions;

        if (ids.length > 0) { refreshAndTell({ ids }); }
    }, [ questions ]);
}

/** Re-solves on open, on return, on reconnect and every five minutes; and at once after an edit or a rollover. */
export function useAutoRefresh() {
    useQuery({
        queryKey: [ 'estimates' ],
        queryFn: () => adoptWidgetReplies().then(() => refreshAndTell()),
        refetchInterval: REFRESH_EVERY_MS,
        notifyOnChangeProps: [],
    });
    useChangedQuestionRefresh();
}
