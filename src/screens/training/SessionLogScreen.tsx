import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Attire } from '@/api/generated';
import { ConfirmSheet, Notice } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import type { IsoDate } from '@/lib/dates';
import type { ScreenProps } from '@/navigation/types';
import { useCreateTrainingLog } from '@/outbox/logMutations';
import { useMe } from '@/queries/me';
import { useTrainingLogs } from '@/queries/trainingLogs';
import { type LogContent, sessionDraft } from '@/stores/sessionDraft';

import {
  createBlankValues,
  type SessionFormValues,
  setFormDate,
  suggestAttire,
  toClassValues,
  toDraftValues,
  toLogContent,
} from './formValues';
import { SessionForm } from './SessionForm';
import { useSuggestedClass } from './useSuggestedClass';

export function SessionLogScreen({ navigation, route }: ScreenProps<'SessionLog'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const me = useMe();
  const createLog = useCreateTrainingLog();
  const { date, classSession: requestedClass } = route.params ?? {};
  const suggestedClass = useSuggestedClass(date);
  const initialClass = requestedClass ?? suggestedClass;
  const logs = useTrainingLogs().data ?? [];
  const classAttire = initialClass && suggestAttire(logs, initialClass.name);
  const initialValues = {
    ...createBlankValues(logs[0]),
    ...(date && { date }),
    ...(initialClass && toClassValues(initialClass)),
    ...(classAttire && { attire: classAttire }),
  };
  const [restoredDraft, setRestoredDraft] = useState(() => sessionDraft.getValue(me.id));
  const isDraftOfOtherSession =
    !!restoredDraft && !!requestedClass && restoredDraft.classId !== requestedClass.id;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(isDraftOfOtherSession);
  const form = useForm<SessionFormValues>({
    defaultValues: restoredDraft ? toDraftValues(restoredDraft, date) : initialValues,
  });

  function isFormUnchanged(): boolean {
    // Every change stores a draft.
    return createLog.isIdle && !sessionDraft.getValue(me.id);
  }

  // The timetable and the logs can load after the form opens, and `changeDate` replaces the params.
  const prefillUnchangedForm = useEffectEvent(
    (logDate: IsoDate | null, classId: string | null, attire: Attire) => {
      const values = form.getValues();
      const isPrefilled =
        values.date === logDate && values.classId === classId && values.attire === attire;
      if (isFormUnchanged() && !isPrefilled) {
        form.reset(initialValues);
      }
    },
  );
  useEffect(() => {
    prefillUnchangedForm(initialValues.date, initialValues.classId, initialValues.attire);
  }, [initialValues.date, initialValues.classId, initialValues.attire]);

  useEffect(() => {
    if (createLog.isSuccess) {
      return;
    }
    return form.subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) =>
        sessionDraft.setValue(me.id, isDirty ? toLogContent(values) : restoredDraft),
    });
  }, [form, me.id, restoredDraft, createLog.isSuccess]);

  function changeDate(newDate: IsoDate | null): void {
    if (isFormUnchanged()) {
      navigation.setParams({ date: newDate ?? undefined, classSession: undefined });
    } else {
      setFormDate(form, newDate);
    }
  }

  function discardDraft(): void {
    form.reset(initialValues);
    sessionDraft.setValue(me.id, undefined);
    setRestoredDraft(undefined);
    setIsConfirmingDiscard(false);
  }

  function saveLog(content: LogContent): void {
    createLog.mutate(content, {
      onSuccess: (log) => {
        sessionDraft.setValue(me.id, undefined);
        navigation.replace('SessionSaved', { logId: log.id });
      },
    });
  }

  return (
    <SessionForm
      title={t('training.logSession')}
      form={form}
      saveStatus={createLog.status}
      onChangeDate={changeDate}
      onSave={saveLog}
    >
      {restoredDraft && (
        <Notice
          icon="create"
          message={t('training.draftRestored')}
          action={{ label: t('training.startOver'), onPress: () => setIsConfirmingDiscard(true) }}
        />
      )}
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('training.discardDraftTitle')}
          message={
            isDraftOfOtherSession
              ? t('classLog.draftMessage', {
                  date: formatter.formatDate(restoredDraft.date, 'weekdayMonthDayLong'),
                  name: requestedClass.name,
                })
              : t('common.discardMessage')
          }
          cancelLabel={t('common.keepEditing')}
          confirmLabel={t('common.discard')}
          onConfirm={discardDraft}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </SessionForm>
  );
}
