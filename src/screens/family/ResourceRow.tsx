import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoSummary } from '@/api/generated';
import { VideoRow } from '@/components/media/VideoRow';
import { useMe } from '@/queries/me';

export function ResourceRow({ video }: { video: VideoSummary }): ReactNode {
  const { t } = useTranslation();
  const { gym } = useMe();
  return <VideoRow video={video} subtitle={video.isWatched ? t('video.watched') : gym.name} />;
}
