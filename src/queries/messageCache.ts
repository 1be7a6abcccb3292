import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { ListMessagesResponse, MessageResponse } from '@/api/generated';
import { listMessagesInfiniteQueryKey } from '@/api/generated/@tanstack/react-query.gen';

/** Pages and their items run from newest to oldest. */
type History = InfiniteData<ListMessagesResponse>;

export function getHistoryQueryKey(conversationId: string): QueryKey {
  return listMessagesInfiniteQueryKey({ path: { id: conversationId } });
}

function applyUpdate(cached: MessageResponse, update: MessageResponse): MessageResponse {
  if (cached.id === update.id) {
    return update.revision > cached.revision ? update : cached;
  }
  const quotesDeletedMessage = cached.replyTo?.id === update.id && update.body === null;
  return quotesDeletedMessage ? { ...cached, replyTo: update } : cached;
}

function isMissingFromPage(page: ListMessagesResponse, message: MessageResponse): boolean {
  const isInRange =
    page.nextCursor === null || page.items.some((item) => item.sequence < message.sequence);
  return isInRange && !page.items.some((item) => item.id === message.id);
}

function mergeMessage(history: History, message: MessageResponse): History {
  const pages = history.pages.map((page, pageIndex) => {
    const items = page.items.map((item) => applyUpdate(item, message));
    if (pageIndex === 0 && isMissingFromPage(page, message)) {
      items.push(message);
      items.sort((first, second) => second.sequence - first.sequence);
    }
    return { ...page, items };
  });
  return { ...history, pages };
}

/** Inserts or updates `message` in its conversation's history, if that history is cached. */
export function cacheMessage(queryClient: QueryClient, message: MessageResponse): void {
  const queryKey = getHistoryQueryKey(message.conversationId);

  function writeMessage(): void {
    queryClient.setQueryData<History>(
      queryKey,
      (history) => history && mergeMessage(history, message),
    );
  }

  writeMessage();
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query && query.state.fetchStatus !== 'idle') {
    // The running fetch replaces the cache with pages that may predate `message`.
    void query.promise?.then(writeMessage, writeMessage);
  }
}

/** Keeps only the newest page, since a refetch requests every cached page in turn. */
export function truncateHistory(queryClient: QueryClient, conversationId: string): void {
  queryClient.setQueryData<History>(getHistoryQueryKey(conversationId), (history) =>
    history && history.pages.length > 1
      ? { pages: history.pages.slice(0, 1), pageParams: history.pageParams.slice(0, 1) }
      : undefined,
  );
}
