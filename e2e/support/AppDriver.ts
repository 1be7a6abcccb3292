import { expect, type Page } from '@playwright/test';

import type { Account } from './api';

type Name = string | RegExp;
export type Role = Parameters<Page['getByRole']>[0];

/** One phone running the app. Locators match exactly, and only what is on screen. */
export class AppDriver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Opens the app. With `account`, it starts signed in; a later reload keeps the app's state. */
  async launch(account?: Account) {
    if (account) {
      // A document of the same origin that is not the app, to reach its storage.
      await this.page.goto('/health');
      await this.page.evaluate(
        ({ token, userId }) =>
          localStorage.setItem('authSession', JSON.stringify({ token, userId })),
        account,
      );
    }
    await this.page.goto('/');
  }

  getText(text: Name) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  getControl(name: Name, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getField(name: Name) {
    return this.getControl(name, 'textbox');
  }

  getSheet() {
    return this.page.getByRole('dialog').last();
  }

  tapControl(name: Name, role: Role = 'button') {
    return this.getControl(name, role).click();
  }

  tapInSheet(name: Name, role: Role = 'button') {
    return this.getSheet().getByRole(role, { name, exact: true }).click();
  }

  setOffline(isOffline: boolean) {
    return this.page.context().setOffline(isOffline);
  }

  /** Fails or stalls API requests, except to `allowedPaths`. Undo it with `page.unrouteAll()`. */
  breakApi(mode: 'fail' | 'stall', allowedPaths: string[] = []) {
    return this.page.route('**', async (route, request) => {
      if (
        request.resourceType() !== 'xhr' ||
        allowedPaths.includes(new URL(request.url()).pathname)
      ) {
        await route.fallback();
      } else if (mode === 'fail') {
        await route.abort();
      }
    });
  }

  async waitUntilLoaded() {
    await expect(this.page.getByRole('button').first()).toBeVisible();
    await expect(this.page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
  }

  /** Waits for the throttled write of the query cache to contain `text`. */
  async waitUntilCached(text: string) {
    await expect.poll(() => this.page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
  }
}
