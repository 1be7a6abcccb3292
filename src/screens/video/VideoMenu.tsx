import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoResponse } from '@/api/generated';
import { ActionSheet, ConfirmSheet, IconButton } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useMe } from '@/queries/me';
import { useDeleteVideo, useSetVideoWatched } from '@/queries/videos';
import { showToast } from '@/stores/toast';

export function VideoMenu({ video }: { video: VideoResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isOwner = useMe().id === video.coachId;
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const setWatched = useSetVideoWatched();
  const deleteVideo = useDeleteVideo(() => {
    showToast(t('video.deleted'));
    navigation.goBack();
  });
  const path = { id: video.id };

  function toggleWatched(): void {
    const isWatched = !video.isWatched;
    setWatched.mutate(
      { path, body: { isWatched } },
      {
        onSuccess: () =>
          showToast(isWatched ? t('video.markedWatched') : t('video.markedUnwatched')),
        onError: (error) => showToast(getErrorMessage(error), 'danger'),
      },
    );
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={video.title}
          onClose={() => setOpenSheet(null)}
          actions={[
            {
              icon: video.isWatched ? 'ellipse-outline' : 'checkmark-circle-outline',
              label: video.isWatched ? t('video.markUnwatched') : t('video.markWatched'),
              onPress: toggleWatched,
            },
            isOwner && {
              icon: 'create-outline',
              label: t('videoEditor.edit'),
              onPress: () => navigation.navigate('EditVideo', { videoId: video.id }),
            },
            isOwner && {
              icon: 'trash-outline',
              label: t('video.delete'),
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('video.deleteTitle', { title: video.title })}
          message={t('video.deleteMessage')}
          confirmLabel={t('video.delete')}
          isBusy={deleteVideo.isPending}
          error={deleteVideo.error}
          onConfirm={() => deleteVideo.mutate({ path })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
