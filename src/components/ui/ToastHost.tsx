import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/stores/toast';
import { colors, radii, shadows, spacing } from '@/theme';

import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 3500;
// Clears the tab bar, and the main button of a screen or a sheet.
const BOTTOM_OFFSET = 92;

/** Displays the message of `showToast` above every screen and sheet. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    const timer = toast ? setTimeout(hideToast, TOAST_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast && (
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
      >
        <FadeIn style={[styles.toast, { borderColor: colors[toast.tone] }]}>
          <Icon
            name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
            color={toast.tone}
          />
          <Text variant="bodyStrong">{toast.message}</Text>
        </FadeIn>
      </KeyboardStickyView>
    )
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.lg,
    left: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    backgroundColor: colors.raised,
    boxShadow: shadows.action,
  },
});
