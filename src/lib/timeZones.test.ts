import { formatUtcOffset } from './timeZones';

test.each([
  [0, 'UTC+0'],
  [-300, 'UTC−5'],
  [-210, 'UTC−3:30'],
  [345, 'UTC+5:45'],
])('an offset of %i minutes is formatted as %s', (offsetMin, expected) => {
  expect(formatUtcOffset(offsetMin)).toBe(expected);
});
