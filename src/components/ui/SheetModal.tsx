import {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { registerOpenSheet } from '@/stores/openSheets';
import { hideToast } from '@/stores/toast';
import { colors, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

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

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Called when the user dismisses the sheet. It must unmount the sheet. */
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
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
  );
}

export interface SheetModalProps extends Pick<SheetHeaderProps, 'title' | 'onClose'> {
  /** A share of the screen. Without it, the sheet fits its content. */
  height?: `${number}%`;
  /** Leaves drags on the content to a native control inside it, such as a picker wheel. */
  hasNativeGestures?: boolean;
  children?: ReactNode;
}

/** The frame of Sheet and ListSheet. It is open while it is mounted. */
export function SheetModal({
  title,
  onClose,
  height,
  hasNativeGestures = false,
  children,
}: SheetModalProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const unmountedModalRef = useRef<BottomSheetModal>(null);
  const snapPoints = useMemo(() => height && [height], [height]);

  const handleScreenBlur = useEffectEvent(onClose);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => registerOpenSheet(), []);

  // The portal is above every screen, so it would cover one that a tapped reminder opens.
  useEffect(() => navigation.addListener('blur', () => handleScreenBlur()), [navigation]);

  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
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
      enableDynamicSizing={!height}
      snapPoints={snapPoints}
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
        {children}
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
  closeButton: { marginRight: -spacing.sm },
});
