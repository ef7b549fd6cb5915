import { queryRow, queryRows } from '../../platform/database.js';

/** Joins the student `s` to `sharer`, the learner whose lead currently shares a phone number. */
export const SHARED_PHONE_JOIN = `
  left join leads shared_lead on shared_lead.id = s.lead_id and shared_lead.share_phone
  left join users sharer on sharer.id = shared_lead.learner_id`;

export const VISIBLE_PHONE = 'coalesce(s.phone, sharer.phone)';

export const IS_PHONE_SHARED = '(s.phone is null and sharer.phone is not null)';

const CURRENT_BATCHES = `enrolments e join batches b on b.id = e.batch_id
  where e.student_id = s.id and e.status = 'active' and not b.archived`;

const FILTER_CONDITIONS = {
  all: 'true',
  current: `exists (select from ${CURRENT_BATCHES})`,
  unlinked: `s.learner_id is null and exists (select from ${CURRENT_BATCHES})`,
  former: `not exists (select from ${CURRENT_BATCHES})`,
};

export const findOwnedStudent = (db, ownerId, id) =>
  queryRow(
    db,
    `select s.id, s.listing_id, s.learner_id, s.lead_id, s.name, ${VISIBLE_PHONE} as phone,
       ${IS_PHONE_SHARED} as is_phone_shared, learner.name as learner_name, l.country
     from students s
     join listings l on l.id = s.listing_id
     left join users learner on learner.id = s.learner_id
     ${SHARED_PHONE_JOIN}
     where s.id = :id and l.owner_id = :ownerId`,
    { id, ownerId },
  );

/** `after` is the `[name, id]` of the previous page's last row, or null. */
export const listStudents = (db, { listingIds, learnerId, filter, words, digits, after, limit }) =>
  queryRows(
    db,
    `select s.*, array(select b.name from ${CURRENT_BATCHES} order by b.name) as batch_names
     from unnest(:listingIds::uuid[]) listing (id)
     cross join lateral (
       select s.id, s.listing_id, s.learner_id, s.name, ${VISIBLE_PHONE} as phone
       from students s ${SHARED_PHONE_JOIN}
       where s.listing_id = listing.id and ${FILTER_CONDITIONS[filter]}
         and (s.name ilike all(:namePatterns) or strpos(${VISIBLE_PHONE}, :digits) > 0)
         ${learnerId ? 'and s.learner_id = :learnerId' : ''}
         ${after ? 'and (lower(s.name), s.id) > (lower(:afterName), :afterId)' : ''}
       order by lower(s.name), s.id limit :limit
     ) s
     order by lower(s.name), s.id limit :limit`,
    {
      listingIds,
      namePatterns: words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`),
      digits,
      limit,
      ...(learnerId && { learnerId }),
      ...(after && { afterName: after[0], afterId: after[1] }),
    },
  );

export const listStudentsByPhones = (db, listingId, phones) =>
  db('students')
    .where({ listingId })
    .whereRaw('phone = any(?)', [phones])
    .orderBy(['createdAt', 'id']);

export const listLinkedStudents = (db, listingId, learnerId) =>
  db('students').where({ listingId, learnerId }).orderBy(['createdAt', 'id']);

/** Lists the deep-link `path` of each enrolment and fee record of a student. */
export const listRecordPaths = (db, studentId) =>
  queryRows(
    db,
    `select '/enrolments/' || id as path from enrolments where student_id = :studentId
     union all
     select '/fees/' || id from fee_records where student_id = :studentId`,
    { studentId },
  );

export const insertStudents = (db, students) => db('students').insert(students).returning('*');

export const updateStudent = (db, id, changes) =>
  db('students')
    .where({ id })
    .update({ id, ...changes });

export const deleteStudentWithoutEnrolments = (db, id) =>
  db('students')
    .where({ id })
    .whereNotExists(db('enrolments').where({ studentId: id }))
    .delete();
