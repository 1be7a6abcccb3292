import { randomUUID } from 'node:crypto';

import { callApi, createCoach, createMember } from '../support/api';
import {
  chooseFile,
  createVideoFile,
  getVideoProperty,
  grantAccess,
  openClassroom,
  uploadVideo,
} from '../support/classroom';
import { expect, test } from '../support/test';

let coach;
let student;

test.beforeEach(async () => {
  coach = await createCoach();
  student = await createMember(coach);
  await grantAccess(coach, student);
});

function createPost(author, fields = {}) {
  const body = { id: randomUUID(), body: 'Is my frame too late?', ...fields };
  return callApi(author, 'POST', `/classrooms/${coach.userId}/posts`, body);
}

async function openDiscussion(app, account) {
  await openClassroom(app, account);
  await app.tapControl('Discussion', 'tab');
}

test('an autocompleted mention notifies and opens the post', async ({ app, secondApp }) => {
  const mentionedMember = await createMember(coach, 'Éléonore Côté');
  await createMember(coach, 'Éléonore Roy');
  await grantAccess(coach, mentionedMember);
  await openDiscussion(app, student);
  await app.tapControl('New post');

  await app.getField('Your post').pressSequentially('Thanks @eleonore c');
  await expect(app.getControl(/^Mention /)).toHaveCount(1);
  await app.tapControl('Mention Éléonore Côté');
  await app.page.keyboard.type('for the rounds');
  await app.tapControl('Post');
  await secondApp.launch(mentionedMember);
  await secondApp.tapControl(/^Notifications/);
  await secondApp.tapControl(/Alex Martin mentioned you/);

  await expect(secondApp.getText('Thanks @Éléonore Côté for the rounds')).toBeVisible();
});

test('a new post starts in the only category of its classroom', async ({ app }) => {
  await openDiscussion(app, student);

  await app.tapControl('New post');

  await expect(app.getControl('General', 'radio')).toBeChecked();
});

test('a posted video plays inline', async ({ app }) => {
  await openDiscussion(app, student);
  await app.tapControl('New post');
  await chooseFile(app, 'Choose from your videos', createVideoFile({ durationSec: 20 }));

  await app.tapControl('Post');
  await app.tapControl('Play, Post by Alex Martin');

  await expect.poll(() => getVideoProperty(app, 'currentTime')).toBeGreaterThan(0.5);
});

test('starting a second video pauses the first', async ({ app, page }) => {
  const filePath = createVideoFile();
  await createPost(student, { mediaId: await uploadVideo(student, filePath, 'clip') });
  await createPost(coach, { mediaId: await uploadVideo(coach, filePath, 'clip') });
  await openDiscussion(app, student);
  await app.tapControl('Play, Post by Camille Roy');
  await expect.poll(() => getVideoProperty(app, 'paused')).toBe(false);

  await app.tapControl('Play, Post by Alex Martin');

  await expect
    .poll(() =>
      page
        .locator('video')
        .evaluateAll((videos: HTMLVideoElement[]) => videos.map((video) => video.paused)),
    )
    .toEqual([true, false]);
});

test('a timecode in a reply plays the post’s video from there', async ({ app }) => {
  await createPost(student, { mediaId: await uploadVideo(student, createVideoFile(), 'clip') });
  await openDiscussion(app, coach);
  await app.tapControl('Reply');
  await app.getField('Your reply').fill('Your knee drops at 1:30.');
  await app.tapControl('Send');

  await app.tapControl('Play from 1:30', 'link');

  await expect.poll(() => getVideoProperty(app, 'currentTime')).toBeGreaterThan(90.5);
});

test('a reply that failed offline is kept across a relaunch', async ({ app }) => {
  await createPost(coach);
  await openDiscussion(app, student);
  await app.tapControl('Reply');
  await app.getField('Your reply').fill('Same here');
  await app.setOffline(true);
  await app.tapControl('Send');
  await app.getText(/^This needs a connection/).waitFor();
  await app.setOffline(false);

  await openDiscussion(app, student);
  await app.tapControl('Reply');

  await expect(app.getField('Your reply')).toHaveValue('Same here');
});

test('text typed while a reply is sending stays in the field', async ({ app, page }) => {
  await createPost(coach);
  await openDiscussion(app, student);
  await app.tapControl('Reply');
  await app.getField('Your reply').fill('Same here.');
  await page.route(
    '**/posts',
    async (route) => {
      await app.getField('Your reply').fill('Same here. Also');
      await route.continue();
    },
    { times: 1 },
  );

  await app.tapControl('Send');

  await expect(app.getField('Your reply')).toHaveValue('Also');
});

test('an author edits a post', async ({ app }) => {
  await createPost(student);
  await openDiscussion(app, student);
  await app.tapControl('More, Post by Alex Martin');
  await app.tapInSheet('Edit post');

  await app.getField('Your post').fill('Solved');
  await app.tapControl('Save');

  await expect(app.getText('Just now · Edited')).toBeVisible();
  await expect(app.getText('Solved')).toBeVisible();
});

test('a like shows before the server answers', async ({ app }) => {
  await createPost(coach);
  await openDiscussion(app, student);
  await app.getControl('Reply').waitFor();
  await app.breakApi('stall');

  await app.tapControl('Like, 0 likes', 'checkbox');

  await expect(app.getControl('Like, 1 like', 'checkbox')).toBeChecked();
});

test('a coach pins a post', async ({ app }) => {
  await createPost(student);
  await createPost(coach, { body: 'Newer' });
  await openDiscussion(app, coach);

  await app.tapControl('More, Post by Alex Martin');
  await app.tapInSheet('Pin to top');

  const getTop = async (text) => (await app.getText(text).boundingBox()).y;
  await expect
    .poll(async () => (await getTop('Is my frame too late?')) < (await getTop('Newer')))
    .toBe(true);
});

test('a coach removes a post from its thread', async ({ app }) => {
  await createPost(student);
  await openDiscussion(app, coach);
  await app.tapControl('Reply');

  await app.tapControl('More, Post by Alex Martin');
  await app.tapInSheet('Delete post');
  await app.tapInSheet('Delete');

  await expect(app.getText('No posts yet')).toBeVisible();
});

test('blocking an author hides their posts', async ({ app }) => {
  await createPost(coach);
  await openDiscussion(app, student);

  await app.tapControl('More, Post by Camille Roy');
  await app.tapInSheet('Block Camille');
  await app.tapInSheet('Block');

  await expect(app.getText('No posts yet')).toBeVisible();
});
