import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_ROW_PICTURES = 280;

/** Returns the window width that would fit as much text at the default font size. */
export function useUnscaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Returns false when large text on a small phone needs the space of a row's picture. */
export function useHasRowPictures(): boolean {
  return useUnscaledWidth() >= MIN_WIDTH_FOR_ROW_PICTURES;
}
