import {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactNode {
  const { close } = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View aria-hidden style={[style, styles.backdrop, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={() => close()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactNode {
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called when the user dismisses the sheet. It must unmount the sheet. */
  onClose: () => void;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** Fills the screen instead of fitting the content, for a searchable list. */
  fullHeight?: boolean;
  /** Leaves drags on the content to a native control inside it, such as a picker wheel. */
  hasNativeGestures?: boolean;
  children?: ReactNode;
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
  fullHeight = false,
  hasNativeGestures = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const unmountedModalRef = useRef<BottomSheetModal>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollProps = useFocusedInputScroll(contentRef, footer ? footerHeight : 0);
  const bottomPadding = insets.bottom + spacing.lg;

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    unmountedModalRef.current = null;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => {
      subscription.remove();
      unmountedModalRef.current = modal;
    };
  }, []);

  // The library also reports the end of the closing animation that follows an unmount.
  function handleDismiss(): void {
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      // The library ignores an unmount that comes before its first layout, and opens anyway.
      onChange={() => unmountedModalRef.current?.dismiss()}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      enableDynamicSizing={!fullHeight}
      snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableContentPanningGesture={!hasNativeGestures}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.dialog}
      >
        <BottomSheetScrollView {...scrollProps} keyboardShouldPersistTaps="handled">
          <View
            ref={contentRef}
            style={[styles.content, { paddingBottom: footer ? footerHeight : bottomPadding }]}
          >
            <Column>
              <Row>
                <Text flex role="heading" variant="heading">
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  color="muted"
                  label={t('common.close')}
                  onPress={onClose}
                  style={styles.closeButton}
                />
              </Row>
              {subtitle ? (
                <Text variant="secondary" color="muted">
                  {subtitle}
                </Text>
              ) : null}
            </Column>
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
      </View>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.sheet,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: spacing.xs },
  handle: {
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
    opacity: 0.45,
  },
  dialog: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  closeButton: { marginRight: -spacing.sm },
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
