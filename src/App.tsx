import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { configureApiClient } from '@/api/client';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/ui';
import { initializeI18n } from '@/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { observeDeviceState } from '@/queries/deviceState';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { restoreAccountValues } from '@/stores/accountValues';
import { endAuthSession, restoreAuthSession, useAuthStore } from '@/stores/authSession';
import { colors, fontAssets } from '@/theme';

interface AppOptions {
  apiUrl: string;
  services: Services;
}

export function App({ services }: Pick<AppOptions, 'services'>): ReactNode {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    // If a step fails, the app still opens: with system fonts, or signed out.
    void Promise.allSettled([
      loadFonts(fontAssets),
      restoreAuthSession(services.secureStorage),
      restoreAccountValues(),
    ]).then(() => setIsRestored(true));
  }, [services]);

  function handleCrash(error: unknown): void {
    hideSplashScreen();
    services.crashReporter.reportError(error);
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ErrorBoundary onError={handleCrash}>{isRestored && <RootNavigator />}</ErrorBoundary>
            <ToastHost />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Sets up the process-wide libraries. Call it once, before `App` renders. */
export function configureApp({ apiUrl, services }: AppOptions): void {
  initializeI18n();
  observeDeviceState();
  configureApiClient({
    baseUrl: apiUrl,
    getToken: () => useAuthStore.getState().session?.token,
    onTokenRejected: () => endAuthSession(services.secureStorage, 'expired'),
  });
}

export function startApp(options: AppOptions): void {
  void preventAutoHideAsync();
  configureApp(options);
  registerRootComponent(() => <App services={options.services} />);
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
});
