import path from 'node:path';

import { OUTPUT_DIRECTORY } from '../support/paths';
import { test } from '../support/test';

/** The status bar and home indicator of a 390×844 phone, and the status bar of a 360×640 one. */
const SAFE_AREA_INSETS_BY_WIDTH = { 390: { top: 47, bottom: 34 }, 360: { top: 24, bottom: 0 } };

/** Longer than the app's delayed skeletons and fades. */
const SETTLE_MS = 450;

export { expect } from '../support/test';

export const scene = test.extend<{ capture: (name: string) => Promise<void> }>({
  page: async ({ page, context, viewport }, provide) => {
    const session = await context.newCDPSession(page);
    const insets = SAFE_AREA_INSETS_BY_WIDTH[viewport.width];
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await provide(page);
  },

  /** Saves the page as `screenshots/<light|dark|german>/<name>.png`. */
  capture: ({ page }, provide, { project }) =>
    provide(async (name) => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
      });
    }),
});
