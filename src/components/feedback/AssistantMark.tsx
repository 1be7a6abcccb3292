import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill, Icon } from '@/components/ui';
import { colors, radii, shadows, spacing } from '@/theme';

export function AssistantMark(): ReactNode {
  return (
    <View style={styles.ring}>
      <GradientFill name="assistant" radius={radii.pill} horizontal />
      <View style={styles.center}>
        <Icon name="sparkles" size={17} color="text" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 32,
    height: 32,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    boxShadow: shadows.assistant,
  },
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
});
