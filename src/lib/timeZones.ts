import { getCalendars } from 'expo-localization';

import type { IsoDate } from './dates';

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Returns "New York" for America/New_York. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

// Constructing an Intl format is slow on Hermes.
const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

function createWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const options = {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  } as const;
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch {
    // An old phone can lack a recently added zone. Its own zone is the closest substitute.
    return new Intl.DateTimeFormat('en-US', options);
  }
}

/** Returns the date and the HH:mm time that clocks in `timeZone` show at `instant`. */
export function getWallClock(instant: number, timeZone: string): { date: IsoDate; time: string } {
  const format = wallClockFormats.get(timeZone) ?? createWallClockFormat(timeZone);
  wallClockFormats.set(timeZone, format);
  const [month, day, year, hour, minute] = format.format(instant).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Returns "UTC−3:30" for an `offsetMin` of -210, and "UTC+1" for 60. */
export function formatUtcOffset(offsetMin: number): string {
  const sign = offsetMin < 0 ? '−' : '+';
  const hours = Math.floor(Math.abs(offsetMin) / 60);
  const minutes = Math.abs(offsetMin) % 60;
  return minutes === 0 ? `UTC${sign}${hours}` : `UTC${sign}${hours}:${minutes}`;
}
