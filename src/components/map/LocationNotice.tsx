import { useTranslation } from 'react-i18next';

import { useLocationSettings } from '../../hooks/useLocationSettings';
import type { LocationProblem } from '../../services/location/locationAccess';
import { Notice } from '../common';

interface LocationNoticeProps {
  screen: 'home' | 'follow';
  problem: LocationProblem;
  /** Offered where the app's settings cannot help. */
  onRetry?: () => void;
}

/** Explains why there is no position, and what to do about it. */
export function LocationNotice({ screen, problem, onRetry }: LocationNoticeProps) {
  const { t } = useTranslation(['map', 'common']);
  const openSettings = useLocationSettings(problem);
  const onAction = openSettings ?? onRetry;
  const actionKey = openSettings ? 'common:actions.openSettings' : 'common:actions.tryAgain';
  return (
    <Notice
      tone="caution"
      icon="location-outline"
      message={t(`${screen}.location.${problem}`)}
      actionLabel={onAction && t(actionKey)}
      onAction={onAction}
    />
  );
}
