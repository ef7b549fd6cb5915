import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@chalklane/common/durations';
import { QueryClient } from '@tanstack/react-query';
import { createQueryCache } from '../../frontend/src/offline/queryCache.js';
import { createMemoryStorage } from '../support/memoryStorage.js';

const launchApp = async (storage = createMemoryStorage(), options = {}) => {
  const queryClient = new QueryClient();
  const queryCache = createQueryCache(queryClient, storage, options);
  await queryCache.restore();
  queryCache.subscribe(assert.ifError);
  return { queryClient, queryCache, storage };
};

const listKeysAfterRestart = async (storage) => {
  const { queryClient } = await launchApp(storage);
  return queryClient
    .getQueriesData({})
    .map(([[name]]) => name)
    .sort();
};

const failRefetch = (queryClient, queryKey, status) =>
  assert.rejects(queryClient.query({ queryKey, queryFn: () => Promise.reject({ status }) }));

test('a stored query is restored as stale data', async () => {
  const { queryClient, storage } = await launchApp();
  queryClient.setQueryData(['a'], { name: 'श्रेया' });
  const { data, isInvalidated } = (await launchApp(storage)).queryClient.getQueryState(['a']);
  assert.deepEqual([data, isInvalidated], [{ name: 'श्रेया' }, true]);
});

test('a transient query is not stored', async () => {
  const { queryClient, storage } = await launchApp();
  await queryClient.query({ queryKey: ['a'], queryFn: () => 1, meta: { isTransient: true } });
  assert.equal(storage.rows.size, 0);
});

test('a failed refetch keeps the stored row, unless the record is gone', async () => {
  const { queryClient, storage } = await launchApp();
  for (const [name, status] of [
    ['unavailable', 503],
    ['gone', 404],
  ]) {
    queryClient.setQueryData([name], 1);
    await failRefetch(queryClient, [name], status);
  }
  assert.deepEqual(await listKeysAfterRestart(storage), ['unavailable']);
});

test('a removed query does not return after a restart', async () => {
  const { queryClient, storage } = await launchApp();
  queryClient.setQueryData(['a'], 1);
  queryClient.removeQueries({ queryKey: ['a'] });
  assert.deepEqual(await listKeysAfterRestart(storage), []);
});

test('past its bound, the cache drops the least recently written row', async () => {
  const { queryClient, storage } = await launchApp(undefined, { maxTotalBytes: 2500 });
  for (const name of ['a', 'b', 'a', 'c']) queryClient.setQueryData([name], 'x'.repeat(1000));
  assert.deepEqual(await listKeysAfterRestart(storage), ['a', 'c']);
});

test('a row that Android could not read back is not stored, counting bytes', async () => {
  const { queryClient, storage } = await launchApp();
  queryClient.setQueryData(['a'], 'क'.repeat(700_000));
  assert.equal(storage.rows.size, 0);
});

test('a row older than 60 days is dropped at launch', async () => {
  const { queryClient, storage } = await launchApp();
  queryClient.setQueryData(['a'], 1, { updatedAt: Date.now() - 61 * DAY_MS });
  assert.deepEqual([await listKeysAfterRestart(storage), storage.rows.size], [[], 0]);
});

test('a damaged row does not cost the others', async () => {
  const { queryClient, storage } = await launchApp();
  queryClient.setQueryData(['a'], 1);
  await storage.setItem('cache:v1:["damaged"]', '{"queryKey":');
  assert.deepEqual(await listKeysAfterRestart(storage), ['a']);
});

test('clearing the cache leaves the outbox', async () => {
  const { queryClient, queryCache, storage } = await launchApp();
  queryClient.setQueryData(['a'], 1);
  await storage.setItem('outbox:v1:user-1:entry', '{}');
  await queryCache.clear();
  assert.deepEqual(await storage.getAllKeys(), ['outbox:v1:user-1:entry']);
});
