import { getApiUrl, pressButton } from './support/app';
import {
  drawStroke,
  expectSuggestionCards,
  getSuggestionCards,
  HOUSE,
  openShapePicker,
  pressRadio,
  SEARCH_TIMEOUT_MS,
  SPARSE_START,
  submitSearch,
  UNPREPARED_START,
  waitForSuggestions,
} from './support/planner';
import { expect, test } from './support/test';

for (const [source, mapCenter] of [
  ['prepared', undefined],
  ['online', UNPREPARED_START],
] as const) {
  test(`a guest taps the map and gets 1 to 6 heart routes from ${source} data`, async ({
    page,
    t,
  }) => {
    await openShapePicker(page, t, { mapCenter });
    await pressRadio(page, 'Heart');
    await pressRadio(page, 'Roads + trails');

    const [response] = await Promise.all([
      submitSearch(page, t),
      page.getByTestId('search-status').waitFor(),
    ]);

    expect(await response.json()).toMatchObject({ source });
    await expectSuggestionCards(page);
  });
}

test.describe('a Roads search outside prepared data', () => {
  test.beforeEach(async ({ page, t }) => {
    await openShapePicker(page, t, { mapCenter: UNPREPARED_START });
    await pressRadio(page, 'Roads');
    await pressButton(page, 'Find routes');
  });

  test('is unsupported and suggests Roads + trails', async ({ page }) => {
    await expect(
      page.getByText('Road-only search isn’t available here yet, try Roads + trails'),
    ).toBeVisible();
  });

  test('is repeated with trails in one tap', async ({ page }) => {
    await pressButton(page, 'Search Roads + trails');
    await waitForSuggestions(page);

    await expect(page.getByText('Heart · 5 km · Roads + trails')).toBeVisible();
  });
});

test('a sparse area has no recognisable route and offers three changes', async ({ page, t }) => {
  await openShapePicker(page, t, { mapCenter: SPARSE_START });

  await pressButton(page, 'Find routes');

  await expect(page.getByText('No recognisable route here')).toBeVisible({
    timeout: SEARCH_TIMEOUT_MS,
  });
  await expect(page.getByRole('button', { name: /^Change (start|distance|shape)$/ })).toHaveCount(
    3,
  );
});

test('a custom drawing is sent as a closed outline and finds routes', async ({ page, t }) => {
  await openShapePicker(page, t);
  await pressButton(page, 'Draw your own');
  await drawStroke(page, t, HOUSE);
  await pressButton(page, 'Use shape');

  const response = await submitSearch(page, t);
  await waitForSuggestions(page);

  const { customPoints } = response.request().postDataJSON();
  expect(customPoints[63]).toEqual(customPoints[0]);
  await expect(getSuggestionCards(page).first()).toHaveAccessibleName(/^Your shape, /);
});

test('with the socket blocked, polling delivers the routes', async ({ page, t }) => {
  let blockedSocketCount = 0;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    blockedSocketCount += 1;
    return socket.close();
  });
  await openShapePicker(page, t);

  await pressButton(page, 'Find routes');
  await waitForSuggestions(page);

  expect(blockedSocketCount).toBeGreaterThan(0);
});

test('with polls blocked, the socket delivers the routes', async ({ page, t }) => {
  await page.route('**/search/*', (route) => route.abort());
  await openShapePicker(page, t);

  await pressButton(page, 'Find routes');

  await expect(getSuggestionCards(page).first()).toBeVisible({ timeout: SEARCH_TIMEOUT_MS });
});

test('Cancel ends the job on the server', async ({ page, t, request }) => {
  await openShapePicker(page, t, { cannedJob: 'preparing' });
  const { id } = await (await submitSearch(page, t)).json();

  await pressButton(page, 'Cancel');

  await expect
    .poll(async () => (await request.get(`${getApiUrl()}/search/${id}`)).json())
    .toMatchObject({ status: 'cancelled' });
});
