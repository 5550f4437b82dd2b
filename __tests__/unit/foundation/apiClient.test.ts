import { ApiError } from '../../../src/services/api/apiError';
import { requestApi } from '../../../src/services/api/client';
import { apiMock } from '../../support/apiMock';

test('returns the response body', async () => {
  apiMock.onGet('/places', { params: { q: 'Graz' } }).reply(200, [{ name: 'Graz' }]);
  expect(await requestApi('get', '/places', { query: { q: 'Graz' } })).toEqual([{ name: 'Graz' }]);
});

test('encodes path parameters', async () => {
  apiMock.onDelete().reply(204);
  await requestApi('delete', '/search/{id}', { path: { id: '../account?x' } });
  expect(apiMock.history.delete[0].url).toBe('/search/..%2Faccount%3Fx');
});

test('throws the code, status and fields of an error body', async () => {
  const fields = { q: ['Too long'] };
  apiMock.onGet('/examples').reply(422, { code: 'validation_failed', message: 'q', fields });
  await expect(requestApi('get', '/examples')).rejects.toMatchObject({
    code: 'validation_failed',
    status: 422,
    fields,
  });
});

test('reads the Retry-After header', async () => {
  const body = { code: 'rate_limited', message: 'Too many requests' };
  apiMock.onGet('/examples').reply(429, body, { 'retry-after': '30' });
  await expect(requestApi('get', '/examples')).rejects.toMatchObject({ retryAfterS: 30 });
});

test('reports an HTML error page as unexpected_response', async () => {
  apiMock.onGet('/examples').reply(502, '<html>Bad Gateway</html>');
  await expect(requestApi('get', '/examples')).rejects.toMatchObject({
    code: 'unexpected_response',
    status: 502,
  });
});

test.each(['networkError', 'timeout'])('reports a %s as network_error', async (failure) => {
  apiMock.onGet('/examples')[failure]();
  await expect(requestApi('get', '/examples')).rejects.toMatchObject({
    code: 'network_error',
    status: null,
  });
});

test('does not report a cancelled request as an ApiError', async () => {
  const controller = new AbortController();
  controller.abort();
  const request = requestApi('get', '/examples', { signal: controller.signal });
  await expect(request).rejects.not.toBeInstanceOf(ApiError);
});
