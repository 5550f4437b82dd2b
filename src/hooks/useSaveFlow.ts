import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '../navigation/useStackNavigation';
import { hasErrorCode } from '../services/api/apiError';
import { isSessionEndedError } from '../services/auth/authInterceptors';
import type { RouteView } from '../services/routes/routeView';
import {
  isAtRouteLimit,
  MAX_ROUTE_COUNT,
  ROUTE_LIMIT_CODE,
} from '../services/savedRoutes/savedRoute';
import { showToast } from '../services/toast';
import { ensureSignedIn } from '../stores/signInPromptStore';
import { useSavedRoutesQuery } from './useSavedRoutes';
import { useSaveRoute } from './useRouteMutations';
import { useHaptics } from './useHaptics';

/** `name` and `limit` show a dialog. During `freeSlot`, My routes covers the route. */
type SaveStep = 'idle' | 'name' | 'limit' | 'freeSlot';

/** Leads from Save through Sign-in, the name and the route limit to a stored route. */
export function useSaveFlow(route: RouteView, onSaved: () => void) {
  const { t } = useTranslation('library');
  const navigation = useStackNavigation();
  const playHaptic = useHaptics();
  const storedRoutes = useSavedRoutesQuery().data?.routes;
  const [step, setStep] = useState<SaveStep>('idle');
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  /** A user who has gone back or begun to follow the route has no dialog to return to. */
  function reportFailure(error: Error): void {
    const isAtLimit = hasErrorCode(error, ROUTE_LIMIT_CODE);
    if (isMountedRef.current) {
      setStep(isAtLimit ? 'limit' : 'name');
    } else {
      const message = isAtLimit ? t('limit.message', { limit: MAX_ROUTE_COUNT }) : t('save.failed');
      showToast(message, 'alert-circle');
    }
  }

  const saving = useSaveRoute(route, {
    onSuccess: () => {
      setStep('idle');
      playHaptic('success');
      onSaved();
    },
    onFailure: reportFailure,
  });
  const submittedName = saving.variables ?? '';

  async function startSaving(): Promise<void> {
    if (!(await ensureSignedIn('save'))) return;
    saving.reset();
    setStep('name');
  }

  async function submitName(name: string): Promise<void> {
    // The session may have ended while the dialog was open.
    if (await ensureSignedIn('save')) saving.mutate(name);
  }

  function openMyRoutes(): void {
    setStep('freeSlot');
    navigation.push('ManageRoutes', { pendingRouteName: submittedName });
  }

  const resumeSaving = useEffectEvent(() => {
    const hasFreeSlot = storedRoutes !== undefined && !isAtRouteLimit(storedRoutes);
    setStep(hasFreeSlot ? 'idle' : 'name');
    if (hasFreeSlot) saving.mutate(submittedName);
    else saving.reset();
  });

  useEffect(() => {
    if (step === 'freeSlot') return navigation.addListener('focus', () => resumeSaving());
  }, [navigation, step]);

  return {
    step,
    submittedName,
    isSaving: saving.isPending,
    error: isSessionEndedError(saving.error) ? null : saving.error,
    startSaving,
    submitName,
    openMyRoutes,
    dismissDialog: () => setStep('idle'),
  };
}
