import type { ClassType, GamePhase, RollResult } from '@/api/generated';

import type { ColorName } from './colors';

export const classTypeColors: Record<ClassType, ColorName> = {
  fundamentals: 'accent',
  advanced: 'violet',
  open_mat: 'success',
  kids: 'xp',
  competition: 'danger',
};

export const gamePhaseColors: Record<GamePhase, ColorName> = {
  warmup: 'success',
  drill: 'accent',
  positional: 'violet',
  live: 'danger',
};

export const rollResultColors: Record<RollResult, ColorName> = {
  win: 'success',
  loss: 'danger',
  draw: 'muted',
  flow: 'violet',
};
