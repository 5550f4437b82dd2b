import * as Haptics from 'expo-haptics';

import type { HapticKind, HapticsAdapter } from '../adapters';

const EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const nativeHaptics: HapticsAdapter = {
  // A device without a vibration motor may reject; the action itself has still succeeded.
  play: (kind) => void EFFECTS[kind]().catch(() => undefined),
};
