import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { io } from 'socket.io-client';

import { useSearch } from '../../../src/hooks/useSearch';
import type { SearchJob } from '../../../src/services/search/searchJob';
import { apiMock } from '../../support/apiMock';
import {
  advanceTime,
  createSubmittedJob,
  getPollCount,
  getSubmittedRequests,
  serveJob,
  START,
} from '../../support/planner';
import { renderHookWithProviders } from '../../support/renderWithProviders';
import { createSuggestion } from '../../support/searchJobs';

jest.mock('socket.io-client', () => ({
  io: jest.fn(() => ({ on: jest.fn(), disconnect: jest.fn() })),
}));

const DONE: Partial<SearchJob> = { status: 'done', suggestions: [createSuggestion()] };
const POLL_URL = /^\/search\//;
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

async function startSearch() {
  const search = await renderHookWithProviders(useSearch);
  await advanceTime(0);
  return search;
}

function getSocket() {
  return jest.mocked(io).mock.results.at(-1)?.value;
}

async function emitJob(fields: Partial<SearchJob>) {
  const [, listener] = getSocket().on.mock.calls.find(([eventName]) => eventName === 'job');
  listener(createSubmittedJob(fields));
  await advanceTime(0);
}

async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener()));
  await advanceTime(1);
}

async function setConnected(adapters, isConnected: boolean) {
  await act(async () => adapters.connectivity.setConnected(isConnected));
  await advanceTime(1);
}

function replyAfter(delayMs: number, status: number, fields: Partial<SearchJob>) {
  return async () => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return [status, createSubmittedJob(fields)] as [number, SearchJob];
  };
}

describe('submission', () => {
  it('sends the draft with a client id and without the place name', async () => {
    await startSearch();

    expect(getSubmittedRequests()).toEqual([
      {
        id: expect.stringMatching(/^[0-9a-f-]{36}$/),
        start: START,
        motifId: 'heart',
        customPoints: null,
        targetKm: 5,
        mode: 'roads_trails',
      },
    ]);
  });

  it('repeats the same id after a lost response', async () => {
    apiMock
      .onPost('/search')
      .reply(() =>
        getSubmittedRequests().length === 1
          ? Promise.reject(Object.assign(new Error('Network Error'), { isAxiosError: true }))
          : [202, createSubmittedJob()],
      );

    await startSearch();
    await advanceTime(100);

    const [first, second] = getSubmittedRequests();
    expect(second).toEqual(first);
  });

  it('fails after three attempts without a response', async () => {
    apiMock.onPost('/search').networkError();

    const { result } = await startSearch();
    await advanceTime(10_000);

    expect(result.current.state).toEqual({ kind: 'failed', cause: 'interrupted' });
    expect(getSubmittedRequests()).toHaveLength(3);
  });

  it.each([429, 503])(
    'does not repeat a request refused with %i and Retry-After',
    async (status) => {
      apiMock
        .onPost('/search')
        .reply(status, { code: 'refused', message: '' }, { 'retry-after': '5' });

      await startSearch();
      await advanceTime(20_000);

      expect(getSubmittedRequests()).toHaveLength(1);
    },
  );

  it('restarts under a new id', async () => {
    serveJob({ status: 'failed', reason: 'internal_error' });
    const { result } = await startSearch();

    await act(async () => result.current.restartSearch());
    await advanceTime(0);

    expect(new Set(getSubmittedRequests().map(({ id }) => id)).size).toBe(2);
  });
});

describe('polling', () => {
  it('polls every 3 seconds', async () => {
    await startSearch();

    await advanceTime(9100);

    expect(getPollCount()).toBe(3);
  });

  it('gets the result while the socket stays silent', async () => {
    const { result } = await startSearch();

    serveJob(DONE);
    await advanceTime(3100);

    expect(result.current.state.kind).toBe('done');
  });

  it('stops once the job has ended', async () => {
    await startSearch();

    serveJob(DONE);
    await advanceTime(30_000);

    expect(getPollCount()).toBe(1);
  });

  it.each([429, 500])('outlasts polls answered with %i', async (status) => {
    const { result } = await startSearch();
    apiMock.onGet(POLL_URL).reply(status);
    await advanceTime(10_000);

    serveJob(DONE);
    await advanceTime(3100);

    expect(result.current.state.kind).toBe('done');
  });

  it('fails when the server no longer knows the job', async () => {
    const { result } = await startSearch();

    apiMock.onGet(POLL_URL).reply(404, { code: 'job_not_found', message: '' });
    await advanceTime(3100);

    expect(result.current.state).toEqual({ kind: 'failed', cause: 'interrupted' });
  });

  it('follows a job that returns to the queue', async () => {
    const { result } = await startSearch();
    await emitJob({ status: 'searching' });

    await advanceTime(3100);

    expect(result.current.state).toEqual({ kind: 'waiting', phase: 'queued' });
  });
});

describe('socket', () => {
  it('subscribes to the job over a WebSocket', async () => {
    const { result } = await startSearch();

    expect(io).toHaveBeenCalledWith(
      'http://api.test',
      expect.objectContaining({
        transports: ['websocket'],
        auth: { jobId: result.current.request.id },
      }),
    );
  });

  it('delivers the result before the first poll', async () => {
    const { result } = await startSearch();

    await emitJob(DONE);

    expect(result.current.state.kind).toBe('done');
  });

  it('disconnects once the job has ended', async () => {
    await startSearch();

    await emitJob(DONE);

    expect(getSocket().disconnect).toHaveBeenCalled();
  });

  it('is not opened for a job that ends at once', async () => {
    serveJob({ status: 'unsupported' });

    await startSearch();

    expect(io).not.toHaveBeenCalled();
  });

  it.each([
    [DONE, { kind: 'done' }],
    [{ status: 'searching' as const }, { phase: 'searching' }],
  ])('is not overwritten by a slower poll (%#)', async (fields, expectedState) => {
    const { result } = await startSearch();
    apiMock.onGet(POLL_URL).reply(replyAfter(1000, 200, { status: 'queued' }));
    await advanceTime(3500);

    await emitJob(fields);
    await advanceTime(1000);

    expect(result.current.state).toMatchObject(expectedState);
  });

  it('does not overwrite a later status from a poll', async () => {
    const { result } = await startSearch();
    serveJob({ status: 'searching' });
    await advanceTime(3100);

    await emitJob({ status: 'preparing' });

    expect(result.current.state).toMatchObject({ phase: 'searching' });
  });
});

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

describe('cancellation', () => {
  it('cancels a running job on unmounting', async () => {
    const { result, unmountAsync } = await startSearch();

    await unmountAsync();
    await advanceTime(0);

    expect(apiMock.history.delete.map(({ url }) => url)).toEqual([
      `/search/${result.current.request.id}`,
    ]);
  });

  it('does not cancel a job that has ended', async () => {
    serveJob(DONE);
    const { unmountAsync } = await startSearch();

    await unmountAsync();
    await advanceTime(0);

    expect(apiMock.history.delete).toEqual([]);
  });

  it('cancels a job that is accepted after unmounting', async () => {
    apiMock.onPost('/search').reply(replyAfter(1000, 202, {}));
    const { unmountAsync } = await startSearch();
    await unmountAsync();
    await advanceTime(500);
    const earlyCancellationCount = apiMock.history.delete.length;

    await advanceTime(600);

    expect(apiMock.history.delete).toHaveLength(earlyCancellationCount + 1);
  });
});
