import { queryRows } from '../../platform/database.js';

/** What an alert says about the enrolment of the row `a`, and whom it goes to. */
const ALERT_COLUMNS = `a.enrolment_id, a.date, s.learner_id, s.name as student_name,
  b.name as batch_name, l.name as listing_name, l.owner_id`;
const ALERT_JOINS = `
  join enrolments e on e.id = a.enrolment_id
  join students s on s.id = e.student_id and s.learner_id is not null
  join batches b on b.id = e.batch_id
  join listings l on l.id = b.listing_id`;

/** Records and returns the absences among `enrolmentIds` that stand since `markedAt`, each once. */
export const claimAbsenceAlerts = (db, { enrolmentIds, date, markedAt }) =>
  queryRows(
    db,
    `with absences as (
       select ${ALERT_COLUMNS} from attendance a ${ALERT_JOINS}
       where a.enrolment_id = any(:enrolmentIds) and a.date = :date and a.mark = 'absent'
         and a.marked_at <= :markedAt
         and not exists (select from absence_alert_opt_outs where user_id = s.learner_id)
     ), claimed as (
       insert into absence_alerts select enrolment_id, date from absences
       on conflict do nothing returning enrolment_id
     )
     select * from absences join claimed using (enrolment_id)`,
    { enrolmentIds, date, markedAt },
  );

/**
 * Deletes the alerts of `days` (`{enrolmentId, date}`). Returns the latest one of each enrolment, with
 * the day's present `mark`, so that clearing a term's marks sends one correction.
 */
export const deleteAbsenceAlerts = (db, days) =>
  queryRows(
    db,
    `with deleted as (
       delete from absence_alerts where (enrolment_id, date) in (
         select * from unnest(cast(:enrolmentIds as uuid[]), cast(:dates as date[])))
       returning *
     )
     select distinct on (a.enrolment_id) ${ALERT_COLUMNS}, attendance.mark
     from deleted a left join attendance using (enrolment_id, date) ${ALERT_JOINS}
     order by a.enrolment_id, a.date desc`,
    {
      enrolmentIds: days.map(({ enrolmentId }) => enrolmentId),
      dates: days.map(({ date }) => date),
    },
  );

export const findOptOut = (db, userId) => db('absenceAlertOptOuts').where({ userId }).first();

export const insertOptOut = (db, userId) =>
  db('absenceAlertOptOuts').insert({ userId }).onConflict().ignore();

export const deleteOptOut = (db, userId) => db('absenceAlertOptOuts').where({ userId }).delete();
