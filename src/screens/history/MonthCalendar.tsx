import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayMarker } from '@/components/TrainedDays';
import { Card, Pager, Row, Text, Touchable } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { addMonths, getMonthStart, type IsoDate, listMonthWeeks, listWeekDates } from '@/lib/dates';
import { colors, radii, sizes, spacing } from '@/theme';

interface MonthCalendarProps {
  monthStart: IsoDate;
  logDates: IsoDate[];
  selectedDate: IsoDate | null;
  onSelectDate: (date: IsoDate | null) => void;
  onChangeMonth: (monthStart: IsoDate) => void;
}

export function MonthCalendar({
  monthStart,
  logDates,
  selectedDate,
  onSelectDate,
  onChangeMonth,
}: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();

  function renderDay(date: IsoDate): ReactNode {
    if (getMonthStart(date) !== monthStart) {
      return <View key={date} style={styles.day} />;
    }
    const hasTrained = logDates.includes(date);
    const isSelected = date === selectedDate;
    const day = formatter.formatDate(date, 'monthDayLong');
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={hasTrained ? t('progress.trainedOn', { day }) : day}
        disabled={date > today}
        onPress={() => onSelectDate(isSelected ? null : date)}
        style={[styles.day, isSelected && styles.selectedDay, date > today && styles.futureDay]}
      >
        <DayMarker
          label={formatter.formatDate(date, 'day')}
          hasTrained={hasTrained}
          isToday={date === today}
        />
      </Touchable>
    );
  }

  return (
    <Card highlighted gap="none" style={styles.card}>
      <Pager
        title={formatter.formatDate(monthStart, 'monthYear')}
        previousLabel={t('history.previousMonth')}
        nextLabel={t('history.nextMonth')}
        hasNext={monthStart < getMonthStart(today)}
        onStep={(direction) => onChangeMonth(addMonths(monthStart, direction))}
      />
      <Row aria-hidden gap="none" style={styles.weekdays}>
        {listWeekDates(today).map((date) => (
          <Text key={date} flex variant="caption" color="muted" align="center">
            {formatter.formatDate(date, 'weekdayNarrow')}
          </Text>
        ))}
      </Row>
      {listMonthWeeks(monthStart).map((weekDates) => (
        <Row key={weekDates[0]} gap="none">
          {weekDates.map(renderDay)}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm },
  weekdays: { paddingBottom: spacing.xs },
  day: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  selectedDay: { borderColor: colors.text },
  futureDay: { opacity: 0.4 },
});
