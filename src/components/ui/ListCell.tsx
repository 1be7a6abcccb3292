import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that drops layout events after it unmounts. FlashList throws "index out of
 * bounds" on a late event from a removed row: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  const layoutHandlerRef = useRef(onLayout);

  useLayoutEffect(() => {
    layoutHandlerRef.current = onLayout;
    return () => {
      layoutHandlerRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => layoutHandlerRef.current?.(event)} />;
}
