import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/queries/me';
import type { ReminderPermission } from '@/services/reminderScheduler';
import { useServices } from '@/services/ServicesContext';
import { defineAccountValue } from '@/stores/accountValues';

export interface ReminderPreferences {
  remindsBeforeClass: boolean;
  leadTimeMin: number;
  remindsAfterClass: boolean;
}

const DEFAULT_PREFERENCES: ReminderPreferences = {
  remindsBeforeClass: true,
  leadTimeMin: 60,
  remindsAfterClass: false,
};
const PERMISSION_QUERY_KEY = ['reminderPermission'];

const storedPreferences = defineAccountValue<ReminderPreferences>('reminderPreferences');
const hasRequestedPermission = defineAccountValue<boolean>('hasRequestedReminderPermission');

export function useReminderPreferences(): [
  ReminderPreferences,
  (changes: Partial<ReminderPreferences>) => void,
] {
  const { id } = useMe();
  const preferences = storedPreferences.useValue(id) ?? DEFAULT_PREFERENCES;
  return [preferences, (changes) => storedPreferences.setValue(id, { ...preferences, ...changes })];
}

/** Returns the system permission, which is read again whenever the app returns to the foreground. */
export function useReminderPermission(): ReminderPermission | undefined {
  const { reminderScheduler } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => reminderScheduler.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    meta: { storage: 'never' },
  }).data;
}

interface PermissionRequests {
  requestPermission: () => void;
  /** Does nothing if reminders are turned off or the user was already asked. */
  requestPermissionOnce: () => void;
}

export function useReminderPermissionRequests(): PermissionRequests {
  const { t } = useTranslation();
  const { id } = useMe();
  const queryClient = useQueryClient();
  const { crashReporter, reminderScheduler } = useServices();
  const [preferences] = useReminderPreferences();

  function requestPermission(): void {
    hasRequestedPermission.setValue(id, true);
    reminderScheduler
      .requestPermission(t('reminders.beforeClass'))
      .then(() => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }))
      .catch(crashReporter.reportError);
  }

  function requestPermissionOnce(): void {
    if (preferences.remindsBeforeClass && !hasRequestedPermission.getValue(id)) {
      requestPermission();
    }
  }

  return { requestPermission, requestPermissionOnce };
}
