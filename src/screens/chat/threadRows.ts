import type { MessageResponse } from '@/api/generated';
import { toIsoDate } from '@/lib/dates';
import type { UnsentMessage } from '@/stores/chat';

const MAX_RUN_GAP_MS = 5 * 60_000;

export type ThreadMessage = MessageResponse | UnsentMessage;

/** A run is consecutive messages of one sender, each within MAX_RUN_GAP_MS of the previous one. */
export interface ThreadRow {
  message: ThreadMessage;
  isFirstOfDay: boolean;
  isFirstUnread: boolean;
  isFirstOfRun: boolean;
  isLastOfRun: boolean;
}

export function isSent(message: ThreadMessage): message is MessageResponse {
  return 'sequence' in message;
}

function isSameDay(older: ThreadMessage, newer: ThreadMessage): boolean {
  return toIsoDate(older.createdAt) === toIsoDate(newer.createdAt);
}

function isSameRun(older: ThreadMessage, newer: ThreadMessage): boolean {
  return (
    older.sender.id === newer.sender.id &&
    isSent(older) === isSent(newer) &&
    Date.parse(newer.createdAt) - Date.parse(older.createdAt) <= MAX_RUN_GAP_MS &&
    isSameDay(older, newer)
  );
}

/** Both lists and the result run from newest to oldest. */
export function buildThreadRows(
  sentMessages: MessageResponse[],
  unsentMessages: UnsentMessage[],
  lastReadSequence = Infinity,
): ThreadRow[] {
  const sentIds = new Set(sentMessages.map(({ id }) => id));
  const messages = [...unsentMessages.filter(({ id }) => !sentIds.has(id)), ...sentMessages];
  const firstUnread = sentMessages.findLast(({ sequence }) => sequence > lastReadSequence);
  return messages.map((message, index) => {
    const newer = messages[index - 1];
    const older = messages[index + 1];
    return {
      message,
      isFirstOfDay: !older || !isSameDay(older, message),
      isFirstUnread: message === firstUnread,
      isFirstOfRun: !older || !isSameRun(older, message) || message === firstUnread,
      isLastOfRun: !newer || !isSameRun(message, newer),
    };
  });
}
