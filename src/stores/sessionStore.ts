import { create } from 'zustand';

import type { ApiSchemas } from '../services/api/types';

export type Session = ApiSchemas['SessionBody'];

/** `session` is null for a guest. `services/auth/sessionStorage` mirrors it to secure storage. */
export const useSessionStore = create<{ session: Session | null }>()(() => ({ session: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function setSession(session: Session | null): void {
  useSessionStore.setState({ session });
}
