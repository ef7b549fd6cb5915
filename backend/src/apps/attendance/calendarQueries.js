import { queryRows } from '../../platform/database.js';

/** Lists the entries from `from` to `to` that concern each of `batchIds`, once for each batch. */
export const listBatchEntries = (db, batchIds, { from, to }) =>
  queryRows(
    db,
    `with entries as (
       select * from calendar_entries
       where listing_id in (select listing_id from batches where id = any(:batchIds))
         and "to" >= :from and "from" <= :to
     )
     select c.*, b.id as target_batch_id from entries c
     join batches b on b.listing_id = c.listing_id where c.kind = 'holiday' and b.id = any(:batchIds)
     union all
     select c.*, c.batch_id from entries c where c.batch_id = any(:batchIds)
     union all
     select distinct c.*, e.batch_id from entries c
     join enrolments e on e.student_id = c.student_id where e.batch_id = any(:batchIds)
     order by "from", id`,
    { batchIds, from, to },
  );

export const listHolidays = (db, listingId, limit) =>
  db('calendarEntries').where({ listingId, kind: 'holiday' }).orderBy('from', 'desc').limit(limit);

export const findOwnedEntry = (db, ownerId, id) =>
  db('calendarEntries as c')
    .join('listings as l', 'l.id', 'c.listingId')
    .where({ 'c.id': id, 'l.ownerId': ownerId })
    .first('c.*');

export const findOverlappingEntry = (db, { kind, listingId, batchId, studentId, from, to }) =>
  db('calendarEntries')
    .where({ kind, listingId, batchId, studentId })
    .where('to', '>=', from)
    .where('from', '<=', to)
    .first();

export const insertEntry = async (db, entry) =>
  (await db('calendarEntries').insert(entry).returning('id'))[0].id;

export const deleteEntry = (db, id) => db('calendarEntries').where({ id }).delete();

/** Lists one enrolment for each account whose child is in the batch on `date`. */
export const listLinkedEnrolments = (db, batchId, date) =>
  queryRows(
    db,
    `select distinct on (s.learner_id) s.learner_id, e.id as enrolment_id
     from enrolments e join students s on s.id = e.student_id
     where e.batch_id = :batchId and s.learner_id is not null
       and :date between e.joined_at and coalesce(e.left_at, 'infinity')`,
    { batchId, date },
  );
