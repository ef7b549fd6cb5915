import { getAttendancePercent } from '@chalklane/common/attendance/marks';
import { useMutation } from '@tanstack/react-query';
import * as batchesApi from '../api/batches';
import { useQueuedTotals } from './attendance';
import { useRosterMutation } from './batches';

/** Returns `getPercent(enrolment)`, which also counts the marks that wait in the outbox. */
export const useAttendancePercent = () => {
  const queuedTotals = useQueuedTotals();
  return ({ id, attendancePercent }) =>
    queuedTotals.has(id) ? getAttendancePercent(queuedTotals.get(id)) : attendancePercent;
};

export const useEnrolStudent = () =>
  useRosterMutation(({ batchId, ...fields }) => batchesApi.enrolStudent(batchId, fields));

export const useConvertLead = (leadId) =>
  useRosterMutation((fields) => batchesApi.convertLead(leadId, fields));

export const useUpdateEnrolment = ({ id }) =>
  useRosterMutation((changes) => batchesApi.updateEnrolment(id, changes));

export const useTransferEnrolment = ({ id }) =>
  useRosterMutation((fields) => batchesApi.transferEnrolment(id, fields));

export const useDeleteEnrolment = ({ id }) =>
  useRosterMutation(() => batchesApi.deleteEnrolment(id));

/** Asks, at the moment of saving, how many marks `{joinedAt, leftAt}` would leave outside. */
export const useCountMarksOutside = ({ id }) =>
  useMutation({ mutationFn: (dates) => batchesApi.countMarksOutside(id, dates) });
