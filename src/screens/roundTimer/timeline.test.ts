import { findCurrentInterval, getElapsedSec, listIntervals } from './timeline';

const GAMES = [{ roundLengthSec: 60 }, { roundLengthSec: null }];
const SETTINGS = { roundsPerGame: 2, restSec: 15, roundLengthSec: null };

test.each([
  [0, { kind: 'round', gameIndex: 0, roundIndex: 0, remainingSec: 60 }],
  [59, { kind: 'round', gameIndex: 0, roundIndex: 0, remainingSec: 1 }],
  [60, { kind: 'rest', gameIndex: 0, roundIndex: 1, remainingSec: 15 }],
  [135, { kind: 'rest', gameIndex: 1, roundIndex: 0, remainingSec: 15 }],
  [150, { kind: 'round', gameIndex: 1, roundIndex: 0, remainingSec: 180 }],
])('the interval after %i seconds', (elapsedSec, expected) => {
  expect(findCurrentInterval(listIntervals(GAMES, 0, SETTINGS), elapsedSec)).toMatchObject(
    expected,
  );
});

test('no rest follows the last round', () => {
  expect(findCurrentInterval(listIntervals(GAMES, 0, SETTINGS), 525)).toBeNull();
});

test('a rest of zero seconds is skipped', () => {
  const intervals = listIntervals(GAMES, 0, { ...SETTINGS, restSec: 0 });

  expect(findCurrentInterval(intervals, 60)).toMatchObject({ kind: 'round', roundIndex: 1 });
});

test('the round length setting overrides that of the game', () => {
  expect(listIntervals(GAMES, 0, { ...SETTINGS, roundLengthSec: 90 })[0].durationSec).toBe(90);
});

test('a clock that moves back does not reduce the time before the last resume', () => {
  expect(getElapsedSec({ firstGameIndex: 0, elapsedMs: 5000, resumedAt: 60_000 }, 0)).toBe(5);
});
