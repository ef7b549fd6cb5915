const SCHEDULE_COLUMNS = [
  'b.id as batchId',
  'b.name as batchName',
  'b.listingId',
  'b.days',
  'b.start',
  'b.end',
  'b.archived',
  'b.createdAt',
  'l.name as listingName',
  'l.timeZone',
];

const selectSchedules = (db) =>
  db('batches as b').join('listings as l', 'l.id', 'b.listingId').select(SCHEDULE_COLUMNS);

const selectEnrolmentSchedules = (db) =>
  selectSchedules(db)
    .join('enrolments as e', 'e.batchId', 'b.id')
    .join('students as s', 's.id', 'e.studentId')
    .select('e.id as enrolmentId', 'e.studentId', 'l.ownerId');

export const findOwnedSchedule = (db, ownerId, batchId) =>
  selectSchedules(db).where({ 'b.id': batchId, 'l.ownerId': ownerId }).first();

export const listActiveSchedules = (db, listingIds) =>
  selectSchedules(db)
    .whereIn('b.listingId', listingIds)
    .where('b.archived', false)
    .orderBy(['b.name', 'b.id']);

/** Lists the unarchived batches of `ownerId` in id order, after `afterId` if it is not null. */
export const listSchedulePage = (db, ownerId, afterId, limit) =>
  selectSchedules(db)
    .where({ 'l.ownerId': ownerId, 'b.archived': false })
    .modify((query) => afterId && query.where('b.id', '>', afterId))
    .orderBy('b.id')
    .limit(limit);

/** Finds an enrolment whose provider or linked learner is `userId`. */
export const findVisibleEnrolment = (db, userId, enrolmentId) =>
  selectEnrolmentSchedules(db)
    .where('e.id', enrolmentId)
    .where((query) => query.where('l.ownerId', userId).orWhere('s.learnerId', userId))
    .first();

export const listLearnerEnrolments = (db, learnerId) =>
  selectEnrolmentSchedules(db)
    .select('s.name as studentName', 'e.joinedAt', 'e.leftAt')
    .select('l.category', 'l.published as listingPublished')
    .where('s.learnerId', learnerId)
    .orderBy(['s.name', 'b.name', 'e.joinedAt']);
