import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type AccountSummaryResponse, exportData } from '@/api/generated';
import {
  deleteAccountMutation,
  getAccountSummaryOptions,
  leaveGymMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { getToday } from '@/lib/dates';
import { deleteEntries } from '@/outbox/storage';
import { useServices } from '@/services/ServicesContext';
import { clearAccountValues } from '@/stores/accountValues';
import { endAuthSession } from '@/stores/authSession';

import type { ApiMutation } from './types';

// Both operations visit every row of the account.
const WHOLE_ACCOUNT_TIMEOUT_MS = 60_000;

export function useAccountSummary(): UseQueryResult<AccountSummaryResponse> {
  return useQuery({ ...getAccountSummaryOptions(), staleTime: 0 });
}

export function useLeaveGym(): ApiMutation<typeof leaveGymMutation> {
  return useMutation({ ...leaveGymMutation(), meta: { invalidates: ['me'] } });
}

/** Downloads the user's data and opens the share sheet with it. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const { shareFile } = useServices();
  return useMutation({
    mutationFn: async () => {
      const { data } = await exportData({ timeout: WHOLE_ACCOUNT_TIMEOUT_MS });
      await shareFile({
        name: `underhook-${getToday()}.json`,
        mimeType: 'application/json',
        content: JSON.stringify({ exportedAt: data.exportedAt, ...data.sections }, null, 2),
      });
    },
  });
}

/** Deletes the account, then its data on this device. Ending the session also clears reminders. */
export function useDeleteAccount(userId: string): ApiMutation<typeof deleteAccountMutation> {
  const { deleteSharedFiles, secureStorage } = useServices();
  return useMutation({
    ...deleteAccountMutation({ timeout: WHOLE_ACCOUNT_TIMEOUT_MS }),
    onSuccess: async () => {
      // First, because it unmounts the screens and the sync that write to these stores.
      await endAuthSession(secureStorage, 'accountDeleted');
      clearAccountValues(userId);
      await deleteEntries(userId);
      deleteSharedFiles();
    },
  });
}
