import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../services/api/apiError';

/**
 * Returns a function that translates an error by its API code (`common:errors.<code>`). Any other
 * error gives `fallback`, which should name the action that failed.
 */
export function useErrorMessage(): (error: unknown, fallback?: string) => string {
  const { t } = useTranslation();
  return useCallback(
    (error, fallback) => {
      const messages: Record<string, string> = t('errors', { returnObjects: true });
      const message = error instanceof ApiError ? messages[error.code] : undefined;
      return message ?? fallback ?? t('errors.unknown');
    },
    [t],
  );
}
