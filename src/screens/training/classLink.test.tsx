import { screen } from '@testing-library/react-native';

import { buildClass, OWN_BOOKING } from '@/testing/classFixtures';
import { respondTo } from '@/testing/fakeApi';
import { advanceTime, pressControl, renderApp, typeText } from '@/testing/renderApp';

let resolveTimetable;

async function deliverTimetable(date = '2027-01-13') {
  resolveTimetable({ items: [buildClass({ date, reservations: [OWN_BOOKING] })] });
  await advanceTime();
}

beforeEach(async () => {
  const timetable = new Promise((resolve) => (resolveTimetable = resolve));
  respondTo('GET /classes', timetable);
  respondTo('GET /progress', { xp: 0, logDates: [] });
  await renderApp();
  await pressControl('Log session');
});

test('a late timetable prefills today’s booked class', async () => {
  await deliverTimetable();

  expect(screen.getByLabelText('Class, Fundamentals')).toBeOnTheScreen();
});

test('a late timetable leaves a changed form alone', async () => {
  await typeText('Duration', '45');

  await deliverTimetable();

  expect(screen.getByLabelText('Duration')).toHaveDisplayValue('45');
});

test('a prefilled form leaves no draft', async () => {
  await deliverTimetable();

  await pressControl('Close');

  expect(screen.getByText('Start a streak today')).toBeOnTheScreen();
});

test('another date removes the class', async () => {
  await deliverTimetable();

  await pressControl('Yesterday', 'radio');

  expect(screen.getByLabelText('Class, No class')).toBeOnTheScreen();
});

test('another date prefills the class booked on that date', async () => {
  await deliverTimetable('2027-01-12');

  await pressControl('Yesterday', 'radio');

  expect(screen.getByLabelText('Class, Fundamentals')).toBeOnTheScreen();
});

test('another date keeps the values of a changed form', async () => {
  await deliverTimetable('2027-01-12');
  await typeText('Duration', '45');

  await pressControl('Yesterday', 'radio');

  expect(screen.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
  expect(screen.getByLabelText('Duration')).toHaveDisplayValue('45');
});
