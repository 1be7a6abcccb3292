import { useSyncExternalStore } from 'react';

import type { IsoDate } from '@/lib/dates';
import { getWallClock } from '@/lib/timeZones';
import { useMe } from '@/queries/me';

import { subscribeToClock } from './useClock';

/** Returns the date at the gym, and re-renders at the gym's midnight. */
export function useGymToday(): IsoDate {
  const { timeZone } = useMe().gym;
  return useSyncExternalStore(subscribeToClock, () => getWallClock(Date.now(), timeZone).date);
}
