import { startApp } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/browserServices';

const isBrowser = Platform.OS === 'web';

/** The API runs on the machine that served the bundle. An export is served by the API itself. */
function getApiUrl(): string {
  if (!__DEV__) {
    return window.location.origin;
  }
  const bundleUrl = isBrowser ? window.location.href : `http://${Constants.expoConfig?.hostUri}`;
  return `http://${new URL(bundleUrl).hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

startApp({
  apiUrl: getApiUrl(),
  services: {
    ...createDeviceServices(),
    ...(isBrowser && createBrowserServices()),
  },
});
