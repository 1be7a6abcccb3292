import { focusManager, onlineManager } from '@tanstack/react-query';

import { isTransientError, parseApiError } from '@/api/ApiError';

import type { Outbox } from './Outbox';
import type { OutboxChange, OutboxEntry } from './types';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Sends a change, and returns the function that writes its result to the query cache. */
export type SendChange = (change: OutboxChange, signal: AbortSignal) => Promise<() => void>;

/** Sends pending entries whenever the device is online, until the returned function is called. */
export function startOutboxSync(outbox: Outbox, sendChange: SendChange): () => void {
  const abortController = new AbortController();
  let isSyncing = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    try {
      const updateCache = await sendChange(entry.change, abortController.signal);
      await outbox.removeEntry(entry, updateCache);
    } catch (error) {
      const { code, status } = parseApiError(error);
      // After a 401 the entry stays pending until its account signs in again.
      if (!isTransientError(error) && status !== 401) {
        await outbox.rejectEntry(entry, code);
      }
    }
  }

  function listSendableEntries(): OutboxEntry[] {
    const canSend = onlineManager.isOnline() && !abortController.signal.aborted;
    return canSend ? outbox.getEntries().filter((entry) => !entry.rejection) : [];
  }

  /** Tries each entry once, including those queued meanwhile. A failure blocks no other entry. */
  async function sendEntries(attemptedEntries: OutboxEntry[] = []): Promise<void> {
    const entry = listSendableEntries().find((candidate) => !attemptedEntries.includes(candidate));
    if (entry) {
      await sendEntry(entry);
      await sendEntries([...attemptedEntries, entry]);
    }
  }

  function scheduleRetry(): void {
    if (listSendableEntries().length === 0) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      return;
    }
    retryTimer = setTimeout(syncEntries, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function syncEntries(): Promise<void> {
    if (isSyncing) {
      return;
    }
    isSyncing = true;
    clearTimeout(retryTimer);
    try {
      await sendEntries();
    } finally {
      isSyncing = false;
      scheduleRetry();
    }
  }

  const unsubscribeFunctions = [
    outbox.store.subscribe(syncEntries),
    onlineManager.subscribe(syncEntries),
    focusManager.subscribe(syncEntries),
  ];
  void syncEntries();

  return () => {
    abortController.abort();
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
