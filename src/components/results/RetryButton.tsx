import { useTranslation } from 'react-i18next';

import { useCountdown } from '../../hooks/useCountdown';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDuration } from '../../i18n/formatDuration';
import { Button } from '../common';

interface RetryButtonProps {
  /** Until this Unix time, the button is disabled and counts down. */
  retryAtMs?: number;
  onPress: () => void;
}

export function RetryButton({ retryAtMs = 0, onPress }: RetryButtonProps) {
  const { t } = useTranslation(['planner', 'common']);
  const isOnline = useIsOnline();
  const remainingS = useCountdown(retryAtMs);
  const time = formatDuration(remainingS);

  return (
    <Button
      label={remainingS > 0 ? t('refused.retryIn', { time }) : t('common:actions.tryAgain')}
      disabled={remainingS > 0 || !isOnline}
      onPress={onPress}
    />
  );
}
