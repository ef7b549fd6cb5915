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

/** True while the holiday `c` of the listing `l` has not ended at `:now`. */
const IS_HOLIDAY_AHEAD = `c."to" >= (cast(:now as timestamptz) at time zone l.time_zone)::date`;

/** Marks the holidays that begin within `noticeHours` as announced, and returns their ids. */
export const claimDueHolidays = async (db, now, noticeHours) => {
  const rows = await queryRows(
    db,
    `update calendar_entries c set announced_at = :now from listings l
     where l.id = c.listing_id and c.kind = 'holiday' and c.announced_at is null
       and ${IS_HOLIDAY_AHEAD}
       and (c."from" - :noticeHours * interval '1 hour') at time zone l.time_zone <= :now
     returning c.id`,
    { now, noticeHours },
  );
  return rows.map(({ id }) => id);
};

/** Lists, for each of `holidayIds` that has not ended, each account whose child loses a class to it. */
export const listHolidayRecipients = (db, holidayIds, now) =>
  queryRows(
    db,
    `select distinct on (c.id, s.learner_id) s.learner_id, e.id as enrolment_id,
       c.note, c."from", c."to", l.name as listing_name, l.owner_id
     from calendar_entries c
     join listings l on l.id = c.listing_id
     join batches b on b.listing_id = l.id and not b.archived
     join enrolments e on e.batch_id = b.id
     join students s on s.id = e.student_id and s.learner_id is not null
     where c.id = any(:holidayIds) and ${IS_HOLIDAY_AHEAD} and exists (
       select from generate_series(0, 6) day_offset,
         lateral (select greatest(c."from", e.joined_at) + day_offset as date) class
       where class.date <= least(c."to", e.left_at) and extract(dow from class.date) = any(b.days))`,
    { holidayIds, now },
  );
