import type { ReactNode } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GameRequestSchema } from '@/api/generated/schemas.gen';
import { Chip, ChipGroup, Field, FormTextField, IconButton } from '@/components/ui';
import { spacing } from '@/theme';

import type { GameFormValues } from './formValues';

const LIMITS = GameRequestSchema.properties.winConditions;
// `toGameRequest` drops blank rows.
const OPTIONAL_ITEM_LIMITS = { maxLength: LIMITS.items.maxLength };

export function WinConditionFields({ control }: { control: Control<GameFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'winConditions' });
  return (
    <Field label={t('games.winConditions')}>
      {fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`winConditions.${index}.text`}
          icon="trophy-outline"
          label={t('gameEditor.winCondition', { number: index + 1 })}
          isLabelHidden
          placeholder={t('gameEditor.winConditionPlaceholder')}
          limits={index < LIMITS.minItems ? LIMITS.items : OPTIONAL_ITEM_LIMITS}
          trailing={
            fields.length > LIMITS.minItems && (
              <IconButton
                icon="close"
                size={20}
                color="muted"
                label={t('gameEditor.removeWinCondition', { number: index + 1 })}
                onPress={() => remove(index)}
                style={styles.removeButton}
              />
            )
          }
        />
      ))}
      {fields.length < LIMITS.maxItems && (
        <ChipGroup>
          <Chip
            icon="add"
            label={t('gameEditor.addWinCondition')}
            onPress={() => append({ text: '' })}
          />
        </ChipGroup>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ removeButton: { marginRight: -spacing.md } });
