import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RollRequestSchema } from '@/api/generated/schemas.gen';
import { Button, Column, Field, IconButton, Row, TextField, TextInput } from '@/components/ui';
import { useValidators } from '@/hooks/useValidators';
import { spacing } from '@/theme';

import type { SessionFormValues } from './formValues';
import { RollResultPicker } from './RollResultPicker';

const LIMITS = RollRequestSchema.properties;

interface RollRowProps {
  control: Control<SessionFormValues>;
  index: number;
  onRemove: () => void;
}

export function RollRow({ control, index, onRemove }: RollRowProps): ReactNode {
  const { t } = useTranslation();
  const { validateText } = useValidators();
  const { field: result } = useController({ control, name: `rolls.${index}.result` });
  const {
    field: { ref: partnerRef, ...partner },
    fieldState: partnerState,
  } = useController({
    control,
    name: `rolls.${index}.partner`,
    rules: { validate: (text) => validateText(text, LIMITS.partner) },
  });
  const { field: notes, fieldState: notesState } = useController({
    control,
    name: `rolls.${index}.notes`,
    rules: { validate: (text) => validateText(text, LIMITS.notes) },
  });
  const [isOpen, setIsOpen] = useState(false);
  const isExpanded = isOpen || notesState.invalid;
  const number = index + 1;

  return (
    <Column gap="xs" style={styles.roll}>
      <Field label={t('training.partner')} isLabelHidden errorMessage={partnerState.error?.message}>
        <Row wrap gap="xs">
          <TextInput
            ref={partnerRef}
            aria-label={t('training.rollPartner', { number })}
            placeholder={t('training.partner')}
            variant="bodyStrong"
            value={partner.value}
            onChangeText={partner.onChange}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            style={styles.partner}
          />
          <Row gap="none" style={styles.controls}>
            <RollResultPicker
              label={t('training.rollResult', { number })}
              value={result.value}
              onChange={result.onChange}
            />
            <IconButton
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color={notes.value ? 'accent' : 'muted'}
              label={t('training.rollDetails', { number })}
              aria-expanded={isExpanded}
              onPress={() => setIsOpen(!isExpanded)}
            />
          </Row>
        </Row>
      </Field>
      {isExpanded && (
        <Column style={styles.details}>
          <TextField
            multiline
            label={t('training.rollNotes', { number })}
            isLabelHidden
            placeholder={t('training.rollNotesPlaceholder')}
            value={notes.value}
            onChangeText={notes.onChange}
            errorMessage={notesState.error?.message}
          />
          <Button
            variant="dangerText"
            size="small"
            icon="trash-outline"
            label={t('training.removeRoll')}
            onPress={onRemove}
          />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  roll: { marginRight: -spacing.md, paddingVertical: 6 },
  // The name takes the free space beside the controls. On a narrow screen they wrap below it.
  partner: { width: 76, flexGrow: 100, marginRight: spacing.sm },
  controls: { flexGrow: 1 },
  details: { paddingRight: spacing.md },
});
