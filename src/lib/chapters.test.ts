import { buildChapterRanges, formatChapters, parseChapterLine, parseChapters } from './chapters';

test.each([
  ['12:04 Knee shield', 724, 'Knee shield'],
  ['1:00:22 – Coming up', 3622, 'Coming up'],
  ['[00:05] Intro', 5, 'Intro'],
  ['12:04: Knee shield', 724, 'Knee shield'],
  ['• 90:00\u00a0Questions', 5400, 'Questions'],
  ['2. Knee shield - 12:04', 724, 'Knee shield'],
  ['50/50 entries (1:02:03)', 3723, '50/50 entries'],
  ['3:00 2-on-1 grip', 180, '2-on-1 grip'],
])('reads the chapter line %j', (line, startSec, title) => {
  expect(parseChapterLine(line)).toEqual({ startSec, title });
});

test.each(['Knee shield', '12:04', '1:00:22', '12:75 Knee shield'])('refuses %j', (line) => {
  expect(parseChapterLine(line)).toBeNull();
});

test('pasted text may hold blank lines, Windows line ends and direction marks', () => {
  const chapters = parseChapters('\u200e0:00 Intro\r\n\r\n  1:00:22 Dogfight\r\n');

  expect(formatChapters(chapters)).toBe('0:00 Intro\n1:00:22 Dogfight');
});

test('the last range ends with the video, even if a chapter starts later', () => {
  const ranges = buildChapterRanges(parseChapters('0:00 A\n1:00 B\n9:00 C'), 90);

  expect(ranges.map((range) => range.endSec)).toEqual([60, 90]);
});
