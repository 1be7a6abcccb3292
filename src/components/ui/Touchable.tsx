import * as Haptics from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: motion.pressMs,
} as const;
const PRESSED_STYLE = { opacity: 0.85 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every tappable control: press scale, haptic and button role. */
export function Touchable({
  onPress,
  style,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const scale = isPressed && !isMotionReduced ? motion.pressScale : 1;

  function handlePress(): void {
    void Haptics.selectionAsync();
    onPress();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, PRESS_TRANSITION, { transform: [{ scale }] }, isPressed && PRESSED_STYLE]}
    />
  );
}
