import { openApp, openTab, pressButton } from '../support/app';
import { chooseTown, dragMap, pinStart, typePlace, waitForMap } from '../support/map';
import { drawStroke, pressRadio } from '../support/planner';
import { openBestSuggestion } from '../support/routeDetail';
import { expect, scene } from './scene';

/** Name a town of an extract in DEV_EXTRACT_DIRECTORY to see its parks and water too. */
const TOWN_NAME = process.env.SCREENSHOT_TOWN ?? 'Göteborg';

const LETTER_Z = [
  [0.2, 0.2],
  [0.8, 0.2],
  [0.2, 0.8],
  [0.8, 0.8],
];

const mapScene = scene.extend<{ captureMap: (name: string) => Promise<void> }>({
  captureMap: ({ page, capture }, provide) =>
    provide(async (name) => {
      await page.waitForTimeout(200);
      await waitForMap(page);
      await capture(name);
    }),
});

async function openRoute(page, t, motifId = 'heart') {
  await openApp(page);
  await chooseTown(page, t, TOWN_NAME);
  await pressButton(page, t('map:home.next'));
  await pressRadio(page, t(`common:motifs.${motifId}`));
  return openBestSuggestion(page, t);
}

/** Replaces the browser's position source with one that never answers. */
function withholdPosition(page) {
  return page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => undefined;
    navigator.geolocation.watchPosition = () => 0;
  });
}

mapScene('home', async ({ page, context, t, capture, captureMap }) => {
  await openApp(page);
  await captureMap('home');
  await pinStart(page);
  await captureMap('home-pinned');
  await pressButton(page, t('map:home.useLocation'));
  await page.getByRole('button', { name: t('common:actions.openSettings') }).waitFor();
  await captureMap('home-location-denied');

  await typePlace(page, t, '');
  await capture('home-search-open');
  await typePlace(page, t, 'Sankt');
  await expect(page.getByTestId('place-row')).toHaveCount(5);
  await capture('home-search-results');
  await page.route('**/places?*', () => undefined);
  await typePlace(page, t, 'Sankt P');
  await capture('home-search-searching');
  await page.route('**/places?*', (route) =>
    route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' }, json: {} }),
  );
  await typePlace(page, t, 'Linz');
  await page.getByText(t('map:search.failed')).waitFor();
  await capture('home-search-failed');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await typePlace(page, t, 'Xqzzyx');
  await page.getByText(t('map:search.empty')).waitFor();
  await capture('home-search-empty');

  await chooseTown(page, t, TOWN_NAME);
  await captureMap('home-place');
  await context.setOffline(true);
  await capture('home-place-offline');
});

mapScene('home while locating', async ({ page, context, t, captureMap }) => {
  await context.grantPermissions(['geolocation']);
  await withholdPosition(page);
  await openApp(page);
  await pressButton(page, t('map:home.useLocation'));
  await captureMap('home-locating');
  await page.getByText(t('map:home.location.noFix')).waitFor();
  await captureMap('home-location-timeout');
});

mapScene('route detail', async ({ page, context, t, capture, captureMap }) => {
  const { coordinates } = await openRoute(page, t);
  await captureMap('route-north-up');
  await pressRadio(page, t('map:route.orientation.upright'));
  await captureMap('route-upright');
  await dragMap(page);
  await captureMap('route-panned');

  await pressButton(page, t('map:follow.start'));
  await page.getByRole('button', { name: t('common:actions.openSettings') }).waitFor();
  await captureMap('follow-denied');
  await pressButton(page, t('map:follow.stop'));

  const [longitude, latitude] = coordinates[Math.floor(coordinates.length / 4)];
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ longitude, latitude, accuracy: 25 });
  await pressButton(page, t('map:follow.start'));
  await page.getByText(t('map:follow.onRoute')).waitFor();
  await captureMap('follow');
  await context.setGeolocation({ longitude, latitude: latitude + 0.02, accuracy: 60 });
  await page.getByText(t('map:follow.onRoute')).waitFor({ state: 'hidden' });
  await captureMap('follow-far-from-route');
  await pressButton(page, t('map:follow.stop'));

  await waitForMap(page);
  await context.setOffline(true);
  await capture('route-offline');
  await context.setOffline(false);
  await pressButton(page, t('common:actions.back'));
  await page.getByTestId('mini-map-tiles').nth(3).waitFor({ timeout: 60_000 });
  await capture('mini-maps');
});

mapScene('route detail without tiles', async ({ page, context, t, captureMap }) => {
  await context.grantPermissions(['geolocation']);
  await withholdPosition(page);
  await page.route('**/dev/tiles/**', (route) => route.abort());
  await openRoute(page, t, 'star');
  await page.getByText(t('map:map.loadFailed')).last().waitFor();
  await captureMap('route-map-failed');
  await pressButton(page, t('map:follow.start'));
  await captureMap('follow-locating');
  await page.getByText(t('map:follow.location.noFix')).waitFor();
  await captureMap('follow-no-signal');
});

mapScene('example route', async ({ page, t, captureMap }) => {
  await openApp(page);
  await openTab(page, t('common:tabs.examples'));
  await page.getByTestId('example').first().click();
  await captureMap('route-example');
});

mapScene('route with a separate finish', async ({ page, t, captureMap }) => {
  await openApp(page);
  await chooseTown(page, t, TOWN_NAME);
  await pressButton(page, t('map:home.next'));
  await pressButton(page, t('planner:picker.drawYourOwn'));
  await drawStroke(page, t, LETTER_Z);
  await pressButton(page, t('planner:draw.useShape'));
  await openBestSuggestion(page, t);
  await pressRadio(page, t('map:route.orientation.upright'));
  await captureMap('route-open-shape');
});

mapScene('wide layout', async ({ page, t, captureMap }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openApp(page);
  await chooseTown(page, t, TOWN_NAME);
  await captureMap('home-wide');
  await openTab(page, t('common:tabs.examples'));
  await page.getByTestId('example').first().click();
  await pressRadio(page, t('map:route.orientation.upright'));
  await captureMap('route-wide');
});
