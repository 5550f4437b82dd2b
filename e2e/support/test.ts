import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '../../src/i18n/i18n';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

export { expect };

export const test = baseTest.extend<{ t: TFunction; checkPage: void }>({
  /** Translates into the browser's language, which the app uses by default. */
  t: ({ locale }, provide) => provide(i18n.getFixedT(new Intl.Locale(locale).language)),

  /** Fails any test in which the app throws an uncaught error or contacts an outside host. */
  checkPage: [
    async ({ context }, runTest) => {
      const problems: string[] = [];
      context.on('weberror', (webError) => problems.push(webError.error().stack));
      context.on('request', (request) => {
        const { hostname } = new URL(request.url());
        if (hostname && !LOOPBACK_HOSTS.includes(hostname)) problems.push(request.url());
      });
      await runTest();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});
