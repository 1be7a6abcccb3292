import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { getToday, type IsoDate } from '@/lib/dates';
import type { ScreenProps } from '@/navigation/types';
import { useEditTrainingLog } from '@/outbox/logMutations';
import { showToast } from '@/stores/toast';

import { setFormDate, toFormValues } from './formValues';
import { SessionForm } from './SessionForm';

export function EditSessionScreen({ navigation, route }: ScreenProps<'EditSession'>): ReactNode {
  const { log } = route.params;
  const { t } = useTranslation();
  const editLog = useEditTrainingLog(log);
  const form = useForm({ defaultValues: toFormValues(log) });

  function changeDate(date: IsoDate | null): void {
    setFormDate(form, date);
    // Returning to the log's own date restores what leaving it removed.
    if ((date ?? getToday()) === log.date && log.className) {
      for (const name of ['classId', 'className', 'games'] as const) {
        form.setValue(name, log[name], { shouldDirty: true });
      }
    }
  }

  function handleSaved(): void {
    showToast(t('training.updated'));
    navigation.popTo('SessionDetail', { logId: editLog.data?.id ?? log.id });
  }

  return (
    <SessionForm
      title={t('training.editSession')}
      form={form}
      saveStatus={editLog.status}
      onChangeDate={changeDate}
      onSave={editLog.mutate}
    >
      <DiscardChangesGuard
        isDirty={form.formState.isDirty}
        isSaved={editLog.isSuccess}
        onSaved={handleSaved}
      />
    </SessionForm>
  );
}
