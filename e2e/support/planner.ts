import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { openApp, pressButton } from './app';
import { pinStart } from './map';

/** Outside the prepared sample region. The Overpass stand-in generates streets there. */
export const UNPREPARED_START = { lat: 48.2, lon: 15.62 };
/** The Overpass stand-in has no streets in the Ténéré desert. */
export const SPARSE_START = { lat: 20, lon: 11 };

export const SEARCH_TIMEOUT_MS = 90_000;

/** The corners of a house, as fractions of the canvas. The last is just short of the first. */
export const HOUSE = [
  [0.22, 0.85],
  [0.22, 0.45],
  [0.5, 0.14],
  [0.78, 0.45],
  [0.78, 0.85],
  [0.25, 0.86],
];

interface ShapePickerOptions {
  /** Where Home's map opens. The default is the sample region. */
  mapCenter?: { lat: number; lon: number };
  cannedJob?: string;
}

/** Opens the app, taps the map and goes on to the shape picker. */
export async function openShapePicker(
  page: Page,
  t: TFunction,
  { mapCenter, ...appOptions }: ShapePickerOptions = {},
): Promise<void> {
  if (mapCenter) {
    const settings = JSON.stringify({ state: { lastStart: mapCenter }, version: 1 });
    await page.addInitScript((value) => localStorage.setItem('settings', value), settings);
  }
  await openApp(page, appOptions);
  await pinStart(page);
  await pressButton(page, t('map:home.next'));
}

export async function pressRadio(page: Page, label: string): Promise<void> {
  await page.getByRole('radio', { name: label, exact: true }).click();
}

export function getSuggestionCards(page: Page): Locator {
  return page.getByTestId('suggestion-card');
}

export async function waitForSuggestions(page: Page): Promise<void> {
  await getSuggestionCards(page).first().waitFor({ timeout: SEARCH_TIMEOUT_MS });
}

/** Expects 1 to 6 cards, each with its distance, deviation and score in English. */
export async function expectSuggestionCards(page: Page): Promise<void> {
  await waitForSuggestions(page);
  const cardTexts = await getSuggestionCards(page).allTextContents();
  expect(cardTexts.length).toBeLessThanOrEqual(6);
  for (const text of cardTexts) expect(text).toMatch(/\d\skm.*\d% off target.*Match \d+\/100/);
}

/** Presses Find routes and returns the response to the submission. */
export async function submitSearch(page: Page, t: TFunction) {
  const submission = page.waitForResponse(
    (response) => response.url().endsWith('/search') && response.request().method() === 'POST',
  );
  await pressButton(page, t('planner:picker.findRoutes'));
  return submission;
}

/** Drags through `points`, which are fractions of the canvas. */
export async function drawStroke(page: Page, t: TFunction, points: number[][]): Promise<void> {
  const canvas = await page.getByRole('img', { name: t('planner:draw.canvas') }).boundingBox();
  for (const [index, [x, y]] of points.entries()) {
    const steps = index === 0 ? 1 : 4;
    await page.mouse.move(canvas.x + x * canvas.width, canvas.y + y * canvas.height, { steps });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}
