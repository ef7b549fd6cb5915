import { queryRows } from '../../platform/database.js';

const MAX_LISTED_CHANGES = 1000;

/** Lists every enrolment of a batch with its stored mark and note on `date`, by student name. */
export const listDayRows = (db, batchId, date) =>
  queryRows(
    db,
    `select a.id, e.batch_id, e.id as enrolment_id, e.joined_at, e.left_at, cast(:date as date) as date,
       s.name as student_name, s.learner_id, a.mark, coalesce(a.note, '') as note,
       exists (select from calendar_entries c
         where c.student_id = s.id and :date between c."from" and c."to") as on_leave
     from enrolments e
     join students s on s.id = e.student_id
     left join attendance a on a.enrolment_id = e.id and a.date = :date
     where e.batch_id = :batchId
     order by lower(s.name), e.joined_at, e.id`,
    { batchId, date },
  );

/** Each of `changes` is `{enrolmentId, batchId, date, mark, note}`; a null mark deletes the row. */
export const writeMarks = (db, changes, now) =>
  db.raw(
    `with changes as (
       select * from unnest(cast(:enrolmentIds as uuid[]), cast(:batchIds as uuid[]),
         cast(:dates as date[]), cast(:marks as text[]), cast(:notes as text[]))
         as c(enrolment_id, batch_id, date, mark, note)
     ), history as (
       insert into attendance_changes
         (enrolment_id, date, previous_mark, previous_note, mark, note, changed_at)
       select enrolment_id, date, a.mark, a.note, c.mark, c.note, :now
       from changes c join attendance a using (enrolment_id, date)
     ), cleared as (
       delete from attendance a using changes c
       where c.mark is null and a.enrolment_id = c.enrolment_id and a.date = c.date
     )
     insert into attendance as a (enrolment_id, batch_id, date, mark, note, marked_at)
     select enrolment_id, batch_id, date, mark, note, :now from changes where mark is not null
     on conflict (enrolment_id, date) do update set mark = excluded.mark, note = excluded.note,
       marked_at = case when a.mark = excluded.mark then a.marked_at else excluded.marked_at end`,
    {
      enrolmentIds: changes.map(({ enrolmentId }) => enrolmentId),
      batchIds: changes.map(({ batchId }) => batchId),
      dates: changes.map(({ date }) => date),
      marks: changes.map(({ mark }) => mark),
      notes: changes.map(({ note }) => note),
      now,
    },
  );

export const listMarksOutside = (db, enrolmentId, { joinedAt, leftAt = null }) =>
  queryRows(
    db,
    `select enrolment_id, batch_id, date, mark from attendance
     where enrolment_id = :enrolmentId and (date < :joinedAt or date > :leftAt)`,
    { enrolmentId, joinedAt, leftAt },
  );

/** Lists the marks that a calendar entry covers. The daily totals skip the days without any. */
export const listCoveredMarks = (db, { listingId, batchId, studentId, from, to }) =>
  db('batches as b')
    .join('dailyAttendanceTotals as t', 't.batchId', 'b.id')
    .join('enrolments as e', 'e.batchId', 't.batchId')
    .join('attendance as a', { 'a.enrolmentId': 'e.id', 'a.date': 't.date' })
    .where({
      'b.listingId': listingId,
      ...(batchId && { 'b.id': batchId }),
      ...(studentId && { 'e.studentId': studentId }),
    })
    .whereBetween('t.date', [from, to])
    .select('a.enrolmentId', 'a.batchId', 'a.date', 'a.mark');

/** Lists the latest corrections to the days `from` to `to` in each of `batchIds`. */
export const listMarkChanges = (db, batchIds, { from, to }) =>
  queryRows(
    db,
    `select change.* from unnest(cast(:batchIds as uuid[])) batch (id)
     cross join lateral (
       select c.*, e.batch_id, s.name as student_name
       from enrolments e
       join attendance_changes c on c.enrolment_id = e.id and c.date between :from and :to
       join students s on s.id = e.student_id
       where e.batch_id = batch.id
       order by c.id desc limit :limit) change
     order by change.id desc`,
    { batchIds, from, to, limit: MAX_LISTED_CHANGES },
  );

/**
 * Lists enrolments with their totals, and their `marks` and `notes` from `from` to `to` by date:
 * `enrolmentId` alone if it is given, else those of `batchIds` that had not ended by `from`.
 */
export const listEnrolmentMarks = (db, batchIds, { from, to }, enrolmentId = null) =>
  queryRows(
    db,
    `select e.batch_id, e.id as enrolment_id, e.student_id, s.name as student_name,
       e.joined_at, e.left_at, coalesce(m.marks, '{}') as marks, coalesce(m.notes, '{}') as notes,
       coalesce(t.marked_count, 0) as marked_count, coalesce(t.attended_count, 0) as attended_count,
       coalesce(t.absence_streak, 0) as absence_streak
     from enrolments e
     join students s on s.id = e.student_id
     left join enrolment_attendance_totals t on t.enrolment_id = e.id
     cross join lateral (
       select json_object_agg(date, mark) as marks,
         json_object_agg(date, note) filter (where note <> '') as notes
       from attendance where enrolment_id = e.id and date between :from and :to
     ) m
     where e.batch_id = any(:batchIds) and (e.id = :enrolmentId or cast(:enrolmentId as uuid) is null)
       and (e.id = :enrolmentId or e.left_at is null or e.left_at >= :from or m.marks is not null)
     order by lower(s.name), e.joined_at, e.id`,
    { batchIds, from, to, enrolmentId },
  );
