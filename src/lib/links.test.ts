import { splitLinks } from './links';

test.each([
  ['Sign up: example.com/open.', ['https://example.com/open']],
  ['(https://example.com/a?b=1)', ['https://example.com/a?b=1']],
  ['Https://example.com/Open', ['https://example.com/Open']],
  ['Write to coach@example.com', []],
  ['ftp://example.com/file', []],
  ['Class starts at 6.30', []],
])('%s links to %j', (text, expected) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expected);
});

test('segments keep the text around a link', () => {
  expect(splitLinks('See example.com, then reply').map(({ text }) => text)).toEqual([
    'See ',
    'example.com',
    ', then reply',
  ]);
});
