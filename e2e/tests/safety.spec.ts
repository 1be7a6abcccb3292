import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { callApi, createCoach, createFormerMember, createMember, saveLog } from '../support/api';
import { createGroup, openMessageActions, sendMessages } from '../support/chat';
import { grantAccess, openClassroom } from '../support/classroom';
import { expect, test } from '../support/test';

async function leaveGym(app) {
  await app.tapControl('Settings');
  await app.tapControl(/^Leave gym/);
  await app.tapControl('Leave this gym');
  await expect(app.getText('Find your next gym')).toBeVisible();
}

async function joinNewGym(app) {
  const { inviteCode } = await createCoach('Diego Silva', { name: 'Harbour Grappling' });
  await app.tapControl('Continue');
  await app.getField('Invite code').fill(inviteCode);
  await app.tapControl('Join gym');
}

test('a student changes gyms and keeps their log', async ({ app }) => {
  const student = await createMember(await createCoach());
  await saveLog(student);
  await app.launch(student);

  await leaveGym(app);
  await expect(app.getText('You keep your training log, XP and streak.')).toBeVisible();
  await joinNewGym(app);

  await expect(app.getText('Gi session')).toBeVisible();
});

test('cached data of the former gym is not shown in the next', async ({ app }) => {
  const coach = await createCoach();
  const student = await createMember(coach);
  await createGroup(coach, [student]);
  await app.launch(student);
  await app.tapControl(/^Chat/, 'tab');
  await app.waitUntilCached('Competition team');
  await app.page.route(/\/conversations(\?|$)/, () => undefined);

  await leaveGym(app);
  await joinNewGym(app);
  await app.tapControl(/^Chat/, 'tab');

  await expect(app.getControl('New chat')).toBeVisible();
  await expect(app.getText('Competition team')).toBeHidden();
});

test('a user without a gym exports their data', async ({ app }) => {
  await app.launch(await createFormerMember());
  const download = app.page.waitForEvent('download');

  await app.tapControl(/^Export my data/);

  const exported = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exported).toMatchObject({
    profile: [{ displayName: 'Alex Martin' }],
    trainingLogs: [{ durationMin: 60 }],
  });
});

test('a user without a gym deletes their account', async ({ app }) => {
  await app.launch(await createFormerMember());

  await app.tapControl(/^Delete account/);
  await app.tapControl('Delete my account');
  await app.tapControl('Delete permanently');

  await expect(app.getText('Your account and its data were deleted.')).toBeVisible();
});

test('a member is asked to join another gym when the coach deletes their account', async ({
  app,
  secondApp,
}) => {
  const coach = await createCoach();
  await secondApp.launch(await createMember(coach));
  await app.launch(coach);

  await app.tapControl('Settings');
  await app.tapControl(/^Delete account/);
  await expect(app.getText('Northside BJJ will close')).toBeVisible();
  await app.tapControl('Delete my account');
  await app.tapControl('Delete permanently');

  await expect(secondApp.getText(/^Northside BJJ has closed/)).toBeVisible();
});

test('a coach removes a reported message', async ({ app, secondApp }) => {
  const coach = await createCoach();
  const student = await createMember(coach);
  const author = await createMember(coach, 'Sam Lee');
  await sendMessages(author, (await createGroup(author, [student])).id, ['Just quit']);
  await app.launch(student);
  await app.tapControl(/^Chat/, 'tab');
  await app.tapControl(/^Competition team/);
  await app.waitUntilLoaded();

  await openMessageActions(app, 'Just quit');
  await app.tapControl(/^Report message/);
  await app.tapControl('Harassment or hate', 'radio');
  await app.tapControl('Send report');
  await expect(app.getText('Report sent. Thank you.')).toBeVisible();
  await secondApp.launch(coach);
  await secondApp.tapControl(/^1 report to review/);
  await secondApp.tapControl('Remove');
  await secondApp.tapControl('Remove content');

  await expect(secondApp.getText('Nothing to review')).toBeVisible();
  await expect(app.getText('Just quit')).toBeHidden();
});

test('a reported post reaches the queue', async ({ app }) => {
  const coach = await createCoach();
  const student = await createMember(coach);
  await grantAccess(coach, student);
  await callApi(coach, 'POST', `/classrooms/${coach.userId}/posts`, {
    id: randomUUID(),
    body: 'Buy my supplements',
  });
  await openClassroom(app, student);
  await app.tapControl('Discussion', 'tab');

  await app.tapControl(/, Post by Camille Roy$/);
  await app.tapControl(/^Report post/);
  await app.tapControl('Spam', 'radio');
  await app.tapControl('Send report');

  await expect
    .poll(() => callApi(coach, 'GET', '/reports'))
    .toMatchObject({ items: [{ text: 'Buy my supplements', reason: 'spam' }] });
});
