import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { type IsoDate, listWeekDates } from '@/lib/dates';
import { colors, radii } from '@/theme';

import { GradientFill, Row, Text } from './ui';

interface DayMarkerProps {
  label: string;
  hasTrained: boolean;
  isToday: boolean;
}

export function DayMarker({ label, hasTrained, isToday }: DayMarkerProps): ReactNode {
  return (
    <View style={[styles.marker, isToday && !hasTrained && styles.today]}>
      {hasTrained && <GradientFill name="primary" radius={radii.pill} />}
      <Text
        variant="caption"
        color={hasTrained ? 'onPrimary' : 'muted'}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </View>
  );
}

/** The days of the current week, highlighted where there is a log. */
export function TrainedDays({ logDates }: { logDates: IsoDate[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  return (
    <Row gap="none" justify="space-between">
      {listWeekDates(today).map((date) => {
        const hasTrained = logDates.includes(date);
        const day = formatter.formatDate(date, 'weekdayLong');
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={hasTrained ? t('progress.trainedOn', { day }) : day}
          >
            <DayMarker
              label={formatter.formatDate(date, 'weekdayNarrow')}
              hasTrained={hasTrained}
              isToday={date === today}
            />
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  today: { borderWidth: 1, borderColor: colors.accent },
});
