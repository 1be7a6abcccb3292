import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabelResponse, VideoSummary } from '@/api/generated';
import { ErrorNotice, ListCard, ListRow, Sheet } from '@/components/ui';
import { useRemoveClassroomItem, useSaveClassroomItem } from '@/queries/classrooms';

interface ItemMenuProps {
  video: VideoSummary;
  otherTabs: LabelResponse[];
  onClose: () => void;
}

export function ItemMenu({ video, otherTabs, onClose }: ItemMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moveItem = useSaveClassroomItem();
  const removeItem = useRemoveClassroomItem();
  const isBusy = moveItem.isPending || removeItem.isPending;
  const path = { id: video.id };
  return (
    <Sheet title={video.title} onClose={onClose}>
      <ErrorNotice error={moveItem.error ?? removeItem.error} />
      <ListCard>
        <ListRow
          icon="create-outline"
          title={t('videoEditor.edit')}
          onPress={() => {
            onClose();
            navigation.navigate('EditVideo', { videoId: video.id });
          }}
        />
        {otherTabs.map(({ id: tabId, name }) => (
          <ListRow
            key={tabId}
            icon="arrow-redo-outline"
            title={t('classroomEditor.moveTo', { name })}
            trailing={null}
            disabled={isBusy}
            onPress={() => moveItem.mutate({ path, body: { tabId } }, { onSuccess: onClose })}
          />
        ))}
        <ListRow
          icon="remove-circle-outline"
          color="danger"
          title={t('classroomEditor.removeItem')}
          subtitle={t('classroomEditor.removeItemHint')}
          trailing={null}
          disabled={isBusy}
          onPress={() => removeItem.mutate({ path }, { onSuccess: onClose })}
        />
      </ListCard>
    </Sheet>
  );
}
