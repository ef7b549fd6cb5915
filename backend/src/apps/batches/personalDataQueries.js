import { queryRow, queryRows } from '../../platform/database.js';
import { selectOwnedListingIds } from '../../platform/ownership.js';
import { SHARED_PHONE_JOIN, VISIBLE_PHONE } from './studentQueries.js';

export const listOwnedBatches = (db, ownerId) =>
  db('batches')
    .whereIn('listingId', selectOwnedListingIds(db, ownerId))
    .orderBy(['createdAt', 'id']);

/** Lists the enrolments in a provider's batches, or those of a learner's children. */
export const listEnrolments = (db, user) =>
  queryRows(
    db,
    `select e.id, e.batch_id, l.name as listing_name, b.name as batch_name, s.name as student_name,
       ${VISIBLE_PHONE} as student_phone, e.status, e.joined_at, e.left_at
     from enrolments e
     join students s on s.id = e.student_id
     join batches b on b.id = e.batch_id
     join listings l on l.id = b.listing_id
     ${SHARED_PHONE_JOIN}
     where ${user.role === 'provider' ? 'l.owner_id' : 's.learner_id'} = :userId
     order by b.name, s.name, e.joined_at`,
    { userId: user.id },
  );

export const countOwnedRecords = (db, ownerId) =>
  queryRow(
    db,
    `with owned as (select id from listings where owner_id = :ownerId)
     select (select count(*) from batches where listing_id in (table owned)) as batch_count,
       (select count(*) from students where listing_id in (table owned)) as student_count`,
    { ownerId },
  );

/** Lists each learner with a child in a running batch of `ownerId`, with those batches' names. */
export const listEnrolledLearners = (db, ownerId) =>
  queryRows(
    db,
    `select s.learner_id, array_agg(distinct b.name) as batch_names
     from listings l
     join batches b on b.listing_id = l.id and not b.archived
     join enrolments e on e.batch_id = b.id and e.status = 'active'
     join students s on s.id = e.student_id and s.learner_id is not null
     where l.owner_id = :ownerId
     group by s.learner_id`,
    { ownerId },
  );

export const deleteOwnedRecords = async (db, ownerId) => {
  for (const table of ['batches', 'students']) {
    await db(table).whereIn('listingId', selectOwnedListingIds(db, ownerId)).delete();
  }
};
