import { useTranslation } from 'react-i18next';

import { useCountdown } from '../../hooks/useCountdown';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../common';

interface ResendButtonProps {
  resendAtMs: number;
  isBusy: boolean;
  onPress: () => void;
}

function formatMinutesAndSeconds(durationS: number): string {
  return `${Math.floor(durationS / 60)}:${String(durationS % 60).padStart(2, '0')}`;
}

export function ResendButton({ resendAtMs, isBusy, onPress }: ResendButtonProps) {
  const { t } = useTranslation('library');
  const isOnline = useIsOnline();
  const remainingS = useCountdown(resendAtMs);
  const time = formatMinutesAndSeconds(remainingS);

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
