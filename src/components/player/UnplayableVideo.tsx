import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MediaResponse, VideoSummary } from '@/api/generated';
import { Poster } from '@/components/media/VideoThumbnail';
import { Button, ProgressBar } from '@/components/ui';
import { useOpenLink } from '@/hooks/useOpenLink';

import { PlayerFrame } from './PlayerFrame';
import { PlayerMessage } from './PlayerMessage';

export function isPlayable({ source, media }: VideoSummary): boolean {
  return source === 'direct_link' || media?.status === 'ready';
}

/** An upload that is still processing, or has failed. */
export function PendingMedia({ media }: { media: MediaResponse }): ReactNode {
  const { t } = useTranslation();
  const processingLabel = t('video.processing', { percent: media.processingPct });
  return (
    <PlayerFrame media={media}>
      <Poster id={media.id} media={media} />
      {media.failure ? (
        <PlayerMessage isError icon="alert-circle" message={t(`video.failures.${media.failure}`)} />
      ) : (
        <PlayerMessage icon="hourglass-outline" message={processingLabel}>
          <View style={styles.progress}>
            <ProgressBar label={processingLabel} fraction={media.processingPct / 100} />
          </View>
        </PlayerMessage>
      )}
    </PlayerFrame>
  );
}

function PageLink({ id, url }: { id: string; url: string }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <PlayerFrame media={null}>
      <Poster id={id} media={null} />
      <View style={styles.link}>
        <Button
          size="small"
          icon="open-outline"
          label={t('player.watchOn', { host: new URL(url).hostname.replace(/^www\./, '') })}
          onPress={() => openLink(url)}
        />
      </View>
    </PlayerFrame>
  );
}

/** Takes the player's place for a video that is not `isPlayable`. */
export function UnplayableVideo({ video }: { video: VideoSummary }): ReactNode {
  if (video.linkUrl) {
    return <PageLink id={video.id} url={video.linkUrl} />;
  }
  return video.media && <PendingMedia media={video.media} />;
}

const styles = StyleSheet.create({
  progress: { width: '60%' },
  link: { maxWidth: '90%' },
});
