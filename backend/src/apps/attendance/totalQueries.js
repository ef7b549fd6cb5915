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

/** Returns those of `classes` (`{batchId, date}`) that have an expected student and no mark. */
export const filterUnmarkedClasses = async (db, classes) => {
  const rows = await queryRows(
    db,
    `with unmarked as materialized (
       select * from unnest(cast(:batchIds as uuid[]), cast(:dates as date[]))
         with ordinality as d(batch_id, date, position)
       where coalesce((select marked_count from daily_attendance_totals
         where batch_id = d.batch_id and date = d.date), 0) = 0
     )
     select position from unmarked d
     cross join lateral (
       select from enrolments e
       where e.batch_id = d.batch_id
         and d.date between e.joined_at and coalesce(e.left_at, 'infinity')
         and not exists (select from calendar_entries c
           where c.student_id = e.student_id and d.date between c."from" and c."to")
       limit 1
     ) expected_student
     order by position`,
    { batchIds: classes.map(({ batchId }) => batchId), dates: classes.map(({ date }) => date) },
  );
  return rows.map(({ position }) => classes[position - 1]);
};

/**
 * Lists the first `limit` active enrolments of `batchIds` whose totals `t` meet the SQL `condition`,
 * each with the `total` number of matches.
 */
const listFlaggedEnrolments = (db, { condition, order }, bindings) =>
  queryRows(
    db,
    `select t.*, (select name from students where id = t.student_id) as student_name
     from (
       select t.*, e.batch_id, e.student_id, count(*) over () as total
       from enrolments e join enrolment_attendance_totals t on t.enrolment_id = e.id
       where e.batch_id = any(:batchIds) and e.status = 'active' and ${condition}
       order by ${order}, e.id limit :limit
     ) t
     order by ${order}, student_name`,
    bindings,
  );

/** The condition is `getAttendancePercent(totals) < thresholdPercent`, without the division. */
export const listEnrolmentsUnderThreshold = (db, { batchIds, thresholdPercent, minMarks, limit }) =>
  listFlaggedEnrolments(
    db,
    {
      condition: `t.marked_count >= :minMarks
        and 200 * t.attended_count + t.marked_count < 2 * t.marked_count * :thresholdPercent`,
      order: 'cast(t.attended_count as float) / t.marked_count',
    },
    { batchIds, thresholdPercent, minMarks, limit },
  );

export const listAbsenceStreaks = (db, { batchIds, minStreak, limit }) =>
  listFlaggedEnrolments(
    db,
    { condition: 't.absence_streak >= :minStreak', order: 't.absence_streak desc' },
    { batchIds, minStreak, limit },
  );

export const listMonthlyTotals = (db, batchIds, from) =>
  queryRows(
    db,
    `select b.id as batch_id, to_char(t.month, 'YYYY-MM') as month, t.marked_count, t.attended_count
     from unnest(cast(:batchIds as uuid[])) as b(id)
     cross join lateral (
       select date_trunc('month', cast(date as timestamp)) as month,
         sum(marked_count) as marked_count, sum(attended_count) as attended_count
       from daily_attendance_totals where batch_id = b.id and date >= :from group by 1
     ) t`,
    { batchIds, from },
  );

export const findThreshold = async (db, userId) =>
  (await db('attendanceSettings').where({ userId }).first())?.thresholdPercent;

export const upsertThreshold = (db, userId, thresholdPercent) =>
  db('attendanceSettings').insert({ userId, thresholdPercent }).onConflict('userId').merge();
