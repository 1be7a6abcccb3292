import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { buildSaveChange } from '@/testing/fixtures';

import { Outbox } from './Outbox';
import { startOutboxSync } from './sync';

let outbox;
let sendChange;
let stopSync;

function buildHttpError(status, code) {
  return new AxiosError(
    'Request failed',
    undefined,
    undefined,
    undefined,
    status && { status, data: { code } },
  );
}

async function enqueueAndWait(change, durationMs = 0) {
  await outbox.enqueueChange(change);
  await jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(async () => {
  onlineManager.setOnline(true);
  outbox = await Outbox.load('alex');
  sendChange = jest.fn().mockResolvedValue(() => undefined);
  stopSync = startOutboxSync(outbox, sendChange);
});

afterEach(() => stopSync());

test('an accepted change leaves the outbox', async () => {
  await enqueueAndWait(buildSaveChange());

  expect((await Outbox.load('alex')).getEntries()).toEqual([]);
});

test('an offline change survives a restart', async () => {
  onlineManager.setOnline(false);

  await enqueueAndWait(buildSaveChange());

  expect((await Outbox.load('alex')).getEntries()).toEqual([{ change: buildSaveChange() }]);
});

test('an offline change is sent on reconnect', async () => {
  onlineManager.setOnline(false);
  await enqueueAndWait(buildSaveChange());

  onlineManager.setOnline(true);

  expect(sendChange).toHaveBeenCalledTimes(1);
});

test('a change that cannot be stored is not shown as pending', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await expect(outbox.enqueueChange(buildSaveChange())).rejects.toThrow('Disk full');

  expect(outbox.getEntries()).toEqual([]);
});

test.each([undefined, 401, 408, 429, 500, 503])(
  'status %s keeps the entry pending',
  async (status) => {
    sendChange.mockRejectedValue(buildHttpError(status));

    await enqueueAndWait(buildSaveChange());

    expect(outbox.getEntries()).toEqual([{ change: buildSaveChange() }]);
  },
);

test('retries wait 2, 4 and 8 seconds', async () => {
  sendChange.mockRejectedValue(buildHttpError(500));

  await enqueueAndWait(buildSaveChange(), 14_000);

  expect(sendChange).toHaveBeenCalledTimes(4);
});

test('a refused entry is kept with its reason and is not retried', async () => {
  sendChange.mockRejectedValueOnce(buildHttpError(422, 'future_date'));

  await enqueueAndWait(buildSaveChange(), 60_000);

  expect(outbox.getEntries()).toEqual([{ change: buildSaveChange(), rejection: 'future_date' }]);
});

test.each([422, 500])('an entry that fails with %i blocks no other entry', async (status) => {
  sendChange.mockImplementation(async ({ recordId }) => {
    if (recordId === 'failing') {
      throw buildHttpError(status);
    }
  });
  await enqueueAndWait(buildSaveChange({ id: 'failing' }));

  await enqueueAndWait(buildSaveChange({ id: 'valid' }));

  expect(outbox.getEntries().map((entry) => entry.change.recordId)).toEqual(['failing']);
});

test('an edit made during the upload is sent after it', async () => {
  sendChange.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000)));
  await enqueueAndWait(buildSaveChange({ notes: 'First' }));

  await enqueueAndWait(buildSaveChange({ notes: 'Edited' }), 1000);

  expect(sendChange.mock.calls.map(([change]) => change.log.notes)).toEqual(['First', 'Edited']);
});
