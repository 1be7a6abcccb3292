import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { ListCard, ListRow, Notice, OptionSheet, SectionHeader, SwitchRow } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import {
  useReminderPermission,
  useReminderPermissionRequests,
  useReminderPreferences,
} from '@/hooks/useReminderSettings';

const LEAD_TIME_OPTIONS_MIN = [15, 30, 60, 120, 180];
// From this API level, Android denies exact alarms until the user allows them in its settings.
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;

export function ReminderSection(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [preferences, updatePreferences] = useReminderPreferences();
  const permission = useReminderPermission();
  const { requestPermission } = useReminderPermissionRequests();
  const [isChoosingLeadTime, setIsChoosingLeadTime] = useState(false);
  const hasReminders = preferences.remindsBeforeClass || preferences.remindsAfterClass;
  const lacksPermission = permission === 'requestable' || permission === 'blocked';
  const needsExactAlarmOptIn =
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL;

  function formatLeadTime(leadTimeMin: number): string {
    return t('reminders.leadTimeValue', { duration: formatter.formatDuration(leadTimeMin) });
  }

  function setReminder(name: 'remindsBeforeClass' | 'remindsAfterClass', isOn: boolean): void {
    updatePreferences({ [name]: isOn });
    if (isOn && permission === 'requestable') {
      requestPermission();
    }
  }

  function selectLeadTime(leadTimeMin: number): void {
    updatePreferences({ leadTimeMin });
    setIsChoosingLeadTime(false);
  }

  return (
    <>
      <SectionHeader variant="label" title={t('notifications.title')} />
      {hasReminders && lacksPermission && (
        <Notice
          tone="warning"
          icon="notifications-off"
          message={t('reminders.blocked')}
          action={{
            label: t('reminders.openSettings'),
            onPress: permission === 'blocked' ? () => Linking.openSettings() : requestPermission,
          }}
        />
      )}
      <ListCard>
        <SwitchRow
          icon="alarm-outline"
          title={t('reminders.beforeClass')}
          subtitle={t('reminders.beforeClassHint')}
          value={preferences.remindsBeforeClass}
          onChange={(isOn) => setReminder('remindsBeforeClass', isOn)}
        />
        {preferences.remindsBeforeClass && (
          <ListRow
            icon="time-outline"
            title={t('reminders.leadTime')}
            subtitle={formatLeadTime(preferences.leadTimeMin)}
            onPress={() => setIsChoosingLeadTime(true)}
          />
        )}
        <SwitchRow
          icon="journal-outline"
          title={t('reminders.afterClass')}
          subtitle={t('reminders.afterClassHint')}
          value={preferences.remindsAfterClass}
          onChange={(isOn) => setReminder('remindsAfterClass', isOn)}
        />
        {hasReminders && permission === 'granted' && needsExactAlarmOptIn && (
          <ListRow
            icon="settings-outline"
            title={t('reminders.exactAlarms')}
            subtitle={t('reminders.exactAlarmsHint')}
            onPress={() => Linking.openSettings()}
          />
        )}
      </ListCard>
      {isChoosingLeadTime && (
        <OptionSheet
          title={t('reminders.leadTime')}
          options={LEAD_TIME_OPTIONS_MIN}
          getOptionLabel={formatLeadTime}
          value={preferences.leadTimeMin}
          onSelect={selectLeadTime}
          onClose={() => setIsChoosingLeadTime(false)}
        />
      )}
    </>
  );
}
