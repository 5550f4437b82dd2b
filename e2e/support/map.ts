import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Returns the map of the visible screen; the screens beneath it stay mounted. */
export function getMap(page: Page): Locator {
  return page.getByTestId('map-canvas').filter({ visible: true }).last();
}

/** Waits until the camera rests and every tile is drawn. */
export async function waitForMap(page: Page): Promise<void> {
  await expect(getMap(page)).toHaveAttribute('data-state', 'idle', { timeout: 60_000 });
}

export async function getCamera(page: Page) {
  const { bearing, zoom, center } = await getMap(page).evaluate((map) => ({ ...map.dataset }));
  return { bearing: Number(bearing), zoom: Number(zoom), center: center?.split(',').map(Number) };
}

/** Taps the middle of the part of Home's map that the panel leaves free. */
export async function pinStart(page: Page): Promise<void> {
  await getMap(page).locator('canvas').waitFor();
  const { x, y, width, height } = await page.getByTestId('map-free-area').boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
}

export async function dragMap(page: Page): Promise<void> {
  await page.mouse.move(120, 200);
  await page.mouse.down();
  await page.mouse.move(180, 260, { steps: 4 });
  await page.mouse.up();
}

export async function typePlace(page: Page, t: TFunction, text: string): Promise<void> {
  await page.getByRole('textbox', { name: t('map:search.label') }).fill(text);
}

/** Sets the start to the first result of the place search. */
export async function chooseTown(page: Page, t: TFunction, townName: string): Promise<void> {
  await typePlace(page, t, townName);
  await page.getByTestId('place-row').first().click();
}
