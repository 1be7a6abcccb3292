// Shows unsent log changes on top of server data.
import type { ProgressResponse, TrainingLogResponse } from '@/api/generated';
import { calculateLogXp } from '@/lib/trainingRules';

import { getSyncState, type LogChange, type OutboxEntry, type SyncState } from './types';

export type TrainingLog = TrainingLogResponse & SyncState;

/** Level and streaks derive from these values and the current day. */
export type Progress = Pick<ProgressResponse, 'xp' | 'logDates'>;

export function isLogEntry(entry: OutboxEntry): entry is OutboxEntry<LogChange> {
  return entry.change.type === 'saveTrainingLog' || entry.change.type === 'deleteTrainingLog';
}

export function applyChangeToProgress(progress: Progress, change: LogChange): Progress {
  let { xp, logDates } = progress;
  if (change.syncedVersion) {
    const replacedIndex = logDates.indexOf(change.syncedVersion.date);
    logDates = logDates.filter((_, index) => index !== replacedIndex);
    xp = Math.max(0, xp - calculateLogXp(change.syncedVersion.rollCount));
  }
  if (change.type === 'saveTrainingLog') {
    logDates = [...logDates, change.log.date];
    xp += calculateLogXp(change.log.rolls.length);
  }
  return { xp, logDates };
}

export function listUnsyncedLogs(entries: OutboxEntry[]): TrainingLog[] {
  return entries.flatMap((entry) =>
    entry.change.type === 'saveTrainingLog' ? { ...entry.change.log, ...getSyncState(entry) } : [],
  );
}

function compareNewestFirst(first: TrainingLog, second: TrainingLog): number {
  return (
    Date.parse(second.date) - Date.parse(first.date) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

export function mergeUnsyncedLogs(
  serverLogs: TrainingLog[],
  entries: OutboxEntry[],
  matchesFilter: (log: TrainingLog) => boolean,
): TrainingLog[] {
  // A log whose deletion was refused stays visible.
  const replacedIds = entries
    .filter((entry) => entry.change.type === 'saveTrainingLog' || !entry.rejection)
    .map((entry) => entry.change.recordId);
  return [
    ...serverLogs.filter((log) => !replacedIds.includes(log.id)),
    ...listUnsyncedLogs(entries).filter(matchesFilter),
  ].sort(compareNewestFirst);
}
