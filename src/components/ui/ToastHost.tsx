import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/stores/toast';
import { colors, radii, shadows, spacing } from '@/theme';

import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 3500;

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
      <FadeIn
        style={[styles.toast, { top: insets.top + spacing.xs, borderColor: colors[toast.tone] }]}
      >
        <Icon
          name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
          color={toast.tone}
        />
        <Text flex variant="bodyStrong">
          {toast.message}
        </Text>
      </FadeIn>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    right: spacing.md,
    left: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    backgroundColor: colors.raised,
    boxShadow: shadows.action,
    pointerEvents: 'none',
  },
});
