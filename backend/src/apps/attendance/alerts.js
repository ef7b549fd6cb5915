import { formatDate, getMonth, shiftDate } from '@chalklane/common/dates';
import { MINUTE_MS } from '@chalklane/common/durations';
import { runInTransaction } from '../../platform/context.js';
import { enqueueJob } from '../../platform/jobs.js';
import { createNotifications } from '../notifications/service.js';
import * as queries from './alertQueries.js';
import { lockAttendance } from './lock.js';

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

const buildAlert = (absence, title) => ({
  userId: absence.learnerId,
  actorId: absence.ownerId,
  kind: 'absence',
  title,
  body: `${absence.batchName} on ${formatDate(absence.date)}, at ${absence.listingName}`,
  path: `/enrolments/${absence.enrolmentId}?month=${getMonth(absence.date)}`,
});

export const sendAbsenceAlerts = (outerContext, { listingId, enrolmentIds, date, markedAt }) =>
  runInTransaction(outerContext, async (context) => {
    await lockAttendance(context, listingId);
    const absences = await queries.claimAbsenceAlerts(context.db, { enrolmentIds, date, markedAt });
    await createNotifications(
      context,
      absences.map((absence) => buildAlert(absence, `${absence.studentName} was absent`)),
    );
  });

const describeCorrection = ({ studentName, mark }) =>
  `Correction: ${studentName} ${mark ? `was ${mark}` : 'is no longer marked absent'}`;

/** Tells each parent who was alerted to an absence that the stored `changes` replace. */
export const retractAbsenceAlerts = async (context, changes) => {
  const corrections = changes.filter(
    ({ mark, previousMark }) => previousMark === 'absent' && mark !== 'absent',
  );
  if (corrections.length === 0) return;
  const absences = await queries.deleteAbsenceAlerts(context.db, corrections);
  await createNotifications(
    context,
    absences.map((absence) => buildAlert(absence, describeCorrection(absence))),
  );
};

export const getAbsenceAlertSetting = async ({ db }, user) => ({
  enabled: !(await queries.findOptOut(db, user.id)),
});

export const setAbsenceAlertSetting = async ({ db }, user, { enabled }) => {
  await (enabled ? queries.deleteOptOut(db, user.id) : queries.insertOptOut(db, user.id));
};
