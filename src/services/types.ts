import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { CrashReporter } from './crashReporter';
import type { DateTimePickerProps } from './DeviceDateTimePicker';
import type { FilePartReader } from './fileParts';
import type { TextFile } from './fileSharing';
import type { PickedFile, pickMedia } from './mediaPicker';
import type { Orientation } from './orientation';
import type { ReminderScheduler } from './reminderScheduler';
import type { SecureStorage } from './secureStorage';

/** The outside services that an entry point passes to `startApp`. */
export interface Services {
  billing: Billing;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  reminderScheduler: ReminderScheduler;
  isPictureInPictureSupported: () => boolean;
  lockOrientation: (orientation: Orientation) => Promise<void>;
  pickMedia: typeof pickMedia;
  deletePickedFile: (file: PickedFile) => void;
  readFilePart: FilePartReader;
  secureStorage: SecureStorage;
  deleteSharedFiles: () => void;
  shareFile: (file: TextFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
