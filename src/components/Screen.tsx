import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useId, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { colors, spacing } from '@/theme';

import { OfflineBanner } from './OfflineBanner';
import { Column, FadeIn, ScreenLayoutContext } from './ui';

const WASH_HEIGHT = 280;

function PageWash(): ReactNode {
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={WASH_HEIGHT}
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={styles.wash}
    >
      <Defs>
        <RadialGradient id={gradientId} cx={50} cy={0} r={100} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={colors.pageWash} />
          <Stop offset={1} stopColor={colors.page} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

interface ScreenProps {
  /** A TabHeader or a StackHeader. Without one, the content starts under the status bar. */
  header?: ReactNode;
  /** The main action. It stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** A ScrollContent, a FormContent or a QueryList. */
  children: ReactNode;
}

/** The frame of every screen: background, safe areas, header, offline banner and footer. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const safeBottom = tabBarHeight === undefined ? insets.bottom : 0;
  const bottomInset = footer ? 0 : safeBottom;
  const layout = useMemo(() => ({ bottomInset, footerHeight }), [bottomInset, footerHeight]);

  return (
    <View style={styles.screen}>
      <PageWash />
      {header ? (
        <View style={{ paddingTop: insets.top }}>
          {header}
          <OfflineBanner />
        </View>
      ) : null}
      <ScreenLayoutContext value={layout}>
        <FadeIn style={styles.body}>{children}</FadeIn>
      </ScreenLayoutContext>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? safeBottom }}
          style={[styles.footer, { paddingBottom: safeBottom }]}
        >
          <Column
            gap="sm"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footerContent}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  wash: { position: 'absolute' },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.bar },
  footerContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
