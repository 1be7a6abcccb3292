import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsSheetOpen } from '@/stores/openSheets';
import { colors } from '@/theme';

import { Stack } from './Stack';

const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.page,
    card: colors.bar,
    primary: colors.accent,
  },
};

/**
 * Hides `children` from screen readers while a sheet is open. The sheet's own `aria-modal` hides
 * only its siblings on iOS, and nothing on Android.
 */
function ScreenReaderBoundary({ children }: { children: ReactNode }): ReactNode {
  const isSheetOpen = useIsSheetOpen();
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isSheetOpen}
      importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
      style={styles.screens}
    >
      {children}
    </View>
  );
}

export function StackContainer({ children }: { children: ReactNode }): ReactNode {
  const queryClient = useQueryClient();

  // Tabs and covered screens stay mounted, so returning to one triggers no refetch by itself.
  function refetchStaleQueries(): void {
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }

  return (
    <NavigationContainer
      theme={navigationTheme}
      onReady={hideSplashScreen}
      onStateChange={refetchStaleQueries}
    >
      <BottomSheetModalProvider>
        <ScreenReaderBoundary>
          <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
        </ScreenReaderBoundary>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
