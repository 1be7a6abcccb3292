import type { ComponentType } from 'react';

import type { CrashReporter } from './crashReporter';
import type { DateTimePickerProps } from './DeviceDateTimePicker';
import type { ReminderScheduler } from './reminderScheduler';
import type { SecureStorage } from './secureStorage';

/** The outside services that an entry point passes to `startApp`. */
export interface Services {
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  reminderScheduler: ReminderScheduler;
  secureStorage: SecureStorage;
  shareText: (text: string) => Promise<void>;
}
