import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QueryClient } from '@tanstack/react-query';
import { storePrefetchedData } from '../../frontend/src/offline/prefetchedData.js';

const QUERY_KEY = ['roster'];
const REQUEST_AGES_MS = { earlier: 2000, later: 1000 };

for (const replies of [
  ['earlier', 'later'],
  ['later', 'earlier'],
]) {
  test(`the later of two overlapping prefetches wins when the ${replies[0]} one replies first`, () => {
    const queryClient = new QueryClient();

    for (const reply of replies) {
      storePrefetchedData(queryClient, QUERY_KEY, reply, Date.now() - REQUEST_AGES_MS[reply]);
    }

    assert.equal(queryClient.getQueryData(QUERY_KEY), 'later');
  });
}
