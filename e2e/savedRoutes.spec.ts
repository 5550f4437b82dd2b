import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { openApp, openTab, pressButton } from './support/app';
import {
  callApi,
  createEmail,
  createRouteNames,
  createSession,
  fetchExamples,
  fetchSavedRoutes,
  getField,
  getRouteRow,
  getVisibleText,
  openAppSignedIn,
  openAppWithSession,
  openFirstExample,
  pressDialogButton,
  seedRoutes,
  signIn,
  submitName,
  swipeLeft,
} from './support/library';
import { openBestSuggestion } from './support/routeDetail';
import { openShapePicker } from './support/planner';
import { expect, test as baseTest } from './support/test';

const LIMIT_MESSAGE = 'Limit of 20 reached, delete a route first';

const test = baseTest.extend<{ secondDevice: Page }>({
  secondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

async function exportGpx(page: Page) {
  const downloading = page.waitForEvent('download');
  await pressButton(page, 'Export GPX');
  const download = await downloading;
  const gpx = await readFile(await download.path(), 'utf8');
  return { fileName: download.suggestedFilename(), pointCount: gpx.match(/<trkpt /g).length };
}

test('a guest who taps Save signs in, returns to the name dialog and finds the route as 1/20', async ({
  page,
  t,
}) => {
  await openShapePicker(page, t);
  await openBestSuggestion(page, t);
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Sign in to save this route')).toBeVisible();
  await signIn(page, t, createEmail());
  await expect(getField(page, 'Name')).toHaveValue(/^Heart \d/);
  await submitName(page, t, 'Sunday heart');
  await expect(page.getByRole('button', { name: 'Saved', exact: true })).toBeVisible();

  for (const screenName of ['Route detail', 'Results', 'Shape picker']) {
    await test.step(`leave ${screenName}`, () => pressButton(page, 'Back'));
  }
  await openTab(page, 'My routes');
  await expect(getRouteRow(page, 'Sunday heart')).toBeVisible();
  await expect(getVisibleText(page, '1/20')).toBeVisible();
});

test('saving a 21st route shows the limit message and stores nothing', async ({ page, t }) => {
  const session = await openAppSignedIn(page, createRouteNames(20));
  await openFirstExample(page, t);
  await pressButton(page, 'Save');
  await submitName(page, t, 'One too many');

  await expect(getVisibleText(page, LIMIT_MESSAGE)).toBeVisible();
  const storedNames = (await fetchSavedRoutes(session)).map(({ name }) => name);
  expect(storedNames).toEqual(createRouteNames(20).reverse());
});

test('a save refused for the slot that another device took completes after a deletion', async ({
  page,
  t,
}) => {
  const session = await openAppSignedIn(page, createRouteNames(19));
  await openTab(page, 'My routes');
  await getVisibleText(page, '19/20').waitFor();
  await openFirstExample(page, t);
  await pressButton(page, 'Save');
  await getField(page, 'Name').waitFor();
  await seedRoutes(session, ['From the tablet']);
  await submitName(page, t, 'Sunday ❤️');
  await pressDialogButton(page, 'Open My routes');
  await pressButton(page, 'Delete From the tablet');
  await pressDialogButton(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'Sunday ❤️' })).toBeVisible();
  const storedNames = (await fetchSavedRoutes(session)).map(({ name }) => name);
  expect(storedNames).toEqual(['Sunday ❤️', ...createRouteNames(19).reverse()]);
});

test('a 20th route whose reply was lost is stored once when Save is pressed again', async ({
  page,
  t,
}) => {
  const session = await openAppSignedIn(page, createRouteNames(19));
  await page.route('**/routes', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await openFirstExample(page, t);
  await pressButton(page, 'Save');
  await submitName(page, t, 'Sunday');
  await getVisibleText(page, 'Couldn’t save. Try again.').waitFor();
  await page.unrouteAll({ behavior: 'wait' });
  await pressDialogButton(page, 'Save');

  await expect(getVisibleText(page, 'Saved to My routes')).toBeVisible();
  expect(await fetchSavedRoutes(session)).toHaveLength(20);
});

test('a second device lists the same route after signing in', async ({ page, secondDevice, t }) => {
  const session = await openAppSignedIn(page);
  await openFirstExample(page, t);
  await pressButton(page, 'Save');
  await submitName(page, t, 'Sunday');
  await getVisibleText(page, 'Saved to My routes').waitFor();

  await openApp(secondDevice);
  await openTab(secondDevice, 'My routes');
  await pressButton(secondDevice, 'Sign in');
  await signIn(secondDevice, t, session.email);
  await expect(getRouteRow(secondDevice, 'Sunday')).toBeVisible();
});

test('a route deleted by swiping disappears on both devices after a refresh', async ({
  page,
  secondDevice,
}) => {
  const session = await openAppSignedIn(page, ['Kept', 'Deleted']);
  await openAppWithSession(secondDevice, await createSession(session.email));
  for (const device of [secondDevice, page]) {
    await openTab(device, 'My routes');
    await getRouteRow(device, 'Deleted').waitFor();
  }

  await swipeLeft(page, getRouteRow(page, 'Deleted'));
  await pressButton(page, 'Delete');
  await pressDialogButton(page, 'Delete');
  await getVisibleText(page, 'Route deleted').waitFor();
  await openTab(secondDevice, 'Account');
  await openTab(secondDevice, 'My routes');

  for (const device of [page, secondDevice]) {
    await expect(device.getByTestId('saved-route')).toHaveText([/^Kept/]);
  }
});

test('Export GPX shares a .gpx file with one point for each coordinate', async ({ page }) => {
  const session = await openAppSignedIn(page, ['<b>&"Herz"/../❤️']);
  const [savedRoute] = await fetchSavedRoutes(session);
  await openTab(page, 'My routes');
  await getRouteRow(page, savedRoute.name).click();

  expect(await exportGpx(page)).toEqual({
    fileName: '_b_&_Herz____❤️.gpx',
    pointCount: savedRoute.coordinates.length,
  });
});

test('an export continues after a refused refresh and a new sign-in', async ({ page, t }) => {
  const [example] = await fetchExamples();
  const session = await openAppSignedIn(page);
  const listResponse = page.waitForResponse('**/routes');
  await openFirstExample(page, t);
  await listResponse;
  await callApi('POST', '/auth/logout', { token: session.refreshToken });

  const exporting = exportGpx(page);
  await getVisibleText(page, 'Please sign in again').waitFor();
  await signIn(page, t, session.email);
  expect((await exporting).pointCount).toBe(example.coordinates.length);
});

test('deleting the account signs out, and the same email then has an empty collection', async ({
  page,
  t,
}) => {
  const session = await openAppSignedIn(page, ['Sunday']);
  await openTab(page, 'Account');
  await pressButton(page, 'Delete account');
  await getField(page, 'Confirmation').fill('DELETE');
  await pressDialogButton(page, 'Delete account');
  await expect(page.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');

  await openTab(page, 'My routes');
  await pressButton(page, 'Sign in');
  await signIn(page, t, session.email);
  await expect(getVisibleText(page, 'No saved routes yet, find one on the map.')).toBeVisible();
});
