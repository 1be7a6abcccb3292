import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme';

import { GradientFill } from './GradientFill';
import { Column, Row } from './Layout';
import { MatArtwork } from './MatArtwork';
import { Text, type TextProps } from './Text';

const MAX_LARGE_TITLE_LENGTH = 18;

/** The title on a cover. A long one is set smaller. */
export function CoverTitle({
  title,
  role,
}: {
  title: string;
  role?: TextProps['role'];
}): ReactNode {
  const variant = title.length > MAX_LARGE_TITLE_LENGTH ? 'coverSmall' : 'cover';
  return (
    <Text role={role} variant={variant} maxFontSizeMultiplier={1.15}>
      {title}
    </Text>
  );
}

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
    <Column justify="flex-end" style={[styles.cover, compact && styles.compact]}>
      <MatArtwork hue={hue} />
      <GradientFill name="videoScrim" />
      <Row align="flex-end" style={styles.topRow}>
        {accessory}
        <Text flex variant="label" numberOfLines={2}>
          {label}
        </Text>
      </Row>
      <CoverTitle role={compact ? undefined : 'heading'} title={title} />
    </Column>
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
  // Reversed, so that screen readers read the label right before the title.
  topRow: { flexDirection: 'row-reverse' },
  compact: {
    minHeight: 104,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
});
