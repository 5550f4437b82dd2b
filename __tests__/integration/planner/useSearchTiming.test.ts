import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { SearchJob } from '../../../src/services/search/searchJob';
import { advanceTime, getPollCount, serveJob } from '../../support/planner';
import { getSocket, startSearch } from '../../support/searchHook';
import { createSuggestion } from '../../support/searchJobs';

jest.mock('socket.io-client', () => ({
  io: jest.fn(() => ({ on: jest.fn(), disconnect: jest.fn() })),
}));

const DONE: Partial<SearchJob> = { status: 'done', suggestions: [createSuggestion()] };
const appStateListeners = new Set<() => void>();

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener as () => void);
    return { remove: () => appStateListeners.delete(listener as () => void) };
  });
  serveJob({ status: 'queued' });
});

afterEach(() => jest.useRealTimers());

async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener()));
  await advanceTime(1);
}

async function setConnected(adapters, isConnected: boolean) {
  await act(async () => adapters.connectivity.setConnected(isConnected));
  await advanceTime(1);
}

describe('timers', () => {
  it.each([
    [179_990, false],
    [180_010, true],
  ])('after %i ms, isSlow is %s', async (elapsedMs, expected) => {
    const { result } = await startSearch();

    await advanceTime(elapsedMs);

    expect(result.current.isSlow).toBe(expected);
  });

  it.each([
    [299_990, { kind: 'waiting' }],
    [300_010, { kind: 'failed', cause: 'timeout' }],
  ])('after %i ms, the state is %j', async (elapsedMs, expectedState) => {
    const { result } = await startSearch();

    await advanceTime(elapsedMs);
    await advanceTime(1);

    expect(result.current.state).toMatchObject(expectedState);
  });

  it('stops polling after the timeout', async () => {
    await startSearch();
    await advanceTime(301_000);
    const pollCount = getPollCount();

    await advanceTime(30_000);

    expect(getPollCount()).toBe(pollCount);
  });
});

describe('interruptions', () => {
  it('waits for a connection without polling', async () => {
    const { result, adapters } = await startSearch();

    await setConnected(adapters, false);
    await advanceTime(10_000);

    expect(result.current.state).toEqual({ kind: 'waiting', phase: 'offline' });
    expect(getPollCount()).toBe(0);
  });

  it('shows a result on reconnecting, even after the deadline', async () => {
    const { result, adapters } = await startSearch();
    await setConnected(adapters, false);
    serveJob(DONE);
    await advanceTime(400_000);

    await setConnected(adapters, true);

    expect(result.current.state.kind).toBe('done');
  });

  it('closes the socket and stops polling in the background', async () => {
    await startSearch();

    await setAppState('background');
    await advanceTime(10_000);

    expect(getSocket().disconnect).toHaveBeenCalled();
    expect(getPollCount()).toBe(0);
  });

  it('shows a result on resuming, even after the deadline', async () => {
    const { result } = await startSearch();
    await setAppState('background');
    serveJob(DONE);
    jest.setSystemTime(Date.now() + 400_000);

    await setAppState('active');

    expect(result.current.state.kind).toBe('done');
  });

  it('counts the time for which the app was suspended', async () => {
    const { result } = await startSearch();
    await setAppState('background');
    jest.setSystemTime(Date.now() + 200_000);

    await setAppState('active');

    expect(result.current.isSlow).toBe(true);
  });
});
