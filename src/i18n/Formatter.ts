import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import type { TFunction } from 'i18next';

import { addDays, type IsoDate, toIsoDate } from '@/lib/dates';

const DATE_STYLES = {
  weekdayNarrow: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  /** A bare number, for a calendar cell. */
  day: { day: 'numeric' },
  /** The day beside a weekday or a month. */
  inlineDay: { day: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayLong: { month: 'long', day: 'numeric' },
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  weekdayMonthDayLong: { weekday: 'long', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const ANY_MONDAY = '2024-01-01';
const MINUTES_PER_HOUR = 60;
const LONGEST_DURATION_IN_MINUTES = 119;
const MONTHS_SHOWN_WITHOUT_YEAR = 6;

// Constructing an Intl format is slow on Hermes.
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

/** Formats a wall-clock value as UTC, so that no time zone rule can shift it. */
function formatWallClock(
  language: string,
  isoDateTime: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const cacheKey = JSON.stringify([language, options]);
  const format =
    dateTimeFormats.get(cacheKey) ??
    new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
  dateTimeFormats.set(cacheKey, format);
  return format.format(new Date(`${isoDateTime}Z`));
}

/** Keeps a value such as "16 h 30" on one line. */
function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

export class Formatter {
  private readonly language: string;
  private readonly t: TFunction;

  constructor(language: string, t: TFunction) {
    this.language = language;
    this.t = t;
  }

  formatNumber(value: number): string {
    return this.t('format.number', { value });
  }

  formatDate(date: IsoDate, style: DateStyle): string {
    const text = formatWallClock(this.language, `${date}T00:00`, DATE_STYLES[style]);
    // French writes the first day of a month as an ordinal, which Intl does not produce.
    const usesOrdinal = this.language.startsWith('fr') && style !== 'day';
    return usesOrdinal ? text.replace(/\b1\b/, '1er') : text;
  }

  /** Returns "Today", "Yesterday", "Tomorrow", or the date, with its year if it is distant. */
  formatRelativeDate(date: IsoDate, today: IsoDate): string {
    const nameByDate = {
      [addDays(today, -1)]: this.t('format.yesterday'),
      [today]: this.t('format.today'),
      [addDays(today, 1)]: this.t('format.tomorrow'),
    };
    const isNearby = Math.abs(dayjs(date).diff(today, 'month')) < MONTHS_SHOWN_WITHOUT_YEAR;
    return nameByDate[date] ?? this.formatDate(date, isNearby ? 'weekdayMonthDay' : 'monthDayYear');
  }

  /** `weekday` is 0 for Monday. */
  formatWeekday(weekday: number, style: 'weekdayNarrow' | 'weekdayShort' | 'weekdayLong'): string {
    return this.formatDate(addDays(ANY_MONDAY, weekday), style);
  }

  /** Returns "January 11 – 17", or "Jan 25 – Feb 1" across two months. */
  formatDateRange(startDate: IsoDate, endDate: IsoDate): string {
    if (!dayjs(startDate).isSame(endDate, 'month')) {
      return `${this.formatDate(startDate, 'monthDay')} – ${this.formatDate(endDate, 'monthDay')}`;
    }
    return this.t('format.dayRange', {
      month: this.formatDate(startDate, 'month'),
      startDay: this.formatDate(startDate, 'inlineDay'),
      endDay: this.formatDate(endDate, 'inlineDay'),
    });
  }

  formatDateTime(date: IsoDate, time: string): string {
    return this.t('format.dateAtTime', {
      date: this.formatDate(date, 'weekdayMonthDay'),
      time: this.formatTime(time),
    });
  }

  /** Returns "Mon, Wed and Fri". Hermes has no Intl.ListFormat. */
  formatList(items: string[]): string {
    return items.length > 1
      ? this.t('format.list', { head: items.slice(0, -1).join(', '), last: items.at(-1) })
      : items.join('');
  }

  /** French always uses 24 hours; English follows the device. */
  uses24Hours(): boolean {
    return this.language !== 'en' || getCalendars()[0].uses24hourClock === true;
  }

  /** Formats HH:mm or HH:mm:ss. */
  formatTime(time: string): string {
    const text = formatWallClock(this.language, `2000-01-01T${time}`, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: this.uses24Hours() ? 'h23' : 'h12',
    });
    return preventLineBreaks(text);
  }

  /** Formats the time of an instant in the device's time zone. */
  formatInstantTime(instant: string): string {
    return this.formatTime(dayjs(instant).format('HH:mm'));
  }

  formatTimeAgo(instant: string, now: number): string {
    const minutes = dayjs(now).diff(instant, 'minute');
    if (minutes < 1) {
      return this.t('format.justNow');
    }
    if (minutes < MINUTES_PER_HOUR) {
      return this.t('format.minutesAgo', { minutes });
    }
    if (dayjs(now).isSame(instant, 'day')) {
      return this.t('format.hoursAgo', { hours: Math.floor(minutes / MINUTES_PER_HOUR) });
    }
    return this.formatRelativeDate(toIsoDate(instant), toIsoDate(now));
  }

  formatDuration(totalMinutes: number): string {
    if (totalMinutes <= LONGEST_DURATION_IN_MINUTES) {
      return this.t('format.minutes', { minutes: totalMinutes });
    }
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    return minutes === 0
      ? this.t('format.hours', { hours })
      : this.t('format.hoursAndMinutes', { hours, minutes });
  }
}
