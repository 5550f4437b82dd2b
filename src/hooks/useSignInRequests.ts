import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type libraryStrings from '../i18n/locales/en/library.json';
import { ApiError } from '../services/api/apiError';
import { sendSignInCode, signInWithCode } from '../services/auth/authApi';
import { useSettingsStore } from '../stores/settingsStore';
import { useHaptics } from './useHaptics';
import { useErrorMessage } from './useErrorMessage';

/** A code that is in the user's inbox. */
export interface SentCode {
  email: string;
  /** The Unix time from which another code may be requested. */
  resendAtMs: number;
}

type ErrorKey = keyof (typeof libraryStrings)['signIn']['errors'];

const SEND_ERROR_KEYS: Record<string, ErrorKey> = {
  validation_failed: 'emailInvalid',
  rate_limited: 'tooManyCodes',
  sign_in_locked: 'locked',
};

const VERIFY_ERROR_KEYS: Record<string, ErrorKey> = {
  code_invalid: 'codeInvalid',
  code_expired: 'codeExpired',
  too_many_attempts: 'tooManyAttempts',
  sign_in_locked: 'locked',
};

function useSignInErrorMessage(
  error: Error | null,
  errorKeys: Record<string, ErrorKey>,
  fallbackKey: ErrorKey,
): string | null {
  const { t } = useTranslation('library');
  const getErrorMessage = useErrorMessage();
  if (error === null) return null;
  const errorKey = error instanceof ApiError ? errorKeys[error.code] : undefined;
  if (errorKey !== undefined) return t(`signIn.errors.${errorKey}`);
  return getErrorMessage(error, t(`signIn.errors.${fallbackKey}`));
}

export function useSendCode() {
  const language = useSettingsStore((state) => state.language);
  const playHaptic = useHaptics();
  const mutation = useMutation({
    mutationFn: async (email: string): Promise<SentCode> => {
      const resendAfterS = await sendSignInCode(email, language);
      return { email, resendAtMs: Date.now() + resendAfterS * 1000 };
    },
    onError: () => playHaptic('error'),
  });
  const errorMessage = useSignInErrorMessage(mutation.error, SEND_ERROR_KEYS, 'sendFailed');
  return { ...mutation, errorMessage };
}

export function useVerifyCode(email: string) {
  const playHaptic = useHaptics();
  const mutation = useMutation({
    mutationFn: (code: string) => signInWithCode(email, code),
    onSuccess: () => playHaptic('success'),
    onError: () => playHaptic('error'),
  });
  const errorMessage = useSignInErrorMessage(mutation.error, VERIFY_ERROR_KEYS, 'verifyFailed');
  return { ...mutation, errorMessage };
}
