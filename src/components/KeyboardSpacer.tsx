import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** As the last child of a Screen, shortens the body by as much as the keyboard lifts the footer. */
export function KeyboardSpacer(): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomOffset = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  // `height` is a translation, so it is negative while the keyboard is open.
  const { height, progress } = useReanimatedKeyboardAnimation();
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(0, -height.value - bottomOffset * progress.value),
  }));
  return <Animated.View style={spacerStyle} />;
}
