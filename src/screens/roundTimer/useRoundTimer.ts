import { useSyncExternalStore } from 'react';

import type { GameSummary } from '@/api/generated';
import { sumBy } from '@/lib/arrays';
import { useMe } from '@/queries/me';
import { defineAccountValue } from '@/stores/accountValues';

import {
  type CurrentInterval,
  findCurrentInterval,
  getElapsedMs,
  getElapsedSec,
  listIntervals,
  type TimerRun,
  type TimerSettings,
} from './timeline';

const POLL_INTERVAL_MS = 200;
const DEFAULT_SETTINGS: TimerSettings = { roundsPerGame: 2, restSec: 30, roundLengthSec: null };
const INITIAL_RUN: TimerRun = { firstGameIndex: 0, elapsedMs: 0, resumedAt: null };

const storedSettings = defineAccountValue<TimerSettings>('roundTimerSettings');
const storedRun = defineAccountValue<{ classId: string; run: TimerRun }>('roundTimerRun');

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export interface RoundTimer {
  status: 'ready' | 'running' | 'paused' | 'finished';
  /** Null when finished. */
  interval: CurrentInterval | null;
  gameIndex: number;
  settings: TimerSettings;
  resume: () => void;
  pause: () => void;
  /** Stops the timer at the first round of that game. */
  selectGame: (gameIndex: number) => void;
  changeSettings: (settings: TimerSettings) => void;
}

export function useRoundTimer(classId: string, games: GameSummary[]): RoundTimer {
  const userId = useMe().id;
  const settings = storedSettings.useValue(userId) ?? DEFAULT_SETTINGS;
  const stored = storedRun.useValue(userId);
  const run = stored?.classId === classId ? stored.run : INITIAL_RUN;
  const intervals = listIntervals(games, run.firstGameIndex, settings);
  const totalSec = sumBy(intervals, ({ durationSec }) => durationSec);
  const elapsedSec = useSyncExternalStore(subscribeToTicks, () =>
    Math.min(getElapsedSec(run, Date.now()), totalSec),
  );
  const interval = findCurrentInterval(intervals, elapsedSec);
  const gameIndex = interval?.gameIndex ?? games.length - 1;

  function getStatus(): RoundTimer['status'] {
    if (interval === null) {
      return 'finished';
    }
    if (run.resumedAt !== null) {
      return 'running';
    }
    return run.elapsedMs > 0 ? 'paused' : 'ready';
  }

  function saveRun(nextRun: TimerRun): void {
    storedRun.setValue(userId, { classId, run: nextRun });
  }

  function selectGame(firstGameIndex: number): void {
    saveRun({ ...INITIAL_RUN, firstGameIndex });
  }

  return {
    status: getStatus(),
    interval,
    gameIndex,
    settings,
    resume: () => saveRun({ ...run, resumedAt: Date.now() }),
    pause: () => saveRun({ ...run, elapsedMs: getElapsedMs(run, Date.now()), resumedAt: null }),
    selectGame,
    changeSettings: (nextSettings) => {
      storedSettings.setValue(userId, nextSettings);
      selectGame(gameIndex);
    },
  };
}
