import { randomUUID } from 'node:crypto';

import { addDays, getWeekday, getWeekStart } from '@/lib/dates';

import { type Account, callApi, getDate } from './api';

/** Creates a series through the API and returns its class on `date`. */
export async function createClassOn(coach: Account, date: string, fields = {}) {
  const { items } = await callApi(coach, 'POST', '/classes', {
    requestId: randomUUID(),
    name: 'Fundamentals',
    type: 'fundamentals',
    weekdays: [getWeekday(date)],
    startTime: '18:00',
    durationMin: 60,
    capacity: 20,
    ...fields,
  });
  return items.find((classSession) => classSession.date === date);
}

/** Next week's Wednesday is one page away and upcoming, whatever the current day and hour. */
export function createNextWeekClass(coach: Account, fields = {}) {
  return createClassOn(coach, addDays(getWeekStart(getDate()), 9), fields);
}

export function createUpcomingClassToday(coach: Account, fields = {}) {
  return createClassOn(coach, getDate(), { startTime: '23:59', ...fields });
}

export function updateClass(coach: Account, { id }: { id: string }, changes: object) {
  return callApi(coach, 'PATCH', `/classes/${id}`, changes);
}

export function getClass(account: Account, { id }: { id: string }) {
  return callApi(account, 'GET', `/classes/${id}`);
}

export function reserveSpot(account: Account, { id }: { id: string }, childId?: string) {
  return callApi(account, 'POST', `/classes/${id}/reservations`, { childId });
}

export async function listClasses(account: Account, firstDayOffset = 0) {
  const range = `startDate=${getDate(firstDayOffset)}&endDate=${getDate(firstDayOffset + 90)}`;
  return (await callApi(account, 'GET', `/classes?${range}`)).items;
}
