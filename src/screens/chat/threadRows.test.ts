import { buildMessage, COACH } from '@/testing/chatFixtures';

import { buildThreadRows } from './threadRows';

test.each([
  ['UTC midnight', '2027-01-13T23:59:00Z', '2027-01-14T00:01:00Z', false],
  ['local midnight', '2027-01-14T04:59:00Z', '2027-01-14T05:01:00Z', true],
])('a day separator across %s', (_name, olderInstant, newerInstant, expected) => {
  const history = [
    buildMessage(2, { createdAt: newerInstant }),
    buildMessage(1, { createdAt: olderInstant }),
  ];

  expect(buildThreadRows(history, [])[0].isFirstOfDay).toBe(expected);
});

test.each([
  ['five minutes later', { createdAt: '2027-01-13T22:05:00Z' }, false],
  ['six minutes later', { createdAt: '2027-01-13T22:06:00Z' }, true],
  ['from another sender', { sender: { ...COACH, id: 'priya' } }, true],
])('a new run for a message %s', (_name, fields, expected) => {
  const history = [buildMessage(2, fields), buildMessage(1)];

  expect(buildThreadRows(history, [])[0].isFirstOfRun).toBe(expected);
});

test('only the oldest unread message has the unread separator', () => {
  const rows = buildThreadRows([buildMessage(3), buildMessage(2), buildMessage(1)], [], 1);

  expect(rows.map((row) => row.isFirstUnread)).toEqual([false, true, false]);
});
