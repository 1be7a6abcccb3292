import { startApp } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';
import Constants from 'expo-constants';
import { DevSettings, Platform } from 'react-native';

import { createBrowserServices } from './browser/browserServices';
import { expireFakePurchases, fakeBilling } from './fakeBilling';

const isBrowser = Platform.OS === 'web';

/** The API runs on the machine that served the bundle. An export is served by the API itself. */
function getApiUrl(): string {
  if (!__DEV__) {
    return window.location.origin;
  }
  const bundleUrl = isBrowser ? window.location.href : `http://${Constants.expoConfig?.hostUri}`;
  return `http://${new URL(bundleUrl).hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

// A browser has no dev menu, so there the function is called from the console.
if (isBrowser) {
  Object.assign(globalThis, { expireFakePurchases });
} else {
  DevSettings.addMenuItem('Expire classroom purchases', expireFakePurchases);
}

startApp({
  apiUrl: getApiUrl(),
  services: {
    ...createDeviceServices(),
    billing: fakeBilling,
    ...(isBrowser && createBrowserServices()),
  },
});
