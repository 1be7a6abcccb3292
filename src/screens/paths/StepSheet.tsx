import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PathStepRequestSchema } from '@/api/generated/schemas.gen';
import { VideoPickerSheet } from '@/components/media/VideoPickerSheet';
import { Button, FormTextField, SelectField, Sheet } from '@/components/ui';

import type { StepValues } from './formValues';

const LIMITS = PathStepRequestSchema.properties;

interface StepSheetProps {
  step: StepValues;
  onSave: (step: StepValues) => void;
  /** Undefined for a step that is not in the path yet. */
  onRemove?: () => void;
  onClose: () => void;
}

export function StepSheet({ step, onSave, onRemove, onClose }: StepSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosingVideo, setIsChoosingVideo] = useState(false);
  const { control, handleSubmit } = useForm({ defaultValues: step });
  const { value: video, onChange: setVideo } = useController({ control, name: 'video' }).field;

  function chooseVideo(chosenVideo: StepValues['video']): void {
    setVideo(chosenVideo);
    setIsChoosingVideo(false);
  }

  if (isChoosingVideo) {
    return (
      <VideoPickerSheet
        role="radio"
        title={t('video.title')}
        selectedIds={video ? [video.id] : []}
        onToggle={chooseVideo}
        onClose={() => setIsChoosingVideo(false)}
        footer={
          video && (
            <Button
              variant="secondary"
              label={t('pathEditor.removeVideo')}
              onPress={() => chooseVideo(null)}
            />
          )
        }
      />
    );
  }
  return (
    <Sheet
      title={t('pathEditor.step')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={handleSubmit(onSave)} />}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('pathEditor.stepTitle')}
        limits={LIMITS.title}
      />
      <SelectField
        icon="film-outline"
        label={t('video.title')}
        valueLabel={video?.title ?? t('pathEditor.noVideo')}
        isPlaceholder={!video}
        onPress={() => setIsChoosingVideo(true)}
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('pathEditor.notes')}
        limits={LIMITS.notes}
      />
      {onRemove && (
        <Button
          size="small"
          variant="dangerText"
          label={t('pathEditor.removeStep')}
          onPress={onRemove}
        />
      )}
    </Sheet>
  );
}
