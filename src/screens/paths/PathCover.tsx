import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PathSummary } from '@/api/generated';
import { PathRing } from '@/components/PathRing';
import { Column, GradientFill, MatArtwork, Row, Text } from '@/components/ui';
import { deriveHue } from '@/lib/hue';
import { radii, spacing } from '@/theme';

interface PathCoverProps {
  path: Pick<PathSummary, 'title' | 'system' | 'stepCount' | 'completedStepCount'>;
  label: string;
  /** Shorter, for use inside a card. */
  compact?: boolean;
}

export function PathCover({ path, label, compact }: PathCoverProps): ReactNode {
  return (
    <Row align="flex-start" style={[styles.cover, compact && styles.compact]}>
      <MatArtwork hue={deriveHue(path.system)} />
      <GradientFill name="videoScrim" />
      <Column flex style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {label}
        </Text>
        <Text
          role={compact ? undefined : 'heading'}
          variant="cover"
          numberOfLines={3}
          adjustsFontSizeToFit
        >
          {path.title}
        </Text>
      </Column>
      <PathRing
        size={compact ? 'small' : 'large'}
        completedStepCount={path.completedStepCount}
        stepCount={path.stepCount}
      />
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
