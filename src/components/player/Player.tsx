import { useFocusEffect } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useVideoPlayer } from 'expo-video';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Chapter, MediaResponse } from '@/api/generated';
import { Poster } from '@/components/media/VideoThumbnail';
import { useServices } from '@/services/ServicesContext';
import { colors } from '@/theme';

import type { Playback } from './Playback';
import { isPortrait, PlayerFrame } from './PlayerFrame';
import { PlayerStage } from './PlayerStage';

interface PlayerProps {
  playback: Playback;
  id: string;
  /** Null for a linked video. */
  media: MediaResponse | null;
  chapters?: Chapter[];
  /** Offered when the video ends. */
  onNext?: () => void;
}

/** The app's one video player. In a list or a card, use InlineVideo or InlineClip. */
export function Player({ playback, id, media, chapters = [], onNext }: PlayerProps): ReactNode {
  const { lockOrientation } = useServices();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const streamUrl = useStore(playback.store, (state) => state.streamUrl);
  const player = useVideoPlayer(streamUrl);
  const isLandscape = isFullScreen && !isPortrait(media);

  useEffect(() => {
    if (streamUrl) {
      return playback.attachPlayer(player);
    }
  }, [playback, player, streamUrl]);

  useEffect(() => {
    if (isLandscape) {
      void lockOrientation('landscape');
      return () => void lockOrientation('portrait');
    }
  }, [isLandscape, lockOrientation]);

  // The Modal is above every screen, so it would cover one that a tapped reminder opens.
  useFocusEffect(useCallback(() => () => setIsFullScreen(false), []));

  const stage = (
    <PlayerStage
      playback={playback}
      player={player}
      poster={<Poster id={id} media={media} contentFit="contain" />}
      chapters={chapters}
      isFullScreen={isFullScreen}
      onToggleFullScreen={() => setIsFullScreen(!isFullScreen)}
      onNext={onNext}
    />
  );

  return (
    <PlayerFrame media={media}>
      {isFullScreen ? (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={() => setIsFullScreen(false)}
        >
          <StatusBar hidden />
          <SafeAreaProvider style={styles.fullScreen}>{stage}</SafeAreaProvider>
        </Modal>
      ) : (
        stage
      )}
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  fullScreen: { backgroundColor: colors.videoBackground },
});
