import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/theme';

/** Counts from zero to `target`. With reduced motion, Reanimated jumps straight to it. */
export function useCountUp(target: number): number {
  const animatedValue = useSharedValue(0);
  const [displayedValue, setDisplayedValue] = useState(0);

  useEffect(() => {
    animatedValue.set(withTiming(target, { duration: motion.countUpMs }));
  }, [animatedValue, target]);

  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (value) => scheduleOnRN(setDisplayedValue, value),
  );
  return displayedValue;
}
