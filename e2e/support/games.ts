import { addDays, getWeekStart } from '@/lib/dates';

import { type Account, callApi, getDate } from './api';
import { createClassOn, listClasses } from './schedule';

export function createGame(coach: Account, title: string, fields = {}) {
  return callApi(coach, 'POST', '/games', {
    title,
    description: '',
    system: 'guard_retention',
    phase: 'drill',
    winConditions: ['Sweep to top'],
    ...fields,
  });
}

export function createGames(coach: Account, titles: string[], fields = {}) {
  return Promise.all(titles.map((title) => createGame(coach, title, fields)));
}

export async function addNewGame(
  coach: Account,
  { id }: { id: string },
  title: string,
  fields = {},
) {
  const game = await createGame(coach, title, fields);
  await callApi(coach, 'POST', `/games/${game.id}/classes`, { classIds: [id] });
}

/** Leaves the gym with two classes: Fundamentals next Wednesday and Kids next Friday. */
export async function createTwoClassesNextWeek(coach: Account) {
  const weekStart = getWeekStart(getDate(7));
  const classes = [
    await createClassOn(coach, addDays(weekStart, 2)),
    await createClassOn(coach, addDays(weekStart, 4), { name: 'Kids', type: 'kids' }),
  ];
  const keptIds = classes.map(({ id }) => id);
  const otherClasses = (await listClasses(coach)).filter(({ id }) => !keptIds.includes(id));
  await Promise.all(otherClasses.map(({ id }) => callApi(coach, 'DELETE', `/classes/${id}`)));
  return classes;
}

export async function listClassGameTitles(account: Account, { id }: { id: string }) {
  const { items } = await callApi(account, 'GET', `/classes/${id}/games`);
  return items.map((game) => game.title);
}
