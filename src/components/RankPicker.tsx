import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdultBelt, type PersonResponse } from '@/api/generated';
import { JoinGymRequestSchema } from '@/api/generated/schemas.gen';
import { createRange } from '@/lib/arrays';
import { beltColors, beltDetailColors, colors, radii, spacing } from '@/theme';

import { Belt } from './Belt';
import {
  Chip,
  ChipGroup,
  Column,
  Field,
  GradientFill,
  Row,
  SegmentedControl,
  Text,
  Touchable,
} from './ui';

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

interface BeltOptionProps {
  belt: AdultBelt;
  isSelected: boolean;
  onPress: () => void;
}

function BeltOption({ belt, isSelected, onPress }: BeltOptionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
      {isSelected && <GradientFill name="primary" radius={radii.field} />}
      <View style={[styles.swatch, { backgroundColor: beltColors[belt] }]} />
      <Text
        variant="caption"
        color={isSelected ? 'onPrimary' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(`beltColors.${belt}`)}
      </Text>
    </Touchable>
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
        <Row gap="xs" align="stretch">
          {Object.values(AdultBelt).map((belt) => (
            <BeltOption
              key={belt}
              belt={belt}
              isSelected={belt === value.belt}
              onPress={() => selectBelt(belt)}
            />
          ))}
        </Row>
        {isOptional && (
          <ChipGroup>
            <Chip
              role="radio"
              label={t('rank.noBelt')}
              isSelected={!value.belt}
              onPress={() => selectBelt(null)}
            />
          </ChipGroup>
        )}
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

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  swatch: {
    width: spacing.xl,
    height: spacing.xl,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: beltDetailColors.outline,
  },
});
