import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';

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
        <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
