import { queryRow, queryRows } from '../../platform/database.js';
import { IS_PHONE_SHARED, SHARED_PHONE_JOIN, VISIBLE_PHONE } from './studentQueries.js';

const ENROLMENT_COLUMNS = `e.*, s.name as student_name, s.learner_id,
  ${VISIBLE_PHONE} as student_phone, ${IS_PHONE_SHARED} as is_phone_shared`;

const ENROLMENT_TABLES = `enrolments e join students s on s.id = e.student_id ${SHARED_PHONE_JOIN}`;

export const findOwnedEnrolment = (db, ownerId, id) =>
  queryRow(
    db,
    `select ${ENROLMENT_COLUMNS}, b.name as batch_name, b.listing_id,
       l.name as listing_name, l.time_zone, l.currency, l.country
     from ${ENROLMENT_TABLES}
     join batches b on b.id = e.batch_id
     join listings l on l.id = b.listing_id
     where e.id = :id and l.owner_id = :ownerId`,
    { id, ownerId },
  );

export const listBatchEnrolments = (db, batchIds) =>
  queryRows(
    db,
    `select ${ENROLMENT_COLUMNS} from ${ENROLMENT_TABLES}
     where e.batch_id = any(:batchIds)
     order by lower(s.name), s.id, e.joined_at desc`,
    { batchIds },
  );

/** Lists active enrolments first, then the most recently joined. */
export const listStudentEnrolments = (db, studentId) =>
  queryRows(
    db,
    `select ${ENROLMENT_COLUMNS} from ${ENROLMENT_TABLES}
     where e.student_id = :studentId
     order by e.status, e.joined_at desc, e.id`,
    { studentId },
  );

export const hasEnrolment = async (db, learnerId, listingId) =>
  Boolean(
    await db('enrolments as e')
      .join('students as s', 's.id', 'e.studentId')
      .where({ 's.learnerId': learnerId, 's.listingId': listingId })
      .first('e.id'),
  );

export const insertEnrolments = (db, enrolments) =>
  db('enrolments').insert(enrolments).returning('id');

export const updateEnrolment = (db, id, changes) => db('enrolments').where({ id }).update(changes);

/** Waits for the transactions that are adding a mark or a fee to the enrolment, and blocks new ones. */
export const lockEnrolment = (db, id) => db('enrolments').where({ id }).forUpdate().first('id');

export const hasMarksOrFees = async (db, id) =>
  Boolean(
    await queryRow(
      db,
      `select enrolment_id from attendance where enrolment_id = :id
       union all select enrolment_id from fee_records where enrolment_id = :id
       limit 1`,
      { id },
    ),
  );

export const deleteEnrolment = (db, id) => db('enrolments').where({ id }).delete();
