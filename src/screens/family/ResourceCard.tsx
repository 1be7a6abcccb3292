import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoSummary } from '@/api/generated';
import { VideoThumbnail } from '@/components/media/VideoThumbnail';
import { Badge, Card, Chevron, RowContent } from '@/components/ui';

export function ResourceCard({ video }: { video: VideoSummary }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Card onPress={() => navigate('Video', { videoId: video.id, coachId: video.coachId })}>
      <VideoThumbnail video={video} size="large" />
      <RowContent
        icon="play-circle"
        title={video.title}
        trailing={
          video.isWatched ? <Badge color="success" label={t('video.watched')} /> : <Chevron />
        }
      />
    </Card>
  );
}
