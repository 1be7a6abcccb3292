import path from 'node:path';

import { callApi, createCoach, createMember } from '../support/api';
import { PROJECT_DIRECTORY } from '../support/baseConfig';
import { chooseFile, getFirstTabId, grantAccess, openClassroom } from '../support/classroom';
import { expect, test } from '../support/test';

const IMAGE_PATH = path.join(PROJECT_DIRECTORY, 'assets', 'icon.png');

async function createCoachWithTab(displayName, name) {
  const coach = await createCoach(displayName);
  await callApi(coach, 'PUT', `/classroom/labels/tabs/${await getFirstTabId(coach)}`, { name });
  return coach;
}

async function createSubscriberOfTwoCoaches() {
  const ownCoach = await createCoachWithTab('Camille Roy', 'Guard');
  const { userId: coachId } = await createCoachWithTab('Diego Silva', 'Passing');
  const student = await createMember(ownCoach);
  await grantAccess(ownCoach, student);
  const receipt = JSON.stringify({ purchaseId: coachId, coachId, expiresAt: '2100-01-01T00:00Z' });
  await callApi(student, 'POST', '/purchases', { receipt });
  return student;
}

async function switchToDiego(app) {
  await expect(app.getControl('Guard', 'tab')).toBeVisible();
  await app.tapControl(/^Switch coach/);
  await app.tapInSheet(/^Diego Silva/, 'radio');
  await expect(app.getControl('Passing', 'tab')).toBeVisible();
}

test('acceptance 11: the Classroom reopens on the last coach, with their tabs', async ({ app }) => {
  await openClassroom(app, await createSubscriberOfTwoCoaches());
  await switchToDiego(app);

  await app.page.reload();
  await app.tapControl('Classroom', 'tab');

  await expect(app.getControl('Switch coach, Diego Silva')).toBeVisible();
  await expect(app.getControl('Passing', 'tab')).toBeVisible();
  await expect(app.getControl('Guard', 'tab')).toBeHidden();
});

test('a new phone opens on the last coach that the server stored', async ({ app, secondApp }) => {
  const student = await createSubscriberOfTwoCoaches();
  await openClassroom(app, student);
  await switchToDiego(app);

  await openClassroom(secondApp, student);

  await expect(secondApp.getControl('Passing', 'tab')).toBeVisible();
});

test('a purchase opens the classroom until it expires', async ({ app, page }) => {
  await openClassroom(app, await createMember(await createCoach()));

  await app.tapControl('Subscribe · $19.99 a month');
  await expect(app.getControl('Lessons', 'tab')).toBeVisible();
  await page.evaluate('expireFakePurchases()');
  await page.reload();
  await app.tapControl('Classroom', 'tab');

  await expect(app.getControl('Renew · $19.99 a month')).toBeVisible();
});

test('a member asks for access and the coach grants it', async ({ app, secondApp }) => {
  const coach = await createCoach();
  await openClassroom(app, await createMember(coach));
  await app.tapControl('Ask for access');
  await expect(app.getText(/^You asked Camille for access/)).toBeVisible();

  await secondApp.launch(coach);
  await secondApp.tapControl(/^Notifications/);
  await secondApp.tapControl(/Alex Martin asked for access/);
  await secondApp.tapControl('Accept Alex Martin');
  await secondApp.tapInSheet('Grant access');
  await expect(secondApp.getText('Granted')).toBeVisible();
  await app.page.reload();
  await app.tapControl(/^Notifications/);
  await app.tapControl(/Camille Roy gave you access/);

  await expect(app.getControl('Lessons', 'tab')).toBeVisible();
});

test('a coach adds a tab and moves it first', async ({ app }) => {
  await openClassroom(app, await createCoach());

  await app.tapControl('Edit classroom');
  await app.tapControl('Add a tab');
  await app.getField('Name').fill('Seminars');
  await app.tapInSheet('Save');
  await app.tapControl('Move Seminars up');
  await app.tapControl('Back');

  await expect(app.getControl(/Seminars|Lessons/, 'tab')).toHaveText(['Seminars', 'Lessons']);
});

test('a coach uploads a cover', async ({ app, page }) => {
  await openClassroom(app, await createCoach());

  await app.tapControl('Edit classroom');
  await app.tapControl('Cover and details');
  await app.tapControl('Change cover');
  await chooseFile(app, 'Choose a photo', IMAGE_PATH);
  await expect(page.locator('img[src*="/files/images/"]:visible')).toHaveCount(1);
  await app.tapControl('Save');
  await app.tapControl('Back');

  await expect(page.locator('img[src*="/files/images/"]')).toHaveJSProperty('naturalWidth', 1024);
});

test('a profile photo appears in the header', async ({ app, page }) => {
  await app.launch(await createMember(await createCoach()));

  await app.tapControl('Profile');
  await app.tapControl('Change photo');
  await chooseFile(app, 'Choose a photo', IMAGE_PATH);
  await expect(app.getText('Photo saved')).toBeVisible();
  await app.tapControl('Back');

  await expect(page.locator('img[src*="/files/photos/"]')).toHaveJSProperty('naturalWidth', 512);
});
