import { callApi, createCoach, createMember, getDate, saveLog } from '../support/api';
import { expect, test } from '../support/test';

const TEN_ROLLS = Array(10).fill({ partner: 'Sam', result: 'win' });

let student;

test.beforeEach(async () => {
  student = await createMember(await createCoach());
});

function saveLogsOn(dayOffsets, fields = {}) {
  return Promise.all(
    dayOffsets.map((offset) => saveLog(student, { date: getDate(offset), ...fields })),
  );
}

function getServerProgress() {
  return callApi(student, 'GET', `/progress?localDate=${getDate()}`);
}

async function logSessionInTwoTaps(app) {
  await app.tapControl('Log session');
  await app.tapControl('Save · +10 XP');
}

test('acceptance 6: a log after a 4-day streak gives streak 5 and 10 XP', async ({ app }) => {
  await saveLogsOn([-4, -3, -2, -1]);
  await app.launch(student);

  await logSessionInTwoTaps(app);

  await expect(app.getText('+10')).toBeVisible();
  await expect(app.getText('5-day streak')).toBeVisible();
  await expect.poll(getServerProgress).toMatchObject({ xp: 50, streakDays: 5 });
});

test('acceptance 7: an offline log is pending and syncs after reconnecting', async ({ app }) => {
  await app.launch(student);
  await expect(app.getText('0 XP')).toBeVisible();
  await app.setOffline(true);
  await logSessionInTwoTaps(app);
  await app.tapControl('Done');
  await expect(app.getText('Pending')).toBeVisible();

  await app.setOffline(false);

  await expect(app.getText('Pending')).toBeHidden();
  await expect(app.getText('10 XP')).toBeVisible();
  expect(await getServerProgress()).toMatchObject({ xp: 10, streakDays: 1 });
});

test('with no server, a relaunch shows cached progress plus the pending log', async ({
  app,
  page,
}) => {
  await saveLogsOn([-1]);
  await app.launch(student);
  await app.waitUntilCached('getProgress');
  await app.breakApi('fail');
  await logSessionInTwoTaps(app);
  await app.tapControl('Done');

  await page.reload();

  await expect(app.getText('20 XP')).toBeVisible();
  await expect(app.getText('Pending')).toBeVisible();
});

test('every field of the form reaches the server', async ({ app }) => {
  await saveLogsOn([-3], { rolls: [{ partner: 'Priya', result: 'win' }] });
  await app.launch(student);
  await app.tapControl('Log session');

  await app.tapControl('Yesterday', 'radio');
  await app.tapControl('No-gi', 'radio');
  await app.tapControl('Increase Duration');
  await app.tapControl('Add a roll with Priya');
  await app.tapControl('Loss', 'radio');
  await app.tapControl('Add roll');
  await app.getField('Partner in roll 2').fill(' Éléonore ');
  await app.tapControl('Details of roll 2');
  await app.getField('Notes on roll 2').fill('Close round');
  await app.tapControl('Went well, Mount', 'checkbox');
  await app.tapControl('Struggled with, More');
  await app.tapInSheet('Struggled with, Turtle', 'checkbox');
  await app.tapInSheet('Done');
  await app.getField('Notes').fill('Good day');
  await app.tapControl('Save · +14 XP');

  await expect
    .poll(async () => (await callApi(student, 'GET', '/training-logs')).items[0])
    .toMatchObject({
      date: getDate(-1),
      attire: 'no_gi',
      durationMin: 75,
      wentWell: ['mount'],
      struggledWith: ['turtle'],
      notes: 'Good day',
      rolls: [
        { partner: 'Priya', result: 'loss' },
        { partner: 'Éléonore', result: 'draw', notes: 'Close round' },
      ],
    });
});

test('a half-typed log survives closing the app', async ({ app, page }) => {
  await app.launch(student);
  await app.tapControl('Log session');
  await app.getField('Notes').fill('Knee cut finally');
  await app.tapControl('Add roll');

  await page.reload();
  await app.tapControl('Log session');

  await expect(app.getField('Notes')).toHaveValue('Knee cut finally');
  await expect(app.getField('Partner in roll 1')).toBeVisible();
});

test('a saved log leaves no draft', async ({ app }) => {
  await app.launch(student);
  await app.tapControl('Log session');
  await app.getField('Notes').fill('Knee cut finally');
  await app.tapControl('Save · +10 XP');
  await app.tapControl('Done');

  await app.tapControl('Log session');

  await expect(app.getField('Notes')).toHaveValue('');
});

test('a double tap on Save leaves the saved screen open', async ({ app }) => {
  await app.launch(student);
  await app.tapControl('Log session');

  await app.getControl('Save · +10 XP').dblclick({ delay: 60 });

  await expect(app.getText('Session logged')).toBeVisible();
});

test('crossing 500 XP shows the level-up', async ({ app }) => {
  await saveLogsOn(Array(16).fill(-2), { rolls: TEN_ROLLS });
  await saveLogsOn([-2]);
  await app.launch(student);

  await logSessionInTwoTaps(app);

  await expect(app.getText('You reached level 2!')).toBeVisible();
});

test('an edit corrects the XP on Home', async ({ app }) => {
  await saveLogsOn([-1]);
  await app.launch(student);
  await app.tapControl(/^Gi session/);

  await app.tapControl('Edit session');
  await app.tapControl('Add roll');
  await app.tapControl('Save · +12 XP');
  await app.tapControl('Back');

  await expect(app.getText('12 XP')).toBeVisible();
  await expect.poll(getServerProgress).toMatchObject({ xp: 12 });
});

test('a deletion corrects the streak on Home', async ({ app }) => {
  await saveLogsOn([-2, -1, 0]);
  await app.launch(student);
  await app.tapControl(/Yesterday/);

  await app.tapControl('Delete session');
  await app.tapInSheet('Delete');

  await expect(app.getText('1-day streak')).toBeVisible();
  await expect.poll(getServerProgress).toMatchObject({ xp: 20, streakDays: 1 });
});

test('a log can be dated with the date picker', async ({ app }) => {
  await app.launch(student);
  await app.tapControl('Log session');

  await app.tapControl('Other date', 'radio');
  await app.getField('Session date').fill(getDate(-9));
  await app.tapInSheet('Done');
  await app.tapControl('Save · +10 XP');

  await expect.poll(getServerProgress).toMatchObject({ logDates: [getDate(-9)] });
});

test('history search finds a partner without accents', async ({ app }) => {
  await saveLogsOn([-1], { attire: 'no_gi', rolls: [{ partner: 'Éléonore', result: 'win' }] });
  await saveLogsOn([-2]);
  await app.launch(student);
  await app.tapControl('History');

  await app.getField('Search sessions').fill('eleonore');

  await expect(app.getText(/ session$/)).toHaveText(['No-gi session']);
});

test('offline, history search finds a cached log', async ({ app }) => {
  await saveLogsOn([-1], { attire: 'no_gi', notes: 'Knee cut' });
  await saveLogsOn([-2]);
  await app.launch(student);
  await app.tapControl('History');
  await expect(app.getText('No-gi session')).toBeVisible();
  await app.setOffline(true);

  await app.getField('Search sessions').fill('knee');

  await expect(app.getText(/ session$/)).toHaveText(['No-gi session']);
});

test('the calendar marks a trained day', async ({ app }) => {
  await saveLogsOn([0]);
  await app.launch(student);
  await app.tapControl('History');

  await app.tapControl('Calendar', 'radio');

  await expect(app.getControl(/, trained$/, 'radio')).toHaveText(
    String(Number(getDate().slice(8))),
  );
});
