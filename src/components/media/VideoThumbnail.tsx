import type { ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MediaResponse, VideoSummary } from '@/api/generated';
import { Icon, type IconName, MatArtwork, Text } from '@/components/ui';
import { deriveHue } from '@/lib/hue';
import { formatTimecode } from '@/lib/timecodes';
import { colors, radii, spacing } from '@/theme';

import { MediaImage } from './MediaImage';

export const VIDEO_ASPECT_RATIO = 16 / 9;

export const SMALL_WIDTH = 88;
const MAX_WIDTH = 140;
const WINDOW_WIDTH_RATIO = 0.32;

interface PosterProps {
  /** Chooses the hue of the artwork that stands in for a missing image. */
  id: string;
  media: MediaResponse | null;
  contentFit?: ImageContentFit;
}

/** A video's poster, filling its parent. */
export function Poster({ id, media, contentFit }: PosterProps): ReactNode {
  const artwork = <MatArtwork hue={deriveHue(id)} />;
  return media?.imageUrl ? (
    <MediaImage
      mediaId={media.id}
      url={media.imageUrl}
      contentFit={contentFit}
      fallback={artwork}
    />
  ) : (
    artwork
  );
}

function getOverlayIcon({ media, source }: VideoSummary): IconName | undefined {
  if (media?.status === 'failed') {
    return 'alert-circle';
  }
  if (media?.status === 'processing') {
    return 'hourglass-outline';
  }
  return source === 'page_link' ? 'open-outline' : undefined;
}

function getBarFraction({ media, positionSec, durationSec, isWatched }: VideoSummary): number {
  if (media?.status === 'processing') {
    return media.processingPct / 100;
  }
  if (positionSec > 0 && durationSec) {
    return positionSec / durationSec;
  }
  return isWatched ? 1 : 0;
}

interface VideoThumbnailProps {
  video: VideoSummary;
  /** `large` fills the width of its parent. */
  size?: 'small' | 'medium' | 'large';
}

export function VideoThumbnail({ video, size = 'medium' }: VideoThumbnailProps): ReactNode {
  const mediumWidth = Math.min(MAX_WIDTH, useWindowDimensions().width * WINDOW_WIDTH_RATIO);
  const widths = { small: SMALL_WIDTH, medium: mediumWidth, large: '100%' } as const;
  const icon = getOverlayIcon(video);
  return (
    <View aria-hidden style={[styles.frame, { width: widths[size] }]}>
      <Poster id={video.id} media={video.media} />
      {icon && <Icon name={icon} size={24} color="text" />}
      {video.durationSec && !icon ? (
        <View style={styles.duration}>
          <Text variant="tabStrong" maxFontSizeMultiplier={1.3}>
            {formatTimecode(video.durationSec)}
          </Text>
        </View>
      ) : null}
      <View style={[styles.bar, { width: `${getBarFraction(video) * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: VIDEO_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
  duration: {
    position: 'absolute',
    right: spacing.xs,
    bottom: 6,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.bar,
    backgroundColor: colors.scrim,
  },
  bar: { position: 'absolute', bottom: 0, left: 0, height: 3, backgroundColor: colors.accent },
});
