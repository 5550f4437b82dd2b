import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from '../../scripts/findChromium';
import { OUTPUT_DIRECTORY } from './paths';

/** What the end-to-end tests and the screenshots share: a phone-sized Chromium and the servers. */
export const baseConfig: PlaywrightTestConfig = {
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  outputDir: path.join(OUTPUT_DIRECTORY, 'e2e-results'),
  // Chromium draws maps in software, which already occupies more than one core.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
};
