import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, colors, type TextVariant, typography } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the free space of its row. */
  flex?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  flex,
  style,
  ...textProps
}: TextProps): ReactNode {
  return (
    <NativeText
      {...textProps}
      style={[
        variantStyles[variant],
        flex ? styles.flex : styles.shrink,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  flex: { flex: 1 },
  shrink: { flexShrink: 1 },
});
