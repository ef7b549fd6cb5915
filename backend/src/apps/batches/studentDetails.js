import { listStudentEnrolments } from './enrolmentQueries.js';
import { findLiveInvite } from './invites.js';
import { addAttendancePercents } from './rosters.js';
import { getOwnedStudent } from './students.js';

/** Returns the student with all enrolments and the expiry of the live invite, if there is one. */
export const getStudentDetails = async (context, user, id) => {
  const student = await getOwnedStudent(context, user, id);
  const enrolments = await addAttendancePercents(
    context,
    await listStudentEnrolments(context.db, id),
  );
  const invite = await findLiveInvite(context, id);
  return { ...student, enrolments, inviteExpiresAt: invite?.expiresAt ?? null };
};
