import type { Adapters, FileSharingAdapter } from '../../platform/adapters';
import { setSession, useSessionStore } from '../../stores/sessionStore';
import { queryClient } from '../api/queryClient';
import { removeCachedRoutes } from '../savedRoutes/savedRoutesCache';
import { readSession, writeSession } from './sessionStorage';
import { installAuthInterceptors } from './authInterceptors';

function clearUserData(fileSharing: FileSharingAdapter): void {
  removeCachedRoutes();
  // Finished mutations keep their arguments: addresses, names and coordinates.
  queryClient.getMutationCache().clear();
  // If this fails, the next start as a guest deletes the files.
  fileSharing.deleteSharedFiles().catch(() => undefined);
}

/** Stores each change of the session, and clears a user's data when that user leaves. */
function observeSession({ secureStore, fileSharing }: Adapters): () => void {
  let lastWrite = Promise.resolve();
  return useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    // Writes are chained, so that a refresh cannot overtake the sign-out that followed it.
    // After a failed write, the session in memory still lasts until the app closes.
    lastWrite = lastWrite.then(() => writeSession(secureStore, session)).catch(() => undefined);
    if (previousSession && previousSession.userId !== session?.userId) clearUserData(fileSharing);
  });
}

/** `ready` resolves once the stored session has been restored. */
export function startAuth(adapters: Adapters): { ready: Promise<void>; stop: () => void } {
  const removeInterceptors = installAuthInterceptors();
  let isStopped = false;
  let stopObserving = (): void => undefined;

  async function restoreSession(): Promise<void> {
    const session = await readSession(adapters.secureStore);
    if (isStopped) return;
    setSession(session);
    // Completes a sign-out that was interrupted by the app closing.
    if (session === null) clearUserData(adapters.fileSharing);
    stopObserving = observeSession(adapters);
  }

  function stopAuth(): void {
    isStopped = true;
    stopObserving();
    removeInterceptors();
  }

  return { ready: restoreSession(), stop: stopAuth };
}
