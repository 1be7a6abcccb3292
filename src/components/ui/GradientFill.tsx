import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type GradientName, gradients } from '@/theme';

const HORIZONTAL = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } };

interface GradientFillProps {
  name: GradientName;
  radius?: number;
  horizontal?: boolean;
}

/** Paints its parent's background. Render it as the first child. */
export function GradientFill({ name, radius, horizontal }: GradientFillProps): ReactNode {
  return (
    <LinearGradient
      colors={gradients[name]}
      {...(horizontal && HORIZONTAL)}
      style={[styles.fill, { borderRadius: radius }]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
