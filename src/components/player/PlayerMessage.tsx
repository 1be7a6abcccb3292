import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, type IconName, Text } from '@/components/ui';
import { colors, spacing } from '@/theme';

interface PlayerMessageProps {
  icon: IconName;
  message: string;
  isError?: boolean;
  children?: ReactNode;
}

/** Covers a picture that cannot play, with the reason. */
export function PlayerMessage({ icon, message, isError, children }: PlayerMessageProps): ReactNode {
  return (
    <Column gap="sm" align="center" justify="center" style={styles.overlay}>
      <Icon name={icon} size={28} color={isError ? 'danger' : 'accent'} />
      <Text role={isError ? 'alert' : 'status'} variant="secondaryStrong" align="center">
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.scrim,
  },
});
