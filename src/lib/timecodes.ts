const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns m:ss, or h:mm:ss from one hour up. */
export function formatTimecode(totalSec: number): string {
  const hours = Math.floor(totalSec / SECONDS_PER_HOUR);
  const minutes = Math.floor((totalSec % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const seconds = padTwoDigits(Math.floor(totalSec % SECONDS_PER_MINUTE));
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns the seconds of m:ss or h:mm:ss. */
export function parseTimecode(timecode: string): number {
  return timecode.split(':').reduce((sum, part) => sum * SECONDS_PER_MINUTE + Number(part), 0);
}

/** Rounds to whole minutes, and never to zero. */
export function roundToMinutes(totalSec: number): number {
  return Math.max(1, Math.round(totalSec / SECONDS_PER_MINUTE));
}
