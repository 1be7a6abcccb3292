import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClassType } from '@/api/generated';
import { GymTimeNotice } from '@/components/classes/GymTimeNotice';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Button,
  Chip,
  ChipGroup,
  ErrorNotice,
  Field,
  FormContent,
  FormStepper,
} from '@/components/ui';
import { SERIES_WEEK_COUNT } from '@/lib/classes';
import { createId } from '@/lib/ids';
import type { ScreenProps } from '@/navigation/types';
import { useCreateClasses } from '@/queries/classes';
import { showToast } from '@/stores/toast';

import { ClassesPreview } from './ClassesPreview';
import {
  CLASS_LIMITS,
  type ClassFormValues,
  ClassNameField,
  ClassTimeFields,
} from './ClassFormFields';
import { WeekdayPicker } from './WeekdayPicker';

export function AddClassScreen({ navigation }: ScreenProps<'AddClass'>): ReactNode {
  const { t } = useTranslation();
  const createClasses = useCreateClasses();
  // One id per form, so that a retry after a lost response adds nothing twice.
  const [requestId] = useState(createId);
  const [weekdays, setWeekdays] = useState<number[]>([]);
  const { control, formState, getValues, setValue, handleSubmit } = useForm<ClassFormValues>({
    defaultValues: {
      name: t('classTypes.fundamentals'),
      type: 'fundamentals',
      startTime: '18:00',
      durationMin: 60,
      capacity: 20,
    },
  });
  const [type, startTime, durationMin, capacity] = useWatch({
    control,
    name: ['type', 'startTime', 'durationMin', 'capacity'],
  });
  const classCount = weekdays.length * SERIES_WEEK_COUNT;

  /** The name follows the type until the coach writes their own. */
  function selectType(nextType: ClassType): void {
    if (['', t(`classTypes.${type}`)].includes(getValues('name').trim())) {
      setValue('name', t(`classTypes.${nextType}`), { shouldValidate: true });
    }
    setValue('type', nextType, { shouldDirty: true });
  }

  const submitForm = handleSubmit((values) => {
    if (classCount > 0) {
      createClasses.mutate({ body: { ...values, weekdays, requestId } });
    }
  });

  function handleSaved(): void {
    const classes = createClasses.data?.items ?? [];
    showToast(t('schedule.added', { classCount: classes.length }));
    navigation.popTo('Tabs', { screen: 'Schedule', params: { addedClass: classes[0] } });
  }

  return (
    <Screen
      header={<StackHeader isForm title={t('schedule.addClass')} />}
      footer={
        <>
          <ErrorNotice error={createClasses.error} />
          <Button
            label={classCount > 0 ? t('schedule.addCount', { classCount }) : t('schedule.addClass')}
            isBusy={createClasses.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormContent>
        <GymTimeNotice />
        <ClassNameField control={control} />
        <Field label={t('schedule.type')}>
          <ChipGroup>
            {Object.values(ClassType).map((option) => (
              <Chip
                key={option}
                role="radio"
                label={t(`classTypes.${option}`)}
                isSelected={option === type}
                onPress={() => selectType(option)}
              />
            ))}
          </ChipGroup>
        </Field>
        <WeekdayPicker
          value={weekdays}
          onChange={setWeekdays}
          errorMessage={
            formState.isSubmitted && classCount === 0 ? t('schedule.daysRequired') : undefined
          }
        />
        <ClassTimeFields control={control} />
        <FormStepper
          control={control}
          name="capacity"
          label={t('schedule.capacity')}
          unit={t('schedule.spotUnit', { count: capacity || 0 })}
          limits={CLASS_LIMITS.capacity}
        />
        <ClassesPreview slots={{ weekdays, startTime, durationMin }} classCount={classCount} />
      </FormContent>
      <DiscardChangesGuard
        isDirty={formState.isDirty || classCount > 0}
        isSaved={createClasses.isSuccess}
        onSaved={handleSaved}
      />
    </Screen>
  );
}
