import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoSummary } from '@/api/generated';
import { Column, Row, Text, Touchable } from '@/components/ui';
import type { ColorName } from '@/theme';

import { VideoThumbnail } from './VideoThumbnail';

interface Detail {
  label: string;
  color: ColorName;
}

/** Returns the most useful fact to show after the video's kind. */
function getDetail(t: TFunction, video: VideoSummary): Detail | null {
  if (video.media?.status === 'failed') {
    return { label: t('video.failed'), color: 'danger' };
  }
  if (video.media?.status === 'processing') {
    return { label: t('video.processing', { percent: video.media.processingPct }), color: 'xp' };
  }
  if (video.isWatched) {
    return { label: t('video.watched'), color: 'success' };
  }
  if (video.chapterCount > 0) {
    return { label: t('video.chapterCount', { count: video.chapterCount }), color: 'muted' };
  }
  return video.system && { label: t(`systems.${video.system}`), color: 'muted' };
}

interface VideoRowProps {
  video: VideoSummary;
  size?: 'medium' | 'small';
  /** Replaces the kind and detail. */
  subtitle?: string;
  /** Not a control, because the whole row is one. */
  trailing?: ReactNode;
  /** The default opens the player screen. */
  onPress?: () => void;
}

export function VideoRow({ video, size, subtitle, trailing, onPress }: VideoRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detail = subtitle ? null : getDetail(t, video);

  function openVideo(): void {
    navigation.navigate('Video', { videoId: video.id, coachId: video.coachId });
  }

  return (
    <Touchable onPress={onPress ?? openVideo}>
      <Row gap="md">
        <VideoThumbnail video={video} size={size} />
        <Column flex gap="xxs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {video.title}
          </Text>
          <Text variant="secondary" color="muted">
            {subtitle ?? t(`video.kinds.${video.kind}`)}
            {detail && ' · '}
            {detail && (
              <Text variant="secondary" color={detail.color}>
                {detail.label}
              </Text>
            )}
          </Text>
        </Column>
        {trailing}
      </Row>
    </Touchable>
  );
}
