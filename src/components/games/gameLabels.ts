import type { TFunction } from 'i18next';

import type { GamePhase, GameSummary } from '@/api/generated';
import type { IconName } from '@/components/ui';

const SECONDS_PER_MINUTE = 60;

export const PHASE_ICONS: Record<GamePhase, IconName> = {
  warmup: 'walk',
  drill: 'repeat',
  positional: 'locate',
  live: 'flame',
};

/** Returns "3 min" for whole minutes, and "90 s" otherwise. */
export function formatRoundLength(t: TFunction, seconds: number): string {
  return seconds > 0 && seconds % SECONDS_PER_MINUTE === 0
    ? t('format.minutes', { minutes: seconds / SECONDS_PER_MINUTE })
    : t('games.seconds', { seconds });
}

/** Returns "Drill · 4 min". */
export function describeGame(t: TFunction, { phase, roundLengthSec }: GameSummary): string {
  const phaseName = t(`phases.${phase}`);
  return roundLengthSec ? `${phaseName} · ${formatRoundLength(t, roundLengthSec)}` : phaseName;
}
