import { countRows } from '../../platform/database.js';

// One statement reads a listing with its children, so a reader never sees half of a save.
const CHILD_COLUMNS = `
  (select coalesce(json_agg(json_build_object('id', id, 'listingId', listing_id,
     'dayOfWeek', day_of_week, 'start', start, 'end', "end", 'label', label) order by position), '[]')
   from timings where listing_id = listings.id) as timings,
  (select coalesce(json_agg(json_build_object('id', id, 'listingId', listing_id,
     'title', title, 'amount', amount, 'period', period) order by position), '[]')
   from fee_plans where listing_id = listings.id) as fee_plans,
  (select coalesce(json_agg(json_build_object('subject', subject, 'gradeFrom', grade_from,
     'gradeTo', grade_to, 'level', level, 'boards', boards, 'mediums', mediums, 'exams', exams)
     order by position), '[]')
   from offerings where listing_id = listings.id) as offerings,
  (select coalesce(json_agg(upload_id order by position), '[]')
   from listing_photos where listing_id = listings.id) as photo_ids`;

const CREATION_ORDER = ['createdAt', 'id'];

const selectWithChildren = (db) => db('listings').select('*', db.raw(CHILD_COLUMNS));

export const findListing = (db, conditions) => db('listings').where(conditions).first();

export const lockListing = (db, conditions) => findListing(db, conditions).forNoKeyUpdate();

export const findListingWithChildren = (db, conditions) =>
  selectWithChildren(db).where(conditions).first();

export const listOwnedListings = (db, ownerId) =>
  db('listings').where({ ownerId }).orderBy(CREATION_ORDER);

export const listOwnedListingsWithChildren = (db, ownerId) =>
  selectWithChildren(db).where({ ownerId }).orderBy(CREATION_ORDER);

/** Does nothing if a listing with `columns.id` exists. */
export const insertListing = (db, columns) =>
  db('listings').insert(columns).onConflict('id').ignore();

/** Returns the updated rows. */
export const updateListings = (db, conditions, columns) =>
  db('listings').where(conditions).update(columns).returning('*');

export const deleteListing = (db, id) => db('listings').where({ id }).delete();

/** The row lock also blocks new batches until the transaction ends. */
export const lockAndCountBatches = async (db, listingId) => {
  await findListing(db, { id: listingId }).forUpdate();
  return countRows(db('batches').where({ listingId }));
};

const replaceRows = async (db, table, listingId, rows) => {
  if (!rows) return;
  await db(table).where({ listingId }).delete();
  if (rows.length === 0) return;
  await db(table).insert(rows.map((row, position) => ({ ...row, listingId, position })));
};

/** Replaces each kind of child that is given. The caller holds the listing's row lock. */
export const replaceChildren = async (
  db,
  listingId,
  { timings, feePlans, offerings, photoIds },
) => {
  const photos = photoIds?.map((uploadId) => ({ uploadId }));
  await replaceRows(db, 'timings', listingId, timings);
  await replaceRows(db, 'feePlans', listingId, feePlans);
  await replaceRows(db, 'offerings', listingId, offerings);
  await replaceRows(db, 'listingPhotos', listingId, photos);
};
