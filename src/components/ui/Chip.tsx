import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
// On Android, the pan gesture of a sheet cancels drags on React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';

import { colors, radii, sizes, spacing } from '@/theme';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several, `button` for an action. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const color = isSelected ? 'onPrimary' : 'muted';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        {isSelected && <GradientFill name="primary" radius={radii.pill} />}
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="secondaryStrong" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  /** One line that scrolls to the screen's edges, instead of wrapping. */
  scrollable?: boolean;
  children: ReactNode;
}

export function ChipGroup({ scrollable, children }: ChipGroupProps): ReactNode {
  return scrollable ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  ) : (
    <View style={styles.wrappingGroup}>{children}</View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: 280, justifyContent: 'center' },
  pill: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  wrappingGroup: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
