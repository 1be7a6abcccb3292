import { screen } from '@testing-library/react-native';

import { respondTo } from '@/testing/fakeApi';
import { buildLog } from '@/testing/fixtures';
import { pressControl, renderApp, typeText } from '@/testing/renderApp';

let upload;

beforeEach(async () => {
  const log = buildLog({ classId: null, className: 'Fundamentals' });
  respondTo('GET /progress', { xp: 10, logDates: [log.date] });
  respondTo('GET /training-logs', { items: [log], nextCursor: null });
  respondTo('GET /training-logs/*', log);
  upload = respondTo('PUT /training-logs/*', ({ body }) => buildLog(body));
  await renderApp();
  await pressControl(/Fundamentals/);
  await pressControl('Edit session');
});

test('an edit keeps the title of a deleted class', async () => {
  await typeText('Notes', 'Edited');

  await pressControl('Save · +10 XP');

  expect(upload.mock.lastCall[0].body.keepsClassName).toBe(true);
});

test('choosing No class removes the title of a deleted class', async () => {
  await pressControl('Class, Fundamentals');
  await pressControl(/^No class/, 'radio');

  await pressControl('Save · +10 XP');

  expect(upload.mock.lastCall[0].body.keepsClassName).toBe(false);
});

test('returning to the log’s date restores its class', async () => {
  await pressControl('Yesterday', 'radio');

  await pressControl('Today', 'radio');

  expect(screen.getByLabelText('Class, Fundamentals')).toBeOnTheScreen();
});
