import { idSchema } from '@chalklane/common/schemas/fields';
import { requireFound } from '../../platform/errors.js';
import { buildPage, decodeCursor } from '../../platform/pagination.js';
import { getAttendancePercents } from '../attendance/service.js';
import { getOwnedBatch, listBatches } from './batches.js';
import * as queries from './enrolmentQueries.js';

const STUDENTS_PER_ROSTER_PAGE = 500;

/**
 * Returns the enrolment's row with `studentName, studentPhone, learnerId, batchName, listingId,
 * listingName, timeZone, currency, country`, or throws NotFoundError.
 */
export const getOwnedEnrolment = async ({ db }, user, id) =>
  requireFound(await queries.findOwnedEnrolment(db, user.id, id));

/** True if a student linked to `learnerId` is or was enrolled with the listing. */
export const hasEnrolment = ({ db }, learnerId, listingId) =>
  queries.hasEnrolment(db, learnerId, listingId);

export const addAttendancePercents = async (context, enrolments) => {
  const percents = await getAttendancePercents(
    context,
    enrolments.map(({ id }) => id),
  );
  return enrolments.map((enrolment) => ({
    ...enrolment,
    attendancePercent: percents.get(enrolment.id),
  }));
};

export const getRosterEntry = async (context, user, id) =>
  (await addAttendancePercents(context, [await getOwnedEnrolment(context, user, id)]))[0];

export const listRoster = async (context, user, batchId) => {
  await getOwnedBatch(context, user, batchId);
  return addAttendancePercents(context, await queries.listBatchEnrolments(context.db, [batchId]));
};

const countBatchesInPage = (batches) => {
  let batchCount = 0;
  let studentCount = 0;
  while (batchCount < batches.length && studentCount < STUDENTS_PER_ROSTER_PAGE) {
    studentCount += batches[batchCount].activeCount;
    batchCount += 1;
  }
  return batchCount;
};

/** Returns a page of `{batchId, enrolments}`. A roster is never split between pages. */
export const listRosters = async (context, user, cursor) => {
  const afterId = decodeCursor(cursor, idSchema) ?? '';
  const batches = (await listBatches(context, user))
    .filter(({ id }) => id > afterId)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  const { items, nextCursor } = buildPage(batches, ({ id }) => id, countBatchesInPage(batches));
  const rosters = new Map(items.map(({ id }) => [id, { batchId: id, enrolments: [] }]));
  const enrolments = await queries.listBatchEnrolments(context.db, [...rosters.keys()]);
  for (const enrolment of await addAttendancePercents(context, enrolments)) {
    rosters.get(enrolment.batchId).enrolments.push(enrolment);
  }
  return { items: [...rosters.values()], nextCursor };
};
