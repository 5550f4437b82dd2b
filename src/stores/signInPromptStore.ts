import { create } from 'zustand';

import { MODAL_TRANSITION_MS } from '../services/modalTransition';
import { getSession } from './sessionStore';

export type SignInReason = 'save' | 'export' | 'sync' | 'expired';

interface SignInPrompt {
  reason: SignInReason;
  closed: Promise<void>;
  resolveClosed: () => void;
}

/** The navigator shows Sign-in while `prompt` is set, so services can request it too. */
export const useSignInPromptStore = create<{ prompt: SignInPrompt | null }>()(() => ({
  prompt: null,
}));

function openSignInPrompt(reason: SignInReason): SignInPrompt {
  let resolveClosed = (): void => undefined;
  const closed = new Promise<void>((resolve) => {
    resolveClosed = resolve;
  });
  const prompt = { reason, closed, resolveClosed };
  useSignInPromptStore.setState({ prompt });
  return prompt;
}

/**
 * Opens Sign-in, unless it is open already, and resolves once it has left the screen. The result
 * tells whether the user signed in. A pending action is the code that awaits this call.
 */
export async function requestSignIn(reason: SignInReason): Promise<boolean> {
  const previousSession = getSession();
  const prompt = useSignInPromptStore.getState().prompt ?? openSignInPrompt(reason);
  await prompt.closed;
  const session = getSession();
  return session !== null && session !== previousSession;
}

/** Resolves to true at once for a signed-in user, and asks a guest to sign in. */
export async function ensureSignedIn(reason: SignInReason): Promise<boolean> {
  return getSession() !== null || requestSignIn(reason);
}

/** Called by Sign-in as it starts to close, whether or not the user signed in. */
export function closeSignInPrompt(): void {
  const { prompt } = useSignInPromptStore.getState();
  if (prompt === null) return;
  useSignInPromptStore.setState({ prompt: null });
  setTimeout(prompt.resolveClosed, MODAL_TRANSITION_MS);
}
