import { formatDateWithYear, shiftDate } from '@chalklane/common/dates';
import { getLatestLeavingDate } from '@chalklane/common/batches';
import { getToday } from '../../platform/clock.js';
import { ConflictError, NotFoundError, ValidationError } from '../../platform/errors.js';
import { parsePhoneField } from '../../platform/phones.js';
import { clearMarksOutside, countMarksOutside } from '../attendance/service.js';
import { assertFreeSeat, getOwnedBatch, lockRosters } from './batches.js';
import * as queries from './enrolmentQueries.js';
import { getOwnedEnrolment } from './rosters.js';
import { deleteStudentWithoutEnrolments } from './studentQueries.js';
import { findOrCreateStudent, getOwnedStudent } from './students.js';

const listEnrolmentsInBatch = async ({ db }, studentId, batchId) =>
  (await queries.listStudentEnrolments(db, studentId)).filter(
    (enrolment) => enrolment.batchId === batchId,
  );

/**
 * Gives `student` a seat in `batch` and returns the enrolment's id. A return on or before the last
 * day of an earlier enrolment reopens that one, so that no register lists the student twice.
 * The caller holds `lockRosters`.
 */
export const startEnrolment = async (
  context,
  batch,
  student,
  joinedAt = getToday(context, batch.timeZone),
) => {
  const [latest] = await listEnrolmentsInBatch(context, student.id, batch.id);
  if (latest?.status === 'active') {
    throw new ConflictError('already_enrolled', `${student.name} is already in ${batch.name}`);
  }
  assertFreeSeat(batch);
  if (latest && joinedAt <= latest.leftAt) {
    await queries.updateEnrolment(context.db, latest.id, { status: 'active', leftAt: null });
    return latest.id;
  }
  const [{ id }] = await queries.insertEnrolments(context.db, [
    { batchId: batch.id, studentId: student.id, leadId: student.leadId, joinedAt },
  ]);
  return id;
};

export const enrolStudent = async (context, user, batchId, fields) => {
  await lockRosters(context, user);
  const batch = await getOwnedBatch(context, user, batchId);
  const student = fields.studentId
    ? await getOwnedStudent(context, user, fields.studentId)
    : await findOrCreateStudent(context, {
        listingId: batch.listingId,
        name: fields.studentName,
        phone: parsePhoneField('studentPhone', fields.studentPhone ?? null, batch.country),
      });
  if (student.listingId !== batch.listingId) throw new NotFoundError();
  return startEnrolment(context, batch, student, fields.joinedAt);
};

/** Returns the `{joinedAt, leftAt}` that `enrolment` has after `changes`. */
const resolveDates = (enrolment, changes, today) => {
  const { status, joinedAt = enrolment.joinedAt, leftAt = enrolment.leftAt } = changes;
  if (status === 'active') return { joinedAt, leftAt: null };
  if (status === 'left' && !leftAt) {
    return { joinedAt, leftAt: getLatestLeavingDate(joinedAt, today) };
  }
  return { joinedAt, leftAt };
};

const assertValidDates = ({ joinedAt, leftAt }, today) => {
  if (!leftAt) return;
  if (leftAt < joinedAt) {
    throw new ValidationError({
      leftAt: `The last day can’t be before the joining date, ${formatDateWithYear(joinedAt)}`,
    });
  }
  if (leftAt > getLatestLeavingDate(joinedAt, today)) {
    throw new ValidationError({ leftAt: 'The last day can’t be in the future' });
  }
};

const endsBefore = (first, second) => first.leftAt !== null && first.leftAt < second.joinedAt;

const assertNoOverlap = async (context, { id, studentId, batchId, studentName }, dates) => {
  const overlapping = (await listEnrolmentsInBatch(context, studentId, batchId)).find(
    (other) => other.id !== id && !endsBefore(other, dates) && !endsBefore(dates, other),
  );
  if (overlapping) {
    throw new ConflictError(
      'enrolment_overlap',
      `These dates overlap ${studentName}’s other time in this batch, from ${formatDateWithYear(overlapping.joinedAt)}`,
    );
  }
};

export const updateEnrolment = async (context, user, id, changes) => {
  await lockRosters(context, user);
  const enrolment = await getOwnedEnrolment(context, user, id);
  const today = getToday(context, enrolment.timeZone);
  const dates = resolveDates(enrolment, changes, today);
  const status = dates.leftAt ? 'left' : 'active';
  assertValidDates(dates, today);
  await assertNoOverlap(context, enrolment, dates);
  if (status === 'active' && enrolment.status === 'left') {
    assertFreeSeat(await getOwnedBatch(context, user, enrolment.batchId));
  }
  await queries.updateEnrolment(context.db, id, { ...dates, status });
  if (changes.clearMarks) await clearMarksOutside(context, user, id, dates);
};

/** Counts the marks that the enrolment would no longer cover with the `{joinedAt, leftAt}` of `dates`. */
export const countUncoveredMarks = async (context, user, id, dates) => {
  await getOwnedEnrolment(context, user, id);
  return countMarksOutside(context, id, dates);
};

/** Deletes an enrolment that was made by mistake, and its student if it was the only one. */
export const deleteEnrolment = async (context, user, id) => {
  await lockRosters(context, user);
  const { studentId, studentName } = await getOwnedEnrolment(context, user, id);
  await queries.lockEnrolment(context.db, id);
  if (await queries.hasMarksOrFees(context.db, id)) {
    throw new ConflictError(
      'enrolment_has_records',
      `${studentName} has attendance or fees in this batch. Use “Mark as left” to keep them.`,
    );
  }
  await queries.deleteEnrolment(context.db, id);
  await deleteStudentWithoutEnrolments(context.db, studentId);
};

/** Ends the enrolment `id` on the day before `joinedAt`, and returns the id of the new one. */
export const transferEnrolment = async (context, user, id, fields) => {
  await lockRosters(context, user);
  const enrolment = await getOwnedEnrolment(context, user, id);
  const batch = await getOwnedBatch(context, user, fields.batchId);
  if (enrolment.status === 'left') {
    throw new ConflictError(
      'enrolment_ended',
      `${enrolment.studentName} has already left ${enrolment.batchName}`,
    );
  }
  if (batch.listingId !== enrolment.listingId) {
    throw new ConflictError('different_listing', 'Choose a batch of the same listing');
  }

  const today = getToday(context, batch.timeZone);
  const latestLeavingDate = getLatestLeavingDate(enrolment.joinedAt, today);
  const joinedAt = fields.joinedAt ?? latestLeavingDate;
  const latestJoiningDate = shiftDate(latestLeavingDate, 1);
  if (joinedAt < enrolment.joinedAt || joinedAt > latestJoiningDate) {
    throw new ValidationError({
      joinedAt: `Choose a day from ${formatDateWithYear(enrolment.joinedAt)} to ${formatDateWithYear(latestJoiningDate)}`,
    });
  }

  const student = await getOwnedStudent(context, user, enrolment.studentId);
  const newId = await startEnrolment(context, batch, student, joinedAt);
  const leftAt = joinedAt === enrolment.joinedAt ? joinedAt : shiftDate(joinedAt, -1);
  await queries.updateEnrolment(context.db, id, { status: 'left', leftAt });
  return newId;
};
