import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClassResponse } from '@/api/generated';
import type { DateSelectionProps } from '@/components/classes/WeekPager';
import { WeekStrip } from '@/components/classes/WeekStrip';
import { Column, Row, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { groupBy } from '@/lib/arrays';
import { type IsoDate, listWeekDates } from '@/lib/dates';
import { classTypeColors, colors, getOutline, getTint, radii, sizes, spacing } from '@/theme';

const TIME_COLUMN_WIDTH = 42;
// Seven columns leave no room for larger text. The list under the grid scales freely.
const MAX_FONT_SCALE = 1.15;

function ClassCell({ classSession }: { classSession: ClassResponse }): ReactNode {
  const { id, name, type, date, startTime, bookedCount, capacity } = classSession;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const color = classTypeColors[type];
  const labelParts = [
    name,
    formatter.formatDateTime(date, startTime),
    t('classes.bookedOfCapacity', { bookedCount, capacity }),
  ];
  return (
    <Touchable
      aria-label={labelParts.join(', ')}
      onPress={() => navigation.navigate('DayRoster', { date, classId: id })}
      style={[styles.cell, { backgroundColor: getTint(color), borderColor: getOutline(color) }]}
    >
      <Text
        variant="tabStrong"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t(`classTypeAbbreviations.${type}`)}
      </Text>
      <Text variant="secondaryStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {bookedCount}
      </Text>
    </Touchable>
  );
}

function TimeLabel({ time }: { time: string }): ReactNode {
  const formatter = useFormatter();
  // AM or PM takes a second line.
  const lines = formatter.formatTime(time).split(/\s(?=\D+$)/);
  return (
    <Text
      variant="tab"
      color="muted"
      align="center"
      numberOfLines={lines.length}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.timeLabel}
    >
      {lines.join('\n')}
    </Text>
  );
}

export function WeekGridHeader(props: DateSelectionProps): ReactNode {
  return (
    <View style={[styles.grid, styles.header]}>
      <WeekStrip {...props} />
    </View>
  );
}

interface WeekGridProps {
  classes: ClassResponse[];
  selectedDate: IsoDate;
}

/** One row per start time and one column per day. Classes at the same time are stacked. */
export function WeekGrid({ classes, selectedDate }: WeekGridProps): ReactNode {
  const dates = listWeekDates(selectedDate);
  const rows = groupBy(classes, (classSession) => classSession.startTime).sort(
    ([firstTime], [secondTime]) => firstTime.localeCompare(secondTime),
  );

  function renderSlot(date: IsoDate, rowClasses: ClassResponse[]): ReactNode {
    const slotClasses = rowClasses.filter((classSession) => classSession.date === date);
    const emptyStyle = date === selectedDate ? styles.selectedEmptySlot : styles.emptySlot;
    return (
      <Column key={date} flex gap="xxs" style={slotClasses.length === 0 && emptyStyle}>
        {slotClasses.map((classSession) => (
          <ClassCell key={classSession.id} classSession={classSession} />
        ))}
      </Column>
    );
  }

  return (
    <Column gap="xs" style={styles.grid}>
      {rows.map(([time, rowClasses]) => (
        <Row key={time} gap="xxs" align="stretch">
          <TimeLabel time={time} />
          {dates.map((date) => renderSlot(date, rowClasses))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  header: { paddingLeft: TIME_COLUMN_WIDTH + spacing.xxs, marginBottom: -spacing.sm },
  timeLabel: { width: TIME_COLUMN_WIDTH, alignSelf: 'center' },
  emptySlot: { borderRadius: radii.tile, backgroundColor: colors.sheet },
  selectedEmptySlot: { borderRadius: radii.tile, backgroundColor: colors.raised },
  cell: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
  },
});
