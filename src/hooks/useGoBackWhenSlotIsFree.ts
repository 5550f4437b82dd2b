import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { MODAL_TRANSITION_MS } from '../services/modalTransition';
import { isAtRouteLimit } from '../services/savedRoutes/savedRoute';
import { useSavedRoutesQuery } from './useSavedRoutes';

/**
 * While `isEnabled`, returns to the route below once the server has confirmed a free slot. There,
 * `useSaveFlow` completes the pending save.
 */
export function useGoBackWhenSlotIsFree(isEnabled: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data, isSuccess, isFetchedAfterMount } = useSavedRoutesQuery();
  // The list from before this screen opened may lack a route that another device saved.
  const hasFreeSlot = isSuccess && isFetchedAfterMount && !isAtRouteLimit(data.routes);

  useEffect(() => {
    if (!isEnabled || !isFocused || !hasFreeSlot) return;
    // The user sees the row go, and the confirmation dialog finishes closing.
    const timer = setTimeout(() => navigation.goBack(), MODAL_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [navigation, isEnabled, isFocused, hasFreeSlot]);
}
