import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import type { SearchJob } from '../../src/services/search/searchJob';
import { useSearchDraftStore } from '../../src/stores/searchDraftStore';
import { apiMock } from './apiMock';
import { renderApp } from './renderApp';
import { createJob } from './searchJobs';

export { advanceTime, getCurrentScreenName } from './appDriver';

export const START = { lat: 47.07, lon: 15.44 };

beforeEach(() => {
  useSearchDraftStore.setState({
    ...useSearchDraftStore.getInitialState(),
    start: { ...START, placeName: 'Graz' },
  });
});

export function pressButton(name: string | RegExp) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

export async function openShapePicker() {
  const app = await renderApp();
  await act(async () => navigationRef.navigate('ShapePicker'));
  return app;
}

export function getSubmittedRequests() {
  return apiMock.history.post.map(({ data }) => JSON.parse(data));
}

export function getPollCount() {
  return apiMock.history.get.filter(({ url }) => url?.startsWith('/search/')).length;
}

/** Returns the job of the latest request with `fields`. */
export function createSubmittedJob(fields: Partial<SearchJob> = {}) {
  return createJob({ id: getSubmittedRequests().at(-1).id, ...fields });
}

/** From now on, submissions and polls are answered with a job that has `fields`. */
export function serveJob(fields: Partial<SearchJob>) {
  apiMock.onPost('/search').reply(() => [202, createSubmittedJob(fields)]);
  apiMock.onGet(/^\/search\//).reply(() => [200, createSubmittedJob(fields)]);
}
