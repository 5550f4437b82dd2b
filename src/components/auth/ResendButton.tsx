import { useTranslation } from 'react-i18next';

import { useCountdown } from '../../hooks/useCountdown';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDuration } from '../../i18n/formatDuration';
import { Button } from '../common';

interface ResendButtonProps {
  resendAtMs: number;
  isBusy: boolean;
  onPress: () => void;
}

export function ResendButton({ resendAtMs, isBusy, onPress }: ResendButtonProps) {
  const { t } = useTranslation('library');
  const isOnline = useIsOnline();
  const remainingS = useCountdown(resendAtMs);
  const time = formatDuration(remainingS);

  return (
    <Button
      variant="plain"
      label={remainingS > 0 ? t('signIn.resendIn', { time }) : t('signIn.resend')}
      isBusy={isBusy}
      disabled={remainingS > 0 || !isOnline}
      onPress={onPress}
    />
  );
}
