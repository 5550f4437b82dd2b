import { useCallback } from 'react';

import type { HapticKind } from '../platform/adapters';
import { useAdapters } from '../platform/PlatformContext';

export function useHaptics(): (kind: HapticKind) => void {
  const { haptics } = useAdapters();
  return useCallback((kind) => haptics.play(kind), [haptics]);
}
