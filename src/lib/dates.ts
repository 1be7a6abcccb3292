import dayjs from 'dayjs';

/** A calendar date with no time zone, as YYYY-MM-DD. Values compare correctly as strings. */
export type IsoDate = string;

export const DAYS_PER_WEEK = 7;

/** Returns the date of `value` in the device's time zone. */
export function toIsoDate(value: dayjs.ConfigType): IsoDate {
  return dayjs(value).format('YYYY-MM-DD');
}

export function getToday(): IsoDate {
  return toIsoDate(new Date());
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(dayjs(date).add(dayCount, 'day'));
}

export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(dayjs(date).add(monthCount, 'month'));
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekday(date: IsoDate): number {
  return (dayjs(date).day() + 6) % DAYS_PER_WEEK;
}

export function getWeekStart(date: IsoDate): IsoDate {
  return addDays(date, -getWeekday(date));
}

export function listWeekDates(date: IsoDate): IsoDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
}

export function getMonthStart(date: IsoDate): IsoDate {
  return toIsoDate(dayjs(date).startOf('month'));
}

export function getMonthEnd(date: IsoDate): IsoDate {
  return toIsoDate(dayjs(date).endOf('month'));
}

/** Returns the full weeks that cover the month of `date`. */
export function listMonthWeeks(date: IsoDate): IsoDate[][] {
  const weeks = [];
  let weekStart = getWeekStart(getMonthStart(date));
  while (weekStart <= getMonthEnd(date)) {
    weeks.push(listWeekDates(weekStart));
    weekStart = addDays(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
}
