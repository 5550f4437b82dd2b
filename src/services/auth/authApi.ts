import type { Language } from '../../i18n/languages';
import { getSession, setSession, type Session } from '../../stores/sessionStore';
import { hasErrorCode } from '../api/apiError';
import { requestApi } from '../api/client';

const RESEND_INTERVAL_S = 60;

export function formatBearer(token: string): string {
  return `Bearer ${token}`;
}

/** Mails a sign-in code, and returns the seconds until another one may be requested. */
export async function sendSignInCode(email: string, language: Language): Promise<number> {
  try {
    await requestApi('post', '/auth/code', { body: { email, language } });
    return RESEND_INTERVAL_S;
  } catch (error) {
    // The address received a code moments ago, and that code is still valid.
    if (hasErrorCode(error, 'resend_too_soon')) return error.retryAfterS ?? RESEND_INTERVAL_S;
    throw error;
  }
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  setSession(await requestApi('post', '/auth/verify', { body: { email, code } }));
}

/** Returns the session with both tokens replaced. */
export function fetchRefreshedSession({ refreshToken }: Session): Promise<Session> {
  const headers = { Authorization: formatBearer(refreshToken) };
  return requestApi('post', '/auth/refresh', { headers });
}

/** Signs out on this device at once, even offline, and asks the server to end the session. */
export function signOut(): void {
  const session = getSession();
  if (session === null) return;
  setSession(null);
  const headers = { Authorization: formatBearer(session.refreshToken) };
  // If this request fails, the server's session expires unused: no copy of its tokens remains.
  requestApi('post', '/auth/logout', { headers }).catch(() => undefined);
}

export async function deleteAccount(): Promise<void> {
  await requestApi('delete', '/account');
  setSession(null);
}
