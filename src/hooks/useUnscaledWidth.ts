import { useWindowDimensions } from 'react-native';

/** Returns the window width that would fit as much text at the default font size. */
export function useUnscaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
