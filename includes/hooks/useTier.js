import { useNavigation } from '@react-navigation/native';

import { allows } from '../rules/Tier';
import { useData } from './useData';

/** `guard(action)` runs the action if the tier allows the feature, and opens the Upgrade sheet if not. */
export function useTier(feature) {
    const navigation = useNavigation();
    const isLocked = useData(data => !allows(data, feature));

    return { isLocked, guard: action => (...values) => (isLocked ? navigation.navigate('Upgrade') : action(...values)) };
}
