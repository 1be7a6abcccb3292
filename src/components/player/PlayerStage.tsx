import { type VideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Row } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { showToast } from '@/stores/toast';

import { PlayerError } from './playbackState';
import { PlayerControls, type PlayerControlsProps } from './PlayerControls';
import { PlayerMessage } from './PlayerMessage';
import { usePictureInPicture } from './usePictureInPicture';

interface PlayerStageProps extends Omit<PlayerControlsProps, 'onPictureInPicture'> {
  player: VideoPlayer;
  poster: ReactNode;
}

/** The picture with its controls or its error, filling its parent. */
export function PlayerStage({ player, poster, ...controlProps }: PlayerStageProps): ReactNode {
  const { playback, isFullScreen, onToggleFullScreen } = controlProps;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const viewRef = useRef<VideoView>(null);
  const pictureInPicture = usePictureInPicture(playback, isFullScreen);
  const streamUrl = useStore(playback.store, (state) => state.streamUrl);
  const hasStarted = useStore(playback.store, (state) => state.hasStarted);
  const isMirrored = useStore(playback.store, (state) => state.isMirrored);
  const error = useStore(playback.store, (state) => state.error);

  // Entering or leaving full screen mounts a new view.
  useEffect(() => playback.syncPlayer(), [playback]);

  function startPictureInPicture(): void {
    viewRef.current
      ?.startPictureInPicture()
      .catch(() => showToast(t('player.pictureInPictureFailed'), 'danger'));
  }

  return (
    <>
      {streamUrl ? (
        <View key={streamUrl} aria-hidden style={[styles.picture, isMirrored && styles.mirrored]}>
          <VideoView
            ref={viewRef}
            player={player}
            nativeControls={false}
            contentFit="contain"
            // Android's default SurfaceView ignores the mirror transform and rounded corners.
            surfaceType="textureView"
            playsInline
            {...pictureInPicture.viewProps}
            allowsVideoFrameAnalysis={false}
            onFirstFrameRender={() => playback.syncPlayer()}
            style={styles.view}
          />
        </View>
      ) : null}
      {(!hasStarted || !streamUrl) && poster}
      {error ? (
        <PlayerMessage
          isError
          icon="alert-circle"
          message={error instanceof PlayerError ? t('player.failed') : getErrorMessage(error)}
        >
          <Row>
            <Button size="small" label={t('common.tryAgain')} onPress={playback.play} />
            {isFullScreen && (
              <Button
                size="small"
                variant="secondary"
                label={t('player.exitFullScreen')}
                onPress={onToggleFullScreen}
              />
            )}
          </Row>
        </PlayerMessage>
      ) : (
        <PlayerControls
          {...controlProps}
          onPictureInPicture={pictureInPicture.isAvailable ? startPictureInPicture : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
  view: { width: '100%', height: '100%' },
});
