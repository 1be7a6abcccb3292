import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { listGamesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { startAuthSession } from '@/stores/authSession';

import { createPersistOptions } from './persistence';
import { createQueryClient } from './queryClient';

// Each character takes three bytes in UTF-8.
const TEXT_OF_900_KB = '柔'.repeat(300_000);

let queryClient;

beforeEach(async () => {
  queryClient = createQueryClient();
  await startAuthSession(AsyncStorage, { userId: 'alex', token: 'token' });
});

async function cacheQuery(name, data, meta = undefined) {
  jest.advanceTimersByTime(1000);
  await queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta });
}

/** Stores the cache as Alex, and returns the names of the queries that `userId` then restores. */
async function listRestoredNames(userId = 'alex') {
  await persistQueryClientSave({ queryClient, ...createPersistOptions('alex') });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...createPersistOptions(userId) });
  return restoredClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[0]);
}

test('the older query is dropped when two exceed the size limit', async () => {
  await cacheQuery('older', TEXT_OF_900_KB);
  await cacheQuery('newer', TEXT_OF_900_KB);

  expect(await listRestoredNames()).toEqual(['newer']);
});

test('a query that Home needs is stored before a newer one', async () => {
  await cacheQuery('logs', TEXT_OF_900_KB, { storage: 'always' });
  await cacheQuery('newer', TEXT_OF_900_KB);

  expect(await listRestoredNames()).toEqual(['logs']);
});

test('an oversized query does not displace the others', async () => {
  await cacheQuery('logs', TEXT_OF_900_KB.repeat(3), { storage: 'always' });
  await cacheQuery('games', 'Inside knee');

  expect(await listRestoredNames()).toEqual(['games']);
});

test('a search result is not stored', async () => {
  queryClient.setQueryData(listGamesQueryKey({ query: { search: 'knee' } }), { items: [] });

  expect(await listRestoredNames()).toEqual([]);
});

test('another account does not restore the cache', async () => {
  await cacheQuery('games', 'Inside knee');

  expect(await listRestoredNames('sam')).toEqual([]);
});
