import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Removes the phone's class reminders whenever `shouldClear` becomes true. */
export function useClearReminders(shouldClear: boolean): void {
  const { crashReporter, reminderScheduler } = useServices();
  useEffect(() => {
    if (shouldClear) {
      reminderScheduler.clearReminders().catch(crashReporter.reportError);
    }
  }, [shouldClear, reminderScheduler, crashReporter]);
}
