import { callApi, createCoach, createMember, saveLog } from '../support/api';
import {
  addNewGame,
  createGame,
  createGames,
  createTwoClassesNextWeek,
  listClassGameTitles,
} from '../support/games';
import { expect, test } from '../support/test';

let coach;
let fundamentalsClass;
let kidsClass;

test.beforeEach(async () => {
  coach = await createCoach();
  [fundamentalsClass, kidsClass] = await createTwoClassesNextWeek(coach);
});

function getClassCard(app, name = 'Fundamentals') {
  return app.getControl(new RegExp(`${name}$`), 'group');
}

async function openPlan(app) {
  await app.launch(coach);
  await app.tapControl('Plan week');
}

async function fillPlan(app) {
  await openPlan(app);
  await app.tapControl('Fill 2 classes');
  await expect(app.getControl('Commit to 2 classes')).toBeVisible();
}

test('acceptance 9: four games per class fills four slots in each class', async ({ app }) => {
  await createGames(coach, ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H']);
  await fillPlan(app);
  await expect(app.getText('4 of 4')).toHaveCount(2);

  await app.tapControl('Commit to 2 classes');

  await expect(app.getText('Games saved to 2 classes')).toBeVisible();
  expect(await listClassGameTitles(coach, fundamentalsClass)).toEqual(['A', 'B', 'C', 'D']);
  expect(await listClassGameTitles(coach, kidsClass)).toEqual(['E', 'F', 'G', 'H']);
});

test('Replace swaps a game in its slot', async ({ app }) => {
  await createGames(coach, ['A', 'B', 'C', 'D', 'E']);
  await fillPlan(app);

  await getClassCard(app).getByLabel('Replace B').click();

  await expect(getClassCard(app).getByText(/^[A-E]$/)).toHaveText(['A', 'E', 'C', 'D']);
});

test('Replace with no alternative keeps the game and says so', async ({ app }) => {
  await createGame(coach, 'Shin tag');
  await fillPlan(app);

  await getClassCard(app).getByLabel('Replace Shin tag').click();

  await expect(app.getText('No other game fits this focus, so this one stays.')).toBeVisible();
  await expect(getClassCard(app)).toContainText('Shin tag');
});

test('a game is chosen for a slot with no match', async ({ app }) => {
  await createGame(coach, 'Shin tag');
  await openPlan(app);
  await app.tapControl(/^All systems/);
  await app.tapInSheet('Mount', 'radio');
  await app.tapInSheet('1', 'radio');
  await app.tapInSheet('Fill 2 classes');
  await expect(getClassCard(app)).toContainText('No match');

  await app.tapControl(/^Choose a game for .* Fundamentals/);
  await app.tapInSheet(/^Shin tag/, 'radio');
  await app.tapInSheet('Add');

  await expect(getClassCard(app)).toContainText('Shin tag');
});

test('a draft with no games can be filled again once a game exists', async ({ app }) => {
  await openPlan(app);
  await app.tapControl('Fill 2 classes');
  await expect(getClassCard(app)).toContainText('No match');
  await createGame(coach, 'Shin tag');

  await app.tapControl('Fill 2 classes');

  await expect(getClassCard(app)).toContainText('Shin tag');
});

test('an edited draft survives a relaunch', async ({ app, page }) => {
  await createGames(coach, ['A', 'B', 'C', 'D']);
  await fillPlan(app);
  await getClassCard(app).getByLabel('Remove B').click();
  await expect(getClassCard(app)).toContainText('Empty slot');

  await page.reload();
  await app.tapControl('Plan week');

  await expect(getClassCard(app).getByText(/^[A-D]$/)).toHaveText(['A', 'C', 'D']);
});

test('a refused commit offers to update the changed class', async ({ app }) => {
  await createGame(coach, 'Shin tag');
  await fillPlan(app);
  await addNewGame(coach, fundamentalsClass, 'Inside knee');

  await app.tapControl('Commit to 2 classes');
  await app.tapControl('Update the plan');

  await expect(app.getControl('Inside knee Drill · already on this class')).toBeVisible();
});

test('a coach links a partner and plans from their curriculum', async ({ app }) => {
  const partner = await createCoach('Diego Silva');
  await createGame(partner, 'Crab ride');
  const { code } = await callApi(partner, 'GET', '/partner-code');
  await openPlan(app);
  await app.tapControl('Partner coaches');
  await app.getField('Partner’s code').fill(code);
  await app.tapControl('Link partner');
  await expect(app.getText('Diego Silva')).toBeVisible();
  await app.tapControl('Back');

  await app.tapControl(/^All systems/);
  await app.tapInSheet('Diego Silva', 'radio');
  await app.tapInSheet('Fill 2 classes');

  await expect(getClassCard(app)).toContainText('Crab ride');
});

test('a leg entanglement struggle opens the custom lane, which skips Kids', async ({ app }) => {
  await createGame(coach, 'Foot pummel', { system: 'leg_entanglements' });
  await saveLog(await createMember(coach), { struggledWith: ['leg_entanglements'] });
  await app.launch(coach);

  await app.tapControl(/^Top struggle/);
  await expect(app.getControl('Custom lane', 'radio')).toBeChecked();
  await app.tapInSheet('Fill 2 classes');

  await expect(getClassCard(app)).toContainText('Foot pummel');
  await expect(getClassCard(app, 'Kids')).toContainText('0 of 4');
});
