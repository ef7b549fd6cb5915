import { createHash } from 'node:crypto';
import { KNOWN_WORDS } from '@chalklane/common/search/vocabulary';
import { runInTransaction } from '../../platform/context.js';
import { acquireLock } from '../../platform/database.js';
import { createDocument, DOCUMENT_VERSION } from './documents.js';
import { FACET_VALUES } from './facets.js';
import * as queries from './indexQueries.js';

const REBUILD_BATCH_SIZE = 2000;

/** Brings the index up to date with the given listings, also unpublished or deleted ones. */
export const indexListings = async ({ db }, listingIds) => {
  await queries.lockListings(db, listingIds);
  await queries.deleteDocuments(db, listingIds);
  const listings = await queries.listPublishedListings(db, listingIds);
  if (listings.length > 0) await queries.insertDocuments(db, listings.map(createDocument));
};

/** Indexes every listing again, one batch per transaction. */
export const rebuildSearchIndex = async (context) => {
  let ids = await queries.listListingIds(context.db, null, REBUILD_BATCH_SIZE);
  while (ids.length > 0) {
    await runInTransaction(context, (batchContext) => indexListings(batchContext, ids));
    ids = await queries.listListingIds(context.db, ids.at(-1), REBUILD_BATCH_SIZE);
  }
};

/** Rebuilds the index if it was built from another catalogue, whose facets had other bits. */
export const ensureSearchIndex = (context, reportProgress) =>
  runInTransaction(context, async ({ db }) => {
    const fingerprint = createHash('sha256')
      .update(JSON.stringify([DOCUMENT_VERSION, FACET_VALUES, [...KNOWN_WORDS]]))
      .digest('hex');
    await acquireLock(db, 'search-index');
    if ((await queries.findIndexVersion(db))?.fingerprint === fingerprint) return;
    reportProgress('Building the search index');
    await rebuildSearchIndex(context);
    await queries.replaceIndexVersion(db, fingerprint);
  });
