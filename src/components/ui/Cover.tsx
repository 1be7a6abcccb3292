import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme';

import { GradientFill } from './GradientFill';
import { Column, Row } from './Layout';
import { MatArtwork } from './MatArtwork';
import { Text } from './Text';

interface CoverProps {
  hue?: number;
  /** The line above the title. */
  label: string;
  title: string;
  /** Shorter, for use inside a card. */
  compact?: boolean;
  /** Sits in the top right corner. */
  accessory?: ReactNode;
}

/** A title on mat artwork. */
export function Cover({ hue, label, title, compact, accessory }: CoverProps): ReactNode {
  return (
    <Row align="flex-start" style={[styles.cover, compact && styles.compact]}>
      <MatArtwork hue={hue} />
      <GradientFill name="videoScrim" />
      <Column flex style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {label}
        </Text>
        <Text
          role={compact ? undefined : 'heading'}
          variant="cover"
          numberOfLines={compact ? 2 : undefined}
          adjustsFontSizeToFit={compact}
        >
          {title}
        </Text>
      </Column>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 150,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  compact: {
    minHeight: 104,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  texts: { alignSelf: 'flex-end' },
});
