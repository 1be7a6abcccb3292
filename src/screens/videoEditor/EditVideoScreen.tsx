import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabelResponse, VideoResponse } from '@/api/generated';
import { QueryScreen } from '@/components/QueryScreen';
import { StackHeader } from '@/components/StackHeader';
import type { ScreenProps } from '@/navigation/types';
import { useClassroom, useVideoPlacement } from '@/queries/classrooms';
import { useMe } from '@/queries/me';
import { useVideo } from '@/queries/videos';

import { VideoForm } from './VideoForm';

export function EditVideoScreen({ route }: ScreenProps<'EditVideo'>): ReactNode {
  const { t } = useTranslation();
  const { videoId } = route.params;
  const videoQuery = useVideo(videoId);
  const placementQuery = useVideoPlacement(videoId);
  const classroomQuery = useClassroom(useMe().id);
  const header = <StackHeader isForm title={t('videoEditor.edit')} />;

  function renderForm(video: VideoResponse, tabs: LabelResponse[]): ReactNode {
    const body = { ...video, mediaId: video.media?.id };
    return (
      <QueryScreen query={placementQuery} fallbackHeader={header}>
        {({ tabId }) => (
          <VideoForm
            header={header}
            original={{ videoId, tabId, body }}
            tabs={tabs}
            media={video.media}
          />
        )}
      </QueryScreen>
    );
  }

  return (
    <QueryScreen query={videoQuery} fallbackHeader={header}>
      {(video) => (
        <QueryScreen query={classroomQuery} fallbackHeader={header}>
          {({ tabs }) => renderForm(video, tabs)}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
