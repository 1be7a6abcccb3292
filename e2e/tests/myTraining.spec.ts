import { callApi, createCoach, createMember } from '../support/api';
import {
  createNextWeekClass,
  createUpcomingClassToday,
  getClass,
  reserveSpot,
  updateClass,
} from '../support/schedule';
import { expect, test } from '../support/test';

let coach;
let student;

test.beforeEach(async () => {
  coach = await createCoach();
  student = await createMember(coach);
});

async function openNextWeek(app) {
  await app.launch(student);
  await app.tapControl('Training', 'tab');
  await app.tapControl('Next week');
}

async function openAllClassesNextWeek(app) {
  await openNextWeek(app);
  await app.tapControl('All gym classes', 'radio');
  await expect(app.getText('Fundamentals')).toBeVisible();
}

async function createBookedClassThatHasBegun() {
  const classSession = await createUpcomingClassToday(coach, { durationMin: 90 });
  await reserveSpot(student, classSession);
  return updateClass(coach, classSession, { startTime: '00:00' });
}

test('acceptance 3: booking a full class is refused and creates nothing', async ({ app }) => {
  const classSession = await createNextWeekClass(coach, { capacity: 1 });
  await openAllClassesNextWeek(app);
  await reserveSpot(await createMember(coach, 'Sam Lee'), classSession);

  await app.tapControl(/^Reserve/);

  await expect(app.getControl(/Fundamentals Class is full$/)).toBeVisible();
  expect(await getClass(student, classSession)).toMatchObject({ bookedCount: 1, reservations: [] });
});

test('My Training shows only the chosen classes', async ({ app }) => {
  await createNextWeekClass(coach);
  await createNextWeekClass(coach, { name: 'No-gi', startTime: '20:00' });
  await openNextWeek(app);

  await app.tapControl('Choose classes');
  await app.tapControl(/^No-gi/, 'switch');
  await app.tapControl('Done · 1 class a week');

  await expect(app.getText(/^(Fundamentals|No-gi)$/)).toHaveText(['No-gi']);
});

test('all gym classes show with no request', async ({ app }) => {
  await createNextWeekClass(coach);
  await openNextWeek(app);
  await expect(app.getText('Make this your week')).toBeVisible();
  await app.breakApi('stall');

  await app.tapControl('All gym classes', 'radio');

  await expect(app.getText('20 spots left')).toBeVisible();
});

test('a relaunch opens on the chosen classes', async ({ app, page }) => {
  await createNextWeekClass(coach);
  await openAllClassesNextWeek(app);

  await page.reload();
  await app.tapControl('Training', 'tab');

  await expect(app.getControl('My classes', 'radio')).toBeChecked();
});

test('one tap on Home books today’s class', async ({ app }) => {
  await createUpcomingClassToday(coach);
  await app.launch(student);

  await app.tapControl(/^Reserve, Fundamentals/);

  await expect(app.getControl(/19 spots left Booked$/)).toBeVisible();
});

test('Class Detail cancels a booking', async ({ app }) => {
  await reserveSpot(student, await createNextWeekClass(coach));
  await openNextWeek(app);
  await app.tapControl(/Fundamentals/);

  await app.tapControl('Cancel reservation');
  await app.tapInSheet('Cancel reservation');

  await expect(app.getText('0 of 20 booked')).toBeVisible();
});

test('a freed spot goes to the waitlist, and its notification opens the class', async ({ app }) => {
  const classSession = await createNextWeekClass(coach, { capacity: 1 });
  const otherStudent = await createMember(coach, 'Sam Lee');
  await reserveSpot(otherStudent, classSession);
  await openAllClassesNextWeek(app);
  await app.tapControl(/^Join waitlist/);
  await expect(app.getText('Waitlist #1')).toBeVisible();

  await callApi(otherStudent, 'DELETE', `/classes/${classSession.id}/reservations`);
  await app.tapControl(/^Notifications/);
  await app.tapControl(/^A spot opened/);

  await expect(app.getText('You’re booked')).toBeVisible();
});

test('a cancellation opens the other classes of its day', async ({ app }) => {
  const classSession = await createNextWeekClass(coach);
  await createNextWeekClass(coach, { name: 'No-gi', startTime: '20:00' });
  await reserveSpot(student, classSession);
  await callApi(coach, 'DELETE', `/classes/${classSession.id}`);
  await app.launch(student);

  await app.tapControl(/^Notifications/);
  await app.tapControl(/^Fundamentals is cancelled/);

  await expect(app.getControl(/^Reserve, No-gi/)).toBeVisible();
});

test('a deleted class offers no retry', async ({ app }) => {
  const classSession = await createNextWeekClass(coach);
  await reserveSpot(student, classSession);
  await updateClass(coach, classSession, { startTime: '19:00' });
  await callApi(coach, 'DELETE', `/classes/${classSession.id}`);
  await app.launch(student);

  await app.tapControl(/^Notifications/);
  await app.tapControl(/^Fundamentals moved/);

  await expect(app.getText('This class is cancelled')).toBeVisible();
  await expect(app.getControl('Try again')).toBeHidden();
});

test('a parent books a child from Class Detail', async ({ app }) => {
  const classSession = await createNextWeekClass(coach);
  const parent = await createMember(coach, 'Marie Tremblay', 'parent');
  await callApi(parent, 'POST', '/children', { name: 'Léo', age: 9 });
  await reserveSpot(parent, classSession);
  await updateClass(coach, classSession, { startTime: '19:00' });
  await app.launch(parent);
  await app.tapControl(/^Notifications/);
  await app.tapControl(/^Fundamentals moved/);

  await app.tapControl('Reserve, Léo');

  await expect(app.getText('2 of 20 booked')).toBeVisible();
});

test('offline, a class is readable and booking needs a connection', async ({ app }) => {
  await createNextWeekClass(coach);
  await openAllClassesNextWeek(app);
  await app.setOffline(true);

  await app.tapControl(/20 spots left/);

  await expect(app.getText('0 of 20 booked')).toBeVisible();
  await expect(app.getText('Booking needs a connection.')).toBeVisible();
});

test('Log this class saves a log with its class and duration', async ({ app }) => {
  const classSession = await createBookedClassThatHasBegun();
  await app.launch(student);
  await app.tapControl(/Fundamentals/);

  await app.tapControl('Log this class');
  await app.tapControl('Save · +10 XP');

  await expect
    .poll(async () => (await callApi(student, 'GET', '/training-logs')).items)
    .toMatchObject([{ classId: classSession.id, durationMin: 90 }]);
});

test('Log this class asks before replacing a draft', async ({ app }) => {
  await createBookedClassThatHasBegun();
  await app.launch(student);
  await app.tapControl('Log session');
  await app.tapControl('Yesterday', 'radio');
  await app.getField('Notes').fill('Knee cut finally');
  await app.tapControl('Close');
  await app.tapControl(/min Fundamentals/);

  await app.tapControl('Log this class');
  await app.tapInSheet('Keep editing');

  await expect(app.getField('Notes')).toHaveValue('Knee cut finally');
});

test('the class picker titles the log', async ({ app }) => {
  await createUpcomingClassToday(coach);
  await app.launch(student);
  await app.tapControl('Log session');

  await app.tapControl('Class, No class');
  await app.tapInSheet(/^Fundamentals/, 'radio');
  await app.tapControl('Save · +10 XP');
  await app.tapControl('Done');

  await expect(app.getControl(/^Fundamentals.*\+10 XP/)).toBeVisible();
});

test.describe('in Vancouver', () => {
  test.use({ timezoneId: 'America/Vancouver' });

  test('classes show gym time and say so', async ({ app }) => {
    await createUpcomingClassToday(coach);

    await app.launch(student);

    await expect(app.getText(/^11:59\sPM$/)).toBeVisible();
    await expect(app.getText('Times are shown in gym time (Toronto).')).toBeVisible();
  });
});
