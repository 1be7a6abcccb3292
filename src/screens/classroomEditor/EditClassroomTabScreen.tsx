import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoSummary } from '@/api/generated';
import { getAudienceLabel } from '@/components/media/videoLabels';
import { VideoListSkeleton } from '@/components/media/VideoListSkeleton';
import { VideoPickerSheet } from '@/components/media/VideoPickerSheet';
import { VideoThumbnail } from '@/components/media/VideoThumbnail';
import { VideoUploadList } from '@/components/media/VideoUploadList';
import { ReorderableRow } from '@/components/ReorderableRow';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Button, EmptyState, ErrorNotice, ListCardRow, QueryList } from '@/components/ui';
import { useUnscaledWidth } from '@/hooks/useUnscaledWidth';
import type { ScreenProps } from '@/navigation/types';
import { useClassroom, useClassroomItems, useSaveClassroomItem } from '@/queries/classrooms';
import { useMe } from '@/queries/me';
import { showToast } from '@/stores/toast';

import { ItemMenu } from './ItemMenu';

const MIN_WIDTH_FOR_THUMBNAILS = 385;

export function EditClassroomTabScreen({
  navigation,
  route,
}: ScreenProps<'EditClassroomTab'>): ReactNode {
  const { t } = useTranslation();
  const { tabId } = route.params;
  const hasThumbnails = useUnscaledWidth() >= MIN_WIDTH_FOR_THUMBNAILS;
  const coachId = useMe().id;
  const tabs = useClassroom(coachId).data?.tabs ?? [];
  const itemsQuery = useClassroomItems(coachId, { tabId });
  const saveItem = useSaveClassroomItem();
  const [menuVideo, setMenuVideo] = useState<VideoSummary>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const videoIds = itemsQuery.data?.map((video) => video.id) ?? [];

  function swapAdjacentItems(firstIndex: number): void {
    const [beforeVideoId, id] = videoIds.slice(firstIndex);
    if (id) {
      saveItem.mutate({ path: { id }, body: { tabId, beforeVideoId } });
    }
  }

  function addVideo({ id, title }: VideoSummary): void {
    setIsPickerOpen(false);
    saveItem.mutate(
      { path: { id }, body: { tabId } },
      { onSuccess: () => showToast(t('classroomEditor.itemAdded', { title })) },
    );
  }

  function renderVideo(video: VideoSummary): ReactNode {
    const index = videoIds.indexOf(video.id);
    return (
      <ListCardRow isFirst={index === 0} isLast={index === videoIds.length - 1}>
        <ReorderableRow
          leading={hasThumbnails && <VideoThumbnail video={video} size="small" />}
          title={video.title}
          subtitle={`${t(`video.kinds.${video.kind}`)} · ${getAudienceLabel(t, video)}`}
          index={index}
          rowCount={videoIds.length}
          isMoving={saveItem.isPending}
          onMove={(targetIndex) => swapAdjacentItems(Math.min(index, targetIndex))}
          onPress={() => setMenuVideo(video)}
        />
      </ListCardRow>
    );
  }

  return (
    <Screen
      header={<StackHeader title={tabs.find((tab) => tab.id === tabId)?.name ?? ''} />}
      footer={
        <>
          <ErrorNotice error={saveItem.error} />
          <Button
            icon="add"
            label={t('videoEditor.add')}
            onPress={() => navigation.navigate('AddVideo', { tabId })}
          />
          <Button
            variant="text"
            label={t('classroomEditor.addFromLibrary')}
            onPress={() => setIsPickerOpen(true)}
          />
        </>
      }
    >
      <QueryList
        query={itemsQuery}
        rowGap="none"
        renderItem={renderVideo}
        skeleton={<VideoListSkeleton />}
        header={<VideoUploadList />}
        emptyState={
          <EmptyState
            icon="videocam"
            title={t('classroom.emptyTitle')}
            message={t('classroom.emptyOwnerMessage')}
          />
        }
      />
      {menuVideo && (
        <ItemMenu
          video={menuVideo}
          otherTabs={tabs.filter((tab) => tab.id !== tabId)}
          onClose={() => setMenuVideo(undefined)}
        />
      )}
      {isPickerOpen && (
        <VideoPickerSheet
          role="radio"
          title={t('classroomEditor.addFromLibrary')}
          subtitle={t('classroomEditor.addFromLibraryHint')}
          selectedIds={videoIds}
          onToggle={addVideo}
          footer={null}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
