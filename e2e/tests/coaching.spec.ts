import { randomUUID } from 'node:crypto';

import { callApi, createCoach, createMember, saveLog } from '../support/api';
import { expect, test } from '../support/test';

let coach;
let student;

test.beforeEach(async () => {
  coach = await createCoach();
  student = await createMember(coach);
});

async function openRoster(app) {
  await app.launch(coach);
  await app.tapControl('Roster', 'tab');
}

async function readFocusOnHome(app, account) {
  await app.launch(account);
  return app.getText('Focus this week').locator('+ *').textContent();
}

test('acceptance 10: a focus assigned to a cohort shows on each student’s Home', async ({
  app,
  secondApp,
}) => {
  const priya = await createMember(coach, 'Priya Nair');
  const sam = await createMember(coach, 'Sam Lee');
  const memberIds = [student.userId, priya.userId, sam.userId];
  await callApi(coach, 'PUT', `/cohorts/${randomUUID()}`, { name: 'Beginners', memberIds });
  await openRoster(app);

  await app.tapControl('Beginners', 'radio');
  await app.tapControl('Select all');
  await app.tapControl('Assign focus');
  await app.tapInSheet('Guard retention', 'radio');
  await app.tapInSheet('Assign to 3 students');

  await expect(app.getSheet()).toBeHidden();
  expect(await readFocusOnHome(secondApp, student)).toBe('Guard retention');
  expect(await readFocusOnHome(secondApp, priya)).toBe('Guard retention');
  expect(await readFocusOnHome(secondApp, sam)).toBe('Guard retention');
});

test('a new cohort lists only its members', async ({ app }) => {
  await createMember(coach, 'Sam Lee');
  await openRoster(app);

  await app.tapControl('New cohort');
  await app.getField('Cohort name').fill('Competitors');
  await app.tapControl(/^Sam Lee/, 'checkbox');
  await app.tapControl('Save');

  await expect(app.getText('1 member')).toBeVisible();
  await expect(app.getText(/^(Sam Lee|Alex Martin)$/)).toHaveText(['Sam Lee']);
});

test('an offline check-in syncs and receives the coach’s reply', async ({
  app,
  secondApp,
  page,
}) => {
  await app.launch(student);
  await app.tapControl('Check-in');
  await app.setOffline(true);
  await app.tapControl('Low', 'radio');
  await app.getField('Note').fill('Sore neck');
  await app.tapControl('Check in');
  await expect(app.getText('Pending')).toBeVisible();
  await app.setOffline(false);
  await expect(app.getText('Pending')).toBeHidden();

  await secondApp.launch(coach);
  await secondApp.tapControl('1 check-in to answer');
  await secondApp.tapControl('Reply');
  await secondApp.getField('Your reply').fill('Take two days off');
  await secondApp.tapInSheet('Send reply');
  await expect(secondApp.getSheet()).toBeHidden();
  await page.reload();
  await app.tapControl('Check-in');

  await expect(app.getText('Take two days off')).toBeVisible();
});

test('the dashboard shows a student’s struggle', async ({ app }) => {
  await saveLog(student, { struggledWith: ['side_control'] });

  await app.launch(coach);

  await expect(app.getControl(/^Alex Martin/)).toContainText('Side control');
});

test('a student without tags has no strengths or struggles', async ({ app }) => {
  await saveLog(student);

  await app.launch(coach);

  await expect(app.getControl(/^Alex Martin/).getByText('Not enough data')).toHaveCount(2);
});

test('a coach promotes a student', async ({ app }) => {
  await openRoster(app);
  await app.tapControl(/^Alex Martin/);

  await app.tapControl('Set belt');
  await app.tapInSheet('Blue', 'radio');
  await app.tapInSheet('Save');

  await expect(app.getSheet()).toBeHidden();
  await expect(app.getControl('Blue belt', 'img')).toBeVisible();
});

test('a replaced invite code shows the new code', async ({ app }) => {
  await openRoster(app);
  await app.tapControl('Invite');

  await app.tapInSheet('Replace code');
  await app
    .getControl(/^Replace the code/, 'dialog')
    .getByLabel('Replace code')
    .click();

  await expect(app.getText(/^[A-Z0-9]{8}$/)).not.toHaveText(coach.inviteCode);
});

test('a removed member is asked to join a gym', async ({ app, secondApp }) => {
  await secondApp.launch(student);
  await openRoster(app);
  await app.tapControl(/^Alex Martin/);

  await app.tapControl('Remove from gym');
  await app.tapInSheet('Remove from gym');

  await expect(app.getText('Add your first student')).toBeVisible();
  await expect(secondApp.getField('Your name')).toHaveValue('Alex Martin');
});

test('a coach starts a group chat from a cohort', async ({ app }) => {
  await callApi(coach, 'PUT', `/cohorts/${randomUUID()}`, {
    name: 'Beginners',
    memberIds: [student.userId],
  });
  await openRoster(app);
  await app.tapControl('Beginners', 'radio');

  await app.tapControl('Message');
  await app.tapControl('Create group');

  await expect(app.getField('Message')).toBeVisible();
});

test('a double tap on Check in shows no validation error', async ({ app }) => {
  await app.launch(student);
  await app.tapControl('Check-in');
  await app.tapControl('Low', 'radio');

  await app.getControl('Check in').dblclick();

  await expect(app.getText('Check-in saved')).toBeVisible();
  await expect(app.getText('Choose the face that fits best.')).toBeHidden();
});

test('a link to a former member says that they left', async ({ app }) => {
  await callApi(coach, 'DELETE', `/members/${student.userId}`);
  await app.launch(coach);
  await app.tapControl(/^Notifications/);

  await app.tapControl(/Alex Martin joined/);

  await expect(app.getText('No longer at your gym')).toBeVisible();
});

test('removing a selected member deselects only that member', async ({ app }) => {
  await createMember(coach, 'Priya Nair');
  await openRoster(app);
  await app.tapControl('Alex Martin', 'checkbox');
  await app.tapControl('Priya Nair', 'checkbox');
  await app.tapControl(/^Alex Martin/);

  await app.tapControl('Remove from gym');
  await app.tapInSheet('Remove from gym');

  await expect(app.getText('1 selected')).toBeVisible();
});

test('a selected member who leaves the gym is deselected', async ({ app }) => {
  const priya = await createMember(coach, 'Priya Nair');
  const { gym } = await callApi(priya, 'GET', '/me');
  await app.page.clock.install();
  await openRoster(app);
  await app.tapControl('Alex Martin', 'checkbox');
  await app.tapControl('Priya Nair', 'checkbox');
  await app.tapControl('Home', 'tab');

  await callApi(priya, 'DELETE', `/gyms/${gym.id}/membership`);
  await app.page.clock.fastForward('00:15');
  await app.tapControl('Roster', 'tab');

  await expect(app.getText('1 selected')).toBeVisible();
});
