import { lockAsync, OrientationLock } from 'expo-screen-orientation';

export type Orientation = 'portrait' | 'landscape';

export function lockOrientation(orientation: Orientation): Promise<void> {
  return lockAsync(
    orientation === 'landscape' ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP,
  );
}
