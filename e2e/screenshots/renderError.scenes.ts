import { getApiUrl, openApp, openTab } from '../support/app';
import { expect, scene } from './scene';

scene('render error', async ({ page, t, capture }) => {
  await page.route(`${getApiUrl()}/examples`, (route) =>
    route.fulfill({ json: [{ town: 'Graz' }] }),
  );
  await openApp(page);
  await openTab(page, t('tabs.examples'));
  await expect(page.getByRole('heading', { name: t('crash.title') })).toBeVisible();
  await capture('render-error');
});
