import { addDays } from '@/lib/dates';

import { callApi, createCoach, createMember } from '../support/api';
import {
  createNextWeekClass,
  createUpcomingClassToday,
  getClass,
  listClasses,
  reserveSpot,
} from '../support/schedule';
import { expect, test } from '../support/test';

let coach;

test.beforeEach(async () => {
  coach = await createCoach();
});

async function openSchedule(app) {
  await app.launch(coach);
  await app.tapControl('Schedule', 'tab');
}

async function openNextWednesdayEditor(app) {
  await openSchedule(app);
  await app.tapControl('Next week');
  await app.tapControl(/^Wednesday/, 'radio');
  await app.tapControl(/^Edit Fundamentals/);
}

async function openWeeklyClasses(app) {
  await openSchedule(app);
  await app.tapControl('Weekly classes');
}

async function bookMembers(classSession, names) {
  for (const name of names) {
    await reserveSpot(await createMember(coach, name), classSession);
  }
}

async function listLastDates() {
  return (await callApi(coach, 'GET', '/class-series')).items.map((series) => series.lastDate);
}

test('acceptance 1: a class on three weekdays repeats for eight weeks', async ({ app }) => {
  await openSchedule(app);
  await expect(app.getControl('Add your first class', 'heading')).toBeVisible();
  await app.tapControl('Add class');
  await app.tapControl('Monday', 'checkbox');
  await app.tapControl('Wednesday', 'checkbox');
  await app.tapControl('Friday', 'checkbox');

  await app.tapControl('Add 24 classes');
  await expect(app.getText('24 classes added')).toBeVisible();
  await app.tapControl('Next week');

  await expect(
    app.getControl(/^Fundamentals, (Mon|Wed|Fri), .* at 6:00\sPM, 0 of 20 booked$/),
  ).toHaveCount(3);
  expect(await listClasses(coach)).toHaveLength(24);
});

test('acceptance 2: moving one Wednesday changes only that class', async ({ app }) => {
  const wednesday = await createNextWeekClass(coach, { weekdays: [0, 2, 4] });
  await openNextWednesdayEditor(app);

  await app.tapInSheet(/^Starts/);
  await app.getField('Starts').fill('19:00');
  await app.tapControl('Done');
  await app.tapControl('Save this day');

  await expect(app.getControl(/^Fundamentals, Wed, .* at 7:00\sPM/)).toBeVisible();
  const movedClasses = (await listClasses(coach)).filter((item) => item.startTime !== '18:00');
  expect(movedClasses).toMatchObject([{ id: wednesday.id, startTime: '19:00' }]);
});

test('Add Class requires a weekday', async ({ app }) => {
  await openSchedule(app);
  await app.tapControl('Add class');
  await expect(app.getField('Name')).toBeVisible();

  await app.tapControl('Add class');

  await expect(app.getText('Choose at least one day.')).toBeVisible();
});

test('an overlapping class warns and shares its cell', async ({ app }) => {
  await createNextWeekClass(coach);
  await openSchedule(app);
  await app.tapControl('Add class');
  await app.tapControl('Competition', 'radio');
  await app.tapControl('Wednesday', 'checkbox');
  await expect(app.getText(/^Overlaps Fundamentals/)).toBeVisible();

  await app.tapControl('Add 8 classes');

  await expect(app.getControl(/^(Fundamentals|Competition), Wed, /)).toHaveCount(2);
});

test('a capacity below the booked count is refused beside its field', async ({ app }) => {
  await bookMembers(await createNextWeekClass(coach), ['Alex Martin', 'Sam Lee']);
  await openNextWednesdayEditor(app);

  await app.getField('Capacity').fill('1');
  await app.tapControl('Save this day');

  await expect(app.getText('2 are already booked. Remove a booking first.')).toBeVisible();
});

test('a sheet that loses height keeps its focused field above the footer', async ({
  app,
  page,
}) => {
  await createNextWeekClass(coach);
  await openNextWednesdayEditor(app);
  await app.getField('Capacity').click();

  await page.setViewportSize({ width: 390, height: 440 });

  await expect.poll(async () => (await app.getSheet().boundingBox()).height).toBeLessThan(440);
  await expect(async () => {
    const field = await app.getField('Capacity').boundingBox();
    const button = await app.getControl('Save this day').boundingBox();
    expect(field.y + field.height).toBeLessThan(button.y);
  }).toPass({ timeout: 15_000 });
});

test('closing a changed edit sheet asks, and keeps the change', async ({ app }) => {
  await createNextWeekClass(coach);
  await openNextWednesdayEditor(app);
  await app.getField('Name').fill('Guard night');

  await app.tapInSheet('Close');
  await expect(app.getField('Name')).toBeHidden();
  await app.tapControl('Keep editing');

  await expect(app.getField('Name')).toHaveValue('Guard night');
});

test('deleting one day says who is told and keeps the others', async ({ app }) => {
  await bookMembers(await createNextWeekClass(coach), ['Alex Martin']);
  await openNextWednesdayEditor(app);
  await app.tapInSheet('Delete this class');
  await expect(app.getText('1 booked student will be told about the change.')).toBeVisible();

  await app.tapControl('Delete');

  await expect(app.getText('Class deleted')).toBeVisible();
  expect(await listClasses(coach)).toHaveLength(7);
});

test('Extend all adds eight weeks to every series', async ({ app }) => {
  await createNextWeekClass(coach, { weekdays: [2, 4] });
  const [wednesday, friday] = await listLastDates();
  await openWeeklyClasses(app);

  await app.tapControl('Extend all by 8 weeks');
  await app.tapInSheet('Extend by 8 weeks');

  await expect(app.getText('8 more weeks added')).toBeVisible();
  expect(await listLastDates()).toEqual([addDays(wednesday, 56), addDays(friday, 56)]);
});

test('Extend adds eight weeks to one series', async ({ app }) => {
  await createNextWeekClass(coach);
  await createNextWeekClass(coach, { name: 'No-gi', startTime: '20:00' });
  const [fundamentals, noGi] = await listLastDates();
  await openWeeklyClasses(app);

  await app.tapControl(/No-gi/);
  await app.tapInSheet('Extend by 8 weeks');

  await expect(app.getText('8 more weeks added')).toBeVisible();
  expect(await listLastDates()).toEqual([fundamentals, addDays(noGi, 56)]);
});

test('End confirms the count and removes the classes', async ({ app }) => {
  await createNextWeekClass(coach);
  await openWeeklyClasses(app);
  await app.tapControl(/Fundamentals/);
  await app.tapInSheet('End weekly class');
  await expect(app.getText('8 classes will be removed.')).toBeVisible();

  await app.tapInSheet('End weekly class');

  await expect(app.getText('Weekly class ended')).toBeVisible();
  expect(await listClasses(coach)).toEqual([]);
});

test('marking the rest present keeps an absence', async ({ app }) => {
  await bookMembers(await createUpcomingClassToday(coach), ['Alex Martin', 'Sam Lee']);
  await app.launch(coach);
  await app.tapControl(/Fundamentals/);

  await app.tapControl('Sam Lee, absent', 'checkbox');
  await app.tapControl('Mark the rest present');

  await expect(app.getControl('Alex Martin, present', 'checkbox')).toBeChecked();
  await expect(app.getControl('Sam Lee, absent', 'checkbox')).toBeChecked();
});

test('a child is added as a walk-in', async ({ app }) => {
  const classSession = await createUpcomingClassToday(coach, { name: 'Juniors', type: 'kids' });
  const parent = await createMember(coach, 'Marie Tremblay', 'parent');
  const child = await callApi(parent, 'POST', '/children', { name: 'Léo', age: 9 });
  await app.launch(coach);
  await app.tapControl(/Juniors/);

  await app.tapControl('Add walk-in');
  await app.tapInSheet(/^Léo/);

  await expect(app.getControl('Remove Léo')).toBeVisible();
  expect((await getClass(parent, classSession)).presentAttendeeIds).toEqual([child.id]);
});

test('a booking is removed from the roster', async ({ app }) => {
  await bookMembers(await createUpcomingClassToday(coach), ['Alex Martin']);
  await app.launch(coach);
  await app.tapControl('Day roster');

  await app.tapControl('Remove a booking');
  await app.tapControl('Remove Alex Martin');
  await app.tapInSheet('Remove');

  await expect(app.getText('No bookings')).toBeVisible();
});
