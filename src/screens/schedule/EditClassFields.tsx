import { type ReactNode, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ClassResponse, ClassType } from '@/api/generated';
import { FieldPair, FormStepper, OptionSheet, SelectField } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { areOverlapping, getClassPhase } from '@/lib/classes';
import { useWeekClasses } from '@/queries/classes';

import {
  CLASS_LIMITS,
  type ClassFormValues,
  ClassNameField,
  ClassTimeFields,
  OverlapNotice,
} from './ClassFormFields';
import { NotifiedCount } from './NotifiedCount';

interface EditClassFieldsProps {
  classSession: ClassResponse;
  control: Control<ClassFormValues>;
}

function ClassTypeField({ control }: Pick<EditClassFieldsProps, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'type' });
  const [isChoosing, setIsChoosing] = useState(false);

  function selectType(type: ClassType): void {
    field.onChange(type);
    setIsChoosing(false);
  }

  return (
    <>
      <SelectField
        label={t('schedule.type')}
        valueLabel={t(`classTypes.${field.value}`)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={t('schedule.type')}
          options={Object.values(ClassType)}
          getOptionLabel={(type) => t(`classTypes.${type}`)}
          value={field.value}
          onSelect={selectType}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

/** The fields of one class, with the consequences of the changes made so far. */
export function EditClassFields({ classSession, control }: EditClassFieldsProps): ReactNode {
  const { id, date, bookedCount } = classSession;
  const { t } = useTranslation();
  const isUpcoming = getClassPhase(classSession, useNow()) === 'upcoming';
  const weekClasses = useWeekClasses(date).data ?? [];
  const [name, type, startTime, durationMin, capacity] = useWatch({
    control,
    name: ['name', 'type', 'startTime', 'durationMin', 'capacity'],
  });
  const hasNewTime = startTime !== classSession.startTime;
  const hasNewDetails =
    name.trim() !== classSession.name ||
    type !== classSession.type ||
    durationMin !== classSession.durationMin;

  return (
    <>
      <ClassNameField control={control} />
      <ClassTimeFields control={control} />
      <FieldPair>
        <ClassTypeField control={control} />
        <FormStepper
          control={control}
          name="capacity"
          label={t('schedule.capacity')}
          limits={CLASS_LIMITS.capacity}
          errorMessage={
            capacity < bookedCount ? t('schedule.capacityBelowBooked', { bookedCount }) : undefined
          }
        />
      </FieldPair>
      <OverlapNotice
        classes={weekClasses.filter(
          (other) => other.id !== id && areOverlapping(other, { date, startTime, durationMin }),
        )}
      />
      {isUpcoming && (hasNewTime || hasNewDetails) && (
        <NotifiedCount count={bookedCount} isAboutNewTime={hasNewTime} />
      )}
    </>
  );
}
