import type { ReactNode } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TrainingLogRequestSchema } from '@/api/generated/schemas.gen';
import { Chip, ChipGroup, Column, ListCard, Notice, SectionHeader } from '@/components/ui';
import { calculateRollXp } from '@/lib/trainingRules';

import type { SessionFormValues } from './formValues';
import { RollRow } from './RollRow';

const MAX_ROLL_COUNT = TrainingLogRequestSchema.properties.rolls.maxItems;

interface RollsEditorProps {
  control: Control<SessionFormValues>;
  recentPartners: string[];
}

export function RollsEditor({ control, recentPartners }: RollsEditorProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'rolls' });
  const count = fields.length;
  const detail =
    count > 0
      ? `${t('training.rollCount', { count })} · ${t('progress.xpGain', { xp: calculateRollXp(count) })}`
      : t('training.xpPerRoll', { xp: calculateRollXp(1) });

  function addRoll(partner: string): void {
    append(
      { partner, result: 'draw', notes: '' },
      { shouldFocus: partner === '', focusName: `rolls.${count}.partner` },
    );
  }

  return (
    <Column gap="sm">
      <SectionHeader title={t('training.rolls')} detail={detail} />
      {count > 0 && (
        <ListCard>
          {fields.map((field, index) => (
            <RollRow
              key={field.id}
              control={control}
              index={index}
              onRemove={() => remove(index)}
            />
          ))}
        </ListCard>
      )}
      {count < MAX_ROLL_COUNT ? (
        <ChipGroup scrollable>
          <Chip icon="add" label={t('training.addRoll')} onPress={() => addRoll('')} />
          {recentPartners.map((partner) => (
            <Chip
              key={partner}
              icon="add"
              label={partner}
              accessibilityLabel={t('training.addRollWith', { partner })}
              onPress={() => addRoll(partner)}
            />
          ))}
        </ChipGroup>
      ) : (
        <Notice message={t('training.rollLimit', { maxCount: MAX_ROLL_COUNT })} />
      )}
    </Column>
  );
}
