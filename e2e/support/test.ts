import { test as baseTest, expect, type Page } from '@playwright/test';

import { AppDriver } from './AppDriver';

// Chromium logs each refused or offline request itself. Server errors are recorded separately.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

function recordErrors(page: Page, errors: string[]) {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
  page.on('response', (response) => {
    if (response.status() === 500) {
      errors.push(`${response.url()} returned 500`);
    }
  });
}

interface Fixtures {
  errors: string[];
  app: AppDriver;
  /** A second phone, with its own storage. */
  secondApp: AppDriver;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
  errors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },
  app: async ({ page, errors }, provide) => {
    recordErrors(page, errors);
    await provide(new AppDriver(page));
  },
  secondApp: async ({ browser, errors }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    recordErrors(page, errors);
    await provide(new AppDriver(page));
    await context.close();
  },
});

export { expect };
