import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createRange } from '@/lib/arrays';
import { colors, radii, spacing } from '@/theme';

import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Announces and pulses the SkeletonBlocks inside it. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('common.loading')}
      style={[styles.skeleton, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width,
  height = 12,
  radius = radii.pill,
}: SkeletonBlockProps): ReactNode {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

/** The loading state of a list of row cards. */
export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      {createRange(rowCount).map((index) => (
        <Card key={index} style={{ opacity: 1 - index / (rowCount + 1) }}>
          <Row gap="md">
            <SkeletonBlock width={52} height={40} radius={radii.badge} />
            <Column flex gap="md">
              <SkeletonBlock width="75%" />
              <SkeletonBlock width="45%" />
            </Column>
            <SkeletonBlock width={64} height={30} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

/** The loading state of large cards with the given heights. */
export function CardSkeleton({ heights }: { heights: number[] }): ReactNode {
  return (
    <Skeleton>
      {heights.map((height, index) => (
        <Card key={index} style={{ height }}>
          <SkeletonBlock width="40%" height={16} />
          <View style={[styles.block, styles.cardBody]} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { backgroundColor: colors.raised },
  cardBody: { flex: 1, borderRadius: radii.tile },
});
