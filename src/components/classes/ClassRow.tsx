import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ClassResponse } from '@/api/generated';
import { Card, Column, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { classTypeColors, type ColorName, colors, radii, spacing } from '@/theme';

// Below this width, measured at the default font size, the time moves above the name.
const MIN_TIME_COLUMN_SCREEN_WIDTH = 370;
const TIME_COLUMN_WIDTHS = { twelveHour: 70, twentyFourHour: 56 };

export interface ClassRowProps {
  /** A class or a series. */
  item: Pick<ClassResponse, 'name' | 'type' | 'startTime' | 'durationMin'>;
  subtitle: string;
  subtitleColor?: ColorName;
  isPast?: boolean;
  highlighted?: boolean;
  isExpanded?: boolean;
  onPress: () => void;
  /** A badge or an icon, inside the pressable area. */
  trailing?: ReactNode;
  /** A separate control, beside the pressable area. */
  action?: ReactNode;
}

/** The card of one class: its time, a bar in the color of its type, its name and its state. */
export function ClassRow({
  item,
  subtitle,
  subtitleColor = 'muted',
  isPast,
  highlighted,
  isExpanded,
  onPress,
  trailing,
  action,
}: ClassRowProps): ReactNode {
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const hasTimeColumn = width / fontScale >= MIN_TIME_COLUMN_SCREEN_WIDTH;
  const timeWidth = TIME_COLUMN_WIDTHS[formatter.uses24Hours() ? 'twentyFourHour' : 'twelveHour'];
  const time = formatter.formatTime(item.startTime);
  const duration = formatter.formatDuration(item.durationMin);
  const titleColor = isPast ? 'muted' : 'text';

  return (
    <Card highlighted={highlighted} gap="none" style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.content}>
        {hasTimeColumn && (
          <Column style={{ minWidth: timeWidth * fontScale }}>
            <Text variant="bodyStrong" color={titleColor}>
              {time}
            </Text>
            <Text variant="secondary" color="muted">
              {duration}
            </Text>
          </Column>
        )}
        <View
          style={[
            styles.typeBar,
            isPast && styles.pastTypeBar,
            { backgroundColor: colors[classTypeColors[item.type]] },
          ]}
        />
        <Column flex>
          {!hasTimeColumn && (
            <Text variant="secondaryStrong" color="muted">{`${time} · ${duration}`}</Text>
          )}
          <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
            {item.name}
          </Text>
          <Text variant="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        </Column>
        {trailing}
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.none,
    paddingLeft: spacing.none,
    paddingRight: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 14,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  typeBar: { width: 3, alignSelf: 'stretch', borderRadius: radii.pill },
  pastTypeBar: { opacity: 0.4 },
});
