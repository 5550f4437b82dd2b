import { getApiUrl, openApp, pressButton } from './support/app';
import { pinStart } from './support/map';
import { expect, test } from './support/test';

const BANNER_TEXT = 'Internet connection needed';

/** Restarts the app without a connection. `context.setOffline` would also block its bundle. */
async function relaunchInAirplaneMode(page) {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.route(`${getApiUrl()}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();
}

test('airplane mode shows the offline banner and disables Find routes', async ({ page }) => {
  await openApp(page);
  await pinStart(page);
  await expect(page.getByRole('button', { name: 'Next' })).toBeEnabled();

  await relaunchInAirplaneMode(page);
  await expect(page.getByRole('alert').getByText(BANNER_TEXT)).toBeVisible();

  await pressButton(page, 'Next');
  await expect(page.getByRole('button', { name: 'Find routes' })).toBeDisabled();
});

test('the banner of an unreachable server disappears once it answers', async ({ page }) => {
  await page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await openApp(page);
  const banner = page.getByRole('alert').getByText(BANNER_TEXT);
  await expect(banner).toBeVisible();

  await page.unrouteAll();
  await expect(banner).toBeHidden();
});
