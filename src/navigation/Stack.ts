import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RootParamList } from './types';

export const Stack = createNativeStackNavigator<RootParamList>();

/** A form is not a native modal, because on iOS a modal covers sheets and toasts. */
export const formOptions: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
};

/** A back gesture that starts anywhere on the screen would take over drags on the timeline. */
export const playerOptions: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };
