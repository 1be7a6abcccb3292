import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { createId } from '@/lib/ids';
import type { LogContent } from '@/stores/sessionDraft';

import { isLogEntry, type TrainingLog } from './logPreview';
import type { Outbox } from './Outbox';
import { useOutbox } from './OutboxContext';
import type { LogChange } from './types';

function findSyncedVersion(outbox: Outbox, log: TrainingLog): LogChange['syncedVersion'] {
  const queuedEntry = outbox
    .getEntries()
    .filter(isLogEntry)
    .find((entry) => entry.change.recordId === log.id);
  if (!queuedEntry) {
    return { date: log.date, rollCount: log.rolls.length };
  }
  return queuedEntry.rejection === 'training_log_deleted' ? null : queuedEntry.change.syncedVersion;
}

async function enqueueNewLog(
  outbox: Outbox,
  logId: string,
  content: LogContent,
): Promise<TrainingLog> {
  const now = new Date().toISOString();
  const log = { ...content, id: logId, createdAt: now, editedAt: now };
  await outbox.enqueueChange({
    type: 'saveTrainingLog',
    recordId: log.id,
    log,
    syncedVersion: null,
  });
  return log;
}

function enqueueDeletion(outbox: Outbox, log: TrainingLog): Promise<void> {
  const syncedVersion = findSyncedVersion(outbox, log);
  return outbox.enqueueChange({ type: 'deleteTrainingLog', recordId: log.id, syncedVersion });
}

async function enqueueEdit(
  outbox: Outbox,
  original: TrainingLog,
  content: LogContent,
): Promise<TrainingLog> {
  if (original.rejection === 'training_log_deleted') {
    // The server never accepts a deleted id again, so the content moves to a new log.
    const log = await enqueueNewLog(outbox, createId(), content);
    await enqueueDeletion(outbox, original);
    return log;
  }
  // The edit must be newer than the original even if this device's clock is behind.
  const editedAt = new Date(Math.max(Date.now(), Date.parse(original.editedAt) + 1)).toISOString();
  const log = { ...content, id: original.id, createdAt: original.createdAt, editedAt };
  const syncedVersion = findSyncedVersion(outbox, original);
  await outbox.enqueueChange({ type: 'saveTrainingLog', recordId: log.id, log, syncedVersion });
  return log;
}

export function useCreateTrainingLog(): UseMutationResult<TrainingLog, Error, LogContent> {
  const outbox = useOutbox();
  // One id per form, so that a double tap saves one log.
  const [logId] = useState(createId);
  return useMutation({ mutationFn: (content) => enqueueNewLog(outbox, logId, content) });
}

export function useEditTrainingLog(
  original: TrainingLog,
): UseMutationResult<TrainingLog, Error, LogContent> {
  const outbox = useOutbox();
  return useMutation({ mutationFn: (content) => enqueueEdit(outbox, original, content) });
}

/** `onSuccess` runs even if the deletion unmounts the calling component. */
export function useDeleteTrainingLog(
  onSuccess: () => void,
): UseMutationResult<void, Error, TrainingLog> {
  const outbox = useOutbox();
  return useMutation({ mutationFn: (log) => enqueueDeletion(outbox, log), onSuccess });
}
