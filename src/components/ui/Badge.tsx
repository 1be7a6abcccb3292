import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, colors, getTint, radii, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Badge({
  label,
  color = 'accent',
  icon,
  accessibilityLabel,
}: BadgeProps): ReactNode {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: getTint(color) }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" color={color} aria-label={accessibilityLabel}>
        {label}
      </Text>
    </Row>
  );
}

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** An unread count. Renders nothing for zero. */
export function CountBadge({ count, style }: CountBadgeProps): ReactNode {
  return (
    count > 0 && (
      <View style={[styles.count, style]}>
        <Text variant="tabStrong" maxFontSizeMultiplier={1.1}>
          {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.unread,
  },
});
