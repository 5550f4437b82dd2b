import { useEffect } from 'react';

import { navigationRef } from '../navigation/navigationRef';
import { useSignInPromptStore } from '../stores/signInPromptStore';

/** Opens Sign-in whenever `requestSignIn` asks for it. The root navigator calls this once. */
export function useSignInPrompt(): void {
  useEffect(
    () =>
      useSignInPromptStore.subscribe(({ prompt }) => {
        if (prompt !== null) navigationRef.navigate('SignIn', { reason: prompt.reason });
      }),
    [],
  );
}
