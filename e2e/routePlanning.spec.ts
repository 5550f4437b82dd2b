import { openApp, pressButton } from './support/app';
import { chooseTown, dragMap, getCamera, pinStart, waitForMap } from './support/map';
import { expectSuggestionCards, openShapePicker, pressRadio } from './support/planner';
import { openBestSuggestion, openSuggestion } from './support/routeDetail';
import { expect, test } from './support/test';

async function openPinnedHeart(page, t) {
  await openShapePicker(page, t);
  return openBestSuggestion(page, t);
}

/** A shape that is upright on a north-up map would pass without any rotation. */
function isRotated({ uprightBearing }) {
  return uprightBearing > 1 && uprightBearing < 359;
}

function pollBearing(page) {
  return expect.poll(async () => (await getCamera(page)).bearing);
}

test('a pin in Gothenburg, a heart and 5 km lead to a heart route there', async ({ page, t }) => {
  const { coordinates, source } = await openPinnedHeart(page, t);

  await expect(page.getByRole('heading', { name: 'Heart', exact: true })).toBeVisible();
  expect(source).toBe('prepared');
  expect(coordinates[0]).toEqual([expect.closeTo(11.97, 1), expect.closeTo(57.7, 1)]);
});

test('a guest who searches for a town gets cards with distance, deviation and score', async ({
  page,
  t,
}) => {
  await openApp(page);
  await chooseTown(page, t, 'Gothenburg');
  await pressButton(page, 'Next');
  await pressRadio(page, 'Heart');
  await pressRadio(page, 'Roads + trails');
  const progressStatus = page.getByTestId('search-status').waitFor();
  await pressButton(page, 'Find routes');
  await progressStatus;

  await expectSuggestionCards(page);
});

test('Shape-upright rotates the map by uprightBearing and North-up resets it', async ({
  page,
  t,
}) => {
  await openShapePicker(page, t);
  const { uprightBearing } = await openSuggestion(page, t, isRotated);

  await pressRadio(page, 'Shape-upright');
  await pollBearing(page).toBeCloseTo(uprightBearing, 1);
  await pressRadio(page, 'North-up');
  await pollBearing(page).toBeCloseTo(0, 1);
});

test('denying the location permission shows an explanation and leaves the map tap working', async ({
  page,
}) => {
  await openApp(page);
  await pressButton(page, 'Use my location');
  await expect(page.getByText(/^Location is off for Runeline/)).toBeVisible();

  await pinStart(page);
  await expect(page.getByRole('heading', { name: 'Pinned start' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('the start is remembered after a restart', async ({ page }) => {
  await openApp(page);
  await pinStart(page);
  await page.getByRole('heading', { name: 'Pinned start' }).waitFor();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('Recentre returns a panned map to the followed position', async ({ page, context, t }) => {
  const { coordinates } = await openPinnedHeart(page, t);
  const [longitude, latitude] = coordinates[0];
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ longitude, latitude, accuracy: 10 });
  await pressButton(page, 'Follow');
  await expect.poll(async () => (await getCamera(page)).zoom).toBe(16);

  await dragMap(page);
  await waitForMap(page);
  await pressButton(page, 'Recentre');
  await expect.poll(async () => (await getCamera(page)).center[0]).toBeCloseTo(longitude, 5);
});
