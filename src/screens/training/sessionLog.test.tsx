import NativePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ApiRefusal, respondTo } from '@/testing/fakeApi';
import { buildLog } from '@/testing/fixtures';
import { advanceTime, pressControl, renderApp, typeText } from '@/testing/renderApp';

let upload;

beforeEach(async () => {
  respondTo('GET /progress', { xp: 10, logDates: ['2027-01-12'] });
  respondTo('GET /training-logs', {
    items: [buildLog({ date: '2027-01-12', durationMin: 90, attire: 'no_gi' })],
    nextCursor: null,
  });
  upload = respondTo('PUT /training-logs/*', ({ body }) => buildLog(body));
  await renderApp();
});

/** Android's dialog confirms by itself. The iOS picker sits in a sheet with a Done button. */
async function pickNativeDate(date) {
  await advanceTime();
  act(() => NativePicker.mock.lastCall[0].onValueChange({}, date));
  if (Platform.OS === 'ios') {
    await advanceTime(400);
    await pressControl('Done');
  }
}

test('the form starts from the duration and attire of the last log', async () => {
  await pressControl('Log session');

  await pressControl('Save · +10 XP');

  expect(upload.mock.lastCall[0].body).toMatchObject({ durationMin: 90, attire: 'no_gi' });
});

test.each([
  ['2027-01-13T20:30:00-05:00', '2027-01-13'],
  ['2027-01-14T00:10:00-05:00', '2027-01-14'],
])('a log saved at %s is dated %s', async (saveTime, expected) => {
  await pressControl('Log session');
  jest.setSystemTime(new Date(saveTime));

  await pressControl('Save · +10 XP');

  expect(upload.mock.lastCall[0].body.date).toBe(expected);
});

test('the system date picker sets the date', async () => {
  await pressControl('Log session');
  await pressControl('Other date', 'radio');

  await pickNativeDate(new Date('2027-01-05T23:00:00-05:00'));
  await pressControl('Save · +10 XP');

  expect(upload.mock.lastCall[0].body.date).toBe('2027-01-05');
});

test.each(['', '0', '601', '1.5'])(
  'the duration "%s" is refused beside its field',
  async (text) => {
    await pressControl('Log session');
    await typeText('Duration', text);

    await pressControl('Save · +10 XP');

    expect(screen.getByText('Enter a whole number from 1 to 600.')).toBeOnTheScreen();
  },
);

test('a refused log can be edited and sent again', async () => {
  upload.mockReturnValueOnce(new ApiRefusal(422, 'future_date'));
  await pressControl('Log session');
  await pressControl('Save · +10 XP');

  await pressControl('Edit');
  await pressControl('Yesterday', 'radio');
  await pressControl('Save · +10 XP');

  expect(upload.mock.calls.map(([{ body }]) => body.date)).toEqual(['2027-01-13', '2027-01-12']);
});

test('the streak on an open Home ends at midnight', async () => {
  jest.setSystemTime(new Date('2027-01-14T00:00:00-05:00'));

  await advanceTime(5000);

  expect(screen.getByText('No streak')).toBeOnTheScreen();
});
