import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import type { ClassResponse } from '@/api/generated';
import type { ReminderPreferences } from '@/hooks/useReminderSettings';
import type { Formatter } from '@/i18n/Formatter';
import { isBooked } from '@/lib/classes';
import { getFirstName } from '@/lib/text';
import type { Reminder } from '@/services/reminderScheduler';

// iOS keeps 64 pending local notifications.
const MAX_REMINDER_COUNT = 60;

interface ReminderContext {
  t: TFunction;
  formatter: Formatter;
  preferences: ReminderPreferences;
  displayName: string;
}

function buildClassReminder(
  { id, name, startTime, startsAt, reservations }: ClassResponse,
  { t, formatter, preferences, displayName }: ReminderContext,
): Reminder {
  const names = reservations
    .filter((reservation) => reservation.status === 'booked')
    .map((reservation) => reservation.childName ?? getFirstName(displayName));
  return {
    classId: id,
    title: t('reminders.beforeClassTitle', { name, time: formatter.formatTime(startTime) }),
    body: t('reminders.beforeClassBody', { names: formatter.formatList(names) }),
    triggerAt: dayjs(startsAt).subtract(preferences.leadTimeMin, 'minute').valueOf(),
  };
}

function buildLogReminder({ id, name, endsAt }: ClassResponse, { t }: ReminderContext): Reminder {
  return {
    classId: id,
    title: t('reminders.afterClassTitle', { name }),
    body: t('reminders.afterClassBody'),
    triggerAt: Date.parse(endsAt),
  };
}

/** Lists the next reminders of `bookedClasses`, earliest first. */
export function buildReminders(
  bookedClasses: ClassResponse[],
  context: ReminderContext,
): Reminder[] {
  const { remindsBeforeClass, remindsAfterClass } = context.preferences;
  const classReminders = remindsBeforeClass
    ? bookedClasses.map((classSession) => buildClassReminder(classSession, context))
    : [];
  const logReminders = remindsAfterClass
    ? bookedClasses.filter(isBooked).map((classSession) => buildLogReminder(classSession, context))
    : [];
  return [...classReminders, ...logReminders]
    .filter((reminder) => reminder.triggerAt > Date.now())
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}
