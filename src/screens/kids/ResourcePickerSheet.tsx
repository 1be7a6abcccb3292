import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ParentResourcesRequestSchema } from '@/api/generated/schemas.gen';
import { VideoPickerSheet } from '@/components/media/VideoPickerSheet';
import { Button, ErrorNotice, Notice } from '@/components/ui';
import { toggleItem } from '@/lib/arrays';
import { useReplaceParentResources } from '@/queries/parentResources';
import { showToast } from '@/stores/toast';

const MAX_VIDEO_COUNT = ParentResourcesRequestSchema.properties.videoIds.maxItems;

interface ResourcePickerSheetProps {
  savedVideoIds: string[];
  onClose: () => void;
}

export function ResourcePickerSheet({
  savedVideoIds,
  onClose,
}: ResourcePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const replaceResources = useReplaceParentResources();
  const [videoIds, setVideoIds] = useState(savedVideoIds);
  const isOverLimit = videoIds.length > MAX_VIDEO_COUNT;
  const hasNothingToSave = videoIds.length === 0 && savedVideoIds.length === 0;

  function handleSaved(): void {
    showToast(t('parentResources.saved'));
    onClose();
  }

  return (
    <VideoPickerSheet
      title={t('parentResources.choose')}
      selectedIds={videoIds}
      onToggle={(video) => setVideoIds((currentIds) => toggleItem(currentIds, video.id))}
      footer={
        hasNothingToSave ? undefined : (
          <>
            {isOverLimit && (
              <Notice
                tone="warning"
                message={t('parentResources.tooMany', { maxCount: MAX_VIDEO_COUNT })}
              />
            )}
            <ErrorNotice error={replaceResources.error} />
            <Button
              label={`${t('common.save')} · ${t('parentResources.count', { count: videoIds.length })}`}
              disabled={isOverLimit}
              isBusy={replaceResources.isPending}
              onPress={() =>
                replaceResources.mutate({ body: { videoIds } }, { onSuccess: handleSaved })
              }
            />
          </>
        )
      }
      onClose={onClose}
    />
  );
}
