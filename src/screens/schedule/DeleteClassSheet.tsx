import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse } from '@/api/generated';
import { ConfirmSheet } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { getClassPhase } from '@/lib/classes';
import { useDeleteClass } from '@/queries/classes';
import { showToast } from '@/stores/toast';

import { NotifiedCount } from './NotifiedCount';

interface DeleteClassSheetProps {
  classSession: ClassResponse;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteClassSheet({
  classSession,
  onDeleted,
  onClose,
}: DeleteClassSheetProps): ReactNode {
  const { id, name, date, bookedCount } = classSession;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const deleteClass = useDeleteClass();
  const isUpcoming = getClassPhase(classSession, useNow()) === 'upcoming';

  function handleDeleted(): void {
    showToast(t('schedule.deleted'));
    onDeleted();
  }

  return (
    <ConfirmSheet
      title={t('schedule.deleteTitle', {
        name,
        date: formatter.formatDate(date, 'weekdayMonthDayLong'),
      })}
      message={t('schedule.deleteMessage', { weekday: formatter.formatDate(date, 'weekdayLong') })}
      confirmLabel={t('common.delete')}
      isBusy={deleteClass.isPending}
      error={deleteClass.error}
      onConfirm={() => deleteClass.mutate({ path: { id } }, { onSuccess: handleDeleted })}
      onClose={onClose}
    >
      {isUpcoming && <NotifiedCount count={bookedCount} />}
    </ConfirmSheet>
  );
}
