import type { VideoViewProps } from 'expo-video';
import { useEffect, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';

import type { Playback } from './Playback';

// Before this API level, expo-video would neither enter picture in picture nor pause on leaving.
const MIN_AUTO_START_API_LEVEL = 31;
const EXPAND_TIMEOUT_MS = 2000;

interface PictureInPicture {
  isAvailable: boolean;
  viewProps: Pick<
    VideoViewProps,
    | 'allowsPictureInPicture'
    | 'startsPictureInPictureAutomatically'
    | 'onPictureInPictureStart'
    | 'onPictureInPictureStop'
  >;
}

export function usePictureInPicture(playback: Playback, isFullScreen: boolean): PictureInPicture {
  const { isPictureInPictureSupported } = useServices();
  const [isSupported] = useState(isPictureInPictureSupported);
  const [isActive, setIsActive] = useState(false);
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);
  const resumeDeadlineRef = useRef(0);
  // On Android the full-screen Modal is a separate window, which would cover the floating video.
  const isAvailable = isSupported && !(Platform.OS === 'android' && isFullScreen);
  const canAutoStart =
    isAvailable && (Platform.OS !== 'android' || Platform.Version >= MIN_AUTO_START_API_LEVEL);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active' && Date.now() < resumeDeadlineRef.current) {
        playback.play();
      }
      // Android pauses only a player that is advancing. A buffering one would start unseen.
      if (status === 'background' && !canAutoStart && playback.state.isBuffering) {
        playback.pause();
      }
    });
    return () => subscription.remove();
  }, [playback, canAutoStart]);

  /**
   * Android keeps playing after the window is closed. Expanding it sends the same event, and
   * differs only in that the app becomes active within EXPAND_TIMEOUT_MS.
   */
  function handleStop(): void {
    setIsActive(false);
    const isInBackground = AppState.currentState !== 'active';
    if (Platform.OS === 'android' && isInBackground && playback.state.isPlaying) {
      playback.pause();
      resumeDeadlineRef.current = Date.now() + EXPAND_TIMEOUT_MS;
    }
  }

  return {
    isAvailable,
    viewProps: {
      allowsPictureInPicture: isAvailable,
      // If this turns false while the window is open, Android never restores the app's views.
      startsPictureInPictureAutomatically: canAutoStart && (isPlaying || isActive),
      // Android sends this event to every mounted view, including paused ones.
      onPictureInPictureStart: () => setIsActive(playback.state.isPlaying),
      onPictureInPictureStop: handleStop,
    },
  };
}
