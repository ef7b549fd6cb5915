import { randomUUID } from 'node:crypto';
import { getToday } from '../../platform/clock.js';
import { assertNotArchived, getOwnedBatch, lockRosters } from './batches.js';
import { insertEnrolments, listBatchEnrolments } from './enrolmentQueries.js';
import { assignOutcomes } from './import/outcomes.js';
import { insertStudents, listStudentsByPhones } from './studentQueries.js';

const listAddedRows = (items) =>
  items.filter(({ outcome }) => ['new', 'existing'].includes(outcome));

/** Returns `{items, addedCount}` for the RosterRows `rows`, and stores nothing. */
export const previewImport = async (context, user, batchId, { rows, joinedAt }) => {
  const batch = await getOwnedBatch(context, user, batchId);
  assertNotArchived(batch);
  const phones = rows.map(({ studentPhone }) => studentPhone);
  const items = assignOutcomes(rows, {
    batch,
    roster: await listBatchEnrolments(context.db, [batchId]),
    students: await listStudentsByPhones(context.db, batch.listingId, phones),
    defaultJoinedAt: joinedAt ?? getToday(context, batch.timeZone),
  });
  return { items, addedCount: listAddedRows(items).length, listingId: batch.listingId };
};

/** Stores what `previewImport` reports, with a fixed number of queries, and returns that report. */
export const applyImport = async (context, user, batchId, input) => {
  const { db, clock } = context;
  await lockRosters(context, user);
  const report = await previewImport(context, user, batchId, input);
  const students = [];
  const enrolments = [];
  for (const { student, studentName, studentPhone, joinedAt } of listAddedRows(report.items)) {
    const studentId = student?.id ?? randomUUID();
    if (!student) {
      students.push({
        id: studentId,
        listingId: report.listingId,
        name: studentName,
        phone: studentPhone,
        createdAt: clock.now(),
      });
    }
    enrolments.push({ batchId, studentId, leadId: student?.leadId, joinedAt });
  }
  if (students.length > 0) await insertStudents(db, students);
  if (enrolments.length > 0) await insertEnrolments(db, enrolments);
  return report;
};
