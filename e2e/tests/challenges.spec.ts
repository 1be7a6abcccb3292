import { randomUUID } from 'node:crypto';

import { callApi, createCoach, createMember, getDate } from '../support/api';
import {
  chooseFile,
  createLinkedVideo,
  createVideoFile,
  getVideoProperty,
  uploadVideo,
} from '../support/classroom';
import { expect, test } from '../support/test';

let coach;
let student;

test.beforeEach(async () => {
  coach = await createCoach();
  student = await createMember(coach);
});

async function createChallenge() {
  const videoId = await createLinkedVideo(coach);
  const body = { weekStart: getDate(), title: '50 hip escapes', points: 40, videoId };
  return callApi(coach, 'PUT', `/challenges/${randomUUID()}`, body);
}

async function chooseEntryFile(app) {
  await app.launch(student);
  await app.tapControl(/^Weekly Challenge/);
  await app.tapControl('Post your entry');
  await chooseFile(app, 'Choose from your videos', createVideoFile({ durationSec: 20 }));
}

test('a coach sets this week’s challenge', async ({ app }) => {
  await createLinkedVideo(coach, { title: 'Hip escape drill' });
  await app.launch(coach);
  await app.tapControl('Challenge');
  await app.tapControl('Add your first challenge');
  await app.getField('Title').fill('30 bridges');
  await app.tapControl(/^Drill video/);
  await app.tapInSheet(/^Hip escape drill/, 'radio');

  await app.tapControl('Save');

  await expect(app.getControl(/30 bridges \+40 XP/)).toBeVisible();
});

test('the challenge editor offers Retry for a refused drill video', async ({ app }) => {
  await app.launch(coach);
  await app.tapControl('Challenge');
  await app.tapControl('Add your first challenge');
  await app.tapControl(/^Drill video/);
  await app.tapInSheet('Add video');
  await app.tapControl(/^Choose a video/);
  const file = { name: 'clip.mp4', mimeType: 'video/mp4', buffer: Buffer.from('text') };
  await chooseFile(app, 'Choose from your videos', file);
  await app.getField('Title').fill('Hip escape drill');

  await app.tapControl('Save');

  await expect(app.getControl('Retry')).toBeVisible();
});

test('a posted entry plays and earns the points', async ({ app }) => {
  await createChallenge();
  await chooseEntryFile(app);

  await app.tapControl('Post · +40 XP');
  await app.tapControl('Play, Entry by Alex Martin');

  await expect.poll(() => getVideoProperty(app, 'currentTime')).toBeGreaterThan(0.5);
  await app.tapControl('Back');
  await expect(app.getText('40 XP')).toBeVisible();
});

test('a failed entry upload can be retried', async ({ app, page }) => {
  await createChallenge();
  await page.route(/\/media\b/, (route) => route.abort());
  await chooseEntryFile(app);
  await app.getControl('Retry').waitFor();
  await page.unrouteAll();

  await app.tapControl('Retry');

  await expect(app.getControl('Post · +40 XP')).toBeEnabled();
});

test('a coach removes an entry', async ({ app }) => {
  const challenge = await createChallenge();
  const mediaId = await uploadVideo(student, createVideoFile({ durationSec: 2 }), 'clip');
  await callApi(student, 'PUT', `/challenges/${challenge.id}/entry`, { mediaId });
  await app.launch(coach);
  await app.tapControl('Challenge');
  await app.tapControl(/50 hip escapes/);

  await app.tapControl('More, Entry by Alex Martin');
  await app.tapInSheet('Delete entry');
  await app.tapInSheet('Delete');

  await expect(app.getText('No entries')).toBeVisible();
});
