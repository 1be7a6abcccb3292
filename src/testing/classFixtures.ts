import type { ClassResponse, ReservationResponse } from '@/api/generated';

export const OWN_BOOKING: ReservationResponse = {
  childId: null,
  childName: null,
  status: 'booked',
  waitlistPosition: null,
};

/** A one-hour class on the tests' default day. `hour` is its start at the gym, from 10 to 22. */
export function buildClass({
  hour = 18,
  ...fields
}: Partial<ClassResponse> & { hour?: number } = {}): ClassResponse {
  return {
    id: 'class-1',
    seriesId: 'series-1',
    name: 'Fundamentals',
    type: 'fundamentals',
    date: '2027-01-13',
    startTime: `${hour}:00`,
    seriesStartTime: `${hour}:00`,
    endTime: `${hour + 1}:00`,
    startsAt: `2027-01-13T${hour}:00:00-05:00`,
    endsAt: `2027-01-13T${hour + 1}:00:00-05:00`,
    durationMin: 60,
    capacity: 20,
    bookedCount: 1,
    waitlistCount: 0,
    isPicked: false,
    games: [],
    reservations: [],
    presentAttendeeIds: [],
    ...fields,
  };
}
