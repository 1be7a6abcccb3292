import type { ClassResponse, ReservationResponse } from '@/api/generated';

const MAX_SUGGESTION_LEAD_MS = 2 * 60 * 60_000;

/** The number of classes that Add Class and Extend create per weekday. */
export const SERIES_WEEK_COUNT = 8;

export type ClassPhase = 'upcoming' | 'inProgress' | 'finished';

export function getClassPhase({ startsAt, endsAt }: ClassResponse, now: number): ClassPhase {
  if (now < Date.parse(startsAt)) {
    return 'upcoming';
  }
  return now < Date.parse(endsAt) ? 'inProgress' : 'finished';
}

export function countFreeSpots({ capacity, bookedCount }: ClassResponse): number {
  return capacity - bookedCount;
}

export function isMoved({ startTime, seriesStartTime }: ClassResponse): boolean {
  return startTime !== seriesStartTime;
}

/** Returns the reservation of the child `childId`, or the user's own without it. */
export function findReservation(
  { reservations }: ClassResponse,
  childId: string | null = null,
): ReservationResponse | undefined {
  return reservations.find((reservation) => reservation.childId === childId);
}

export function isBooked(classSession: ClassResponse): boolean {
  return findReservation(classSession)?.status === 'booked';
}

/** Returns true if the user picked the series of the class or has a reservation in it. */
export function isOwnClass(classSession: ClassResponse): boolean {
  return classSession.isPicked || findReservation(classSession) !== undefined;
}

/**
 * Returns the class that a new log most likely belongs to: the latest that has begun, or else the
 * next one if it starts soon. In either group, a booked class wins over a picked one. `classes` is
 * in time order.
 */
export function suggestClassToLog(
  classes: ClassResponse[],
  now: number,
): ClassResponse | undefined {
  const candidates = classes
    .filter((item) => item.isPicked || isBooked(item))
    .filter((item) => Date.parse(item.startsAt) - now <= MAX_SUGGESTION_LEAD_MS);
  const begunClasses = candidates.filter((item) => getClassPhase(item, now) !== 'upcoming');
  const rankedClasses = begunClasses.length > 0 ? begunClasses.reverse() : candidates;
  return rankedClasses.find(isBooked) ?? rankedClasses[0];
}

type TimeSlot = Pick<ClassResponse, 'date' | 'startTime' | 'durationMin'>;

function getWallClockMinutes({ date, startTime }: TimeSlot): number {
  return Date.parse(`${date}T${startTime}Z`) / 60_000;
}

export function areOverlapping(first: TimeSlot, second: TimeSlot): boolean {
  const offsetMinutes = getWallClockMinutes(second) - getWallClockMinutes(first);
  return -second.durationMin < offsetMinutes && offsetMinutes < first.durationMin;
}
