import { QueryClient } from '@tanstack/react-query';

import { buildMessage } from '@/testing/chatFixtures';

import { cacheMessage, getHistoryQueryKey } from './messageCache';
import { flattenPages } from './pagination';

const queryKey = getHistoryQueryKey('team');

function buildHistory(items, nextCursor = null) {
  return { pages: [{ items, nextCursor }], pageParams: [{}] };
}

function createClient(history) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(queryKey, history);
  return queryClient;
}

function listBodies(queryClient) {
  return flattenPages(queryClient.getQueryData(queryKey)).map(({ body }) => body);
}

test('repeated and reordered events give each message once, in order', () => {
  const queryClient = createClient(buildHistory([buildMessage(1)]));

  cacheMessage(queryClient, buildMessage(3));
  cacheMessage(queryClient, buildMessage(2));
  cacheMessage(queryClient, buildMessage(3));

  expect(listBodies(queryClient)).toEqual(['Round 3', 'Round 2', 'Round 1']);
});

test('a late event does not restore a deleted message', () => {
  const queryClient = createClient(buildHistory([buildMessage(1, { body: null, revision: 1 })]));

  cacheMessage(queryClient, buildMessage(1));

  expect(listBodies(queryClient)).toEqual([null]);
});

test('an update of a message older than the cached pages is ignored', () => {
  const queryClient = createClient(buildHistory([buildMessage(40)], 'cursor'));

  cacheMessage(queryClient, buildMessage(2, { revision: 1 }));

  expect(listBodies(queryClient)).toEqual(['Round 40']);
});

test('a deletion removes the quoted text from replies', () => {
  const queryClient = createClient(buildHistory([buildMessage(2, { replyTo: buildMessage(1) })]));

  cacheMessage(queryClient, buildMessage(1, { body: null, revision: 1 }));

  expect(queryClient.getQueryData(queryKey).pages[0].items[0].replyTo.body).toBeNull();
});

test('a message that arrives during a fetch survives its older response', async () => {
  const queryClient = new QueryClient();
  let resolveFetch;
  void queryClient.prefetchQuery({
    queryKey,
    queryFn: () => new Promise((resolve) => (resolveFetch = resolve)),
  });

  cacheMessage(queryClient, buildMessage(2));
  resolveFetch(buildHistory([buildMessage(1)]));
  await jest.advanceTimersByTimeAsync(0);

  expect(listBodies(queryClient)).toEqual(['Round 2', 'Round 1']);
});
