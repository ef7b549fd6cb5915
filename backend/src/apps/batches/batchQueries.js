import { countRows, queryRow, queryRows } from '../../platform/database.js';

const ACTIVE_COUNT = `(select count(*) from enrolments e
  where e.batch_id = b.id and e.status = 'active') as active_count`;

export const findOwnedBatch = (db, ownerId, id) =>
  queryRow(
    db,
    `select b.*, ${ACTIVE_COUNT}, l.name as listing_name, l.time_zone, l.currency, l.country
     from batches b join listings l on l.id = b.listing_id
     where b.id = :id and l.owner_id = :ownerId`,
    { id, ownerId },
  );

export const listBatches = (db, listingIds) =>
  queryRows(
    db,
    `select b.*, ${ACTIVE_COUNT} from batches b
     where b.listing_id = any(:listingIds)
     order by b.archived, b.start, lower(b.name), b.id`,
    { listingIds },
  );

export const countBatches = (db, listingId) => countRows(db('batches').where({ listingId }));

export const insertBatch = async (db, batch) =>
  (await db('batches').insert(batch).returning('id'))[0].id;

export const updateBatch = (db, id, changes) =>
  db('batches')
    .where({ id })
    .update({ id, ...changes });
