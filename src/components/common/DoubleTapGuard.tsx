import { useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { durationsMs } from '../../theme';

/**
 * Covers its parent for `durationsMs.doubleTap` after mounting, so that the second tap of a double
 * tap cannot press a control that the first one put under the finger. Render it as the last child.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), durationsMs.doubleTap);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) return null;
  return (
    <Pressable
      testID="double-tap-guard"
      aria-hidden
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
    />
  );
}
