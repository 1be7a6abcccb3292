import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/theme';

import { Column, Row } from './Layout';
import { Text } from './Text';

const MIN_PAIRED_FIELD_WIDTH = 156;

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
}

/** The label, hint and error around one form control. */
export function Field({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text variant="label" color="muted">
          {label}
        </Text>
      )}
      {children}
      {errorMessage ? (
        <Text role="alert" variant="secondary" color="danger">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** Two fields side by side, stacked when the screen is too narrow. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const itemStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_PAIRED_FIELD_WIDTH * fontScale };
  return (
    <Row wrap gap="md" align="flex-start">
      <Column style={itemStyle}>{children[0]}</Column>
      <Column style={itemStyle}>{children[1]}</Column>
    </Row>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
    boxShadow: shadows.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
