import { DAY_MS } from '@chalklane/common/durations';

const KEY_PREFIX = 'cache:';
// Increment when a cached reply changes shape; rows of other versions are deleted on restore.
const VERSION_PREFIX = `${KEY_PREFIX}v1:`;
// Android cannot read a row over about 2 MB. The total leaves most of the 64 MB to the outbox.
const MAX_ROW_BYTES = 1_500_000;
const MAX_TOTAL_BYTES = 12_000_000;
const MAX_AGE_MS = 60 * DAY_MS;

const countBytes = (text) => new TextEncoder().encode(text).length;

/** Returns null for a damaged row, which `restore` then deletes. */
const parseRow = ([key, text]) => {
  try {
    return { key, size: countBytes(text), ...JSON.parse(text) };
  } catch {
    return null;
  }
};

/** An infinite query refetches every page that it holds, so only its first page is stored. */
const keepFirstPage = (data) =>
  data?.pageParams
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

/**
 * Mirrors successful queries into `storage`, one row each, unless a query has
 * `meta: {isTransient: true}`. Past `maxTotalBytes`, the least recently written rows are deleted.
 */
export const createQueryCache = (
  queryClient,
  storage,
  { maxTotalBytes = MAX_TOTAL_BYTES } = {},
) => {
  // A Map iterates in insertion order, which here is least recently written first.
  const rowSizes = new Map();

  const listStoredKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));

  const deleteRows = async (keys) => {
    keys.forEach((key) => rowSizes.delete(key));
    if (keys.length > 0) await storage.multiRemove(keys);
  };

  const listKeysOverLimit = () => {
    let totalBytes = [...rowSizes.values()].reduce((sum, size) => sum + size, 0);
    const keys = [];
    for (const [key, size] of rowSizes) {
      if (totalBytes <= maxTotalBytes) break;
      keys.push(key);
      totalBytes -= size;
    }
    return keys;
  };

  const storeQuery = async (key, { queryKey, state }) => {
    const row = JSON.stringify({
      queryKey,
      data: keepFirstPage(state.data),
      updatedAt: state.dataUpdatedAt,
    });
    const size = countBytes(row);
    if (size > MAX_ROW_BYTES) return deleteRows([key]);
    rowSizes.delete(key);
    rowSizes.set(key, size);
    return Promise.all([deleteRows(listKeysOverLimit()), storage.setItem(key, row)]);
  };

  const mirrorEvent = async ({ type, query, action }) => {
    const key = VERSION_PREFIX + query.queryHash;
    if (action?.type === 'success' && !query.meta?.isTransient) await storeQuery(key, query);
    if (action?.type === 'error' && action.error.status === 404) await deleteRows([key]);
    if (type === 'removed' && rowSizes.has(key)) await deleteRows([key]);
  };

  return {
    /** Loads the stored rows into the query client, as stale data. */
    async restore() {
      const keys = await listStoredKeys();
      const currentKeys = keys.filter((key) => key.startsWith(VERSION_PREFIX));
      const pairs = currentKeys.length > 0 ? await storage.multiGet(currentKeys) : [];
      const rows = pairs
        .map(parseRow)
        .filter((row) => row && Date.now() - row.updatedAt < MAX_AGE_MS)
        .sort((first, second) => first.updatedAt - second.updatedAt);
      for (const { key, size, queryKey, data, updatedAt } of rows) {
        queryClient.setQueryData(queryKey, data, { updatedAt });
        rowSizes.set(key, size);
      }
      await queryClient.invalidateQueries();
      await deleteRows(keys.filter((key) => !rowSizes.has(key)));
    },

    /** Starts mirroring, and returns the function that stops it. */
    subscribe: (onError) =>
      queryClient.getQueryCache().subscribe((event) => mirrorEvent(event).catch(onError)),

    async clear() {
      rowSizes.clear();
      queryClient.clear();
      await deleteRows(await listStoredKeys());
    },
  };
};
