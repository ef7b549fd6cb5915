import { queryRow } from '../../platform/database.js';

export const findLiveInvite = (db, studentId, now) =>
  db('studentInvites').where({ studentId }).where('expiresAt', '>', now).first();

export const upsertInvite = (db, invite) =>
  db('studentInvites').insert(invite).onConflict('studentId').merge();

export const deleteInvite = (db, studentId) => db('studentInvites').where({ studentId }).delete();

export const deleteExpiredInvites = (db, now) =>
  db('studentInvites').where('expiresAt', '<=', now).delete();

/** Deletes the live invite with `codeHash` and links its student. Returns `{id}`, or undefined. */
export const redeemInvite = (db, { codeHash, learnerId, now }) =>
  queryRow(
    db,
    `with invite as (
       delete from student_invites where code_hash = :codeHash and expires_at > :now
       returning student_id
     )
     update students s set learner_id = :learnerId from invite
     where s.id = invite.student_id and s.learner_id is null
     returning s.id`,
    { codeHash, learnerId, now },
  );

export const findLinkedStudent = (db, learnerId, studentId) =>
  queryRow(
    db,
    `select s.id as student_id, s.name as student_name, l.name as listing_name, l.owner_id
     from students s join listings l on l.id = s.listing_id
     where s.id = :studentId and s.learner_id = :learnerId`,
    { studentId, learnerId },
  );
