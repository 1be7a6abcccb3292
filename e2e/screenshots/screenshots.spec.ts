// Writes screenshots/<variant>/<screen>.png. Select some with `npm run screenshots -- -g <pattern>`.
import path from 'node:path';

import { SCREENS_BY_AREA } from '../screens';
import type { AppDriver } from '../support/AppDriver';
import { PROJECT_DIRECTORY } from '../support/baseConfig';
import {
  type CatalogScreen,
  createTranslator,
  hasEmptyVariant,
  resolveAccount,
  runSteps,
} from '../support/screenCatalog';
import { expect, test } from '../support/test';

const BLOCKED_STEP_TIMEOUT_MS = 5000;
const LONG_NAME_LENGTH = 60;

async function openScreen(
  app: AppDriver,
  screen: CatalogScreen,
  { isSeeded = true, language = 'en' } = {},
) {
  await app.launch(await resolveAccount(screen, isSeeded));
  await runSteps(app, await createTranslator(language), screen.steps);
}

/** Breaks the network just before the last tap, or before the launch if there is no tap. */
async function openWithBrokenNetwork(
  app: AppDriver,
  screen: CatalogScreen,
  mode: 'fail' | 'stall' | 'offline',
) {
  const t = await createTranslator('en');
  const lastStep = screen.steps.at(-1);
  if (!lastStep && mode !== 'offline') {
    await app.breakApi(mode, ['/me']);
    await app.launch(await resolveAccount(screen, true));
    return;
  }
  await openScreen(app, { ...screen, steps: screen.steps.slice(0, -1) });
  await app.page.waitForLoadState('networkidle');
  await (mode === 'offline' ? app.setOffline(true) : app.breakApi(mode));
  // A step that needs a response cannot finish. The screen that it stops on is the state to show.
  app.page.setDefaultTimeout(BLOCKED_STEP_TIMEOUT_MS);
  await Promise.allSettled([lastStep?.(app, t)]);
  app.page.setDefaultTimeout(0);
}

/** Only coaches can choose French, so this overrides the locale in the account's response. */
async function openInFrench(app: AppDriver, screen: CatalogScreen) {
  await app.page.route('**/me', async (route) => {
    const me = await (await route.fetch()).json();
    await route.fulfill({ json: { ...me, locale: 'fr-CA' } });
  });
  await openScreen(app, screen, { language: 'fr-CA' });
}

/** Pads every name and title in the API's responses to the longest name that a form accepts. */
async function openWithLongNames(app: AppDriver, screen: CatalogScreen) {
  await app.page.route('**', async (route, request) => {
    if (request.resourceType() !== 'xhr' || request.method() !== 'GET') {
      return route.fallback();
    }
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (key, value) =>
      value && /^(name|title|\w+Name)$/.test(key)
        ? value.padEnd(LONG_NAME_LENGTH, ' Vasconcelos de Albuquerque')
        : value,
    );
    await route.fulfill({ response, json });
  });
  await openScreen(app, screen);
}

const VARIANTS = {
  content: { open: openScreen },
  tall: { open: openScreen, options: { viewport: { width: 430, height: 1600 } } },
  french: {
    open: openInFrench,
    options: { locale: 'fr-CA', viewport: { width: 320, height: 720 } },
  },
  long: { open: openWithLongNames, options: { viewport: { width: 320, height: 720 } } },
  empty: { open: (app, screen) => openScreen(app, screen, { isSeeded: false }) },
  loading: { open: (app, screen) => openWithBrokenNetwork(app, screen, 'stall') },
  offline: { open: (app, screen) => openWithBrokenNetwork(app, screen, 'offline') },
  error: {
    open: async (app, screen) => {
      await openWithBrokenNetwork(app, screen, 'fail');
      await app.waitUntilLoaded();
    },
  },
};

/** Captures until two consecutive frames are equal. */
async function saveStableScreenshot(app: AppDriver, filePath: string) {
  let previousFrame = Buffer.alloc(0);
  await expect(async () => {
    const frame = await app.page.screenshot({ path: filePath });
    const isStable = frame.equals(previousFrame);
    previousFrame = frame;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [200] });
}

test.afterEach(async ({ page }) => {
  // Unload the app first, because removing a route releases the requests that it stalled.
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

for (const [variantName, { open, options }] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ ...options });
    for (const [area, screens] of Object.entries(SCREENS_BY_AREA)) {
      for (const screen of variantName === 'empty' ? screens.filter(hasEmptyVariant) : screens) {
        test(`${area} ${screen.name}`, async ({ app }) => {
          await open(app, screen);
          await saveStableScreenshot(
            app,
            path.join(PROJECT_DIRECTORY, 'screenshots', variantName, `${screen.name}.png`),
          );
        });
      }
    }
  });
}
