import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { parseApiError } from '@/api/ApiError';
import { EndedAccess } from '@/components/EndedAccess';
import { VideoPageSkeleton } from '@/components/media/VideoPageSkeleton';
import { isPlayable, UnplayableVideo } from '@/components/player/UnplayableVideo';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { ScrollContent } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useVideo } from '@/queries/videos';

import { StudyView } from './StudyView';
import { VideoFooter, VideoHeading } from './VideoDetails';
import { VideoMenu } from './VideoMenu';

export function VideoScreen({ route }: ScreenProps<'Video'>): ReactNode {
  const { t } = useTranslation();
  const { videoId, coachId, startSec, shouldAutoplay = false } = route.params;
  const videoQuery = useVideo(videoId);
  const knownCoachId = coachId ?? videoQuery.data?.coachId;
  const fallbackHeader = <StackHeader title={t('video.title')} />;

  if (knownCoachId && parseApiError(videoQuery.error).code === 'subscription_required') {
    return (
      <Screen header={fallbackHeader}>
        <EndedAccess coachId={knownCoachId} />
      </Screen>
    );
  }
  return (
    <QueryScreen
      query={videoQuery}
      fallbackHeader={fallbackHeader}
      skeleton={<VideoPageSkeleton />}
    >
      {(video) => (
        <Screen
          header={
            <StackHeader
              title={t(`video.kinds.${video.kind}`)}
              action={<VideoMenu video={video} />}
            />
          }
        >
          {isPlayable(video) ? (
            <StudyView
              key={`${video.id} ${video.media?.id ?? video.linkUrl}`}
              video={video}
              startSec={startSec}
              shouldAutoplay={shouldAutoplay}
              onStreamRefused={videoQuery.refetch}
            />
          ) : (
            <>
              <UnplayableVideo video={video} />
              <ScrollContent>
                <VideoHeading video={video} />
                <VideoFooter video={video} />
              </ScrollContent>
            </>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
