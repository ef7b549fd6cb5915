import { describeSchedule } from '@chalklane/common/batches';
import { ConflictError } from '../../platform/errors.js';
import { lockLeadForConversion, markLeadConverted } from '../leads/service.js';
import { createNotifications } from '../notifications/service.js';
import { getOwnedBatch, lockRosters } from './batches.js';
import { startEnrolment } from './enrolments.js';
import { listLinkedStudents, updateStudent } from './studentQueries.js';
import { createStudent, findByName } from './students.js';

const UNNAMED_STUDENT = 'New student';

/** The learner's student of the same name joins another batch; a new name is a sibling. */
const findOrCreateLinkedStudent = async (context, { id: leadId, listingId, learnerId }, name) => {
  const student = findByName(await listLinkedStudents(context.db, listingId, learnerId), name);
  if (!student) return createStudent(context, { listingId, learnerId, leadId, name });
  await updateStudent(context.db, student.id, { leadId });
  return { ...student, leadId };
};

/** Enrols the lead's student, linked to its learner, and returns the enrolment's id. */
export const convertLead = async (context, user, leadId, { batchId, studentName, joinedAt }) => {
  await lockRosters(context, user);
  const lead = await lockLeadForConversion(context, user, leadId);
  const batch = await getOwnedBatch(context, user, batchId);
  if (batch.listingId !== lead.listingId) {
    throw new ConflictError(
      'different_listing',
      'Choose a batch of the listing that got this enquiry',
    );
  }
  await markLeadConverted(context, leadId);

  const name = studentName || lead.studentName || lead.learnerName || UNNAMED_STUDENT;
  const student = await findOrCreateLinkedStudent(context, lead, name);
  const enrolmentId = await startEnrolment(context, batch, student, joinedAt);
  await createNotifications(context, [
    {
      userId: lead.learnerId,
      actorId: user.id,
      kind: 'enrolment',
      title: `${student.name} is enrolled in ${batch.name}`,
      body: `${batch.listingName} · ${describeSchedule(batch)}`,
      path: '/my-classes',
    },
  ]);
  return enrolmentId;
};
