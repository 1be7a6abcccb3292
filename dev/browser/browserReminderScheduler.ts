import type { ReminderScheduler } from '@/services/reminderScheduler';

const STORAGE_KEY = 'scheduledReminders';

/** A browser cannot schedule notifications, so this only lists them in sessionStorage. */
export const browserReminderScheduler: ReminderScheduler = {
  getPermission: async () => 'granted',
  requestPermission: async () => undefined,
  replaceReminders: async (reminders) =>
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(reminders)),
  clearReminders: async () => sessionStorage.removeItem(STORAGE_KEY),
  subscribeToTaps: () => () => undefined,
};
