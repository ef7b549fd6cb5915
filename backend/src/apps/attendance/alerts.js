import { formatDate, getMonth, shiftDate } from '@chalklane/common/dates';
import { MINUTE_MS } from '@chalklane/common/durations';
import { runInTransaction } from '../../platform/context.js';
import { enqueueJob } from '../../platform/jobs.js';
import { createNotifications } from '../notifications/service.js';
import * as queries from './alertQueries.js';
import { lockAttendance } from './marks.js';

const ALERT_DELAY_MS = 10 * MINUTE_MS;

/** Schedules an alert for each new absence among `changes`, which were stored at `markedAt`. */
export const scheduleAbsenceAlerts = async (context, schedule, { date, changes, markedAt }) => {
  // Yesterday counts, since a register taken without signal may arrive the next morning.
  if (date < shiftDate(schedule.today, -1)) return;
  const enrolmentIds = changes
    .filter(({ mark, previousMark }) => mark === 'absent' && previousMark !== 'absent')
    .filter(({ learnerId }) => learnerId)
    .map(({ enrolmentId }) => enrolmentId);
  if (enrolmentIds.length === 0) return;
  await enqueueJob(
    context,
    'sendAbsenceAlerts',
    { listingId: schedule.listingId, enrolmentIds, date, markedAt },
    { delayMs: ALERT_DELAY_MS },
  );
};

export const sendAbsenceAlerts = (outerContext, { listingId, enrolmentIds, date, markedAt }) =>
  runInTransaction(outerContext, async (context) => {
    await lockAttendance(context, listingId);
    const absences = await queries.claimAbsenceAlerts(context.db, { enrolmentIds, date, markedAt });
    await createNotifications(
      context,
      absences.map((absence) => ({
        userId: absence.learnerId,
        actorId: absence.ownerId,
        kind: 'absence',
        title: `${absence.studentName} was absent`,
        body: `${absence.batchName} on ${formatDate(date)}, at ${absence.listingName}`,
        path: `/enrolments/${absence.enrolmentId}?month=${getMonth(date)}`,
      })),
    );
  });

/** Tells each parent who was alerted to an absence that `changes` replace. */
export const retractAbsenceAlerts = async (context, user, schedule, { date, changes }) => {
  const corrections = changes.filter(
    ({ mark, previousMark, learnerId }) =>
      learnerId && previousMark === 'absent' && mark !== 'absent',
  );
  if (corrections.length === 0) return;
  const alertedIds = await queries.deleteAbsenceAlerts(
    context.db,
    corrections.map(({ enrolmentId }) => enrolmentId),
    date,
  );
  await createNotifications(
    context,
    corrections
      .filter(({ enrolmentId }) => alertedIds.includes(enrolmentId))
      .map(({ learnerId, studentName, enrolmentId, mark }) => ({
        userId: learnerId,
        actorId: user.id,
        kind: 'absence',
        title: `Correction: ${studentName} ${mark ? `was ${mark}` : 'is no longer marked absent'}`,
        body: `${schedule.batchName} on ${formatDate(date)}, at ${schedule.listingName}`,
        path: `/enrolments/${enrolmentId}?month=${getMonth(date)}`,
      })),
  );
};

export const getAbsenceAlertSetting = async ({ db }, user) => ({
  enabled: !(await queries.findOptOut(db, user.id)),
});

export const setAbsenceAlertSetting = async ({ db }, user, { enabled }) => {
  await (enabled ? queries.deleteOptOut(db, user.id) : queries.insertOptOut(db, user.id));
};
