import type { ApiErrorCode } from '@/api/ApiError';
import type { CheckInResponse, TrainingLogResponse } from '@/api/generated';
import type { IsoDate } from '@/lib/dates';

interface LogChangeBase {
  recordId: string;
  /** The version of the log that the cached progress counts, or null for a new log. */
  syncedVersion: { date: IsoDate; rollCount: number } | null;
}

export interface SaveLogChange extends LogChangeBase {
  type: 'saveTrainingLog';
  log: TrainingLogResponse;
}

export interface DeleteLogChange extends LogChangeBase {
  type: 'deleteTrainingLog';
}

export type LogChange = SaveLogChange | DeleteLogChange;

export interface SaveCheckInChange {
  type: 'saveCheckIn';
  recordId: string;
  checkIn: CheckInResponse;
}

/** These shapes are stored on users' phones. See `FORMAT_VERSION` before changing one. */
export type OutboxChange = LogChange | SaveCheckInChange;

export interface OutboxEntry<Change extends OutboxChange = OutboxChange> {
  change: Change;
  /** Why the server refused the change. A refused entry is not retried. */
  rejection?: ApiErrorCode;
}

/** Added to a record for display while the outbox holds a change to it. */
export interface SyncState {
  syncStatus?: 'pending' | 'rejected';
  rejection?: ApiErrorCode;
}

export function getSyncState({ rejection }: OutboxEntry): SyncState {
  return { syncStatus: rejection ? 'rejected' : 'pending', rejection };
}
