import { focusManager, onlineManager } from '@tanstack/react-query';

import { apiClient } from '../../../src/services/api/client';
import {
  PROBE_INTERVAL_MS,
  startConnectionMonitor,
} from '../../../src/services/api/connectionMonitor';
import { selectIsOnline, useConnectionStore } from '../../../src/stores/connectionStore';
import { apiMock } from '../../support/apiMock';
import { createTestConnectivity } from '../../support/testAdapters';

let stopMonitor;

async function startMonitor(connectivity = createTestConnectivity()) {
  stopMonitor = startConnectionMonitor(connectivity);
  await jest.advanceTimersByTimeAsync(0);
  return connectivity;
}

async function sendFailingRequest() {
  await apiClient.get('/examples').catch(() => undefined);
  await jest.advanceTimersByTimeAsync(0);
}

const isOnline = () => selectIsOnline(useConnectionStore.getState());
const countProbes = () => apiMock.history.get.filter(({ url }) => url === '/health').length;

beforeEach(() => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
  useConnectionStore.setState(useConnectionStore.getInitialState());
});

afterEach(() => stopMonitor());

test('is offline while the device has no connection', async () => {
  await startMonitor(createTestConnectivity(false));
  expect(isOnline()).toBe(false);
});

test('pauses react-query while offline', async () => {
  (await startMonitor()).setConnected(false);
  expect(onlineManager.isOnline()).toBe(false);
});

test('is offline when the server does not answer at start', async () => {
  apiMock.onGet('/health').networkError();
  await startMonitor();
  expect(isOnline()).toBe(false);
});

test('goes offline when a request and the following probe both fail', async () => {
  await startMonitor();
  apiMock.onGet('/examples').reply(502);
  apiMock.onGet('/health').reply(502);
  await sendFailingRequest();
  expect(isOnline()).toBe(false);
});

test('stays online when one request fails but the server answers the probe', async () => {
  await startMonitor();
  apiMock.onGet('/examples').timeout();
  await sendFailingRequest();
  expect(isOnline()).toBe(true);
});

test('recovers once the server answers again', async () => {
  apiMock.onGet('/health').networkError();
  await startMonitor();
  apiMock.onGet('/health').reply(200);
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);
  expect(isOnline()).toBe(true);
});

test('does not poll a reachable server', async () => {
  await startMonitor();
  await jest.advanceTimersByTimeAsync(10 * PROBE_INTERVAL_MS);
  expect(countProbes()).toBe(1);
});

test('does not probe in the background', async () => {
  apiMock.onGet('/health').networkError();
  await startMonitor();
  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(10 * PROBE_INTERVAL_MS);
  expect(countProbes()).toBe(1);
});

test('probes again on returning to the foreground', async () => {
  apiMock.onGet('/health').networkError();
  await startMonitor();
  focusManager.setFocused(false);
  apiMock.onGet('/health').reply(200);
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(isOnline()).toBe(true);
});

test('recovers from a reconnection in the background that the device never reports', async () => {
  await startMonitor(createTestConnectivity(false));
  focusManager.setFocused(false);

  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(isOnline()).toBe(true);
});

test('probes once on returning to the foreground without a connection', async () => {
  apiMock.onGet('/health').networkError();
  await startMonitor(createTestConnectivity(false));
  focusManager.setFocused(false);

  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(10 * PROBE_INTERVAL_MS);

  expect(countProbes()).toBe(1);
});
