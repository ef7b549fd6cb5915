import { countRows } from '../../platform/database.js';

const selectEntries = (db, userId) =>
  db('shortlists as s').join('listings as l', 'l.id', 's.listingId').where({ userId });

/** Lists newest first, unpublished listings too. */
export const listEntries = (db, userId) =>
  selectEntries(db, userId)
    .orderByRaw('s.added_at desc, s.listing_id')
    .select('s.*', 'l.name as listingName', 'l.published');

export const countPublishedEntries = (db, userId) =>
  countRows(selectEntries(db, userId).where('l.published', true));

/** @returns {Promise<boolean>} false if the listing was shortlisted already */
export const insertEntry = async (db, entry) =>
  (await db('shortlists').insert(entry).onConflict().ignore()).rowCount > 0;

export const deleteEntry = (db, userId, listingId) =>
  db('shortlists').where({ userId, listingId }).delete();
