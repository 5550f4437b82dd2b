import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, View } from 'react-native';

import { KeyboardAvoider } from '../../src/components/common/KeyboardAvoider';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;
const SHOW_EVENT = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });

/** Lays the avoider out from `top` to `bottom` of the window and opens the keyboard. */
async function openKeyboard({ top, bottom }) {
  jest
    .mocked(View.prototype.measure)
    .mockImplementation((onMeasure) => onMeasure(0, 0, 390, bottom - top, 0, top));
  render(<KeyboardAvoider />);
  const [paddedView] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');
  const layout = { x: 0, y: 0, width: 390, height: bottom - top };

  await act(async () => {
    fireEvent(screen.root, 'layout');
    fireEvent(paddedView, 'layout', { persist: jest.fn(), nativeEvent: { layout } });
  });
  await act(async () => {
    const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
    DeviceEventEmitter.emit(SHOW_EVENT, { endCoordinates });
  });
  return paddedView;
}

test('clears the whole keyboard when it starts below the top of the window', async () => {
  expect(await openKeyboard({ top: 90, bottom: WINDOW_HEIGHT })).toHaveStyle({
    paddingBottom: KEYBOARD_HEIGHT,
  });
});

test('pads only by the overlap when it ends above a tab bar', async () => {
  expect(await openKeyboard({ top: 0, bottom: WINDOW_HEIGHT - 80 })).toHaveStyle({
    paddingBottom: KEYBOARD_HEIGHT - 80,
  });
});
