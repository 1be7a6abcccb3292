import type { Services } from '@/services/types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import { TextInput } from 'react-native';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserReminderScheduler } from './browserReminderScheduler';

/** Stand-ins for what a phone has and a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  // BottomSheetTextInput calls this on blur, and react-native-web does not define it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  return {
    DateTimePicker: BrowserDateTimePicker,
    reminderScheduler: browserReminderScheduler,
    secureStorage: AsyncStorage,
    shareText: async (text) => {
      await Clipboard.setStringAsync(text);
    },
  };
}
