import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ClassSummaryResponse, CreateClassesRequest } from '@/api/generated';
import { CreateClassesRequestSchema } from '@/api/generated/schemas.gen';
import {
  FieldPair,
  FormStepper,
  FormTextField,
  Notice,
  SelectField,
  TimeSheet,
} from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';

export const CLASS_LIMITS = CreateClassesRequestSchema.properties;
const DURATION_STEP_MINUTES = 15;

/** The fields that Add Class and the edit sheet share. */
export type ClassFormValues = Omit<CreateClassesRequest, 'requestId' | 'weekdays'>;

interface FieldsProps {
  control: Control<ClassFormValues>;
}

export function ClassNameField({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="name"
      label={t('schedule.name')}
      limits={CLASS_LIMITS.name}
      autoCapitalize="words"
      selectTextOnFocus
    />
  );
}

export function ClassTimeFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { field } = useController({ control, name: 'startTime' });
  const [isPickingTime, setIsPickingTime] = useState(false);
  return (
    <>
      <FieldPair>
        <SelectField
          icon="time-outline"
          label={t('schedule.starts')}
          valueLabel={formatter.formatTime(field.value)}
          onPress={() => setIsPickingTime(true)}
        />
        <FormStepper
          control={control}
          name="durationMin"
          label={t('training.duration')}
          unit={t('format.minuteUnit')}
          step={DURATION_STEP_MINUTES}
          limits={CLASS_LIMITS.durationMin}
        />
      </FieldPair>
      {isPickingTime && (
        <TimeSheet
          title={t('schedule.starts')}
          value={field.value}
          onConfirm={field.onChange}
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}

/** Names each of the overlapping `classes` once. Renders nothing for an empty list. */
export function OverlapNotice({ classes }: { classes: ClassSummaryResponse[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const descriptions = new Set(
    classes.map(({ name, startTime }) => `${name} (${formatter.formatTime(startTime)})`),
  );
  return (
    classes.length > 0 && (
      <Notice
        tone="warning"
        message={t('schedule.overlap', { classes: formatter.formatList([...descriptions]) })}
      />
    )
  );
}
