import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { MessageView } from './MessageView';
import { Screen } from './Screen';

function CrashMessage({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageView motifId="lightning" title={t('crash.title')} body={t('crash.body')}>
        <Button label={t('actions.goToMap')} onPress={() => resetErrorBoundary()} />
      </MessageView>
    </Screen>
  );
}

/** Replaces the navigator after a render error. Resetting remounts it, which opens Home. */
export function AppErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={CrashMessage}>{children}</ErrorBoundary>;
}
