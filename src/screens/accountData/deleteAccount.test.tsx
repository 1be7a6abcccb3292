import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { readEntries, writeEntries } from '@/outbox/storage';
import { createDeviceReminderScheduler } from '@/services/reminderScheduler';
import { getDraftStore } from '@/stores/chat';
import { NETWORK_ERROR, respondTo } from '@/testing/fakeApi';
import { buildSaveChange } from '@/testing/fixtures';
import { advanceTime, pressControl, renderApp } from '@/testing/renderApp';

/** Deletes the account of "alex", who has a queued log and a draft. Returns the mocked services. */
async function deleteAccount(response: unknown = '') {
  const services = {
    deleteSharedFiles: jest.fn(),
    reminderScheduler: {
      ...createDeviceReminderScheduler(),
      clearReminders: jest.fn().mockResolvedValue(undefined),
    },
  };
  respondTo('GET /me/summary', { logCount: 0, xp: 0, childCount: 0, ownedGym: null });
  respondTo('DELETE /me', response);
  await writeEntries('alex', [{ change: buildSaveChange('log-1') }]);
  await renderApp({ services });
  getDraftStore('team').setValue('alex', 'See you at 6');
  await pressControl('Settings');
  await pressControl(/Delete account/);
  await pressControl('Delete my account');
  await pressControl('Delete permanently');
  await advanceTime(5000);
  return services;
}

test('no stored key or value holds the id of the account', async () => {
  await deleteAccount();

  const storedPairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(storedPairs)).not.toContain('alex');
});

test('reminders and exported files are removed from the phone', async () => {
  const { reminderScheduler, deleteSharedFiles } = await deleteAccount();

  expect(reminderScheduler.clearReminders).toHaveBeenCalled();
  expect(deleteSharedFiles).toHaveBeenCalled();
});

test('the outbox of another account stays', async () => {
  await writeEntries('sam', [{ change: buildSaveChange('log-2') }]);

  await deleteAccount();

  expect(await readEntries('sam')).toHaveLength(1);
});

test('a failed deletion keeps the outbox', async () => {
  await deleteAccount(NETWORK_ERROR);

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(await readEntries('alex')).toHaveLength(1);
});
