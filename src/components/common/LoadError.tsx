import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from './Button';
import { MessageView } from './MessageView';

export function LoadError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <MessageView
      motifId="lightning"
      title={t('loadError.title')}
      body={isOnline ? undefined : t('loadError.offline')}
    >
      <Button label={t('actions.tryAgain')} disabled={!isOnline} onPress={() => onRetry()} />
    </MessageView>
  );
}
