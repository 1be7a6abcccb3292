import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion, spacing } from '@/theme';

const ENTRY_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: spacing.md }] } },
  animationDuration: motion.entryMs,
};

/** Fades and raises its content once, on mount. */
export function FadeIn({ style, ...viewProps }: ViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return <Animated.View {...viewProps} style={[style, !isMotionReduced && ENTRY_ANIMATION]} />;
}
