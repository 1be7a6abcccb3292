import { createStore, type StoreApi } from 'zustand';

import type { TimeRange } from '@/lib/chapters';

export class PlayerError extends Error {}

export interface PlaybackState {
  streamUrl: string | null;
  /** False while the poster covers the picture. */
  hasStarted: boolean;
  /** The user's intent. It stays true while buffering. */
  isPlaying: boolean;
  isBuffering: boolean;
  hasEnded: boolean;
  /** A PlayerError, or the failure of `loadStream`. */
  error: unknown;
  positionSec: number;
  /** 0 while unknown. */
  durationSec: number;
  loop: TimeRange | null;
  isMirrored: boolean;
}

export function createPlaybackStore(
  startSec: number,
  durationSec: number,
): StoreApi<PlaybackState> {
  return createStore<PlaybackState>(() => ({
    streamUrl: null,
    hasStarted: false,
    isPlaying: false,
    isBuffering: false,
    hasEnded: false,
    error: null,
    positionSec: startSec,
    durationSec,
    loop: null,
    isMirrored: false,
  }));
}
