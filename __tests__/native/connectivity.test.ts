import NetInfo from '@react-native-community/netinfo';

import { nativeConnectivity } from '../../src/platform/native/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The adapter configures NetInfo on import, and mocks are cleared before each test.
const [netInfoConfiguration] = jest.mocked(NetInfo.configure).mock.lastCall;

test("disables NetInfo's requests to a third party", () => {
  expect(netInfoConfiguration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as %s, whatever the reachability', (isConnected, expected) => {
  const onChange = jest.fn();
  nativeConnectivity.subscribe(onChange);
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  listener({ isConnected, isInternetReachable: false });
  expect(onChange).toHaveBeenCalledWith(expected);
});
