import { isPictureInPictureSupported } from 'expo-video';

import { unboundBilling } from './billing';
import { createSentryCrashReporter } from './crashReporter';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { readFilePart } from './fileParts';
import { deleteSharedFiles, shareFile } from './fileSharing';
import { deletePickedFile, pickMedia } from './mediaPicker';
import { lockOrientation } from './orientation';
import { createDeviceReminderScheduler } from './reminderScheduler';
import { deviceSecureStorage } from './secureStorage';
import { shareText } from './sharing';
import type { Services } from './types';

export function createDeviceServices(): Services {
  return {
    billing: unboundBilling,
    crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    DateTimePicker: DeviceDateTimePicker,
    reminderScheduler: createDeviceReminderScheduler(),
    // The wrappers defer loading these native modules until their first use.
    isPictureInPictureSupported: () => isPictureInPictureSupported(),
    lockOrientation: (orientation) => lockOrientation(orientation),
    pickMedia: (purpose, source) => pickMedia(purpose, source),
    deletePickedFile: (file) => deletePickedFile(file),
    readFilePart: (uri, offset, length) => readFilePart(uri, offset, length),
    deleteSharedFiles: () => deleteSharedFiles(),
    shareFile: (file) => shareFile(file),
    secureStorage: deviceSecureStorage,
    shareText,
  };
}
