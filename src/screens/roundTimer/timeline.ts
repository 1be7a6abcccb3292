// The timer stores instants and never counts ticks, so time in the background or closed counts too.
import type { GameSummary } from '@/api/generated';

const MS_PER_SECOND = 1000;
const DEFAULT_ROUND_LENGTH_SEC = 180;

export interface TimerSettings {
  roundsPerGame: number;
  restSec: number;
  /** Null uses the round length of each game. */
  roundLengthSec: number | null;
}

export interface TimerRun {
  /** The game from whose first round the elapsed time is measured. */
  firstGameIndex: number;
  /** The time that elapsed before `resumedAt`. */
  elapsedMs: number;
  /** Epoch milliseconds, or null while the timer is paused. */
  resumedAt: number | null;
}

/** A round, or the rest that precedes that round. */
export interface Interval {
  kind: 'round' | 'rest';
  gameIndex: number;
  roundIndex: number;
  durationSec: number;
}

export type CurrentInterval = Interval & { remainingSec: number };

export function listIntervals(
  games: Pick<GameSummary, 'roundLengthSec'>[],
  firstGameIndex: number,
  { roundsPerGame, restSec, roundLengthSec }: TimerSettings,
): Interval[] {
  const intervals: Interval[] = [];
  for (let gameIndex = firstGameIndex; gameIndex < games.length; gameIndex++) {
    const durationSec =
      roundLengthSec ?? games[gameIndex]?.roundLengthSec ?? DEFAULT_ROUND_LENGTH_SEC;
    for (let roundIndex = 0; roundIndex < roundsPerGame; roundIndex++) {
      if (intervals.length > 0) {
        intervals.push({ kind: 'rest', gameIndex, roundIndex, durationSec: restSec });
      }
      intervals.push({ kind: 'round', gameIndex, roundIndex, durationSec });
    }
  }
  return intervals;
}

/** Returns null after the last interval. */
export function findCurrentInterval(
  intervals: Interval[],
  elapsedSec: number,
): CurrentInterval | null {
  let endSec = 0;
  for (const interval of intervals) {
    endSec += interval.durationSec;
    if (elapsedSec < endSec) {
      return { ...interval, remainingSec: endSec - elapsedSec };
    }
  }
  return null;
}

export function getElapsedMs({ elapsedMs, resumedAt }: TimerRun, now: number): number {
  return resumedAt === null ? elapsedMs : elapsedMs + Math.max(now - resumedAt, 0);
}

export function getElapsedSec(run: TimerRun, now: number): number {
  return Math.floor(getElapsedMs(run, now) / MS_PER_SECOND);
}
