import { randomUUID } from 'node:crypto';

import { callApi, createCoach, createMember, saveLog } from '../support/api';
import { createLinkedVideo } from '../support/classroom';
import { expect, test } from '../support/test';

let coach;
let student;

test.beforeEach(async () => {
  coach = await createCoach();
  student = await createMember(coach);
});

async function createPath(videoFields = {}) {
  const videoId = await createLinkedVideo(coach, videoFields);
  const steps = ['Low mount', 'High mount'].map((title) => ({ id: randomUUID(), title, videoId }));
  return callApi(coach, 'PUT', `/paths/${randomUUID()}`, {
    title: 'Mount',
    system: 'mount',
    steps,
  });
}

test('a completed step pays 15 XP and Home continues with the next', async ({ app }) => {
  await createPath();
  await app.launch(student);
  await app.tapControl(/Start · Mount Low mount/);

  await app.tapControl('Mark done');
  await expect(app.getText('2 · High mount')).toBeVisible();
  await app.tapControl('Back');

  await expect(app.getText('15 XP')).toBeVisible();
  await expect(app.getControl(/Continue · Mount High mount/)).toBeVisible();
});

test('a subscribers-only step leads to the upsell', async ({ app }) => {
  await createPath({ audience: 'subscribers' });
  await app.launch(student);
  await app.tapControl(/Start · Mount/);

  await app.tapControl('Get access');

  await expect(app.getControl('Ask for access')).toBeVisible();
});

test('a coach creates a path and reorders its steps', async ({ app }) => {
  await createLinkedVideo(coach, { title: 'Low mount' });
  await app.launch(coach);
  await app.tapControl('Paths');
  await app.tapControl('Add your first path');
  await app.getField('Title').fill('Top game');
  await app.tapControl(/^Position or submission/);
  await app.tapInSheet('Mount', 'radio');
  await app.tapControl('Add videos');
  await app.tapInSheet(/^Low mount/, 'checkbox');
  await app.tapControl('Add 1 step');
  await app.tapControl('Write a step');
  await app.getField('Step title').fill('Why mount');
  await app.tapControl('Video, No video');
  await app.tapInSheet(/^Low mount/, 'radio');
  await app.tapControl('Done');

  await app.tapControl(/^Move .*Why mount.* up$/);
  await app.tapControl('Save');

  await expect(app.getControl(/2 steps Top game .*Next: Why mount/)).toBeVisible();
});

test('a coach adds a first video without leaving the path editor', async ({ app }) => {
  await app.launch(coach);
  await app.tapControl('Paths');
  await app.tapControl('Add your first path');
  await app.tapControl('Add videos');

  await app.tapInSheet('Add video');
  await app.tapControl('Link', 'radio');
  await app.getField('Video link').fill('https://videos.example.com/watch/lesson');
  await app.getField('Title').fill('Low mount');
  await app.tapControl('Save');
  await app.tapControl('Add videos');

  await expect(app.getControl(/^Low mount/, 'checkbox')).toBeVisible();
});

test('a coach deletes a path', async ({ app }) => {
  await createPath();
  await app.launch(coach);
  await app.tapControl('Paths');
  await app.tapControl(/Next: Low mount/);
  await app.tapControl('More');

  await app.tapInSheet('Delete path');
  await app.tapInSheet('Delete');

  await expect(app.getControl('Add your first path')).toBeVisible();
});

test('feedback on a struggle opens its path step', async ({ app }) => {
  await createPath();
  await saveLog(student, { struggledWith: ['mount'] });
  await app.launch(student);
  await app.tapControl('Feedback');

  await app.tapControl(/^Low mount/);

  await expect(app.getText('1 · Low mount')).toBeVisible();
});

test('the assistant receives path progress', async ({ app, page }) => {
  const { steps } = await createPath();
  await callApi(student, 'PUT', `/path-steps/${steps[0].id}/completion`);
  await callApi(student, 'PUT', '/model-access/consent', { hasConsented: true });
  await app.launch(student);
  await app.getControl(/Continue · Mount/).waitFor();
  await app.tapControl('Assistant', 'tab');
  await app.getField('Ask about your training').fill('What is next?');
  const request = page.waitForRequest('**/assistant');

  await app.tapControl('Send');

  expect((await request).postDataJSON().pathProgress).toEqual([
    { title: 'Mount', completedStepCount: 1, stepCount: 2 },
  ]);
});
