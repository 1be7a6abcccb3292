import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdultBelt, type PersonResponse } from '@/api/generated';
import { JoinGymRequestSchema } from '@/api/generated/schemas.gen';
import { createRange } from '@/lib/arrays';

import { Belt } from './Belt';
import { Chip, ChipGroup, Column, Field, SegmentedControl } from './ui';

const STRIPE_OPTIONS = createRange(JoinGymRequestSchema.properties.stripes.maximum + 1);

export type Rank = Pick<PersonResponse, 'belt' | 'stripes'>;

interface StripePickerProps {
  value: number;
  onChange: (stripes: number) => void;
}

export function StripePicker({ value, onChange }: StripePickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('rank.stripes')}>
      <SegmentedControl
        label={t('rank.stripes')}
        options={STRIPE_OPTIONS}
        getOptionLabel={String}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

interface RankPickerProps {
  value: Rank;
  onChange: (rank: Rank) => void;
  /** Offers "No belt", for a parent who does not train. */
  isOptional?: boolean;
}

export function RankPicker({ value, onChange, isOptional }: RankPickerProps): ReactNode {
  const { t } = useTranslation();

  function selectBelt(belt: Rank['belt']): void {
    onChange({ belt, stripes: belt === value.belt ? value.stripes : 0 });
  }

  return (
    <Column gap="lg">
      <Field label={t('rank.belt')}>
        {value.belt && <Belt size="large" belt={value.belt} stripes={value.stripes} />}
        <ChipGroup>
          {isOptional && (
            <Chip
              role="radio"
              label={t('rank.noBelt')}
              isSelected={!value.belt}
              onPress={() => selectBelt(null)}
            />
          )}
          {Object.values(AdultBelt).map((belt) => (
            <Chip
              key={belt}
              role="radio"
              label={t(`beltColors.${belt}`)}
              isSelected={belt === value.belt}
              onPress={() => selectBelt(belt)}
            />
          ))}
        </ChipGroup>
      </Field>
      {value.belt && (
        <StripePicker
          value={value.stripes}
          onChange={(stripes) => onChange({ ...value, stripes })}
        />
      )}
    </Column>
  );
}
