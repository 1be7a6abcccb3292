import { randomUUID } from 'node:crypto';

import { callApi, createCoach, createMember } from '../support/api';
import {
  addLesson,
  chooseFile,
  createVideoFile,
  getVideoProperty,
  grantAccess,
  openClassroom,
  uploadVideo,
} from '../support/classroom';
import { expect, test } from '../support/test';

const CHAPTERS = [
  { startSec: 0, title: 'Why half guard' },
  { startSec: 60, title: 'Knee shield' },
  { startSec: 118, title: 'Questions' },
];
const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

async function submitVideo(app, file) {
  await app.tapControl('Add video');
  await app.tapControl(/^Choose a video/);
  await chooseFile(app, 'Choose from your videos', file);
  await app.getField('Title').fill('Half guard');
  await app.getField('Chapters').fill('0:00 Why half guard\n1:00 Knee shield');
  await app.tapControl('Save');
}

async function openVideoEditor(app) {
  await app.tapControl('More');
  await app.tapInSheet('Edit video');
}

async function expectPlaybackPast(app, positionSec) {
  await expect.poll(() => getVideoProperty(app, 'currentTime')).toBeGreaterThan(positionSec);
}

/** Opens the first of two lessons as a subscriber. */
async function openLesson(app) {
  const coach = await createCoach();
  const student = await createMember(coach);
  const mediaId = await uploadVideo(coach, createVideoFile());
  await addLesson(coach, mediaId, { chapters: CHAPTERS });
  await addLesson(coach, mediaId, { title: 'Knee cut' });
  await grantAccess(coach, student);
  await openClassroom(app, student);
  await app.tapControl(/^Half guard/);
  return { coach, student };
}

async function pauseUntilUrlExpires(app) {
  await app.tapControl('1:00, Knee shield');
  await expectPlaybackPast(app, 60);
  await app.tapControl('Pause');
  await app.page.clock.setSystemTime(Date.now() + TWO_HOURS_MS);
}

test('an uploaded video is processed, plays, and resumes after leaving', async ({ app }) => {
  await openClassroom(app, await createCoach());
  await submitVideo(app, createVideoFile());

  await app.tapControl('Half guard Technique · 2 chapters');
  await app.tapControl('1:00, Knee shield');
  await expectPlaybackPast(app, 61.5);
  await app.tapControl('Back');
  await app.tapControl(/^Continue watching/);

  await expectPlaybackPast(app, 62);
});

test('a failed upload continues from its last part', async ({ app, page }) => {
  const storedOffsets = [];
  page.on('response', (response) =>
    storedOffsets.push(...(response.url().match(/offset=\d+/) ?? [])),
  );
  await page.route(/parts\?offset=[1-9]/, (route) => route.abort());
  await openClassroom(app, await createCoach());
  await submitVideo(app, createVideoFile({ durationSec: 100, bitRate: 500_000 }));
  await expect(app.getControl('Retry')).toBeVisible();

  await page.unrouteAll();
  await app.tapControl('Retry');

  await expect(app.getControl(/^Half guard/)).toBeVisible();
  expect(storedOffsets).toEqual(['offset=0', 'offset=4194304']);
});

test('a text file named clip.mp4 is refused, and its draft is kept', async ({ app }) => {
  await openClassroom(app, await createCoach());

  await submitVideo(app, { name: 'clip.mp4', mimeType: 'video/mp4', buffer: Buffer.from('Notes') });

  await expect(app.getText(/^This file isn’t a video/)).toBeVisible();
  await app.tapControl('Edit');
  await expect(app.getField('Chapters')).toHaveValue('0:00 Why half guard\n1:00 Knee shield');
});

test('editing a linked video keeps it in the tab that it was moved to', async ({ app }) => {
  const coach = await createCoach();
  await callApi(coach, 'PUT', `/classroom/labels/tabs/${randomUUID()}`, { name: 'Guard' });
  await openClassroom(app, coach);
  await app.tapControl('Add video');
  await app.tapControl('Link', 'radio');
  await app.getField('Video link').fill('Look at this: videos.example.com/watch?v=1');
  await app.getField('Title').fill('Half guard');
  await app.tapControl('Save');
  await app.tapControl(/^Half guard/);
  await expect(app.getControl('Watch on videos.example.com')).toBeVisible();

  await openVideoEditor(app);
  await app.tapControl('Classroom tab, Lessons');
  await app.tapInSheet('Guard', 'radio');
  await app.tapControl('Save');
  await openVideoEditor(app);

  await expect(app.getControl('Classroom tab, Guard')).toBeVisible();
});

test('Play after the URL has expired resumes on a new URL', async ({ app, page }) => {
  await openLesson(app);
  await pauseUntilUrlExpires(app);

  await Promise.all([page.waitForResponse(/\/stream$/), app.tapControl('Play')]);

  await expectPlaybackPast(app, 63);
});

test('Play after access has ended shows the upsell', async ({ app, page }) => {
  const { coach, student } = await openLesson(app);
  await pauseUntilUrlExpires(app);
  await page.route(/\/stream$/, async (route) => {
    await callApi(coach, 'DELETE', `/subscribers/${student.userId}/grant`);
    await route.continue();
  });

  await app.tapControl('Play');

  await expect(app.getText(/^Your access ended/)).toBeVisible();
});

test('the next video plays at the remembered speed', async ({ app }) => {
  await openLesson(app);
  await app.tapControl(/^Speed/);
  await app.tapInSheet('1.5×', 'radio');

  await app.tapControl('1:58, Questions');
  await app.tapControl('Next');

  await expect(app.getControl('Knee cut', 'heading')).toBeVisible();
  await expect.poll(() => getVideoProperty(app, 'playbackRate')).toBe(1.5);
});

test('full screen continues from the same position', async ({ app }) => {
  await openLesson(app);
  await app.tapControl('1:00, Knee shield');

  await app.tapControl('Full screen');

  await expect(app.getControl('Exit full screen')).toBeVisible();
  await expectPlaybackPast(app, 62);
});

test('a note is saved at the position on the timeline', async ({ app }) => {
  await openLesson(app);
  await app.tapControl('Position in the video', 'slider');
  await app.tapControl('Forward 10 seconds');

  await app.tapControl('Note');
  await app.getField('Note').fill('Elbow in');
  await app.tapInSheet('Save');

  await expect(app.getControl('1:10 Elbow in')).toBeVisible();
});

test('Save is disabled until the picker returns the file', async ({ app, page }) => {
  await openClassroom(app, await createCoach());
  await app.tapControl('Add video');
  await app.tapControl(/^Choose a video/);
  const chooser = page.waitForEvent('filechooser');

  await app.tapControl('Choose from your videos');
  await chooser;

  await expect(app.getControl('Save')).toBeDisabled();
});

test('a chapter that starts after the video ends is not listed', async ({ app }) => {
  await openClassroom(app, await createCoach());
  await submitVideo(app, createVideoFile({ durationSec: 20 }));

  await app.tapControl('Half guard Technique · 1 chapter');

  await expect(app.getControl(/^0:00, Why half guard/)).toBeVisible();
  await expect(app.getControl('1:00, Knee shield')).toBeHidden();
});
