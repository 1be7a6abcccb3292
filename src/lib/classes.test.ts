import { buildClass, OWN_BOOKING } from '@/testing/classFixtures';

import { areOverlapping, getClassPhase, isOwnClass, suggestClassToLog } from './classes';
import { getWallClock } from './timeZones';

const PICKED = { isPicked: true };
const BOOKED = { reservations: [OWN_BOOKING] };

test.each([
  ['17:59', 'upcoming'],
  ['18:00', 'inProgress'],
  ['19:00', 'finished'],
])('at %s, a class at 18:00 is %s', (time, expected) => {
  expect(getClassPhase(buildClass(), Date.parse(`2027-01-13T${time}-05:00`))).toBe(expected);
});

test('a child’s booking does not make a class the user’s own', () => {
  const reservations = [{ ...OWN_BOOKING, childId: 'leo' }];

  expect(isOwnClass(buildClass({ reservations }))).toBe(false);
});

test.each([
  ['the latest class that has begun', { hour: 10, ...PICKED }, { hour: 12, ...PICKED }, '12:00'],
  ['a booked class over a picked one', { hour: 10, ...BOOKED }, { hour: 12, ...PICKED }, '10:00'],
  ['a past class over a coming one', { hour: 12, ...PICKED }, { hour: 18, ...BOOKED }, '12:00'],
  ['the next class if none has begun', { hour: 18, ...BOOKED }, { hour: 20, ...BOOKED }, '18:00'],
  ['no class that is hours away', { hour: 20, ...BOOKED }, { hour: 21, ...PICKED }, undefined],
  ['no class of other people', { hour: 12 }, { hour: 18 }, undefined],
])('at 17:20, a log suggests %s', (_name, first, second, expected) => {
  const classes = [buildClass(first), buildClass(second)];

  expect(suggestClassToLog(classes, Date.now())?.startTime).toBe(expected);
});

test.each([
  ['17:00', false],
  ['17:01', true],
  ['18:59', true],
  ['19:00', false],
])('an hour from %s overlaps a class at 18:00: %s', (startTime, expected) => {
  expect(areOverlapping(buildClass(), buildClass({ startTime }))).toBe(expected);
});

test.each([
  ['2027-01-14T05:00:00Z', 'America/Toronto', { date: '2027-01-14', time: '00:00' }],
  ['2027-03-15T22:00:00Z', 'America/Toronto', { date: '2027-03-15', time: '18:00' }],
  ['2027-01-13T22:20:00Z', 'Asia/Kolkata', { date: '2027-01-14', time: '03:50' }],
])('%s in %s reads %j', (instant, timeZone, expected) => {
  expect(getWallClock(Date.parse(instant), timeZone)).toEqual(expected);
});
