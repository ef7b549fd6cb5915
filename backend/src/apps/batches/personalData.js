import { createNotifications } from '../notifications/service.js';
import { lockRosters } from './batches.js';
import * as queries from './personalDataQueries.js';

export const exportPersonalData = async ({ db }, user) => ({
  batches: await queries.listOwnedBatches(db, user.id),
  enrolments: await queries.listEnrolments(db, user),
});

export const countPersonalData = async ({ db }, user) => {
  const { batchCount, studentCount } = await queries.countOwnedRecords(db, user.id);
  return [
    { count: batchCount, singular: 'batch', plural: 'batches' },
    { count: studentCount, singular: 'student' },
  ];
};

/** A learner's students stay on the provider's register; the foreign keys unlink them. */
export const deletePersonalData = async (context, user) => {
  await lockRosters(context, user);
  const learners = await queries.listEnrolledLearners(context.db, user.id);
  // These entries outlast the provider's account, so they have no actor and do not name it.
  await createNotifications(
    context,
    learners.map(({ learnerId, batchNames }) => ({
      userId: learnerId,
      kind: 'account',
      title: 'Your teacher has left Chalklane',
      body: `Attendance, fees and updates for ${batchNames.join(', ')} are no longer in the app.`,
      path: '/my-classes',
    })),
  );
  await queries.deleteOwnedRecords(context.db, user.id);
};
