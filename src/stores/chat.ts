import type { MessageResponse } from '@/api/generated';

import { type AccountValue, defineAccountValue } from './accountValues';

/** A message that the server has not accepted yet. */
export interface UnsentMessage extends Omit<
  MessageResponse,
  'sequence' | 'revision' | 'reactions'
> {
  body: string;
}

const NO_MESSAGES: UnsentMessage[] = [];

/** The text in a conversation's composer. */
export function getDraftStore(conversationId: string): AccountValue<string> {
  return defineAccountValue(`chatDraft:${conversationId}`);
}

function getUnsentStore(conversationId: string): AccountValue<UnsentMessage[]> {
  return defineAccountValue(`unsentMessages:${conversationId}`);
}

/** Returns a conversation's unsent messages, from newest to oldest. */
export function useUnsentMessages(userId: string, conversationId: string): UnsentMessage[] {
  return getUnsentStore(conversationId).useValue(userId) ?? NO_MESSAGES;
}

/** Does nothing if `message` is already stored. */
export function addUnsentMessage(message: UnsentMessage): void {
  const store = getUnsentStore(message.conversationId);
  const messages = store.getValue(message.sender.id) ?? [];
  if (!messages.some(({ id }) => id === message.id)) {
    store.setValue(message.sender.id, [message, ...messages]);
  }
}

export function removeUnsentMessage(message: UnsentMessage): void {
  const store = getUnsentStore(message.conversationId);
  const messages = store.getValue(message.sender.id)?.filter(({ id }) => id !== message.id);
  store.setValue(message.sender.id, messages?.length ? messages : undefined);
}
