import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getApiUrl, openApp, openTab, pressButton } from './app';

export function createEmail(): string {
  return `anna.${randomUUID().slice(0, 8)}@example.com`;
}

/** Calls the API as another device would, and returns the JSON reply, if any. */
export async function callApi(method: string, path: string, { token = '', body = undefined } = {}) {
  const response = await fetch(`${getApiUrl()}${path}`, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  expect(response.ok, `${method} ${path} answered ${response.status}`).toBe(true);
  return response.status === 204 ? undefined : response.json();
}

/** The server has delivered the mail by the time it answers POST /auth/code. */
export async function readLatestCode(email: string): Promise<string> {
  const [latestMail] = await callApi('GET', `/dev/mail?to=${encodeURIComponent(email)}`);
  return /\d{6}/.exec(latestMail.subject)[0];
}

export async function createSession(email = createEmail()) {
  await callApi('POST', '/auth/code', { body: { email } });
  return callApi('POST', '/auth/verify', { body: { email, code: await readLatestCode(email) } });
}

export function fetchExamples() {
  return callApi('GET', '/examples');
}

export function fetchSavedRoutes(session) {
  return callApi('GET', '/routes', { token: session.accessToken });
}

/** Saves copies of the examples, oldest first, under `names`. */
export async function seedRoutes(session, names: string[]): Promise<void> {
  const examples = await fetchExamples();
  for (const [index, name] of names.entries()) {
    const { motifId, coordinates, distanceKm, targetKm, mode, uprightBearing } =
      examples[index % examples.length];
    const body = { name, motifId, coordinates, distanceKm, targetKm, mode, uprightBearing };
    await callApi('POST', '/routes', { token: session.accessToken, body });
  }
}

export function createRouteNames(routeCount: number): string[] {
  return Array.from({ length: routeCount }, (_, index) => `Route ${index + 1}`);
}

/** Opens the app as if `session` had been stored by an earlier launch. */
export async function openAppWithSession(page: Page, session): Promise<void> {
  const storedText = JSON.stringify({ version: 1, session });
  await page.addInitScript((text) => localStorage.setItem('session', text), storedText);
  await openApp(page);
}

/** Opens the app for a new account that holds routes named `names`. Returns its session. */
export async function openAppSignedIn(page: Page, names: string[] = []) {
  const session = await createSession();
  await seedRoutes(session, names);
  await openAppWithSession(page, session);
  return session;
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** The screens beneath the current one stay mounted, so text needs this filter. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressDialogButton(page: Page, label: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
}

export async function requestCode(page: Page, t: TFunction, email: string): Promise<void> {
  await getField(page, t('library:signIn.emailLabel')).fill(email);
  await pressButton(page, t('library:signIn.sendCode'));
  await getField(page, t('library:signIn.codeLabel')).waitFor();
}

/** Completes the open Sign-in screen with the mailed code. */
export async function signIn(page: Page, t: TFunction, email: string): Promise<void> {
  await requestCode(page, t, email);
  const codeField = getField(page, t('library:signIn.codeLabel'));
  await codeField.fill(await readLatestCode(email));
  await codeField.waitFor({ state: 'detached' });
}

export async function openFirstExample(page: Page, t: TFunction): Promise<void> {
  await openTab(page, t('common:tabs.examples'));
  await page.getByTestId('example').first().click();
}

/** Fills the open name dialog and presses its Save button. */
export async function submitName(page: Page, t: TFunction, name: string): Promise<void> {
  await getField(page, t('library:name.label')).fill(name);
  await pressDialogButton(page, t('common:actions.save'));
}

export function getRouteRow(page: Page, name: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
}

export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  const { x, y, width, height } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (const offset of [0, 15, 40, 80, 120]) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width - 40 - offset, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
