import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { System } from '@/api/generated';
import { AssignFocusRequestSchema } from '@/api/generated/schemas.gen';
import { Button, Chip, ChipGroup, ErrorNotice, Field, Sheet, TextField } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useValidators } from '@/hooks/useValidators';
import { createRange } from '@/lib/arrays';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/lib/dates';
import { normalizeSearchText } from '@/lib/text';
import { useAssignFocus } from '@/queries/focus';
import { showToast } from '@/stores/toast';

const WEEK_OPTION_COUNT = 4;

interface AssignFocusFormProps {
  studentIds: string[];
  onAssigned: () => void;
}

function AssignFocusForm({ studentIds, onAssigned }: AssignFocusFormProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { validateText } = useValidators();
  const assignFocus = useAssignFocus();
  const currentWeekStart = getWeekStart(useToday());
  const [weekStart, setWeekStart] = useState(currentWeekStart);
  const [text, setText] = useState('');
  const namedSystem = Object.values(System).find(
    (system) => normalizeSearchText(t(`systems.${system}`)) === normalizeSearchText(text),
  );
  const textError = validateText(text, AssignFocusRequestSchema.properties.area);
  const nearbyWeekLabels = [t('format.thisWeek'), t('focus.nextWeek')];

  function submitFocus(): void {
    assignFocus.mutate(
      { body: { studentIds, weekStart, area: namedSystem ?? text } },
      {
        onSuccess: () => {
          showToast(t('focus.assigned', { count: studentIds.length }));
          onAssigned();
        },
      },
    );
  }

  return (
    <>
      <ChipGroup>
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
              onPress={() => setText(t(`systems.${system}`))}
            />
          ))}
        </ChipGroup>
      </Field>
      <TextField
        label={t('focus.area')}
        isLabelHidden
        placeholder={t('focus.customPlaceholder')}
        value={text}
        onChangeText={setText}
        errorMessage={text.trim() ? textError : undefined}
      />
      <ErrorNotice error={assignFocus.error} />
      <Button
        label={t('focus.assignTo', { count: studentIds.length })}
        disabled={!!textError}
        isBusy={assignFocus.isPending}
        onPress={submitFocus}
      />
    </>
  );
}

export function AssignFocusSheet({
  onClose,
  ...formProps
}: AssignFocusFormProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('focus.assign')} subtitle={t('focus.assignHint')} onClose={onClose}>
      <AssignFocusForm {...formProps} />
    </Sheet>
  );
}
