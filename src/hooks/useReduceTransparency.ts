import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Follows the Reduce Transparency setting, which exists only on iOS. */
export function useReduceTransparency(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceTransparencyEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceTransparencyChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);

  return isEnabled;
}
