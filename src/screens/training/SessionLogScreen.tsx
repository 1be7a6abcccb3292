import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Notice } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useCreateTrainingLog } from '@/outbox/logMutations';
import { useMe } from '@/queries/me';
import { useTrainingLogs } from '@/queries/trainingLogs';
import { type LogContent, sessionDraft } from '@/stores/sessionDraft';

import {
  createBlankValues,
  type SessionFormValues,
  toFormValues,
  toLogContent,
} from './formValues';
import { SessionForm } from './SessionForm';

export function SessionLogScreen({ navigation, route }: ScreenProps<'SessionLog'>): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const createLog = useCreateTrainingLog();
  const blankValues = { ...createBlankValues(useTrainingLogs().data?.[0]), ...route.params };
  const [restoredDraft, setRestoredDraft] = useState(() => sessionDraft.getValue(me.id));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useForm<SessionFormValues>({
    defaultValues: restoredDraft
      ? { ...toFormValues(restoredDraft), ...route.params }
      : blankValues,
  });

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

  function discardDraft(): void {
    form.reset(blankValues);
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
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={discardDraft}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </SessionForm>
  );
}
