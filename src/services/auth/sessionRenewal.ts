import { getSession, setSession, type Session } from '../../stores/sessionStore';
import { requestSignIn } from '../../stores/signInPromptStore';
import { hasErrorCode } from '../api/apiError';
import { fetchRefreshedSession } from './authApi';

/** One renewal for each session, shared by all requests that its access token failed. */
const pendingRenewals = new WeakMap<Session, Promise<void>>();

/** Does nothing if the user signed out or in while `staleSession` was being renewed. */
function replaceSession(staleSession: Session, nextSession: Session | null): void {
  if (getSession() === staleSession) setSession(nextSession);
}

async function refreshOrSignInAgain(staleSession: Session): Promise<void> {
  try {
    replaceSession(staleSession, await fetchRefreshedSession(staleSession));
  } catch (error) {
    // Only a refusal ends a session. After a network error or a 5xx the same token is retried.
    if (!hasErrorCode(error, 'unauthorized')) throw error;
    // The stale session stays in place during Sign-in, so the screens below keep their state.
    if (getSession() === staleSession) await requestSignIn('expired');
    replaceSession(staleSession, null);
  }
}

/**
 * Replaces the current session: by a token refresh, or through Sign-in if the refresh is refused.
 * Afterwards the session is null if the user declined, and may belong to another account.
 *
 * @throws ApiError if the refresh fails without being refused.
 */
export function renewSession(session: Session): Promise<void> {
  const renewal =
    pendingRenewals.get(session) ??
    refreshOrSignInAgain(session).finally(() => pendingRenewals.delete(session));
  pendingRenewals.set(session, renewal);
  return renewal;
}
