import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing } from '@/theme';

import { ActionFill } from './ActionCard';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName, IconTile } from './Icon';
import { Column } from './Layout';
import { RowContent } from './ListRow';
import { MatArtwork } from './MatArtwork';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
  /** A card without artwork, for one section of a screen or for a sheet. */
  compact?: boolean;
}

export function EmptyState({ icon, title, message, action, compact }: EmptyStateProps): ReactNode {
  if (compact) {
    return (
      <Card gap="sm">
        <RowContent leading={<IconTile name={icon} />} title={title} subtitle={message} />
        {action && <Button size="small" variant="secondary" {...action} />}
      </Card>
    );
  }
  return (
    <Column gap="xl" style={styles.container}>
      <View style={styles.artwork}>
        <MatArtwork layout="centered" />
        <View style={styles.emblem}>
          <ActionFill />
          <Icon name={icon} size={40} color="text" />
        </View>
      </View>
      <Column gap="sm" style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.lg },
  artwork: {
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  emblem: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    boxShadow: shadows.action,
  },
  texts: { paddingHorizontal: spacing.lg },
});
