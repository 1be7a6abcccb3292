import { getCalendars } from 'expo-localization';
import { createInstance } from 'i18next';

import * as en from './en';
import { Formatter } from './Formatter';
import * as fr from './fr';
import { i18nOptions } from './options';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

/** Replaces each text with the sorted names of its placeholders. */
function extractPlaceholders(resource) {
  if (typeof resource === 'string') {
    return [...new Set(resource.match(/{{\w+/g))].filter((name) => name !== '{{count').sort();
  }
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

async function createFormatter(language) {
  return new Formatter(language, await createInstance().init({ ...i18nOptions, lng: language }));
}

test('French has the keys and placeholders of English', () => {
  expect(extractPlaceholders(fr)).toEqual(extractPlaceholders(en));
});

test.each([
  ['en', false, /^6:30\sPM$/],
  ['en', true, /^18:30$/],
  ['fr-CA', false, /^18\sh\s30$/],
])('time in %s with the 24-hour setting %s', async (language, uses24hourClock, expected) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect((await createFormatter(language)).formatTime('18:30:00')).toMatch(expected);
});

test.each([
  [90, '90 min'],
  [120, '2 h'],
  [185, '3 h 05'],
])('a duration of %i minutes reads %s', async (minutes, expected) => {
  expect((await createFormatter('en')).formatDuration(minutes)).toBe(expected);
});

test.each([
  ['fr-CA', '2027-03-01', 'monthDayLong', '1er mars'],
  ['fr-CA', '2027-03-21', 'monthDayLong', '21 mars'],
  ['fr-CA', '2027-03-01', 'day', '1'],
  ['en', '2027-03-01', 'monthDayLong', 'March 1'],
])('in %s, %s in the style %s reads %s', async (language, date, style, expected) => {
  expect((await createFormatter(language)).formatDate(date, style)).toBe(expected);
});

test('a French date range starts with an ordinal first day', async () => {
  const formatter = await createFormatter('fr-CA');

  expect(formatter.formatDateRange('2027-03-01', '2027-03-07')).toBe('1er – 7 mars');
});
