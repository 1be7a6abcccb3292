import { randomUUID } from 'node:crypto';

import { callApi, createCoach, createMember } from '../support/api';
import { createVideoFile, getVideoProperty, uploadVideo } from '../support/classroom';
import { createNextWeekClass, getClass, reserveSpot } from '../support/schedule';
import { expect, test } from '../support/test';

let coach;
let parent;

test.beforeEach(async () => {
  coach = await createCoach();
  parent = await createMember(coach, 'Marie Tremblay', 'parent');
});

function createChild(name = 'Léo') {
  return callApi(parent, 'POST', '/children', { name, age: 9 });
}

async function createRankedChild() {
  const rank = { belt: 'grey_white', stripes: 3, beltProgressPct: 72 };
  await callApi(coach, 'PUT', `/children/${(await createChild()).id}/rank`, rank);
}

async function listChildren() {
  return (await callApi(parent, 'GET', '/children')).items;
}

function createVideo(title, source: object = { linkUrl: 'https://example.com/lesson' }) {
  return callApi(coach, 'PUT', `/videos/${randomUUID()}`, { title, audience: 'gym', ...source });
}

function createKidsClass(fields = {}) {
  return createNextWeekClass(coach, { name: 'Kids 7–12', type: 'kids', ...fields });
}

async function openNextWeekClasses(app) {
  await app.launch(parent);
  await app.tapControl('Classes', 'tab');
  await app.tapControl('Next week');
}

test('acceptance 8: with the toggle off, Family shows belt and stripes but no progress', async ({
  app,
  secondApp,
}) => {
  await createRankedChild();
  await secondApp.launch(coach);
  await secondApp.tapControl('Kids');
  await secondApp.tapControl(/^Show belt progress/, 'switch');
  await expect
    .poll(() => callApi(coach, 'GET', '/me'))
    .toMatchObject({ gym: { showBeltProgress: false } });

  await app.launch(parent);

  await expect(app.getControl('Grey-white belt · 3 stripes', 'img')).toBeVisible();
  await expect(app.getText(/next belt|72%/)).toHaveCount(0);
});

test('cached progress disappears once the coach hides it', async ({ app, page }) => {
  await createRankedChild();
  await app.launch(parent);
  await expect(app.getText('72%')).toBeVisible();
  await app.waitUntilCached('beltProgressPct');
  await callApi(coach, 'PATCH', '/gym', { showBeltProgress: false });

  await page.reload();

  await expect(app.getText('Léo')).toBeVisible();
  await expect(app.getText('72%')).toBeHidden();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('beltProgressPct');
});

test('acceptance 12: a child added from Profile appears in Family and Settings', async ({
  app,
}) => {
  await app.launch(parent);
  await expect(app.getControl('Add your first child', 'heading')).toBeVisible();
  await app.tapControl('Profile');
  await app.tapControl('Add a child');
  await app.getField('Child’s name').fill('Léo');
  await app.getField('Age').fill('9');

  await app.tapControl('Add child');

  await app.tapControl('Back');
  await expect(app.getControl(/^Léo Age 9 .* No class booked$/)).toBeVisible();
  await app.tapControl('Settings');
  await expect(app.getControl('Léo Age 9 · White belt')).toBeVisible();
});

test('a retry after a lost response adds one child', async ({ app, page }) => {
  await app.launch(parent);
  await app.tapControl('Add a child');
  await app.getField('Child’s name').fill('Léo');
  await page.route('**/children', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await app.tapControl('Add child');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.unrouteAll();

  await app.tapControl('Add child');

  await expect(app.getText('Léo was added')).toBeVisible();
  expect(await listChildren()).toHaveLength(1);
});

test('a parent edits a child in Settings', async ({ app }) => {
  await createChild();
  await app.launch(parent);
  await app.tapControl('Settings');
  await app.tapControl(/^Léo/);
  await app.tapInSheet('Edit name and age');

  await app.tapControl('Increase Age');
  await app.tapControl('Save');

  await expect(app.getControl('Léo Age 10 · White belt')).toBeVisible();
});

test('a child is removed after a confirmation', async ({ app }) => {
  await createChild();
  await app.launch(parent);
  await app.tapControl(/^Léo/);
  await app.tapControl('Remove child');
  await expect(app.getControl('Remove Léo?', 'heading')).toBeVisible();

  await app.tapInSheet('Remove child');

  await expect(app.getControl('Add your first child', 'heading')).toBeVisible();
});

test('two children take one spot each in the same class', async ({ app }) => {
  const classSession = await createKidsClass();
  await createChild('Léo');
  await createChild('Zoé');
  await openNextWeekClasses(app);

  await app.tapControl(/^Reserve, Kids/);
  await expect(app.getText('Booked')).toBeVisible();
  await app.tapControl('Zoé', 'radio');
  await app.tapControl(/^Reserve, Kids/);
  await app.tapControl('Family', 'tab');

  await expect(app.getControl(/^(Léo|Zoé) .* Kids 7–12 .* Booked$/)).toHaveCount(2);
  expect((await getClass(coach, classSession)).bookedCount).toBe(2);
});

test('cancelling for one child gives the spot to the waitlisted sibling', async ({ app }) => {
  const classSession = await createKidsClass({ capacity: 1 });
  await reserveSpot(parent, classSession, (await createChild('Léo')).id);
  await createChild('Zoé');
  await openNextWeekClasses(app);
  await app.tapControl('Zoé', 'radio');
  await app.tapControl(/^Join waitlist, Kids/);
  await app.tapControl(/Waitlist #1/);

  await app.tapControl('Cancel reservation, Léo');
  await app.tapInSheet('Cancel reservation');

  await expect(app.getControl('Join waitlist, Léo')).toBeVisible();
  expect((await getClass(parent, classSession)).reservations).toMatchObject([
    { childName: 'Zoé', status: 'booked' },
  ]);
});

test('a promotion notification opens the child, also from the Student view', async ({ app }) => {
  await createRankedChild();
  await app.launch(parent);
  await app.tapControl('Student', 'radio');
  await app.tapControl(/^Notifications/);

  await app.tapControl(/^Léo has a new rank/);

  await expect(app.getControl('Grey-white belt · 3 stripes', 'img')).toBeVisible();
});

test('a parent sees the coach’s picks in the coach’s order', async ({ app, secondApp }) => {
  await createVideo('Tying a belt');
  await createVideo('First tournament');
  await app.launch(coach);
  await app.tapControl('Kids');
  await app.tapControl(/^Parent Resources/);
  await app.tapControl('Choose videos');
  await app.tapInSheet(/Tying a belt/, 'checkbox');
  await app.tapInSheet(/First tournament/, 'checkbox');
  await app.tapInSheet('Save · 2 videos');
  await app.tapControl('Move First tournament up');
  await expect(app.getControl('Move First tournament down')).toBeEnabled();

  await secondApp.launch(parent);
  await secondApp.tapControl('See all');

  await expect(secondApp.getControl('Resources', 'heading')).toBeVisible();
  await expect(secondApp.getText(/Tying a belt|First tournament/)).toHaveText([
    'First tournament',
    'Tying a belt',
  ]);
});

test('a parent plays a resource', async ({ app }) => {
  const mediaId = await uploadVideo(coach, createVideoFile({ durationSec: 10 }));
  const video = await createVideo('Tying a belt', { mediaId });
  await callApi(coach, 'PUT', '/parent-resources', { videoIds: [video.id] });
  await app.launch(parent);
  await app.tapControl('Resources', 'tab');

  await app.tapControl(/Tying a belt/);
  await app.tapControl('Play');

  await expect.poll(() => getVideoProperty(app, 'currentTime')).toBeGreaterThan(0);
});

test('a former parent who is now a student removes a child in Settings', async ({ app }) => {
  await createChild();
  const { gym } = await callApi(parent, 'GET', '/me');
  await callApi(parent, 'DELETE', `/gyms/${gym.id}/membership`);
  const { inviteCode } = await createCoach('Diego Silva');
  const profile = { displayName: 'Marie Tremblay', belt: 'white' };
  await callApi(parent, 'POST', '/gyms/join', { inviteCode, role: 'student', ...profile });
  await app.launch(parent);
  await app.tapControl('Settings');
  await app.tapControl(/^Léo/);
  await app.tapInSheet('Remove child');
  await expect(app.getControl('Remove Léo?', 'heading')).toBeVisible();

  await app.tapInSheet('Remove child');

  await expect.poll(listChildren).toEqual([]);
});
