import {
  calculateBestStreakDays,
  calculateLevel,
  calculateLogXp,
  calculateStreakDays,
  calculateStreakWeeks,
} from './trainingRules';
import cases from '../../server/tests/training/rule_cases.json';

test.each(cases.logXp)(
  'a log with $rollCount rolls earns $expected XP',
  ({ rollCount, expected }) => {
    expect(calculateLogXp(rollCount)).toBe(expected);
  },
);

test.each(cases.level)('$xp XP is level $expected', ({ xp, expected }) => {
  expect(calculateLevel(xp)).toBe(expected);
});

test.each(cases.streakDays)('daily streak: $name', ({ dates, today, expected }) => {
  expect(calculateStreakDays(dates, today)).toBe(expected);
});

test.each(cases.bestStreakDays)('best streak: $name', ({ dates, expected }) => {
  expect(calculateBestStreakDays(dates)).toBe(expected);
});

test.each(cases.streakWeeks)('weeks in a row: $name', ({ dates, today, expected }) => {
  expect(calculateStreakWeeks(dates, today)).toBe(expected);
});
