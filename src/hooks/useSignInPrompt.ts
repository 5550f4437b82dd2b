import { useEffect } from 'react';

import { navigationRef } from '../navigation/navigationRef';
import { closeSignInPrompt, useSignInPromptStore } from '../stores/signInPromptStore';

/** Opens Sign-in whenever `requestSignIn` asks for it. The root navigator calls this once. */
export function useSignInPrompt(): void {
  useEffect(() => {
    // The store outlives the navigator, which remounts without Sign-in after a render error or when
    // Android recreates the activity. A prompt that stayed open would block every later one.
    closeSignInPrompt();

    return useSignInPromptStore.subscribe(({ prompt }) => {
      if (prompt !== null) navigationRef.navigate('SignIn', { reason: prompt.reason });
    });
  }, []);
}
