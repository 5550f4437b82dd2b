import { useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { durationsMs } from '../theme';

/**
 * Focuses a field once its dialog or screen has appeared. `autoFocus` acts earlier, when Android
 * has not yet given the dialog's window the focus and therefore shows no keyboard.
 */
export function useFocusAfterTransition(inputRef: RefObject<TextInput | null>): void {
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), durationsMs.panel);
    return () => clearTimeout(timer);
  }, [inputRef]);
}
