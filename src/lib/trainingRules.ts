// Previews the server's XP and streak rules. server/tests/training/rule_cases.json tests both.
import { addDays, DAYS_PER_WEEK, getWeekStart, type IsoDate } from './dates';

const BASE_LOG_XP = 10;
const XP_PER_ROLL = 2;
const MAX_ROLL_XP = 20;
const XP_PER_LEVEL = 500;

export function calculateRollXp(rollCount: number): number {
  return Math.min(XP_PER_ROLL * rollCount, MAX_ROLL_XP);
}

export function calculateLogXp(rollCount: number): number {
  return BASE_LOG_XP + calculateRollXp(rollCount);
}

export function calculateLevel(xp: number): number {
  return Math.floor(xp / XP_PER_LEVEL) + 1;
}

export function calculateLevelFraction(xp: number): number {
  return (xp % XP_PER_LEVEL) / XP_PER_LEVEL;
}

export function calculateXpToNextLevel(xp: number): number {
  return XP_PER_LEVEL - (xp % XP_PER_LEVEL);
}

/** Counts back from the latest period. The unfinished `currentPeriod` cannot break the run. */
function countConsecutivePeriods(
  periods: IsoDate[],
  currentPeriod: IsoDate,
  stepDays: number,
): number {
  const latestPeriod = [...periods].sort().at(-1);
  if (!latestPeriod || latestPeriod < addDays(currentPeriod, -stepDays)) {
    return 0;
  }
  let count = 1;
  while (periods.includes(addDays(latestPeriod, -count * stepDays))) {
    count += 1;
  }
  return count;
}

export function calculateStreakDays(logDates: IsoDate[], today: IsoDate): number {
  return countConsecutivePeriods(logDates, today, 1);
}

export function calculateStreakWeeks(logDates: IsoDate[], today: IsoDate): number {
  return countConsecutivePeriods(logDates.map(getWeekStart), getWeekStart(today), DAYS_PER_WEEK);
}

export function calculateBestStreakDays(logDates: IsoDate[]): number {
  const streakByDate = new Map<IsoDate, number>();
  for (const date of [...logDates].sort()) {
    streakByDate.set(date, (streakByDate.get(addDays(date, -1)) ?? 0) + 1);
  }
  return Math.max(0, ...streakByDate.values());
}

export function countSessionsInWeek(logDates: IsoDate[], today: IsoDate): number {
  const weekStart = getWeekStart(today);
  const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
  return logDates.filter((date) => date >= weekStart && date < nextWeekStart).length;
}
