import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '@/theme';

import { GradientFill } from './GradientFill';
import { Icon, type IconName, IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** The vivid blue background of an action card. Render it as the first child. */
export function ActionFill(): ReactNode {
  return (
    <>
      <GradientFill name="action" radius={radii.card} horizontal />
      <View style={styles.edge} />
    </>
  );
}

/** The main action of a screen. */
export function ActionCard({ icon, title, subtitle, onPress }: ActionCardProps): ReactNode {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={styles.card}
    >
      <ActionFill />
      <IconTile name={icon} color="text" />
      <Column flex>
        <Text variant="section">{title}</Text>
        <Text variant="secondary">{subtitle}</Text>
      </Column>
      <Icon name="arrow-forward" size={22} color="text" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.action,
  },
  edge: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accent,
    boxShadow: shadows.actionEdge,
  },
});
