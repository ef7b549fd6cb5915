import { idSchema, timestampSchema } from '@chalklane/common/schemas/fields';
import { z } from 'zod';
import { ValidationError } from './errors.js';

export const PAGE_SIZE = 20;

/**
 * Decodes a keyset cursor and checks it against `keySchema`, since it is client input.
 * @returns the sort key of the previous page's last row, or null for the first page
 */
export const decodeCursor = (cursor, keySchema) => {
  if (!cursor) return null;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ValidationError({ cursor: 'This page link is not valid. Reload the list.' });
  }
};

/** Builds `{items, nextCursor}` from `rows`, which were fetched with a limit of `pageSize + 1`. */
export const buildPage = (rows, getSortKey, pageSize = PAGE_SIZE) => {
  const items = rows.slice(0, pageSize);
  if (rows.length <= pageSize) return { items, nextCursor: null };
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString('base64url'),
  };
};

/** Builds the reply of a list that is always returned whole. */
export const buildSinglePage = (items) => ({ items, nextCursor: null });

/** Text inside a cursor, which `guardInput` cannot see. */
export const textKeySchema = z.string().refine((text) => !text.includes('\0'));

export const timestampKeySchema = z.tuple([timestampSchema, idSchema]);

/**
 * Pages the knex `query` by the `timestamptz(3)` column `column` of the table or alias `table`, with
 * that table's `id` as the tie-breaker.
 */
export const fetchPageByTimestamp = async (query, { table, column, direction, cursor }) => {
  const keyColumns = [`${table}.${column}`, `${table}.id`];
  const key = decodeCursor(cursor, timestampKeySchema);
  if (key)
    query.whereRaw(`(??, ??) ${direction === 'asc' ? '>' : '<'} (?, ?)`, [...keyColumns, ...key]);
  const rows = await query
    .orderBy(keyColumns.map((name) => ({ column: name, order: direction })))
    .limit(PAGE_SIZE + 1);
  return buildPage(rows, (row) => [row[column], row.id]);
};

/** Yields `fetchRows(chunk)` for each run of `chunkSize` of `ids`, one query at a time. */
export async function* fetchInChunks(ids, chunkSize, fetchRows) {
  for (let offset = 0; offset < ids.length; offset += chunkSize) {
    yield await fetchRows(ids.slice(offset, offset + chunkSize));
  }
}
