import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { type ColorName, colors, getTint, radii, shadows, sizes, spacing } from '@/theme';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  text: 'accent',
  dangerText: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores taps. */
  isBusy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isBusy = false,
  disabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const color = LABEL_COLORS[variant];
  const isLarge = size === 'large';
  const iconSize = isLarge ? 20 : 16;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.surface, styles[size], styles[variant]]}>
        {variant === 'primary' && <GradientFill name="primary" radius={radii.card} />}
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          icon && <Icon name={icon} size={iconSize} color={color} />
        )}
        <Text variant={isLarge ? 'section' : 'secondaryStrong'} color={color} align="center">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.lg, gap: spacing.sm },
  small: { minHeight: sizes.pill, paddingHorizontal: 14, gap: 6 },
  primary: {},
  secondary: {
    backgroundColor: colors.field,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.field,
  },
  danger: { backgroundColor: getTint('danger'), borderWidth: 1, borderColor: colors.danger },
  text: { minHeight: sizes.touchTarget },
  dangerText: { minHeight: sizes.touchTarget },
});
