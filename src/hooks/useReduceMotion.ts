import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Follows the Reduce Motion setting. Reanimated's hook alone knows only its value at launch. */
export function useReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(useReducedMotion());

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}
