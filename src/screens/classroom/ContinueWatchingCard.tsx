import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoKind, VideoSummary } from '@/api/generated';
import { VideoThumbnail } from '@/components/media/VideoThumbnail';
import { Badge, Card, Column, Row, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { roundToMinutes } from '@/lib/timecodes';
import type { ColorName } from '@/theme';

const KIND_COLORS: Record<VideoKind, ColorName> = {
  technique: 'accent',
  full_class: 'success',
  seminar: 'violet',
};

export function ContinueWatchingCard({ video }: { video: VideoSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const remainingMinutes = roundToMinutes((video.durationSec ?? 0) - video.positionSec);
  const params = { videoId: video.id, coachId: video.coachId, shouldAutoplay: true };
  return (
    <Card highlighted gap="sm" onPress={() => navigation.navigate('Video', params)}>
      <Text variant="label" color="muted">
        {t('classroom.continueWatching')}
      </Text>
      <Row gap="md">
        <VideoThumbnail video={video} />
        <Column flex gap="xxs" align="flex-start">
          <Badge label={t(`video.kinds.${video.kind}`)} color={KIND_COLORS[video.kind]} />
          <Text variant="bodyStrong" numberOfLines={2}>
            {video.title}
          </Text>
          <Text variant="secondary" color="muted">
            {t('classroom.timeLeft', { duration: formatter.formatDuration(remainingMinutes) })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
