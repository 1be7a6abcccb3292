import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoSummary } from '@/api/generated';
import { getAudienceLabel } from '@/components/media/videoLabels';
import { VideoPickerSheet } from '@/components/media/VideoPickerSheet';
import { VideoUploadList } from '@/components/media/VideoUploadList';
import { ReorderableRow } from '@/components/ReorderableRow';
import { Button, ButtonRow, Field, ListCard } from '@/components/ui';
import { moveItem } from '@/lib/arrays';

import { createStep, type StepValues } from './formValues';
import { StepSheet } from './StepSheet';

interface AddVideosSheetProps {
  onAdd: (videos: VideoSummary[]) => void;
  onClose: () => void;
}

function AddVideosSheet({ onAdd, onClose }: AddVideosSheetProps): ReactNode {
  const { t } = useTranslation();
  const [videos, setVideos] = useState<VideoSummary[]>([]);
  const selectedIds = videos.map((video) => video.id);
  const count = videos.length;

  return (
    <VideoPickerSheet
      title={t('pathEditor.addVideos')}
      subtitle={t('pathEditor.addVideosHint')}
      selectedIds={selectedIds}
      onToggle={(video) =>
        setVideos(
          selectedIds.includes(video.id)
            ? videos.filter(({ id }) => id !== video.id)
            : [...videos, video],
        )
      }
      onClose={onClose}
      footer={
        count > 0 ? (
          <Button label={t('pathEditor.addSteps', { count })} onPress={() => onAdd(videos)} />
        ) : undefined
      }
    />
  );
}

interface StepsEditorProps {
  steps: StepValues[];
  errorMessage: string | undefined;
  onChange: (steps: StepValues[]) => void;
}

export function StepsEditor({ steps, errorMessage, onChange }: StepsEditorProps): ReactNode {
  const { t } = useTranslation();
  const [editedStep, setEditedStep] = useState<StepValues | null>(null);
  const [isAddingVideos, setIsAddingVideos] = useState(false);
  const isNewStep = !steps.some((step) => step.id === editedStep?.id);

  function applySteps(nextSteps: StepValues[]): void {
    onChange(nextSteps);
    setEditedStep(null);
    setIsAddingVideos(false);
  }

  function saveStep(savedStep: StepValues): void {
    applySteps(
      isNewStep
        ? [...steps, savedStep]
        : steps.map((step) => (step.id === savedStep.id ? savedStep : step)),
    );
  }

  function removeEditedStep(): void {
    applySteps(steps.filter((step) => step.id !== editedStep?.id));
  }

  return (
    <Field
      label={t('pathEditor.steps')}
      hint={t('pathEditor.stepsHint')}
      errorMessage={errorMessage}
    >
      {steps.length > 0 && (
        <ListCard>
          {steps.map((step, index) => (
            <ReorderableRow
              key={step.id}
              index={index}
              rowCount={steps.length}
              title={t('paths.numberedStep', { number: index + 1, title: step.title })}
              subtitle={step.video ? getAudienceLabel(t, step.video) : t('pathEditor.noVideo')}
              onMove={(targetIndex) => onChange(moveItem(steps, step, targetIndex))}
              onPress={() => setEditedStep(step)}
            />
          ))}
        </ListCard>
      )}
      <VideoUploadList />
      <ButtonRow>
        <Button
          size="small"
          variant="secondary"
          icon="film-outline"
          label={t('pathEditor.addVideos')}
          onPress={() => setIsAddingVideos(true)}
        />
        <Button
          size="small"
          variant="secondary"
          icon="create-outline"
          label={t('pathEditor.addWrittenStep')}
          onPress={() => setEditedStep(createStep(null))}
        />
      </ButtonRow>
      {isAddingVideos && (
        <AddVideosSheet
          onAdd={(videos) => applySteps([...steps, ...videos.map(createStep)])}
          onClose={() => setIsAddingVideos(false)}
        />
      )}
      {editedStep && (
        <StepSheet
          step={editedStep}
          onSave={saveStep}
          onRemove={isNewStep ? undefined : removeEditedStep}
          onClose={() => setEditedStep(null)}
        />
      )}
    </Field>
  );
}
