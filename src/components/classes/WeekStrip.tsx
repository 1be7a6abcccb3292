import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientFill, Row, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useGymToday } from '@/hooks/useGymToday';
import { type IsoDate, listWeekDates } from '@/lib/dates';
import { colors, radii } from '@/theme';

import type { DateSelectionProps } from './WeekPager';

const MAX_FONT_SCALE = 1.3;

interface WeekStripProps extends DateSelectionProps {
  /** The date of each class. Without it, the strip is the compact header of a grid. */
  classDates?: IsoDate[];
}

/** The seven days of the selected week, with a dot under each day that has a class. */
export function WeekStrip({ selectedDate, onSelectDate, classDates }: WeekStripProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useGymToday();

  function renderDay(date: IsoDate): ReactNode {
    const isSelected = date === selectedDate;
    const classCount = classDates?.filter((classDate) => classDate === date).length;
    const numberColor = date === today ? 'accent' : 'text';
    const dotColor = isSelected ? colors.onPrimary : colors.accent;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatter.formatDate(date, 'weekdayMonthDayLong')}
        accessibilityHint={classCount ? t('classes.classCount', { count: classCount }) : undefined}
        onPress={() => onSelectDate(date)}
        style={styles.day}
      >
        {isSelected && (
          <GradientFill name="primary" radius={classDates ? radii.field : radii.tile} />
        )}
        <Text
          variant="secondary"
          color={isSelected ? 'onPrimary' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatter.formatDate(date, classDates ? 'weekdayShort' : 'weekdayNarrow')}
        </Text>
        <Text
          variant="section"
          color={isSelected ? 'onPrimary' : numberColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatter.formatDate(date, 'day')}
        </Text>
        {classDates && <View style={[styles.dot, !!classCount && { backgroundColor: dotColor }]} />}
      </Touchable>
    );
  }

  return (
    <Row role="radiogroup" aria-label={t('schedule.days')} gap="xxs">
      {listWeekDates(selectedDate).map(renderDay)}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', paddingVertical: 5 },
  dot: { width: 5, height: 5, marginVertical: 3, borderRadius: radii.pill },
});
