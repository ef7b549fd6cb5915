import { queryRow } from '../../platform/database.js';

/** Adds one to the day's count, unless `viewHash` was counted before. */
export const countView = (db, { listingId, date, viewHash, countedAt }) =>
  db.raw(
    `with first_view as (
       insert into counted_views values (:viewHash, :countedAt) on conflict do nothing returning 1
     )
     insert into listing_views select :listingId, :date, 1 from first_view
     on conflict (listing_id, date) do update set view_count = listing_views.view_count + 1`,
    { listingId, date, viewHash, countedAt },
  );

export const deleteCountedViewsBefore = (db, cutoff) =>
  db('countedViews').where('countedAt', '<', cutoff).delete();

export const deleteDailyViewsBefore = (db, date) =>
  db('listingViews').where('date', '<', date).delete();

export const listDailyViews = (db, listingId, { from, to }) =>
  db('listingViews').where({ listingId }).whereBetween('date', [from, to]);

/** A student counts once, on their first enrolment, so a transfer is not a new enrolment. */
export const countActivity = (db, { id, timeZone }, { from, to }) =>
  queryRow(
    db,
    `select
       (select count(*) from shortlists where listing_id = :id and added_at >= since) as shortlist_count,
       (select count(*) from leads where listing_id = :id and created_at >= since) as enquiry_count,
       (select count(distinct e.student_id)
        from batches b join enrolments e on e.batch_id = b.id
        where b.listing_id = :id and e.joined_at between :from and :to
          and not exists (
            select from enrolments earlier
            where earlier.student_id = e.student_id and earlier.joined_at < :from
          )) as enrolment_count
     from timezone(:timeZone::text, :from::timestamp) since`,
    { id, timeZone, from, to },
  );

export const listPublishedListings = (db, { firstId, lastId, limit }) =>
  db('listings')
    .select('id', 'updatedAt')
    .where({ published: true })
    .whereBetween('id', [firstId, lastId])
    .limit(limit);
