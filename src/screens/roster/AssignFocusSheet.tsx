import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { System } from '@/api/generated';
import { AssignFocusRequestSchema } from '@/api/generated/schemas.gen';
import { Button, Chip, ChipGroup, ErrorNotice, Field, FormTextField, Sheet } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { createRange } from '@/lib/arrays';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/lib/dates';
import { normalizeSearchText } from '@/lib/text';
import { useAssignFocus } from '@/queries/focus';
import { showToast } from '@/stores/toast';

const WEEK_OPTION_COUNT = 4;

interface AssignFocusSheetProps {
  studentIds: string[];
  onAssigned: () => void;
  onClose: () => void;
}

export function AssignFocusSheet({
  studentIds,
  onAssigned,
  onClose,
}: AssignFocusSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const assignFocus = useAssignFocus();
  const currentWeekStart = getWeekStart(useToday());
  const [weekStart, setWeekStart] = useState(currentWeekStart);
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { area: '' } });
  const area = useWatch({ control, name: 'area' });
  const namedSystem = Object.values(System).find(
    (system) => normalizeSearchText(t(`systems.${system}`)) === normalizeSearchText(area),
  );
  const nearbyWeekLabels = [t('format.thisWeek'), t('focus.nextWeek')];

  function submitFocus(): void {
    assignFocus.mutate(
      { body: { studentIds, weekStart, area: namedSystem ?? area } },
      {
        onSuccess: () => {
          showToast(t('focus.assigned', { count: studentIds.length }));
          onAssigned();
        },
      },
    );
  }

  return (
    <Sheet
      title={t('focus.assign')}
      subtitle={t('focus.assignHint')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={assignFocus.error} />
          <Button
            label={t('focus.assignTo', { count: studentIds.length })}
            disabled={!area.trim()}
            isBusy={assignFocus.isPending}
            onPress={handleSubmit(submitFocus)}
          />
        </>
      }
    >
      <ChipGroup scrollable>
        {createRange(WEEK_OPTION_COUNT).map((index) => {
          const date = addDays(currentWeekStart, index * DAYS_PER_WEEK);
          return (
            <Chip
              key={date}
              role="radio"
              label={nearbyWeekLabels[index] ?? formatter.formatDate(date, 'monthDay')}
              isSelected={date === weekStart}
              onPress={() => setWeekStart(date)}
            />
          );
        })}
      </ChipGroup>
      <Field label={t('focus.area')}>
        <ChipGroup>
          {Object.values(System).map((system) => (
            <Chip
              key={system}
              role="radio"
              label={t(`systems.${system}`)}
              isSelected={system === namedSystem}
              onPress={() => setValue('area', t(`systems.${system}`), { shouldValidate: true })}
            />
          ))}
        </ChipGroup>
      </Field>
      <FormTextField
        control={control}
        name="area"
        limits={AssignFocusRequestSchema.properties.area}
        label={t('focus.area')}
        isLabelHidden
        placeholder={t('focus.customPlaceholder')}
      />
    </Sheet>
  );
}
