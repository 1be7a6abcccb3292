// Videos inside a card or a list. Each is only a poster until tapped, so a list holds no players.
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { MediaResponse, StreamResponse, VideoSummary } from '@/api/generated';
import { Poster } from '@/components/media/VideoThumbnail';
import { radii } from '@/theme';

import { PlayButton } from './PlayButton';
import { Player } from './Player';
import { PlayerFrame } from './PlayerFrame';
import { isPlayable, PendingMedia, UnplayableVideo } from './UnplayableVideo';
import { usePlayback, useVideoPlayback } from './usePlayback';

interface DeferredPlayerProps {
  id: string;
  media: MediaResponse | null;
  title: string;
  /** Mounts the player without a tap. It then stays mounted. */
  shouldActivate?: boolean;
  children: ReactNode;
}

function DeferredPlayer({
  id,
  media,
  title,
  shouldActivate,
  children,
}: DeferredPlayerProps): ReactNode {
  const { t } = useTranslation();
  const [isActive, setIsActive] = useState(false);
  if (shouldActivate && !isActive) {
    setIsActive(true);
  }
  return isActive ? (
    children
  ) : (
    <PlayerFrame media={media}>
      <Poster id={id} media={media} />
      <PlayButton
        icon="play"
        label={`${t('player.play')}, ${title}`}
        onPress={() => setIsActive(true)}
      />
    </PlayerFrame>
  );
}

interface InlineVideoProps {
  video: VideoSummary;
  onEnd?: () => void;
}

function ActiveVideo({ video, onEnd }: InlineVideoProps): ReactNode {
  const playback = useVideoPlayback(video, true);
  const hasEnded = useStore(playback.store, (state) => state.hasEnded);
  const handleEnd = useEffectEvent(() => onEnd?.());
  useEffect(() => {
    if (hasEnded) {
      handleEnd();
    }
  }, [hasEnded]);
  return <Player playback={playback} id={video.id} media={video.media} />;
}

/** A library video. It resumes and saves the user's position. */
export function InlineVideo({ video, onEnd }: InlineVideoProps): ReactNode {
  return (
    <View style={styles.container}>
      {isPlayable(video) ? (
        <DeferredPlayer key={video.id} id={video.id} media={video.media} title={video.title}>
          <ActiveVideo video={video} onEnd={onEnd} />
        </DeferredPlayer>
      ) : (
        <UnplayableVideo video={video} />
      )}
    </View>
  );
}

/** Each new object plays the clip from its position. */
export interface SeekRequest {
  positionSec: number;
}

interface InlineClipProps {
  media: MediaResponse;
  /** Names the clip for screen readers. */
  title: string;
  /** Calls the route of the clip's feature, which checks access and signs the stream. */
  loadStream: () => Promise<StreamResponse>;
  seekRequest?: SeekRequest;
}

function ActiveClip({ media, loadStream, seekRequest }: Omit<InlineClipProps, 'title'>): ReactNode {
  const options = { loadStream, startSec: 0, durationSec: media.durationSec ?? 0 };
  const playback = usePlayback(options, true);
  useEffect(() => {
    if (seekRequest) {
      playback.seekTo(seekRequest.positionSec);
      playback.play();
    }
  }, [playback, seekRequest]);
  return <Player playback={playback} id={media.id} media={media} />;
}

/** A media item that is not a library video, such as the clip of a post. */
export function InlineClip({ media, title, loadStream, seekRequest }: InlineClipProps): ReactNode {
  return (
    <View style={styles.container}>
      {media.status === 'ready' ? (
        <DeferredPlayer
          key={media.id}
          id={media.id}
          media={media}
          title={title}
          shouldActivate={!!seekRequest}
        >
          <ActiveClip media={media} loadStream={loadStream} seekRequest={seekRequest} />
        </DeferredPlayer>
      ) : (
        <PendingMedia media={media} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', borderRadius: radii.tile },
});
