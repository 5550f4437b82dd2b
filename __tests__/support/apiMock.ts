import AxiosMockAdapter from 'axios-mock-adapter';

import { apiClient } from '../../src/services/api/client';

/** Answers the app's HTTP requests. Only `GET /health` has a default reply; the rest give 404. */
export const apiMock = new AxiosMockAdapter(apiClient);

beforeEach(() => {
  apiMock.reset();
  apiMock.onGet('/health').reply(200, { workerReady: true });
});
