import { useMutation, useQuery } from '@tanstack/react-query';

import { SCANNED_AHEAD_MS, suggestionKey, suggestionsFrom } from '../rules/Suggestions';
import { services } from '../services/Services';
import { updateSettings } from '../store/SettingsActions';
import { useData } from './useData';
import { enableCalendar } from './usePermissions';

async function scanCalendar() {
    const now = Date.now();

    if (await services.calendar.isPermitted()) { return suggestionsFrom(await services.calendar.events(now, now + SCANNED_AHEAD_MS), now); }

    updateSettings({ calendarEnabled: false });

    return null;
}

/** `state` is 'off', 'denied', 'scanning', 'failed' or 'ready'. */
export function useSuggestions() {
    const isEnabled = useData(data => data.settings.calendarEnabled);
    const decided = useData(data => data.suggestions);

    const scan = useQuery({ queryKey: [ 'calendar' ], queryFn: scanCalendar, enabled: isEnabled });
    const access = useMutation({ mutationFn: enableCalendar });

    const offState = access.data === false || scan.data === null ? 'denied' : 'off';
    const onState = (scan.isError && 'failed') || (scan.data ? 'ready' : 'scanning');

    return {
        state: isEnabled ? onState : offState,
        suggestions: isEnabled && scan.data ? scan.data.filter(suggestion => !decided[suggestionKey(suggestion)]) : [],
        enable: () => access.mutate(),
        rescan: () => scan.refetch(),
    };
}
