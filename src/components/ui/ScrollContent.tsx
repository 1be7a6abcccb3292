import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useRefreshControl } from '@/hooks/useRefreshControl';
import { sizes, spacing } from '@/theme';

/** The sizes at the bottom of the enclosing Screen. */
export const ScreenLayoutContext = createContext({ bottomInset: 0, footerHeight: 0 });

/** Returns the gutters of scrolling content, which ends clear of the home indicator. */
export function useContentPadding(): ViewStyle {
  const { bottomInset } = useContext(ScreenLayoutContext);
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl + bottomInset,
  };
}

/** The scrolling body of a Screen that shows server data, with pull to refresh. */
export function ScrollContent({ children }: PropsWithChildren): ReactNode {
  const refreshControl = useRefreshControl();
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding]}
    >
      {children}
    </ScrollView>
  );
}

/** The scrolling body of a form. It keeps the focused field above the keyboard and the footer. */
export function FormContent({ children }: PropsWithChildren): ReactNode {
  const { footerHeight } = useContext(ScreenLayoutContext);
  const contentPadding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + sizes.touchTarget}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.form, contentPadding]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  form: { gap: spacing.lg },
});
