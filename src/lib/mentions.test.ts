import { findCaretIndex, findMentionQuery, insertMention, splitPostBody } from './mentions';

const SAM = { id: 'sam', displayName: 'Sam' };
const SAM_LEE = { id: 'sam-lee', displayName: 'Sam Lee (Jr.)' };

test.each([
  ['Hi @a', 'Hi @aa', 6],
  ['Hi  there', 'Hi @ there', 4],
  ['Hi @sa there', 'Hi @s there', 5],
])('an edit from "%s" to "%s" leaves the caret at %i', (previousText, text, expected) => {
  expect(findCaretIndex(previousText, text)).toBe(expected);
});

test.each([
  ['@', ''],
  ['Ask @eleonore c', 'eleonore c'],
  ['ana@example', undefined],
  ['Open mat @ noon', undefined],
  ['@ele\n', undefined],
  ['@Sam thanks', undefined],
])('the mention search at the end of %j is %j', (text, expected) => {
  expect(findMentionQuery(text, text.length, [SAM])?.search).toBe(expected);
});

test('a mention inserted mid-text keeps what follows', () => {
  const query = findMentionQuery('Ask @sa today', 7, []);

  expect(insertMention('Ask @sa today', query, 'Sam')).toBe('Ask @Sam today');
});

test('a mention is the longest whole name', () => {
  expect(splitPostBody('@Sam Lee (Jr.), @Samé', [SAM, SAM_LEE], 0)).toEqual([
    { type: 'mention', text: '@Sam Lee (Jr.)' },
    { type: 'text', text: ', @Samé' },
  ]);
});

test.each([
  ['At 0:08, look', [8]],
  ['See you at 18:30', []],
  ['https://example.com/0:08', []],
])('the timecodes of "%s" in a 20-second video are %j', (body, expected) => {
  const timecodes = splitPostBody(body, [], 20).filter(({ type }) => type === 'timecode');

  expect(timecodes.map((segment) => segment.positionSec)).toEqual(expected);
});
