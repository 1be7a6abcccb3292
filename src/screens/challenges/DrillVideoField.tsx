import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoSummary } from '@/api/generated';
import { VideoPickerSheet } from '@/components/media/VideoPickerSheet';
import { VideoUploadList } from '@/components/media/VideoUploadList';
import { Notice, SelectField } from '@/components/ui';

interface DrillVideoFieldProps {
  video: VideoSummary | null;
  errorMessage: string | undefined;
  onChange: (video: VideoSummary) => void;
}

export function DrillVideoField({
  video,
  errorMessage,
  onChange,
}: DrillVideoFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function chooseVideo(chosenVideo: VideoSummary): void {
    setIsSheetOpen(false);
    onChange(chosenVideo);
  }

  return (
    <>
      <SelectField
        icon="film-outline"
        label={t('challengeEditor.video')}
        valueLabel={video?.title ?? t('challengeEditor.chooseVideo')}
        isPlaceholder={!video}
        errorMessage={errorMessage}
        onPress={() => setIsSheetOpen(true)}
      />
      {video?.audience === 'subscribers' && !video.isFreePreview && (
        <Notice tone="warning" icon="lock-closed" message={t('lockedVideo.message')} />
      )}
      <VideoUploadList />
      {isSheetOpen && (
        <VideoPickerSheet
          role="radio"
          title={t('challengeEditor.video')}
          selectedIds={video ? [video.id] : []}
          onToggle={chooseVideo}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
