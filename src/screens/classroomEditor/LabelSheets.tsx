import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabelKind, LabelResponse } from '@/api/generated';
import { LabelRequestSchema } from '@/api/generated/schemas.gen';
import { TextEntrySheet } from '@/components/TextEntrySheet';
import { ConfirmSheet } from '@/components/ui';
import { useDeleteClassroomLabel, useSaveClassroomLabel } from '@/queries/classrooms';

interface LabelSheetProps {
  kind: LabelKind;
  /** A new label has an empty name. */
  label: LabelResponse;
  onClose: () => void;
}

export function LabelNameSheet({ kind, label, onClose }: LabelSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveLabel = useSaveClassroomLabel();
  const path = { kind, id: label.id };
  return (
    <TextEntrySheet
      title={label.name ? t('classroomEditor.rename') : t(`classroomEditor.${kind}.add`)}
      label={t('classroomEditor.name')}
      initialText={label.name}
      limits={LabelRequestSchema.properties.name}
      isSaving={saveLabel.isPending}
      error={saveLabel.error}
      onSave={(name) => saveLabel.mutate({ path, body: { name } }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function DeleteLabelSheet({ kind, label, onClose }: LabelSheetProps): ReactNode {
  const { t } = useTranslation();
  const deleteLabel = useDeleteClassroomLabel();
  return (
    <ConfirmSheet
      title={t('classroomEditor.deleteTitle', { name: label.name })}
      message={t(`classroomEditor.${kind}.deleteMessage`)}
      confirmLabel={t('common.delete')}
      isBusy={deleteLabel.isPending}
      error={deleteLabel.error}
      onConfirm={() => deleteLabel.mutate({ path: { kind, id: label.id } }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
