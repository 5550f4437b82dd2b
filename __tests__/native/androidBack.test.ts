import { BackHandler, Platform } from 'react-native';

import { useAndroidBack } from '../../src/hooks/useAndroidBack';
import { renderHookWithProviders } from '../support/renderWithProviders';

const addListener = jest.spyOn(BackHandler, 'addEventListener');

async function pressBack(isEnabled) {
  const onBack = jest.fn();
  await renderHookWithProviders(() => useAndroidBack(isEnabled, onBack));
  addListener.mock.calls.forEach(([, listener]) => listener());
  return onBack;
}

it('handles the back action on Android alone', async () => {
  expect(await pressBack(true)).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('leaves the back action to navigation while it is disabled', async () => {
  expect(await pressBack(false)).not.toHaveBeenCalled();
});
