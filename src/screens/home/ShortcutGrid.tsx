import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CountBadge, Icon, type IconName, Row, Text } from '@/components/ui';
import { useUnscaledWidth } from '@/hooks/useUnscaledWidth';
import { spacing } from '@/theme';

const MIN_WIDTH_FOR_FOUR_COLUMNS = 370;

export interface Shortcut {
  icon: IconName;
  label: string;
  badgeCount?: number;
  onPress: () => void;
}

/** Four tiles to a row, or two where the screen is narrow or the text is large. */
export function ShortcutGrid({ shortcuts }: { shortcuts: Shortcut[] }): ReactNode {
  const hasFourColumns = useUnscaledWidth() >= MIN_WIDTH_FOR_FOUR_COLUMNS;
  return (
    <Row wrap align="stretch">
      {shortcuts.map(({ icon, label, badgeCount = 0, onPress }) => (
        <Card
          key={label}
          gap="xs"
          onPress={onPress}
          style={[styles.tile, hasFourColumns ? styles.quarter : styles.half]}
        >
          <Icon name={icon} size={24} />
          <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
          <CountBadge count={badgeCount} style={styles.badge} />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', paddingVertical: spacing.md },
  quarter: { flexBasis: '21%', paddingHorizontal: spacing.xxs },
  half: { flexBasis: '40%', flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.sm },
});
