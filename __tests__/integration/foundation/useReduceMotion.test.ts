import { renderHookAsync } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useReduceMotion } from '../../../src/hooks/useReduceMotion';

it('reports a setting that was turned on between launch and mounting', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  const { result } = await renderHookAsync(useReduceMotion);
  expect(result.current).toBe(true);
});
