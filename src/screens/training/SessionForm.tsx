import type { ReactNode } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Attire } from '@/api/generated';
import { TrainingLogRequestSchema } from '@/api/generated/schemas.gen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { SystemPicker } from '@/components/SystemPicker';
import {
  Button,
  FieldPair,
  FormContent,
  FormStepper,
  FormTextField,
  Notice,
  SegmentedControl,
} from '@/components/ui';
import { getToday, type IsoDate } from '@/lib/dates';
import { calculateLogXp } from '@/lib/trainingRules';
import { useTrainingLogs } from '@/queries/trainingLogs';
import type { LogContent } from '@/stores/sessionDraft';

import { ClassPicker } from './ClassPicker';
import { DateChips } from './DateChips';
import {
  listRecentPartners,
  type SessionFormValues,
  suggestSystems,
  type TagField,
  toLogContent,
} from './formValues';
import { GamesPicker } from './GamesPicker';
import { RollsEditor } from './RollsEditor';

const LIMITS = TrainingLogRequestSchema.properties;
const TAG_FIELDS: TagField[] = ['wentWell', 'struggledWith'];
const DURATION_STEP_MINUTES = 15;

interface SessionFormProps {
  title: string;
  form: UseFormReturn<SessionFormValues>;
  saveStatus: 'idle' | 'pending' | 'success' | 'error';
  onChangeDate: (date: IsoDate | null) => void;
  onSave: (content: LogContent) => void;
  /** Shown above the fields. */
  children: ReactNode;
}

export function SessionForm({
  title,
  form,
  saveStatus,
  onChangeDate,
  onSave,
  children,
}: SessionFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = form;
  const recentLogs = useTrainingLogs().data ?? [];
  const classId = useWatch({ control, name: 'classId' });
  const rollCount = useWatch({ control, name: 'rolls', compute: (rolls) => rolls.length });

  function changeDate(date: IsoDate | null): void {
    const today = getToday();
    if ((date ?? today) !== (form.getValues('date') ?? today)) {
      onChangeDate(date);
    }
  }

  return (
    <Screen
      header={<StackHeader isForm title={title} />}
      footer={
        <>
          {saveStatus === 'error' && <Notice tone="danger" message={t('sync.storageFailed')} />}
          <Button
            label={t('training.save', { xp: calculateLogXp(rollCount) })}
            isBusy={saveStatus === 'pending' || saveStatus === 'success'}
            onPress={handleSubmit((values) => onSave(toLogContent(values)))}
          />
        </>
      }
    >
      <FormContent>
        {children}
        <Controller
          control={control}
          name="date"
          render={({ field }) => <DateChips value={field.value} onChange={changeDate} />}
        />
        <FieldPair>
          <ClassPicker form={form} />
          <FormStepper
            control={control}
            name="durationMin"
            label={t('training.duration')}
            unit={t('format.minuteUnit')}
            step={DURATION_STEP_MINUTES}
            limits={LIMITS.durationMin}
          />
        </FieldPair>
        <Controller
          control={control}
          name="attire"
          render={({ field }) => (
            <SegmentedControl
              label={t('training.attire')}
              options={Object.values(Attire)}
              getOptionLabel={(attire) => t(`training.attires.${attire}`)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <RollsEditor control={control} recentPartners={listRecentPartners(recentLogs)} />
        <Controller
          control={control}
          name="games"
          render={({ field }) => (
            <GamesPicker key={classId} value={field.value} onChange={field.onChange} />
          )}
        />
        {TAG_FIELDS.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SystemPicker
                label={t(`training.${name}`)}
                value={field.value}
                onChange={field.onChange}
                suggestions={suggestSystems(recentLogs, name)}
              />
            )}
          />
        ))}
        <FormTextField
          multiline
          control={control}
          name="notes"
          label={t('training.notes')}
          placeholder={t('training.notesPlaceholder')}
          hint={t('training.visibility')}
          limits={LIMITS.notes}
        />
      </FormContent>
    </Screen>
  );
}
