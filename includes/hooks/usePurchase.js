import { useMutation, useQuery } from '@tanstack/react-query';

import { t } from '../locales/Translate';
import { services } from '../services/Services';

export const hasFamilySharing = () => services.purchases.hasFamilySharing;

export const usePrice = () => useQuery({ queryKey: [ 'price' ], queryFn: () => services.purchases.getPrice() });

/** Buy and Restore, with a `message` about how the last one ended. A cancelled purchase needs none. */
export function usePurchase() {
    const { mutate, data: outcome, isPending } = useMutation({ mutationFn: action => services.purchases[action]() });

    return {
        buy: () => mutate('buy'),
        restore: () => mutate('restore'),
        isBusy: isPending,
        isError: outcome === 'error',
        message: outcome && outcome !== 'cancelled' ? t(`pro.outcome.${outcome}`) : null,
    };
}
