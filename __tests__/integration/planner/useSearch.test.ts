import { act } from '@testing-library/react-native';
import { io } from 'socket.io-client';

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
import { getSocket, startSearch } from '../../support/searchHook';
import { createSuggestion } from '../../support/searchJobs';

jest.mock('socket.io-client', () => ({
  io: jest.fn(() => ({ on: jest.fn(), disconnect: jest.fn() })),
}));

const DONE: Partial<SearchJob> = { status: 'done', suggestions: [createSuggestion()] };
const POLL_URL = /^\/search\//;
beforeEach(() => {
  jest.useFakeTimers();
  serveJob({ status: 'queued' });
});

afterEach(() => jest.useRealTimers());

async function emitJob(fields: Partial<SearchJob>) {
  const [, listener] = getSocket().on.mock.calls.find(([eventName]) => eventName === 'job');
  listener(createSubmittedJob(fields));
  await advanceTime(0);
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
