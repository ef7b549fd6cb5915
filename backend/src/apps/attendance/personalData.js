import { fetchInChunks } from '../../platform/pagination.js';
import * as queries from './personalDataQueries.js';

const ENROLMENTS_PER_QUERY = 20;

/** A provider gets their registers and calendar; a learner, their children's marks without notes. */
export const exportPersonalData = async ({ db }, user) => {
  if (user.role !== 'provider') return { attendance: await queries.listLearnerMarks(db, user.id) };
  const enrolmentIds = await queries.listProviderEnrolmentIds(db, user.id);
  const fetchByEnrolment = (listRows) =>
    fetchInChunks(enrolmentIds, ENROLMENTS_PER_QUERY, (ids) => listRows(db, ids));
  return {
    attendance: fetchByEnrolment(queries.listMarks),
    attendanceChanges: fetchByEnrolment(queries.listChanges),
    calendarEntries: await queries.listProviderEntries(db, user.id),
  };
};

/** Marks go with the provider's batches. A learner's deletion leaves them with the provider. */
export const countPersonalData = async ({ db }, user) =>
  user.role === 'provider'
    ? [{ count: await queries.countProviderMarks(db, user.id), singular: 'attendance mark' }]
    : [];

/** Holidays belong to the listing, whose row outlasts the account, so no foreign key removes them. */
export const deletePersonalData = async ({ db }, user) => {
  await queries.deleteProviderEntries(db, user.id);
};
