import { SESSION_KEY } from '../../src/services/auth/sessionStorage';
import { createExampleView } from '../../src/services/routes/routeView';
import { apiMock } from './apiMock';
import { createMemorySecureStore } from './testAdapters';

export const ANNA = {
  accessToken: 'anna-access',
  refreshToken: 'anna-refresh',
  userId: '3f2b8c1e-5d4a-4b6f-9c7d-1a2b3c4d5e6f',
  email: 'anna@example.com',
};

export const BEN = {
  accessToken: 'ben-access',
  refreshToken: 'ben-refresh',
  userId: '9a8b7c6d-1e2f-4a3b-8c4d-5e6f7a8b9c0d',
  email: 'ben@example.com',
};

export const EXAMPLE = {
  id: 'graz-heart',
  town: 'Graz',
  name: 'Lend',
  motifId: 'heart',
  coordinates: [
    [15.43, 47.07],
    [15.44, 47.08],
    [15.45, 47.07],
    [15.43, 47.07],
  ],
  distanceKm: 5.2,
  targetKm: 5,
  mode: 'roads_trails',
  uprightBearing: 20,
  checkedVisually: true,
};

export const EXAMPLE_VIEW = createExampleView(EXAMPLE);

export const GPX_HEADERS = {
  'content-disposition': `attachment; filename="Herz _.gpx"; filename*=UTF-8''Herz%20%E2%9D%A4.gpx`,
};

export function createErrorBody(code: string) {
  return { code, message: code };
}

/** Adapters of a device on which `session` was stored by an earlier launch. */
export function createSignedInAdapters(session = ANNA) {
  const storedText = JSON.stringify({ version: 1, session });
  return { secureStore: createMemorySecureStore({ [SESSION_KEY]: storedText }) };
}

export function createSavedRoute(overrides = {}) {
  const { motifId, coordinates, distanceKm, targetKm, mode, uprightBearing } = EXAMPLE;
  return {
    ...{ motifId, coordinates, distanceKm, targetKm, mode, uprightBearing },
    id: 'route-1',
    userId: ANNA.userId,
    name: 'Route 1',
    customPoints: null,
    createdAt: '2020-10-12T12:00:00Z',
    updatedAt: '2020-10-12T12:00:00Z',
    ...overrides,
  };
}

export function createSavedRoutes(routeCount: number) {
  return Array.from({ length: routeCount }, (_, index) =>
    createSavedRoute({ id: `route-${index + 1}`, name: `Route ${index + 1}` }),
  );
}

/**
 * Answers the /routes endpoints from `server.routes`, with the limit and repeated ids as the API
 * documents them. Register a `replyOnce` before this call to make one request fail.
 */
export function mockRoutesServer(initialRoutes = []) {
  const server = { routes: initialRoutes };
  const findRoute = (id) => server.routes.find((route) => route.id === id);
  const getRouteId = (url) => url.split('/')[2];

  apiMock.onGet('/routes').reply(() => [200, server.routes]);
  apiMock.onPost('/routes').reply(({ data }) => {
    const body = JSON.parse(data);
    if (findRoute(body.id)) return [201, findRoute(body.id)];
    if (server.routes.length >= 20) return [409, createErrorBody('route_limit_reached')];
    server.routes = [createSavedRoute(body), ...server.routes];
    return [201, server.routes[0]];
  });
  apiMock.onPatch(/^\/routes\//).reply(({ url, data }) => {
    const id = getRouteId(url);
    if (!findRoute(id)) return [404, createErrorBody('not_found')];
    server.routes = server.routes.map((route) =>
      route.id === id ? { ...route, ...JSON.parse(data) } : route,
    );
    return [200, findRoute(id)];
  });
  apiMock.onDelete(/^\/routes\//).reply(({ url }) => {
    if (!findRoute(getRouteId(url))) return [404, createErrorBody('not_found')];
    server.routes = server.routes.filter((route) => route.id !== getRouteId(url));
    return [204];
  });
  return server;
}

export function getRequests(method: string, url: string) {
  return apiMock.history[method].filter((request) => request.url === url);
}
