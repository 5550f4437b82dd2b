import * as Location from 'expo-location';

import { nativeLocation } from '../../src/platform/native/location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 47.07, longitude: 15.44, accuracy: 8 } };
const POSITION = { lat: 47.07, lon: 15.44, accuracyM: 8 };

async function startWatching() {
  const mocks = { onPosition: jest.fn(), onError: jest.fn(), remove: jest.fn() };
  jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove: mocks.remove });
  const stop = await nativeLocation.watchPosition(mocks.onPosition, mocks.onError);
  const [, emitFix, emitError] = jest.mocked(Location.watchPositionAsync).mock.lastCall;
  return { ...mocks, stop, emitFix, emitError };
}

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('requestPermission returns %s', async (expected, response) => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(response);
  expect(await nativeLocation.requestPermission()).toBe(expected);
});

test('getPermission reports an undetermined permission without prompting', async () => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ status: 'undetermined' });
  expect(await nativeLocation.getPermission()).toBe('undetermined');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('getCurrentPosition converts the fix', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(FIX);
  expect(await nativeLocation.getCurrentPosition()).toEqual(POSITION);
});

test("getCurrentPosition does not depend on Android's location accuracy dialog", async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(FIX);

  await nativeLocation.getCurrentPosition();

  const [options] = jest.mocked(Location.getCurrentPositionAsync).mock.lastCall;
  expect(options.mayShowUserSettingsDialog).toBe(false);
});

test('watchPosition reports each fix', async () => {
  const { emitFix, onPosition } = await startWatching();
  emitFix(FIX);
  expect(onPosition).toHaveBeenCalledWith(POSITION);
});

test('watchPosition reports a failure as an Error', async () => {
  const { emitError, onError } = await startWatching();
  emitError('Location services are disabled');
  expect(onError).toHaveBeenCalledWith(new Error('Location services are disabled'));
});

test('stopping a watch removes its subscription', async () => {
  const { stop, remove } = await startWatching();
  stop();
  expect(remove).toHaveBeenCalledTimes(1);
});
