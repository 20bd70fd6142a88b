import { useQuery } from '@tanstack/react-query';

import { addressProblem } from '../rules/CommuteForm';
import { nearestFirst } from '../rules/Distance';
import { tidyText } from '../rules/Limits';
import { services } from '../services/Services';
import { useDebounced } from './useDebounced';

const MOST_CANDIDATES = 6;

/** Searches for a typed end that has no point yet, when typing pauses or on `searchNow`. */
export function useAddressSearch(end, otherPoint) {
    const typed = end.point ? '' : tidyText(end.text ?? '');
    const [ text, takeText ] = useDebounced(typed);
    const isSearchable = addressProblem(typed) === null;
    const isCurrent = isSearchable && text === typed;

    const { data, isFetching, isError, refetch } = useQuery({
        queryKey: [ 'geocode', text ],
        queryFn: () => services.routing.geocode(text),
        enabled: isCurrent,
        staleTime: Infinity,
    });

    const isSettled = isCurrent && !isFetching;
    const searchProblem = (isError && 'searchFailed') || (data?.length === 0 && 'addressNotFound') || null;

    return {
        candidates: isSettled && data ? nearestFirst(data, otherPoint).slice(0, MOST_CANDIDATES) : [],
        isSearching: isCurrent && isFetching,
        problem: typed && !isSearchable ? addressProblem(typed) : isSettled && searchProblem,
        searchNow: () => (isCurrent && isError ? refetch() : takeText()),
    };
}
