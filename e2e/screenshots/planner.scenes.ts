import type { Page } from '@playwright/test';

import { pressButton } from '../support/app';
import {
  drawStroke,
  getSuggestionCards,
  HOUSE,
  openShapePicker,
  pressRadio,
  waitForSuggestions,
} from '../support/planner';
import { expect, scene } from './scene';

const TABLET_SIZE = { width: 820, height: 1080 };
const LETTER_M = [
  [0.2, 0.8],
  [0.24, 0.22],
  [0.5, 0.6],
  [0.76, 0.22],
  [0.8, 0.8],
];

/** The text that each canned job shows. */
const TEXT_KEYS_BY_CANNED_JOB = {
  queued: 'waiting.phases.queued',
  preparing: 'waiting.phases.preparing',
  searching: 'waiting.phases.searching',
  searching_online: 'waiting.phases.searchingOnline',
  empty: 'empty.noMatch',
  empty_alternatives: 'empty.alternatives',
  too_long: 'empty.title',
  unsupported: 'unsupported.title',
  failed: 'failed.causes.internal_error',
  download_failed: 'failed.causes.download_failed',
  download_budget_exhausted: 'failed.causes.download_budget_exhausted',
  timeout: 'failed.timeoutTitle',
  cancelled: 'failed.causes.interrupted',
  queue_full: 'refused.busy.title',
  rate_limited: 'refused.rateLimited.title',
};

async function waitForMiniMaps(page: Page): Promise<void> {
  const mapCount = await page.getByTestId('mini-map').count();
  await expect(page.getByTestId('mini-map-tiles')).toHaveCount(mapCount, { timeout: 90_000 });
}

scene('shape picker and Draw', async ({ page, context, t, capture }) => {
  await openShapePicker(page, t);
  await capture('picker');

  await pressButton(page, t('planner:picker.drawYourOwn'));
  await capture('draw-empty');
  await drawStroke(page, t, [
    [0.45, 0.5],
    [0.55, 0.45],
  ]);
  await capture('draw-too-small');
  await pressButton(page, t('planner:draw.clear'));
  await drawStroke(page, t, LETTER_M);
  await capture('draw-open');
  await pressButton(page, t('planner:draw.clear'));
  await drawStroke(page, t, HOUSE);
  await capture('draw-closed');
  await pressButton(page, t('common:actions.back'));
  await capture('draw-discard');
  await pressButton(page, t('planner:draw.keepDrawing'));

  await pressButton(page, t('planner:draw.useShape'));
  await capture('picker-custom');
  await context.setOffline(true);
  await page.getByText(t('planner:picker.modeNote')).scrollIntoViewIfNeeded();
  await capture('picker-offline');
});

scene('shape picker and Draw on a tablet', async ({ page, t, capture }) => {
  await page.setViewportSize(TABLET_SIZE);
  await openShapePicker(page, t);
  await capture('picker-wide');

  await pressButton(page, t('planner:picker.drawYourOwn'));
  await drawStroke(page, t, HOUSE);
  await capture('draw-wide');
});

scene('results on real streets', async ({ page, t, capture }) => {
  await openShapePicker(page, t);
  await pressButton(page, t('planner:picker.findRoutes'));
  await waitForSuggestions(page);
  await waitForMiniMaps(page);
  await capture('results');

  await getSuggestionCards(page).last().scrollIntoViewIfNeeded();
  await capture('results-end');

  await page.setViewportSize(TABLET_SIZE);
  await expect(getSuggestionCards(page).first()).toBeInViewport({ ratio: 1 });
  await waitForMiniMaps(page);
  await capture('results-wide');
});

scene('a single result', async ({ page, t, capture }) => {
  await openShapePicker(page, t, { cannedJob: 'done' });
  await page.route('**/search', async (route) => {
    const response = await route.fetch();
    const job = await response.json();
    await route.fulfill({ response, json: { ...job, suggestions: job.suggestions.slice(0, 1) } });
  });
  await pressButton(page, t('planner:picker.findRoutes'));
  await waitForSuggestions(page);
  await waitForMiniMaps(page);
  await capture('results-single');
});

scene('each canned job', async ({ page, t, capture }) => {
  await openShapePicker(page, t);
  for (const [cannedJob, textKey] of Object.entries(TEXT_KEYS_BY_CANNED_JOB)) {
    await page.setExtraHTTPHeaders({ 'X-Canned-Job': cannedJob });
    await pressRadio(
      page,
      t(`common:modes.${cannedJob === 'unsupported' ? 'roads' : 'roads_trails'}`),
    );
    await pressButton(page, t('planner:picker.findRoutes'));
    await page.getByText(t(`planner:${textKey}`), { exact: true }).waitFor();
    await waitForMiniMaps(page);
    await capture(`results-${cannedJob.replaceAll('_', '-')}`);
    await page
      .getByRole('button', { name: t('common:actions.back') })
      .first()
      .click();
  }
});

scene('a long wait', async ({ page, context, t, capture }) => {
  await page.clock.install();
  await openShapePicker(page, t, { cannedJob: 'preparing' });
  await pressRadio(page, t('common:motifs.tree'));
  await pressButton(page, t('planner:picker.findRoutes'));
  await page.getByText(t('planner:waiting.phases.preparing')).waitFor();

  await page.clock.fastForward(181_000);
  await page.getByText(t('planner:waiting.stillWorking')).waitFor();
  await capture('results-still-working');

  await context.setOffline(true);
  await page.getByText(t('planner:waiting.phases.offline')).waitFor();
  await capture('results-offline');
});
