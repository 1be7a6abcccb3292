import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasDelayElapsed } from '@/hooks/useHasDelayElapsed';
import { useReminderPermission, useReminderPreferences } from '@/hooks/useReminderSettings';
import { Formatter } from '@/i18n/Formatter';
import { useBookedClasses } from '@/queries/classes';
import { useMe } from '@/queries/me';
import { useServices } from '@/services/ServicesContext';

import { buildReminders } from './buildReminders';

// Keeps the evaluation of expo-notifications out of the start-up of Home.
const START_DELAY_MS = 1000;

function ReminderSync(): null {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const navigation = useNavigation();
  const { crashReporter, reminderScheduler } = useServices();
  const { displayName } = useMe();
  const [preferences] = useReminderPreferences();
  const permission = useReminderPermission();
  const bookedClasses = useBookedClasses().data;

  useEffect(() => {
    function syncReminders(): void {
      if (bookedClasses && permission === 'granted') {
        const formatter = new Formatter(language, t);
        const reminders = buildReminders(bookedClasses, { t, formatter, preferences, displayName });
        reminderScheduler
          .replaceReminders(reminders, t('reminders.beforeClass'))
          .catch(crashReporter.reportError);
      }
    }

    syncReminders();
    // Android makes a reminder exact only if it is scheduled after the user allows exact alarms.
    return focusManager.subscribe((isFocused) => isFocused && syncReminders());
  }, [
    bookedClasses,
    permission,
    preferences,
    displayName,
    language,
    t,
    reminderScheduler,
    crashReporter,
  ]);

  useEffect(
    () =>
      reminderScheduler.subscribeToTaps((classId) =>
        navigation.navigate('ClassDetail', { classId }),
      ),
    [reminderScheduler, navigation],
  );

  return null;
}

/** Keeps the phone's reminders equal to the user's bookings, and opens a tapped one. */
export function ClassReminders(): ReactNode {
  return useHasDelayElapsed(START_DELAY_MS) && <ReminderSync />;
}
