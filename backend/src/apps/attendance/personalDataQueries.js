import { selectOwnedListingIds } from '../../platform/ownership.js';

const selectWithNames = (db, table) =>
  db(`${table} as a`)
    .join('enrolments as e', 'e.id', 'a.enrolmentId')
    .join('students as s', 's.id', 'e.studentId')
    .join('batches as b', 'b.id', 'e.batchId')
    .select('b.name as batchName', 's.name as studentName', 'a.enrolmentId', 'a.date', 'a.mark')
    .orderBy(['a.enrolmentId', 'a.date']);

const selectProviderEntries = (db, ownerId) =>
  db('calendarEntries').whereIn('listingId', selectOwnedListingIds(db, ownerId));

export const listLearnerMarks = (db, learnerId) =>
  selectWithNames(db, 'attendance').where('s.learnerId', learnerId);

export const listProviderEnrolmentIds = (db, ownerId) =>
  db('enrolments as e')
    .join('batches as b', 'b.id', 'e.batchId')
    .whereIn('b.listingId', selectOwnedListingIds(db, ownerId))
    .orderBy('e.id')
    .pluck('e.id');

export const listMarks = (db, enrolmentIds) =>
  selectWithNames(db, 'attendance').select('a.note').whereIn('a.enrolmentId', enrolmentIds);

export const listChanges = (db, enrolmentIds) =>
  selectWithNames(db, 'attendanceChanges')
    .select('a.note', 'a.previousMark', 'a.previousNote', 'a.changedAt')
    .whereIn('a.enrolmentId', enrolmentIds);

export const listProviderEntries = (db, ownerId) =>
  selectProviderEntries(db, ownerId).orderBy('from');

export const deleteProviderEntries = (db, ownerId) => selectProviderEntries(db, ownerId).delete();

export const countProviderMarks = async (db, ownerId) => {
  const { markCount } = await db('enrolmentAttendanceTotals as t')
    .join('enrolments as e', 'e.id', 't.enrolmentId')
    .join('batches as b', 'b.id', 'e.batchId')
    .whereIn('b.listingId', selectOwnedListingIds(db, ownerId))
    .sum('t.markedCount as markCount')
    .first();
  return markCount ?? 0;
};
