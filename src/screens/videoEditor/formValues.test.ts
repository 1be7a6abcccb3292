import { findVideoLink, validateChapterText } from './formValues';

const translateToKey = (key) => key.split('.').at(-1);

test.each([
  ['0:00 Intro\n1:00 Grips', undefined],
  ['0:00 Intro\nGrips', 'format'],
  ['1:00 Intro\n01:00 Grips', 'duplicate'],
  ['2:00 Questions', 'pastEnd'],
  [`0:00 ${'a'.repeat(101)}`, 'tooLong'],
])('chapters %j of a 2-minute video have the error %s', (text, expected) => {
  expect(validateChapterText(translateToKey, text, 120)).toBe(expected);
});

test.each([
  ['Https://example.com/a.mp4', 'https://example.com/a.mp4'],
  ['Knee cut: example.com/watch?v=1', 'https://example.com/watch?v=1'],
  ['http://example.com/a.mp4', undefined],
  ['Knee cut', undefined],
])('the link in %j is %s', (text, expected) => {
  expect(findVideoLink(text)).toBe(expected);
});
