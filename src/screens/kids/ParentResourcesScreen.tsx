import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoSummary } from '@/api/generated';
import { VideoListSkeleton } from '@/components/media/VideoListSkeleton';
import { VideoThumbnail } from '@/components/media/VideoThumbnail';
import { VideoUploadList } from '@/components/media/VideoUploadList';
import { ReorderableRow } from '@/components/ReorderableRow';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  ActionSheet,
  Button,
  EmptyState,
  getDisplayableData,
  ListCard,
  QueryView,
  ScrollContent,
  Text,
} from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useUnscaledWidth } from '@/hooks/useUnscaledWidth';
import { moveItem } from '@/lib/arrays';
import type { ScreenProps } from '@/navigation/types';
import { useParentResources, useReplaceParentResources } from '@/queries/parentResources';
import { showToast } from '@/stores/toast';

import { ResourcePickerSheet } from './ResourcePickerSheet';

const MIN_WIDTH_FOR_THUMBNAILS = 370;

function isSubscribersOnly(video: VideoSummary): boolean {
  return video.audience === 'subscribers' && !video.isFreePreview;
}

export function ParentResourcesScreen({ navigation }: ScreenProps<'ParentResources'>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const resourcesQuery = useParentResources();
  const replaceResources = useReplaceParentResources();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [menuVideo, setMenuVideo] = useState<VideoSummary | null>(null);
  const hasThumbnails = useUnscaledWidth() >= MIN_WIDTH_FOR_THUMBNAILS;
  const videos = getDisplayableData(resourcesQuery);
  const videoIds = videos?.map(({ id }) => id) ?? [];

  function saveVideoIds(newVideoIds: string[], onSuccess?: () => void): void {
    replaceResources.mutate(
      { body: { videoIds: newVideoIds } },
      { onSuccess, onError: (error) => showToast(getErrorMessage(error), 'danger') },
    );
  }

  function removeVideo(video: VideoSummary): void {
    // A pending request already holds the newest list.
    const currentIds = replaceResources.isPending
      ? replaceResources.variables.body.videoIds
      : videoIds;
    saveVideoIds(
      currentIds.filter((id) => id !== video.id),
      () => showToast(t('parentResources.removed')),
    );
  }

  function renderVideos(loadedVideos: VideoSummary[]): ReactNode {
    if (loadedVideos.length === 0) {
      return (
        <EmptyState
          icon="play"
          title={t('parentResources.coachEmptyTitle')}
          message={t('parentResources.coachEmptyMessage')}
        />
      );
    }
    return (
      <>
        <Text color="muted">{t('parentResources.orderHint')}</Text>
        <ListCard>
          {loadedVideos.map((video, index) => (
            <ReorderableRow
              key={video.id}
              index={index}
              rowCount={loadedVideos.length}
              leading={hasThumbnails && <VideoThumbnail video={video} size="small" />}
              title={video.title}
              subtitle={isSubscribersOnly(video) ? t('parentResources.subscribersOnly') : undefined}
              subtitleColor="warning"
              isMoving={replaceResources.isPending}
              onMove={(targetIndex) => saveVideoIds(moveItem(videoIds, video.id, targetIndex))}
              onPress={() => setMenuVideo(video)}
            />
          ))}
        </ListCard>
      </>
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('parentResources.title')} />}
      footer={
        videos && (
          <Button
            icon="add"
            label={t('parentResources.choose')}
            isBusy={replaceResources.isPending}
            onPress={() => setIsPickerOpen(true)}
          />
        )
      }
    >
      <ScrollContent>
        <VideoUploadList />
        <QueryView query={resourcesQuery} skeleton={<VideoListSkeleton rowCount={3} />}>
          {renderVideos}
        </QueryView>
      </ScrollContent>
      {isPickerOpen && (
        <ResourcePickerSheet savedVideoIds={videoIds} onClose={() => setIsPickerOpen(false)} />
      )}
      {menuVideo && (
        <ActionSheet
          title={menuVideo.title}
          actions={[
            {
              icon: 'play-outline',
              label: t('parentResources.play'),
              onPress: () => navigation.navigate('Video', { videoId: menuVideo.id }),
            },
            {
              icon: 'remove-circle-outline',
              label: t('parentResources.remove'),
              isDestructive: true,
              onPress: () => removeVideo(menuVideo),
            },
          ]}
          onClose={() => setMenuVideo(null)}
        />
      )}
    </Screen>
  );
}
