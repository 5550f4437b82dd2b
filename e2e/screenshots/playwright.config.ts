import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.scenes.ts',
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'german', use: { locale: 'de-AT', viewport: { width: 360, height: 640 } } },
  ],
});
