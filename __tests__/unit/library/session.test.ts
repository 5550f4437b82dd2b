import { requestApi } from '../../../src/services/api/client';
import { queryClient } from '../../../src/services/api/queryClient';
import { deleteAccount, signOut } from '../../../src/services/auth/authApi';
import { SESSION_KEY } from '../../../src/services/auth/sessionStorage';
import { startAuth } from '../../../src/services/auth/startAuth';
import { saveRoute } from '../../../src/services/savedRoutes/savedRoutesApi';
import {
  getCachedRoutes,
  reloadCachedRoutes,
} from '../../../src/services/savedRoutes/savedRoutesCache';
import { getSession, setSession } from '../../../src/stores/sessionStore';
import { closeSignInPrompt, useSignInPromptStore } from '../../../src/stores/signInPromptStore';
import { apiMock } from '../../support/apiMock';
import {
  ANNA,
  BEN,
  createErrorBody,
  createSavedRoute,
  createSavedRoutes,
  createSignedInAdapters,
  EXAMPLE_VIEW,
  getRequests,
  mockRoutesServer,
} from '../../support/savedRoutes';
import { createMemorySecureStore, createTestAdapters } from '../../support/testAdapters';

const REFRESHED_ANNA = { ...ANNA, accessToken: 'new-access', refreshToken: 'new-refresh' };
const UNAUTHORIZED = [401, createErrorBody('unauthorized')];

let stopAuth;

async function launchApp(adapterOverrides = createSignedInAdapters()) {
  const adapters = createTestAdapters(adapterOverrides);
  const { ready, stop } = startAuth(adapters);
  stopAuth = stop;
  await ready;
  return adapters;
}

function mockExpiredAccessToken() {
  apiMock
    .onGet('/routes')
    .reply(({ headers }) =>
      headers.Authorization === `Bearer ${ANNA.accessToken}` ? UNAUTHORIZED : [200, []],
    );
}

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Resolves to the response body, or to the error's code. */
function listRoutes() {
  return requestApi('get', '/routes').catch((error) => error.code);
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  stopAuth();
  closeSignInPrompt();
  queryClient.clear();
  jest.useRealTimers();
});

describe('session storage', () => {
  test('restores the session of an earlier launch', async () => {
    await launchApp();
    expect(getSession()).toEqual(ANNA);
  });

  test('stores a new session with its format version', async () => {
    const { secureStore } = await launchApp({});
    setSession(ANNA);
    await flushPromises();
    expect(JSON.parse(await secureStore.getItem(SESSION_KEY))).toEqual({
      version: 1,
      session: ANNA,
    });
  });

  test.each(['{"version":', 'null', '{"version":99,"session":{}}'])(
    'starts as a guest if the stored item is %s',
    async (storedText) => {
      await launchApp({ secureStore: createMemorySecureStore({ [SESSION_KEY]: storedText }) });
      expect(getSession()).toBeNull();
    },
  );

  test('keeps the session in memory if it cannot be stored', async () => {
    const { secureStore } = await launchApp({});
    secureStore.setItem.mockRejectedValue(new Error('Keychain unavailable'));
    setSession(ANNA);
    await flushPromises();
    expect(getSession()).toEqual(ANNA);
  });
});

describe('bearer token', () => {
  test('accompanies a request for saved routes', async () => {
    await launchApp();
    await listRoutes();
    expect(getRequests('get', '/routes')[0].headers.Authorization).toBe('Bearer anna-access');
  });

  test('does not accompany a public request', async () => {
    await launchApp();
    await requestApi('get', '/health');
    expect(getRequests('get', '/health')[0].headers.Authorization).toBeUndefined();
  });
});

describe('token refresh', () => {
  beforeEach(mockExpiredAccessToken);

  test('concurrent 401s cause one refresh and all succeed', async () => {
    apiMock.onPost('/auth/refresh').reply(200, REFRESHED_ANNA);
    await launchApp();
    expect(await Promise.all([listRoutes(), listRoutes(), listRoutes()])).toEqual([[], [], []]);
    expect(getRequests('post', '/auth/refresh')).toHaveLength(1);
  });

  test('a 401 that arrives after the refresh causes no second one', async () => {
    const slowResponse = createDeferred();
    apiMock.onDelete('/routes/1').replyOnce(() => slowResponse.promise);
    apiMock.onDelete('/routes/1').reply(204);
    apiMock.onPost('/auth/refresh').reply(200, REFRESHED_ANNA);
    await launchApp();
    const slowRequest = requestApi('delete', '/routes/{id}', { path: { id: '1' } });
    await listRoutes();
    slowResponse.resolve(UNAUTHORIZED);
    await slowRequest;
    expect(getRequests('post', '/auth/refresh')).toHaveLength(1);
  });

  test('stores the rotated refresh token', async () => {
    apiMock.onPost('/auth/refresh').reply(200, REFRESHED_ANNA);
    const { secureStore } = await launchApp();
    await listRoutes();
    expect(await secureStore.getItem(SESSION_KEY)).toContain('new-refresh');
  });

  test('a second 401 fails the request instead of looping', async () => {
    apiMock.onPost('/auth/refresh').reply(200, { ...ANNA });
    await launchApp();
    expect(await listRoutes()).toBe('unauthorized');
  });

  test.each([
    ['a network error', (handler) => handler.networkError()],
    ['a timeout', (handler) => handler.timeout()],
    ['a 503', (handler) => handler.reply(503, createErrorBody('database_unavailable'))],
    ["a captive portal's 401", (handler) => handler.reply(401, '<html>')],
  ])('%s during the refresh keeps the session', async (_description, mockFailure) => {
    mockFailure(apiMock.onPost('/auth/refresh'));
    await launchApp();
    await listRoutes();
    expect(getSession()).toEqual(ANNA);
  });

  test('a refresh that ends after sign-out does not restore the session', async () => {
    apiMock.onPost('/auth/refresh').reply(() => {
      signOut();
      return [200, REFRESHED_ANNA];
    });
    await launchApp();
    await listRoutes();
    expect(getSession()).toBeNull();
  });
});

describe('a refused refresh', () => {
  let pendingRequest;

  async function leaveSignIn(session) {
    if (session) setSession(session);
    closeSignInPrompt();
    await jest.runOnlyPendingTimersAsync();
    return pendingRequest;
  }

  beforeEach(async () => {
    mockExpiredAccessToken();
    apiMock.onPost('/auth/refresh').reply(...UNAUTHORIZED);
    await launchApp();
    pendingRequest = listRoutes();
    await flushPromises();
  });

  test('asks the user to sign in again', () => {
    expect(useSignInPromptStore.getState().prompt.reason).toBe('expired');
  });

  test('repeats the pending request after the same user signs in', async () => {
    expect(await leaveSignIn(REFRESHED_ANNA)).toEqual([]);
  });

  test('drops the pending request after another user signs in', async () => {
    expect(await leaveSignIn(BEN)).toBe('session_ended');
    expect(getRequests('get', '/routes')).toHaveLength(1);
  });

  test('signs the user out if they close Sign-in', async () => {
    await leaveSignIn(null);
    expect(getSession()).toBeNull();
  });
});

describe.each([
  ['sign-out', signOut],
  ['account deletion', deleteAccount],
])('%s', (_description, endSession) => {
  let adapters;

  beforeEach(async () => {
    mockRoutesServer(createSavedRoutes(2));
    apiMock.onDelete('/account').reply(204);
    adapters = await launchApp();
    await reloadCachedRoutes(ANNA.userId);
  });

  test('removes the tokens from secure storage', async () => {
    await endSession();
    await flushPromises();
    expect(await adapters.secureStore.getItem(SESSION_KEY)).toBeNull();
  });

  test('removes the routes from the query cache', async () => {
    await endSession();
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('deletes exported files', async () => {
    await endSession();
    expect(adapters.fileSharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
  });

  test('keeps a late response out of the cache', async () => {
    const slowResponse = createDeferred();
    apiMock.onGet('/routes').reply(() => slowResponse.promise);
    const reloading = reloadCachedRoutes(ANNA.userId).catch(() => undefined);
    await flushPromises();
    await endSession();
    slowResponse.resolve([200, createSavedRoutes(2)]);
    await reloading;
    expect(getCachedRoutes(ANNA.userId)).toEqual([]);
  });
});

describe('sign-out', () => {
  test('ends the session on the server with the refresh token', async () => {
    await launchApp();
    signOut();
    await flushPromises();
    const [request] = getRequests('post', '/auth/logout');
    expect(request.headers.Authorization).toBe('Bearer anna-refresh');
  });

  test('works without a connection', async () => {
    apiMock.onPost('/auth/logout').networkError();
    await launchApp();
    signOut();
    await flushPromises();
    expect(getSession()).toBeNull();
  });
});

describe('the cached route list', () => {
  test('is kept when the server answers its ETag with 304', async () => {
    apiMock.onGet('/routes').replyOnce(200, createSavedRoutes(2), { etag: '"v1"' });
    apiMock
      .onGet('/routes')
      .reply(({ headers }) => (headers['If-None-Match'] === '"v1"' ? [304] : [200, []]));
    await launchApp();
    await reloadCachedRoutes(ANNA.userId);
    await reloadCachedRoutes(ANNA.userId);
    expect(getCachedRoutes(ANNA.userId)).toHaveLength(2);
  });
});

describe('a save whose reply was lost', () => {
  let server;

  beforeEach(async () => {
    apiMock.onPost('/routes').replyOnce(({ data }) => {
      server.routes = [createSavedRoute(JSON.parse(data)), ...server.routes];
      return [504, ''];
    });
    server = mockRoutesServer(createSavedRoutes(19));
    await launchApp();
    await saveRoute(EXAMPLE_VIEW, 'Sunday').catch(() => undefined);
    await reloadCachedRoutes(ANNA.userId);
  });

  test('succeeds when repeated, although it filled the account', async () => {
    await saveRoute(EXAMPLE_VIEW, 'Sunday');
    expect(server.routes.filter(({ name }) => name === 'Sunday')).toHaveLength(1);
  });

  test('takes the name of the repetition', async () => {
    await saveRoute(EXAMPLE_VIEW, 'Monday');
    expect(server.routes[0].name).toBe('Monday');
  });
});
