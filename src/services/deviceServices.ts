import { createSentryCrashReporter } from './crashReporter';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { createDeviceReminderScheduler } from './reminderScheduler';
import { deviceSecureStorage } from './secureStorage';
import { shareText } from './sharing';
import type { Services } from './types';

export function createDeviceServices(): Services {
  return {
    crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    DateTimePicker: DeviceDateTimePicker,
    reminderScheduler: createDeviceReminderScheduler(),
    secureStorage: deviceSecureStorage,
    shareText,
  };
}
