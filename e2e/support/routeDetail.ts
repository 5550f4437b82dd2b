import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { waitForMap } from './map';
import { getSuggestionCards, submitSearch, waitForSuggestions } from './planner';

/** From the shape picker, searches and opens the first route that `isMatch` accepts. Returns it. */
export async function openSuggestion(page: Page, t: TFunction, isMatch: (suggestion) => boolean) {
  const response = await submitSearch(page, t);
  const { id } = await response.json();
  await waitForSuggestions(page);
  const { suggestions } = await (await page.request.get(`${response.url()}/${id}`)).json();
  const index = suggestions.findIndex(isMatch);
  expect(index, 'no suggestion satisfies isMatch').not.toBe(-1);

  await getSuggestionCards(page).nth(index).click();
  await page.getByRole('radio', { name: t('map:route.orientation.north') }).waitFor();
  await waitForMap(page);
  return suggestions[index];
}

export function openBestSuggestion(page: Page, t: TFunction) {
  return openSuggestion(page, t, () => true);
}
