import { useEffect, useEffectEvent, useState } from 'react';

import { useStackNavigation } from '../navigation/useStackNavigation';
import { hasErrorCode } from '../services/api/apiError';
import { isSessionEndedError } from '../services/auth/authInterceptors';
import type { RouteView } from '../services/routes/routeView';
import { isAtRouteLimit, ROUTE_LIMIT_CODE } from '../services/savedRoutes/savedRoute';
import { ensureSignedIn } from '../stores/signInPromptStore';
import { useSavedRoutesQuery } from './useSavedRoutes';
import { useSaveRoute } from './useRouteMutations';
import { useHaptics } from './useHaptics';

/** `name` and `limit` show a dialog. During `freeSlot`, My routes covers the route. */
type SaveStep = 'idle' | 'name' | 'limit' | 'freeSlot';

/** Leads from Save through Sign-in, the name and the route limit to a stored route. */
export function useSaveFlow(route: RouteView, onSaved: () => void) {
  const navigation = useStackNavigation();
  const playHaptic = useHaptics();
  const storedRoutes = useSavedRoutesQuery().data?.routes;
  const [step, setStep] = useState<SaveStep>('idle');

  const saving = useSaveRoute(route, {
    onSuccess: () => {
      setStep('idle');
      playHaptic('success');
      onSaved();
    },
    onFailure: (error) => setStep(hasErrorCode(error, ROUTE_LIMIT_CODE) ? 'limit' : 'name'),
  });
  const submittedName = saving.variables ?? '';

  async function start(): Promise<void> {
    if (!(await ensureSignedIn('save'))) return;
    saving.reset();
    setStep('name');
  }

  async function submit(name: string): Promise<void> {
    // The session may have ended while the dialog was open.
    if (await ensureSignedIn('save')) saving.mutate(name);
  }

  function openMyRoutes(): void {
    setStep('freeSlot');
    navigation.push('ManageRoutes', { pendingRouteName: submittedName });
  }

  const resume = useEffectEvent(() => {
    const hasFreeSlot = storedRoutes !== undefined && !isAtRouteLimit(storedRoutes);
    setStep(hasFreeSlot ? 'idle' : 'name');
    if (hasFreeSlot) saving.mutate(submittedName);
    else saving.reset();
  });

  useEffect(() => {
    if (step === 'freeSlot') return navigation.addListener('focus', () => resume());
  }, [navigation, step]);

  return {
    step,
    submittedName,
    isSaving: saving.isPending,
    error: isSessionEndedError(saving.error) ? null : saving.error,
    start,
    submit,
    openMyRoutes,
    dismiss: () => setStep('idle'),
  };
}
