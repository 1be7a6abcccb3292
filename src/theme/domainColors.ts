import type { RollResult } from '@/api/generated';

import type { ColorName } from './colors';

export const rollResultColors: Record<RollResult, ColorName> = {
  win: 'success',
  loss: 'danger',
  draw: 'muted',
  flow: 'violet',
};
