import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

import { Column } from './Layout';
import { SheetHeader, type SheetHeaderProps, SheetModal, type SheetModalProps } from './SheetModal';
import { useFocusedInputScroll } from './useFocusedInputScroll';

interface SheetProps extends SheetHeaderProps, SheetModalProps {
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. Its content renders in a portal, outside the
 * screen's own contexts and one render late, so keep the state of a text input inside `children`.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  children,
  ...modalProps
}: SheetProps): ReactNode {
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollProps = useFocusedInputScroll(contentRef, footer ? footerHeight : 0);
  const bottomPadding = useSafeAreaInsets().bottom + spacing.lg;

  return (
    <SheetModal {...modalProps} title={title} onClose={onClose}>
      <BottomSheetScrollView {...scrollProps} keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          style={[styles.content, { paddingBottom: footer ? footerHeight : bottomPadding }]}
        >
          <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <Column
          gap="sm"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomPadding }]}
        >
          {footer}
        </Column>
      ) : null}
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.sheet,
  },
});
