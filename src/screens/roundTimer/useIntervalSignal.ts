import { useVideoPlayer } from 'expo-video';
import { useEffect, useRef } from 'react';
import { Vibration } from 'react-native';

import bellSound from './bell.wav';
import type { RoundTimer } from './useRoundTimer';

/** Rings and vibrates when the running timer starts or ends a round. */
export function useIntervalSignal({ status, interval }: RoundTimer): void {
  const bellPlayer = useVideoPlayer(bellSound, (player) => {
    // Music that plays from the same phone continues.
    player.audioMixingMode = 'duckOthers';
  });
  const intervalKey = interval && `${interval.gameIndex}:${interval.roundIndex}:${interval.kind}`;
  const signalKey = status === 'ready' ? status : intervalKey;
  const previousKeyRef = useRef(signalKey);

  useEffect(() => {
    if (signalKey !== previousKeyRef.current && signalKey !== 'ready') {
      bellPlayer.replay();
      Vibration.vibrate();
    }
    previousKeyRef.current = signalKey;
  }, [bellPlayer, signalKey]);
}
