import type { Services } from '@/services/types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { TextInput } from 'react-native';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserReminderScheduler } from './browserReminderScheduler';

/** A browser scrolls to a focused field, which displaces a sheet that is still sliding in. */
function preventFocusScrollInSheets(): void {
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function (options) {
    focus.call(this, { preventScroll: this.closest('[role="dialog"]') !== null, ...options });
  };
}

/** Stand-ins for what a phone has and a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  preventFocusScrollInSheets();
  // Sheets call this, and react-native-web does not define it.
  Object.assign(TextInput.State, {
    // The date picker's stand-in is a plain HTML input without the methods of a TextInput.
    currentlyFocusedInput: () =>
      document.querySelector('input:focus:not([type=date], [type=time]), textarea:focus'),
  });
  // expo-video ignores the promise of `video.play()`, which rejects if a pause comes first.
  window.addEventListener('unhandledrejection', (event) => {
    if (event.reason instanceof DOMException && event.reason.message.includes('play()')) {
      event.preventDefault();
    }
  });

  return {
    DateTimePicker: BrowserDateTimePicker,
    reminderScheduler: browserReminderScheduler,
    isPictureInPictureSupported: () => document.pictureInPictureEnabled,
    lockOrientation: async () => undefined,
    pickMedia: async () => {
      const options = { type: ['image/*', 'video/*'], base64: false };
      const [asset] = (await getDocumentAsync(options)).assets ?? [];
      return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? 0 } : null;
    },
    deletePickedFile: ({ uri }) => URL.revokeObjectURL(uri),
    readFilePart: async (uri, offset, length) => {
      const blob = await (await fetch(uri)).blob();
      return { content: blob.slice(offset, offset + length), release: () => undefined };
    },
    secureStorage: AsyncStorage,
    deleteSharedFiles: () => undefined,
    shareFile: async ({ name, mimeType, content }) => {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    shareText: async (text) => {
      await Clipboard.setStringAsync(text);
    },
  };
}
