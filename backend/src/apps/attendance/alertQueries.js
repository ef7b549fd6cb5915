import { queryRows } from '../../platform/database.js';

/** Records and returns the absences among `enrolmentIds` that stand since `markedAt`, each once. */
export const claimAbsenceAlerts = (db, { enrolmentIds, date, markedAt }) =>
  queryRows(
    db,
    `with absences as (
       select a.enrolment_id, a.date, s.learner_id, s.name as student_name, b.name as batch_name,
         l.name as listing_name, l.owner_id
       from attendance a
       join enrolments e on e.id = a.enrolment_id
       join students s on s.id = e.student_id
       join batches b on b.id = e.batch_id
       join listings l on l.id = b.listing_id
       where a.enrolment_id = any(:enrolmentIds) and a.date = :date and a.mark = 'absent'
         and a.marked_at <= :markedAt and s.learner_id is not null
         and not exists (select from absence_alert_opt_outs where user_id = s.learner_id)
     ), claimed as (
       insert into absence_alerts select enrolment_id, date from absences
       on conflict do nothing returning enrolment_id
     )
     select * from absences join claimed using (enrolment_id)`,
    { enrolmentIds, date, markedAt },
  );

/** @returns {Promise<string[]>} those of `enrolmentIds` that had an alert for `date` */
export const deleteAbsenceAlerts = async (db, enrolmentIds, date) => {
  const rows = await db('absenceAlerts')
    .whereIn('enrolmentId', enrolmentIds)
    .where({ date })
    .delete('enrolmentId');
  return rows.map(({ enrolmentId }) => enrolmentId);
};

export const findOptOut = (db, userId) => db('absenceAlertOptOuts').where({ userId }).first();

export const insertOptOut = (db, userId) =>
  db('absenceAlertOptOuts').insert({ userId }).onConflict().ignore();

export const deleteOptOut = (db, userId) => db('absenceAlertOptOuts').where({ userId }).delete();
