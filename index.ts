import { startApp } from './src/App';
import { createDeviceServices } from './src/services/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
}

startApp({ apiUrl, services: createDeviceServices() });
