import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { waitForMap } from './map';
import { getSuggestionCards, submitSearch, waitForSuggestions } from './planner';

/** From the shape picker, searches and opens the best route. Returns that suggestion's JSON. */
export async function openBestSuggestion(page: Page, t: TFunction) {
  const response = await submitSearch(page, t);
  const { id } = await response.json();
  await waitForSuggestions(page);
  await getSuggestionCards(page).first().click();
  await page.getByRole('radio', { name: t('map:route.orientation.north') }).waitFor();
  await waitForMap(page);
  const job = await (await page.request.get(`${response.url()}/${id}`)).json();
  return job.suggestions[0];
}
