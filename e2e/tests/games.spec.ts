import { callApi, createCoach, createMember } from '../support/api';
import {
  addNewGame,
  createGame,
  createTwoClassesNextWeek,
  listClassGameTitles,
} from '../support/games';
import { createUpcomingClassToday, reserveSpot, updateClass } from '../support/schedule';
import { expect, test } from '../support/test';

let coach;

test.beforeEach(async () => {
  coach = await createCoach();
});

async function openGamesDatabase(app, account = coach) {
  await app.launch(account);
  await app.tapControl('Library');
  await app.tapControl('Games Database', 'radio');
}

async function openNewGame(app) {
  await createGame(coach, 'Inside knee');
  await openGamesDatabase(app);
  await app.tapControl(/^Inside knee/);
}

async function selectBothClasses(app) {
  await createTwoClassesNextWeek(coach);
  await openNewGame(app);
  await app.tapControl('Add to class');
  await app.tapInSheet(/^Fundamentals/, 'checkbox');
  await app.tapInSheet(/^Kids/, 'checkbox');
}

async function createClassTodayWithTwoGames() {
  const classSession = await createUpcomingClassToday(coach);
  await addNewGame(coach, classSession, 'Shin tag');
  await addNewGame(coach, classSession, 'Inside knee', { winConditions: ['Recover guard'] });
  return classSession;
}

async function openTodayRoster(app) {
  await app.launch(coach);
  await app.tapControl(/Fundamentals/);
}

test('acceptance 4: a game added from the Library shows on both classes in Plan My Week', async ({
  app,
}) => {
  await selectBothClasses(app);

  await app.tapInSheet('Add to 2 classes');
  await expect(app.getSheet()).toBeHidden();
  await app.tapControl('Back');
  await app.tapControl('Back');
  await app.tapControl('Plan week');

  await expect(app.getControl(/Fundamentals$/, 'group')).toContainText('Inside knee');
  await expect(app.getControl(/Kids$/, 'group')).toContainText('Inside knee');
});

test('a failed addition keeps the sheet and its choices', async ({ app }) => {
  await selectBothClasses(app);
  await app.breakApi('fail');

  await app.tapInSheet('Add to 2 classes');

  await expect(app.getSheet().getByRole('alert')).toContainText('Couldn’t add the game');
  await expect(app.getSheet().getByRole('checkbox', { checked: true })).toHaveCount(2);
});

test('Add to class finds a class by its weekday', async ({ app }) => {
  await createTwoClassesNextWeek(coach);
  await openNewGame(app);
  await app.tapControl('Add to class');

  await app.getField('Search classes').fill('friday');

  await expect(app.getSheet().getByRole('checkbox')).toHaveText([/^Kids/]);
});

test('acceptance 5: a reopened game shows its three win conditions', async ({ app }) => {
  await openGamesDatabase(app);
  await app.getControl('Add game').first().click();
  await app.getField('Title').fill('Mount or back');
  await app.tapControl(/^System/);
  await app.tapInSheet('Mount', 'radio');
  await app.getField('Win condition 1').fill('Reach S-mount');
  await app.tapControl('Add a win condition');
  await app.getField('Win condition 2').fill('Take the back');
  await app.tapControl('Add a win condition');
  await app.getField('Win condition 3').fill('Recover half guard');
  await app.tapControl('Save game');

  await app.tapControl('Back');
  await app.tapControl(/^Mount or back/);

  await expect(app.getText(/^(Reach|Take|Recover) /)).toHaveText([
    'Reach S-mount',
    'Take the back',
    'Recover half guard',
  ]);
});

test('a blank extra win condition is left out of the saved game', async ({ app }) => {
  await openGamesDatabase(app);
  await app.getControl('Add game').first().click();
  await app.getField('Title').fill('Mount or back');
  await app.tapControl(/^System/);
  await app.tapInSheet('Mount', 'radio');
  await app.getField('Win condition 1').fill('Reach S-mount');
  await app.tapControl('Add a win condition');

  await app.tapControl('Save game');

  await expect
    .poll(() => callApi(coach, 'GET', '/games'))
    .toMatchObject({ items: [{ winConditions: ['Reach S-mount'] }] });
});

test('a duplicate is saved beside its original', async ({ app }) => {
  await openNewGame(app);

  await app.tapControl('Game options');
  await app.tapInSheet('Duplicate');
  await app.tapControl('Save game');
  await app.tapControl('Back');

  await expect(app.getText(/^Inside knee/)).toHaveText(['Inside knee', 'Inside knee (copy)']);
});

test('an archived game moves to the Archived filter', async ({ app }) => {
  await openNewGame(app);

  await app.tapControl('Game options');
  await app.tapInSheet('Archive');
  await app.getControl('Archive “Inside knee”?', 'dialog').getByLabel('Archive').click();
  await app.tapControl('Back');

  await expect(app.getText('Add your first game')).toBeVisible();
  await app.tapControl('Archived', 'checkbox');
  await expect(app.getControl(/^Inside knee/)).toBeVisible();
});

test('a student combines search with the phase filter', async ({ app }) => {
  await createGame(coach, 'Knee tap', { phase: 'warmup' });
  await createGame(coach, 'Inside knee');
  await createGame(coach, 'Shin tag', { phase: 'warmup' });
  await openGamesDatabase(app, await createMember(coach));

  await app.getField('Search games').fill('kne');
  await app.tapControl('Warm-up', 'radio');

  await expect(app.getControl(/Sweep to top$/)).toHaveText([/Knee tap/]);
});

test('the coach reorders the games of a class', async ({ app }) => {
  const classSession = await createClassTodayWithTwoGames();
  await openTodayRoster(app);
  await app.tapControl('Edit games');

  await app.tapControl('Move Inside knee up');

  await expect
    .poll(() => listClassGameTitles(coach, classSession))
    .toEqual(['Inside knee', 'Shin tag']);
});

test('the round timer steps through the games without a connection', async ({ app }) => {
  await createClassTodayWithTwoGames();
  await openTodayRoster(app);
  await app.waitUntilCached('Recover guard');
  await app.setOffline(true);

  await app.tapControl('Round timer');
  await app.tapControl('Next game');

  await expect(app.getText('Recover guard')).toBeVisible();
});

test('an offline log preselects the games of its class and syncs those that were kept', async ({
  app,
}) => {
  const student = await createMember(coach);
  const classSession = await createClassTodayWithTwoGames();
  await reserveSpot(student, classSession);
  await updateClass(coach, classSession, { startTime: '00:00' });
  await app.launch(student);
  await expect(app.getText('Fundamentals')).toBeVisible();
  await app.setOffline(true);

  await app.tapControl('Log session');
  await app.tapControl('Shin tag', 'checkbox');
  await app.tapControl(/^Save/);
  await app.setOffline(false);

  await expect
    .poll(async () => (await callApi(student, 'GET', '/training-logs')).items)
    .toMatchObject([{ games: [{ title: 'Inside knee' }] }]);
});
