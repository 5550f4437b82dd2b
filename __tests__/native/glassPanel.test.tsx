import { renderAsync, screen } from '@testing-library/react-native';
import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { AccessibilityInfo, Platform } from 'react-native';

import { GlassPanel } from '../../src/components/common/GlassPanel';

jest.mock('expo-glass-effect', () => ({
  GlassView: () => null,
  isLiquidGlassAvailable: jest.fn(),
  isGlassEffectAPIAvailable: () => true,
}));

async function renderMaterial({ hasLiquidGlass, reducesTransparency = false }) {
  jest.mocked(isLiquidGlassAvailable).mockReturnValue(hasLiquidGlass);
  jest.mocked(AccessibilityInfo.isReduceTransparencyEnabled).mockResolvedValue(reducesTransparency);
  await renderAsync(<GlassPanel />);
  if (screen.UNSAFE_queryByType(GlassView)) return 'glass';
  return screen.UNSAFE_queryByType(BlurView) ? 'blur' : 'opaque';
}

test('uses Liquid Glass on an iOS version that has it, and stays opaque on Android', async () => {
  const expected = Platform.select({ ios: 'glass', android: 'opaque' });
  expect(await renderMaterial({ hasLiquidGlass: true })).toBe(expected);
});

test('blurs on an earlier iOS version, and stays opaque on Android', async () => {
  const expected = Platform.select({ ios: 'blur', android: 'opaque' });
  expect(await renderMaterial({ hasLiquidGlass: false })).toBe(expected);
});

test('is opaque with Reduce Transparency', async () => {
  expect(await renderMaterial({ hasLiquidGlass: true, reducesTransparency: true })).toBe('opaque');
});
