import { queryRow, queryRows } from '../../platform/database.js';

export const listEnrolmentTotals = (db, enrolmentIds) =>
  queryRows(
    db,
    'select * from enrolment_attendance_totals where enrolment_id = any(:enrolmentIds)',
    {
      enrolmentIds,
    },
  );

/** For each of `batchIds`: how many students are enrolled on `date`, and whether it has a mark. */
export const listDayCounts = (db, batchIds, dates) =>
  queryRows(
    db,
    `select d.batch_id, coalesce(t.marked_count, 0) > 0 as is_taken,
       (select count(*) from enrolments e where e.batch_id = d.batch_id
         and d.date between e.joined_at and coalesce(e.left_at, 'infinity')) as student_count
     from unnest(cast(:batchIds as uuid[]), cast(:dates as date[])) as d(batch_id, date)
     left join daily_attendance_totals t using (batch_id, date)`,
    { batchIds, dates },
  );

/** Sums the marks of each of `listingIds` since the date at the same index of `fromDates`. */
export const sumTotalsSince = (db, listingIds, fromDates) =>
  queryRow(
    db,
    `select sum(t.marked_count) as marked_count, sum(t.attended_count) as attended_count
     from unnest(cast(:listingIds as uuid[]), cast(:fromDates as date[])) as l(id, from_date)
     join batches b on b.listing_id = l.id
     cross join lateral (
       select sum(marked_count) as marked_count, sum(attended_count) as attended_count
       from daily_attendance_totals where batch_id = b.id and date >= l.from_date
     ) t`,
    { listingIds, fromDates },
  );
