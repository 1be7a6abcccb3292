import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ClassResponse } from '@/api/generated';
import { ChoiceCard, ListSkeleton, QueryView, SelectField, Sheet } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import type { IsoDate } from '@/lib/dates';
import { useDayClasses } from '@/queries/classes';
import { useTrainingLogs } from '@/queries/trainingLogs';

import { type SessionFormValues, setFormClass, suggestAttire } from './formValues';

interface ClassSheetProps {
  date: IsoDate;
  classId: string | null;
  /** A deleted class leaves its name on the log, without a `classId`. */
  className: string | null;
  onSelect: (classSession: ClassResponse | null) => void;
  onClose: () => void;
}

function ClassSheet({ date, classId, className, onSelect, onClose }: ClassSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const classesQuery = useDayClasses(date);

  function renderChoice(classSession: ClassResponse): ReactNode {
    const { id, name, startTime, durationMin } = classSession;
    return (
      <ChoiceCard
        key={id}
        role="radio"
        title={name}
        subtitle={`${formatter.formatTime(startTime)} · ${formatter.formatDuration(durationMin)}`}
        isSelected={id === classId}
        onPress={() => onSelect(classSession)}
      />
    );
  }

  return (
    <Sheet
      title={t('classes.class')}
      subtitle={formatter.formatDate(date, 'weekdayMonthDayLong')}
      onClose={onClose}
    >
      <QueryView compact query={classesQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(classes) => classes.map(renderChoice)}
      </QueryView>
      <ChoiceCard
        role="radio"
        title={t('classLog.noClass')}
        subtitle={t('classLog.noClassHint')}
        isSelected={!className}
        onPress={() => onSelect(null)}
      />
    </Sheet>
  );
}

/** Links the log to one of the gym's classes on its date, or to none. */
export function ClassPicker({ form }: { form: UseFormReturn<SessionFormValues> }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const logs = useTrainingLogs().data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const [date, classId, className] = useWatch({
    control: form.control,
    name: ['date', 'classId', 'className'],
  });

  function selectClass(classSession: ClassResponse | null): void {
    const attire = classSession && suggestAttire(logs, classSession.name);
    if (attire && classSession.id !== classId) {
      form.setValue('attire', attire, { shouldDirty: true });
    }
    setFormClass(form, classSession);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={t('classes.class')}
        valueLabel={className ?? t('classLog.noClass')}
        isPlaceholder={!className}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ClassSheet
          date={date ?? today}
          classId={classId}
          className={className}
          onSelect={selectClass}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
