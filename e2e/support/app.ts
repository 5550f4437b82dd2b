import type { Page } from '@playwright/test';

export function getApiUrl(): string {
  return process.env.E2E_API_URL;
}

/** Opens the preview on Home. With `cannedJob`, every search is answered by that canned job. */
export async function openApp(page: Page, options: { cannedJob?: string } = {}): Promise<void> {
  const query = new URLSearchParams({ apiUrl: getApiUrl(), ...options });
  await page.goto(`${process.env.E2E_PREVIEW_URL}/?${query}`);
  await page.getByRole('tablist').waitFor();
}

export async function openTab(page: Page, label: string): Promise<void> {
  await page.getByRole('tab', { name: label, exact: true }).click();
}

export async function pressButton(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: label, exact: true }).click();
}
