import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import type { VideoSummary } from '@/api/generated';
import { useMe } from '@/queries/me';
import { fetchVideoStream, useProgressReporter } from '@/queries/videos';
import { defineAccountValue } from '@/stores/accountValues';

import { Playback, type PlaybackOptions } from './Playback';

export const PLAYBACK_RATES = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];

const storedRate = defineAccountValue<number>('playbackRate');

export function usePlaybackRate(): [number, (rate: number) => void] {
  const userId = useMe().id;
  return [storedRate.useValue(userId) ?? 1, (rate) => storedRate.setValue(userId, rate)];
}

/** Creates one Playback for the component's lifetime, so key the component by its video. */
export function usePlayback(options: PlaybackOptions, shouldAutoplay: boolean): Playback {
  const [playback] = useState(() => new Playback(options));
  const [rate] = usePlaybackRate();

  useEffect(() => playback.setRate(rate), [playback, rate]);
  useEffect(() => playback.setStartPosition(options.startSec), [playback, options.startSec]);

  useEffect(() => {
    if (shouldAutoplay) {
      playback.play();
    } else {
      void playback.ensureStream();
    }
    return () => playback.close();
  }, [playback, shouldAutoplay]);

  // Pauses when another screen or tab covers this one.
  useFocusEffect(useCallback(() => playback.pause, [playback]));

  return playback;
}

/** A Playback of a library video that resumes and saves the user's position. */
export function useVideoPlayback(
  video: VideoSummary,
  shouldAutoplay: boolean,
  startSec = video.positionSec,
): Playback {
  const onProgress = useProgressReporter(video.id);
  return usePlayback(
    {
      loadStream: () => fetchVideoStream(video.id),
      onProgress,
      startSec,
      durationSec: video.durationSec ?? 0,
    },
    shouldAutoplay,
  );
}
