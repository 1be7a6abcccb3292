import { type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Defs, LinearGradient, Stop, Svg } from 'react-native-svg';

import { colors, gradients, motion, radii } from '@/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth?: number;
  /** Centered in the ring. It must state the value, since the ring itself is decorative. */
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth = 9,
  children,
}: ProgressRingProps): ReactNode {
  const gradientId = useId();
  const animatedFraction = useSharedValue(0);
  const dotSize = strokeWidth + 2;
  const radius = (size - dotSize) / 2;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * radius;

  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: motion.countUpMs }));
  }, [animatedFraction, fraction]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));
  const dotRotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${animatedFraction.get() * 360}deg` }, { translateY: -radius }],
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.arc}>
        <Svg width={size} height={size}>
          <Defs>
            <LinearGradient id={gradientId} x1="1" y1="0" x2="0" y2="0">
              {gradients.ring.map((color, index) => (
                <Stop key={color} offset={index / (gradients.ring.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Circle {...circle} stroke={colors.track} />
          <AnimatedCircle
            {...circle}
            stroke={`url(#${gradientId})`}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Animated.View style={[styles.dot, { width: dotSize, height: dotSize }, dotRotation]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at 3 o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  dot: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.text },
});
