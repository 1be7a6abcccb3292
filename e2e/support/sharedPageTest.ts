import type { Page } from '@playwright/test';

import { baseConfig } from './baseConfig';
import { test as isolatedTest } from './test';

/** Reuses one page per worker and clears its storage, so that Chromium compiles the app once. */
export const test = isolatedTest.extend<object, { sharedPage: Page }>({
  sharedPage: [
    async ({ browser }, provide) => {
      const page = await browser.newPage({ ...baseConfig.use, ...baseConfig.use.contextOptions });
      page.setDefaultTimeout(baseConfig.use.actionTimeout);
      await provide(page);
      await page.close();
    },
    { scope: 'worker' },
  ],
  page: async ({ sharedPage }, provide) => {
    await provide(sharedPage);
    await sharedPage.goto('about:blank');
    await sharedPage.context().setOffline(false);
    // Another document of the same origin, so that the app cannot write to storage again.
    await sharedPage.goto('/health');
    await sharedPage.unrouteAll({ behavior: 'ignoreErrors' });
    await sharedPage.evaluate(() =>
      [localStorage, sessionStorage].forEach((storage) => storage.clear()),
    );
  },
});
