import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday, type IsoDate } from '@/lib/dates';

const POLL_INTERVAL_MS = 5000;
const MS_PER_MINUTE = 60_000;

export function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** Returns the device's date, and re-renders at midnight. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}

/** Returns the start of the current minute in epoch milliseconds, and re-renders each minute. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
