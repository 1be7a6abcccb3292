import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseApiError } from '@/api/ApiError';
import type { ClassResponse } from '@/api/generated';
import { Button, ConfirmSheet, ErrorNotice, IconButton, Sheet } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useClass, useUpdateClass } from '@/queries/classes';
import { showToast } from '@/stores/toast';

import type { ClassFormValues } from './ClassFormFields';
import { DeleteClassSheet } from './DeleteClassSheet';
import { EditClassFields } from './EditClassFields';

interface EditClassButtonProps {
  classSession: ClassResponse;
  onPress: (classSession: ClassResponse) => void;
}

export function EditClassButton({ classSession, onPress }: EditClassButtonProps): ReactNode {
  const { name, startTime } = classSession;
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <IconButton
      icon="create-outline"
      size={22}
      label={t('schedule.editClass', { name, time: formatter.formatTime(startTime) })}
      onPress={() => onPress(classSession)}
    />
  );
}

interface EditClassSheetProps {
  /** The class as it was when the sheet opened. */
  initialClass: ClassResponse;
  onClose: () => void;
}

/** Edits or deletes one day of a series. The form keeps its values during a confirmation. */
export function EditClassSheet({ initialClass, onClose }: EditClassSheetProps): ReactNode {
  const { id, date, name, type, startTime, durationMin, capacity, seriesStartTime } = initialClass;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const classSession = useClass(id).data ?? initialClass;
  const updateClass = useUpdateClass();
  const [confirmation, setConfirmation] = useState<'discard' | 'delete' | null>(null);
  const { control, formState, handleSubmit } = useForm<ClassFormValues>({
    defaultValues: { name, type, startTime, durationMin, capacity },
  });
  const { isDirty } = formState;
  const weekday = formatter.formatDate(date, 'weekdayLong');
  const isCapacityRefused = parseApiError(updateClass.error).code === 'capacity_below_booked';

  function handleSaved(): void {
    showToast(t('schedule.saved'));
    onClose();
  }

  const submitForm = handleSubmit((body) => {
    if (body.capacity >= classSession.bookedCount) {
      updateClass.mutate({ path: { id }, body }, { onSuccess: handleSaved });
    }
  });

  if (confirmation === 'delete') {
    return (
      <DeleteClassSheet
        classSession={classSession}
        onDeleted={onClose}
        onClose={() => setConfirmation(null)}
      />
    );
  }
  if (confirmation === 'discard') {
    return (
      <ConfirmSheet
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={onClose}
        onClose={() => setConfirmation(null)}
      />
    );
  }
  return (
    <Sheet
      title={t('schedule.editTitle', { weekday, date: formatter.formatDate(date, 'monthDay') })}
      subtitle={t('schedule.editSubtitle', {
        weekday,
        time: formatter.formatTime(seriesStartTime),
      })}
      footer={
        <>
          {!isCapacityRefused && <ErrorNotice error={updateClass.error} />}
          <Button
            label={t('schedule.saveDay')}
            isBusy={updateClass.isPending}
            onPress={submitForm}
          />
          <Button
            variant="dangerText"
            label={t('schedule.deleteClass')}
            onPress={() => setConfirmation('delete')}
          />
        </>
      }
      onClose={isDirty ? () => setConfirmation('discard') : onClose}
    >
      <EditClassFields classSession={classSession} control={control} />
    </Sheet>
  );
}
