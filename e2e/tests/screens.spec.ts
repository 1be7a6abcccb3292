import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SCREENS_BY_AREA } from '../screens';
import { PROJECT_DIRECTORY } from '../support/baseConfig';
import {
  type CatalogScreen,
  createTranslator,
  hasEmptyVariant,
  resolveAccount,
  runSteps,
} from '../support/screenCatalog';
import { test } from '../support/sharedPageTest';
import { expect } from '../support/test';

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

/** Lists text that extends past the screen's edge outside a horizontal scroller. */
function listOverflowingTexts(page: Page) {
  return page.locator('[dir="auto"]:visible').evaluateAll((elements) => {
    const isInHorizontalScroller = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement));
    return elements
      .filter((element) => element.getBoundingClientRect().right > window.innerWidth + 1)
      .filter((element) => !isInHorizontalScroller(element))
      .map((element) => `overflow: ${element.textContent}`);
  });
}

function testScreen(area: string, screen: CatalogScreen, isSeeded: boolean) {
  test(`${area} ${screen.name} has no defect in ${isSeeded ? 'the seeded' : 'an empty'} gym`, async ({
    app,
    page,
  }) => {
    await app.launch(await resolveAccount(screen, isSeeded));

    await runSteps(app, await createTranslator('en'), screen.steps);

    expect([...(await listOverflowingTexts(page)), ...(await listSeriousViolations(page))]).toEqual(
      [],
    );
  });
}

test.beforeEach(({ page }) => page.setViewportSize({ width: 320, height: 720 }));

for (const [area, screens] of Object.entries(SCREENS_BY_AREA)) {
  for (const screen of screens) {
    testScreen(area, screen, true);
    if (hasEmptyVariant(screen)) {
      testScreen(area, screen, false);
    }
  }
}

test('every route has an entry in the screen catalog', () => {
  const routesDirectory = path.join(PROJECT_DIRECTORY, 'src', 'navigation', 'routes');
  const routeNames = readdirSync(routesDirectory).flatMap((fileName) =>
    readFileSync(path.join(routesDirectory, fileName), 'utf8').match(/(?<=name=")\w+/g),
  );
  const catalogNames = Object.values(SCREENS_BY_AREA)
    .flat()
    .map(({ name }) => name.split('-')[0]);

  expect(routeNames.filter((name) => !catalogNames.includes(name))).toEqual([]);
});
