import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type RefObject, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollViewProps, TextInput, type View } from 'react-native';

import { sizes } from '@/theme';

// Leaves room for the error message under a field.
const INPUT_BOTTOM_MARGIN = sizes.touchTarget;

interface FocusedInputScrollProps extends Pick<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref: RefObject<BottomSheetScrollViewMethods | null>;
}

/**
 * Returns props for the scroll view around `contentRef` that keep the focused input above the
 * footer. The sheet library shortens the scroll view for the keyboard, but does not scroll it.
 */
export function useFocusedInputScroll(
  contentRef: RefObject<View | null>,
  footerHeight: number,
): FocusedInputScrollProps {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const scrollOffsetRef = useRef(0);

  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    const visibleHeight = event.nativeEvent.layout.height - footerHeight;
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) {
      return;
    }
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + INPUT_BOTTOM_MARGIN - visibleHeight);
      if (offset > scrollOffsetRef.current) {
        scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      }
    });
  }

  return {
    ref: scrollViewRef,
    onLayout: scrollToFocusedInput,
    onScroll: (event) => {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
  };
}
