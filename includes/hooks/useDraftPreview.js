import { useQueries } from '@tanstack/react-query';

import { nextArrival } from '../rules/Arrivals';
import { draftFrom } from '../rules/CommuteDraft';
import { MODES } from '../rules/Limits';
import { estimateFrom } from '../rules/MapsReply';
import { outlookEdges, outlookFor } from '../rules/Outlook';
import { HOUR_MS, MINUTE_MS } from '../rules/Time';
import { askForTravel } from '../sync/Refresh';
import { usesOwnMinutes } from './OwnMinutes';
import { useDebounced } from './useDebounced';
import { useNow } from './useNow';

/** What the form would give if saved: an estimate for each mode, and the outlook of the chosen one. */
export function useDraftPreview(values) {
    const draft = draftFrom(values, usesOwnMinutes());
    const { origin, destination } = draft;
    const minute = useNow();

    const arrival = draft.arrivalTime && (draft.date || draft.days.length > 0) ? nextArrival(draft, minute) : null;
    const [ settledArrival ] = useDebounced(arrival);

    // Before there is an arrival time, the modes are tried for later today, to show which have a route.
    const arriveAt = settledArrival ?? minute - minute % HOUR_MS + 4 * HOUR_MS;
    const ends = { origin: origin.isHere ? null : origin.point, destination: destination.point };

    const answers = useQueries({
        queries: MODES.map(mode => ({
            queryKey: [ 'draft', ends, mode, arriveAt ],
            queryFn: async () => {
                const answer = await askForTravel({ ...ends, mode, arriveAt });

                return estimateFrom({ mode, arriveAt, askedAt: answer.askedAt }, answer);
            },
            enabled: !usesOwnMinutes() && Boolean((origin.isHere || origin.point) && destination.point),
            refetchInterval: 5 * MINUTE_MS,
        })),
    });

    const estimates = Object.fromEntries(MODES.map((mode, index) => [ mode, answers[index].data ]));
    const estimate = arrival === settledArrival ? estimates[draft.mode] : null;
    const now = useNow({ edges: outlookEdges(estimate) });

    return {
        estimates,
        now,
        isOver: Boolean(draft.date && draft.arrivalTime && arrival === null),
        outlook: arrival === null ? null : outlookFor({ commute: draft, estimate, now }),
    };
}
