// Metro's inline requires evaluate expo-notifications at the first call, so nothing at the top
// level of this module may use these imports.
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'class-reminders';

export interface Reminder {
  classId: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  triggerAt: number;
}

/** `blocked` can be changed only in the system settings. */
export type ReminderPermission = 'granted' | 'requestable' | 'blocked';

/** `channelName` is the category that Android shows in its notification settings. */
export interface ReminderScheduler {
  getPermission: () => Promise<ReminderPermission>;
  requestPermission: (channelName: string) => Promise<void>;
  replaceReminders: (reminders: Reminder[], channelName: string) => Promise<void>;
  /** Cancels the pending reminders and dismisses the delivered ones. */
  clearReminders: () => Promise<void>;
  /** Reports each tapped reminder, including one that launched the app. Returns an unsubscriber. */
  subscribeToTaps: (onTap: (classId: string) => void) => () => void;
}

async function createChannel(name: string): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.HIGH });
  }
}

async function getPermission(): Promise<ReminderPermission> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'blocked';
}

async function requestPermission(channelName: string): Promise<void> {
  // Android 13 shows its prompt only once a channel exists.
  await createChannel(channelName);
  await requestPermissionsAsync();
}

async function replaceReminders(reminders: Reminder[], channelName: string): Promise<void> {
  // Without a handler, a reminder that is due while the app is open is not shown.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  await createChannel(channelName);
  await cancelAllScheduledNotificationsAsync();
  for (const { classId, title, body, triggerAt } of reminders) {
    await scheduleNotificationAsync({
      content: { title, body, sound: true, data: { classId } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId: CHANNEL_ID },
    });
  }
}

async function clearReminders(): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  await dismissAllNotificationsAsync();
}

function subscribeToTaps(onTap: (classId: string) => void): () => void {
  function handleResponse(response: NotificationResponse | null): void {
    const classId = response?.notification.request.content.data?.classId;
    if (typeof classId === 'string') {
      clearLastNotificationResponse();
      onTap(classId);
    }
  }

  handleResponse(getLastNotificationResponse());
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDeviceReminderScheduler(): ReminderScheduler {
  let lastWrite = Promise.resolve();

  // Interleaved writes would leave duplicates, or reminders that outlive a sign-out.
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  return {
    getPermission,
    requestPermission,
    replaceReminders: (reminders, channelName) =>
      enqueueWrite(() => replaceReminders(reminders, channelName)),
    clearReminders: () => enqueueWrite(clearReminders),
    subscribeToTaps,
  };
}
