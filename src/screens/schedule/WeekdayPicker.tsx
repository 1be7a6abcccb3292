import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, GradientFill, Row, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { createRange, toggleItem } from '@/lib/arrays';
import { DAYS_PER_WEEK } from '@/lib/dates';
import { colors, radii, sizes } from '@/theme';

interface WeekdayPickerProps {
  /** Ascending, with 0 for Monday. */
  value: number[];
  onChange: (weekdays: number[]) => void;
  errorMessage?: string;
}

export function WeekdayPicker({ value, onChange, errorMessage }: WeekdayPickerProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function renderWeekday(weekday: number): ReactNode {
    const isSelected = value.includes(weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={formatter.formatWeekday(weekday, 'weekdayLong')}
        onPress={() => onChange(toggleItem(value, weekday).sort())}
        style={styles.target}
      >
        <View style={styles.circle}>
          {isSelected && <GradientFill name="primary" radius={radii.pill} />}
          <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'muted'}>
            {formatter.formatWeekday(weekday, 'weekdayNarrow')}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Field label={t('schedule.days')} errorMessage={errorMessage}>
      <Row gap="xs" justify="space-between">
        {createRange(DAYS_PER_WEEK).map(renderWeekday)}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    maxWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  circle: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
});
