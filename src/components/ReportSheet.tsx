import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReportReason, type ReportRequest } from '@/api/generated';
import { ReportRequestSchema } from '@/api/generated/schemas.gen';
import { useOperator } from '@/queries/operator';
import { useCreateReport } from '@/queries/reports';
import { showToast } from '@/stores/toast';

import {
  Button,
  Chip,
  ChipGroup,
  ErrorNotice,
  Field,
  FormTextField,
  IconButton,
  Notice,
  Sheet,
} from './ui';

type ReportSubject = Pick<ReportRequest, 'kind' | 'subjectId'>;
type ReportValues = Required<Pick<ReportRequest, 'reason' | 'note'>>;

interface ReportSheetProps extends ReportSubject {
  onClose: () => void;
}

function RecipientNotice({ kind }: Pick<ReportSubject, 'kind'>): ReactNode {
  const { t } = useTranslation();
  const { data: operator } = useOperator();
  if (kind === 'assistant_answer' || kind === 'advice') {
    return <Notice icon="shield-checkmark" message={t('report.generatedPrivacy')} />;
  }
  // Until `operator` loads, the notice names every possible recipient.
  const isCoachOnly = operator?.email === null;
  const escalation = isCoachOnly ? t('report.coachOnly') : t('report.escalation');
  return <Notice icon="shield-checkmark" message={`${t('report.privacy')} ${escalation}`} />;
}

function ReportForm({ kind, subjectId, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const createReport = useCreateReport();
  const { control, handleSubmit } = useForm<ReportValues>({ defaultValues: { note: '' } });

  function handleSent(): void {
    showToast(t('report.sent'));
    onClose();
  }

  function sendReport(values: ReportValues): void {
    createReport.mutate({ body: { kind, subjectId, ...values } }, { onSuccess: handleSent });
  }

  return (
    <>
      <Controller
        control={control}
        name="reason"
        rules={{ required: t('report.reasonRequired') }}
        render={({ field, fieldState }) => (
          <Field label={t('report.reason')} errorMessage={fieldState.error?.message}>
            <ChipGroup>
              {Object.values(ReportReason).map((reason) => (
                <Chip
                  key={reason}
                  role="radio"
                  label={t(`report.reasons.${reason}`)}
                  isSelected={reason === field.value}
                  onPress={() => field.onChange(reason)}
                />
              ))}
            </ChipGroup>
          </Field>
        )}
      />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('report.note')}
        limits={ReportRequestSchema.properties.note}
      />
      <RecipientNotice kind={kind} />
      <ErrorNotice error={createReport.error} />
      <Button
        label={t('report.send')}
        isBusy={createReport.isPending}
        onPress={handleSubmit(sendReport)}
      />
    </>
  );
}

export function ReportSheet(props: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`report.actions.${props.kind}`)} onClose={props.onClose}>
      <ReportForm {...props} />
    </Sheet>
  );
}

/** For content that has no menu. */
export function ReportButton(subject: ReportSubject): ReactNode {
  const { t } = useTranslation();
  // Holds the subject, since a recycled row can receive another one while the sheet is open.
  const [selectedSubject, setSelectedSubject] = useState<ReportSubject | null>(null);
  return (
    <>
      <IconButton
        icon="flag-outline"
        size={18}
        color="muted"
        label={t(`report.actions.${subject.kind}`)}
        onPress={() => setSelectedSubject(subject)}
      />
      {selectedSubject && (
        <ReportSheet {...selectedSubject} onClose={() => setSelectedSubject(null)} />
      )}
    </>
  );
}
