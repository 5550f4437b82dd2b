import type { SecureStoreAdapter } from '../../platform/adapters';
import type { Session } from '../../stores/sessionStore';

export const SESSION_KEY = 'session';
/** When `Session` changes, raise this and convert the earlier versions in `readSession`. */
const SESSION_FORMAT_VERSION = 1;

interface StoredSession {
  version: number;
  session: Session;
}

/** Returns null if nothing is stored or the item is unreadable, so the app starts as a guest. */
export async function readSession(secureStore: SecureStoreAdapter): Promise<Session | null> {
  try {
    const storedText = await secureStore.getItem(SESSION_KEY);
    if (storedText === null) return null;
    const { version, session } = JSON.parse(storedText) as StoredSession;
    return version === SESSION_FORMAT_VERSION ? session : null;
  } catch {
    return null;
  }
}

export function writeSession(
  secureStore: SecureStoreAdapter,
  session: Session | null,
): Promise<void> {
  if (session === null) return secureStore.removeItem(SESSION_KEY);
  const storedSession: StoredSession = { version: SESSION_FORMAT_VERSION, session };
  return secureStore.setItem(SESSION_KEY, JSON.stringify(storedSession));
}
