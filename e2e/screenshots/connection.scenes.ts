import { getApiUrl, openApp } from '../support/app';
import { waitForMap } from '../support/map';
import { expect, scene } from './scene';

scene('server unreachable', async ({ page, t, capture }) => {
  await page.route(`${getApiUrl()}/health`, (route) => route.abort());
  await openApp(page);
  await expect(page.getByText(t('offline.serverUnreachable'))).toBeVisible();
  await waitForMap(page);
  await capture('connection-server-unreachable');
});
