import type { Page } from '@playwright/test';

import { openApp, openTab, pressButton } from '../support/app';
import {
  callApi,
  createEmail,
  createRouteNames,
  getField,
  getRouteRow,
  getVisibleText,
  openAppSignedIn,
  openFirstExample,
  pressDialogButton,
  readLatestCode,
  requestCode,
  submitName,
  swipeLeft,
} from '../support/library';
import { waitForMap } from '../support/map';
import { scene } from './scene';

const LONG_NAME = 'Weihnachtsbaum für den Adventlauf mit der ganzen Laufgruppe';
const ROUTE_NAMES = [
  'Anniversary run',
  'Lunch loop',
  LONG_NAME,
  'For Mia ❤️',
  'Club night',
  'Sunday long run',
];

/** Answers every request to `url` with an API error, until `page.unrouteAll`. */
async function failRequests(page: Page, url: string, status = 500, code = 'internal_error') {
  await page.route(url, (route) => route.fulfill({ status, json: { code, message: code } }));
}

/** Holds the requests to `url`. Returns the function that lets them go on. */
async function holdRequests(page: Page, url: string) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.fallback()));
  return release;
}

async function scrollToEnd(page: Page) {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 10_000);
}

scene('sign-in', async ({ page, context, t, capture }) => {
  const email = createEmail();
  const codeField = getField(page, t('library:signIn.codeLabel'));
  await openApp(page);
  await openTab(page, t('common:tabs.myRoutes'));
  await capture('my-routes-guest');
  await openTab(page, t('common:tabs.account'));
  await capture('account-guest');
  await pressButton(page, t('common:actions.signIn'));
  await capture('sign-in-email');
  await context.setOffline(true);
  await capture('sign-in-offline');
  await context.setOffline(false);

  await getField(page, t('library:signIn.emailLabel')).fill('anna@example');
  await pressButton(page, t('library:signIn.sendCode'));
  await capture('sign-in-email-invalid');
  await failRequests(page, '**/auth/code', 503, 'mail_unavailable');
  await getField(page, t('library:signIn.emailLabel')).fill(email);
  await pressButton(page, t('library:signIn.sendCode'));
  await getVisibleText(page, t('library:signIn.errors.sendFailed')).waitFor();
  await capture('sign-in-send-failed');
  await page.unrouteAll();

  await requestCode(page, t, email);
  await codeField.fill('482');
  await capture('sign-in-code');
  const wrongCode = (await readLatestCode(email)) === '000000' ? '111111' : '000000';
  await codeField.fill(wrongCode);
  await getVisibleText(page, t('library:signIn.errors.codeInvalid')).waitFor();
  await capture('sign-in-code-wrong');
  await failRequests(page, '**/auth/verify', 429, 'too_many_attempts');
  await codeField.fill(wrongCode);
  await getVisibleText(page, t('library:signIn.errors.tooManyAttempts')).waitFor();
  await capture('sign-in-too-many-tries');

  await pressButton(page, t('common:actions.change'));
  await requestCode(page, t, email);
  await page.clock.setFixedTime(Date.now() + 600_000);
  await failRequests(page, '**/auth/verify', 400, 'code_expired');
  await codeField.fill(wrongCode);
  await getVisibleText(page, t('library:signIn.errors.codeExpired')).waitFor();
  await capture('sign-in-code-expired');
});

scene('my routes', async ({ page, context, t, capture }) => {
  await openAppSignedIn(page, ROUTE_NAMES);
  await failRequests(page, '**/routes');
  const releaseRequests = await holdRequests(page, '**/routes');
  await openTab(page, t('common:tabs.myRoutes'));
  await capture('my-routes-loading');
  releaseRequests();
  await getVisibleText(page, t('common:loadError.title')).waitFor();
  await capture('my-routes-load-error');
  await page.unrouteAll();
  await pressButton(page, t('common:actions.tryAgain'));
  await getRouteRow(page, LONG_NAME).waitFor();
  await capture('my-routes');

  await swipeLeft(page, getRouteRow(page, 'Club night'));
  await capture('my-routes-swiped');
  await pressButton(page, t('common:actions.delete'));
  await capture('my-routes-delete-dialog');
  await failRequests(page, '**/routes/*');
  await pressDialogButton(page, t('common:actions.delete'));
  await getVisibleText(page, t('library:delete.failed')).waitFor();
  await capture('my-routes-delete-failed');

  await failRequests(page, '**/routes');
  await openTab(page, t('common:tabs.account'));
  await openTab(page, t('common:tabs.myRoutes'));
  await getVisibleText(page, t('library:myRoutes.refreshFailed')).waitFor();
  await capture('my-routes-refresh-failed');
  await context.setOffline(true);
  await capture('my-routes-offline');
});

scene('saving', async ({ page, t, capture }) => {
  await openAppSignedIn(page);
  await openTab(page, t('common:tabs.myRoutes'));
  await getVisibleText(page, t('library:myRoutes.empty')).waitFor();
  await capture('my-routes-empty');

  await openFirstExample(page, t);
  await waitForMap(page);
  await pressButton(page, t('common:actions.save'));
  await capture('save-name');
  await submitName(page, t, ' ');
  await capture('save-name-blank');
  await getField(page, t('library:name.label')).fill(`${LONG_NAME} 2027`);
  await capture('save-name-too-long');
  await failRequests(page, '**/routes');
  await submitName(page, t, 'Sunday long run');
  await getVisibleText(page, t('library:save.failed')).waitFor();
  await capture('save-failed');
  await page.unrouteAll();
  await pressDialogButton(page, t('common:actions.save'));
  await getVisibleText(page, t('library:save.success')).waitFor();
  await capture('save-done');

  await failRequests(page, '**/gpx');
  await pressButton(page, t('library:export.action'));
  await getVisibleText(page, t('library:export.failed')).waitFor();
  await capture('export-failed');
  await pressButton(page, t('library:rename.action'));
  await capture('rename');
});

scene('route limit', async ({ page, t, capture }) => {
  await openAppSignedIn(page, [...createRouteNames(14), ...ROUTE_NAMES]);
  await openTab(page, t('common:tabs.myRoutes'));
  await getVisibleText(page, '20/20').waitFor();
  await capture('my-routes-full');
  await scrollToEnd(page);
  await capture('my-routes-end');

  await openFirstExample(page, t);
  await waitForMap(page);
  await pressButton(page, t('common:actions.save'));
  await submitName(page, t, 'Birthday heart');
  await getVisibleText(page, t('library:limit.openMyRoutes')).waitFor();
  await capture('save-limit');
  await pressDialogButton(page, t('library:limit.openMyRoutes'));
  await capture('save-limit-free-slot');
});

scene('examples', async ({ page, t, capture }) => {
  await openApp(page);
  await openTab(page, t('common:tabs.examples'));
  await page.getByTestId('example').first().waitFor();
  await capture('examples');
  await scrollToEnd(page);
  await capture('examples-end');
});

scene('examples without data', async ({ page, t, capture }) => {
  await failRequests(page, '**/examples');
  const releaseRequests = await holdRequests(page, '**/examples');
  await openApp(page);
  await openTab(page, t('common:tabs.examples'));
  await capture('examples-loading');
  releaseRequests();
  await getVisibleText(page, t('common:loadError.title')).waitFor();
  await capture('examples-load-error');
  await page.route('**/examples', (route) => route.fulfill({ json: [] }));
  await pressButton(page, t('common:actions.tryAgain'));
  await getVisibleText(page, t('library:examples.empty')).waitFor();
  await capture('examples-empty');
});

scene('account', async ({ page, context, t, capture }) => {
  const session = await openAppSignedIn(page);
  await openTab(page, t('common:tabs.account'));
  await capture('account');
  await context.setOffline(true);
  await scrollToEnd(page);
  await capture('account-offline');
  await context.setOffline(false);

  await pressButton(page, t('library:account.delete'));
  await capture('account-delete');
  await failRequests(page, '**/account');
  await getField(page, t('library:account.deleteLabel')).fill('DELETE');
  await pressDialogButton(page, t('library:account.delete'));
  await getVisibleText(page, t('library:account.deleteFailed')).waitFor();
  await capture('account-delete-failed');
  await page.unrouteAll();

  await callApi('POST', '/auth/logout', { token: session.refreshToken });
  await pressDialogButton(page, t('library:account.delete'));
  await getVisibleText(page, t('library:signIn.reasons.expired')).waitFor();
  await capture('sign-in-session-expired');
});
