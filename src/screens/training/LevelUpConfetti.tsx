import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createRange } from '@/lib/arrays';
import { colors, motion, radii } from '@/theme';

const PARTICLE_COUNT = 20;
const PARTICLE_COLORS = [colors.xp, colors.accent, colors.success, colors.violet, colors.streak];
const BURST_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ scale: 0.6 }, { rotate: '-30deg' }] } },
  animationDuration: motion.countUpMs,
  animationTimingFunction: 'ease-out',
} as const;

/** Particles that burst out to `radius` around the center of their parent. */
export function LevelUpConfetti({ radius }: { radius: number }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View aria-hidden style={[styles.burst, !isMotionReduced && BURST_ANIMATION]}>
      {createRange(PARTICLE_COUNT).map((index) => (
        <View
          key={index}
          style={[
            styles.particle,
            {
              height: index % 2 === 0 ? 16 : 6,
              backgroundColor: PARTICLE_COLORS[index % PARTICLE_COLORS.length],
              transform: [
                { rotate: `${(index * 360) / PARTICLE_COUNT}deg` },
                { translateY: -radius },
              ],
            },
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  particle: { position: 'absolute', width: 5, borderRadius: radii.pill },
});
