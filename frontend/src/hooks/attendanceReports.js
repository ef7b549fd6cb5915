import {
  getAttendancePercent,
  isUnderThreshold,
  MIN_ABSENCE_STREAK,
} from '@chalklane/common/attendance/marks';
import { getMonth } from '@chalklane/common/dates';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import * as attendanceApi from '../api/attendance';
import { useOutboxEntries } from '../context/OutboxContext';
import { attendanceKeys, getInsightsOptions, getTrendsOptions } from '../offline/attendanceCache';
import { getSyncStatus } from '../offline/queuedMarks';
import { useQueuedTotals } from './attendance';
import { TRANSIENT_QUERY, useInvalidatingMutation } from './queryHelpers';

const replaceItems = (list, items) => ({
  items,
  total: list.total + items.length - list.items.length,
});

/** Judges `queuedStudents` again by `isFlagged`, and sorts the list by ascending `getRank`. */
const overlayStudents = (list, queuedStudents, { isFlagged, getRank }) => {
  const queuedIds = new Set(queuedStudents.map(({ enrolmentId }) => enrolmentId));
  const items = [
    ...list.items.filter(({ enrolmentId }) => !queuedIds.has(enrolmentId)),
    ...queuedStudents.filter(isFlagged),
  ];
  return replaceItems(
    list,
    items.sort((first, second) => getRank(first) - getRank(second)),
  );
};

/** Reads the follow-up lists of `listingId`, or of all listings, with queued marks counted. */
export const useInsights = (listingId) => {
  const entries = useOutboxEntries();
  const queuedStudents = [...useQueuedTotals().values()].filter(
    (student) => student.leftAt === null && (!listingId || student.listingId === listingId),
  );
  return useQuery({
    ...getInsightsOptions(listingId),
    select: ({ thresholdPercent, missedRegisters, lowAttendance, absenceStreaks }) => ({
      thresholdPercent,
      missedRegisters: replaceItems(
        missedRegisters,
        missedRegisters.items.filter(
          ({ batchId, date }) => getSyncStatus(entries, batchId, date) === 'synced',
        ),
      ),
      lowAttendance: overlayStudents(lowAttendance, queuedStudents, {
        isFlagged: (student) => isUnderThreshold(student, thresholdPercent),
        getRank: getAttendancePercent,
      }),
      absenceStreaks: overlayStudents(absenceStreaks, queuedStudents, {
        isFlagged: ({ absenceStreak }) => absenceStreak >= MIN_ABSENCE_STREAK,
        getRank: ({ absenceStreak }) => -absenceStreak,
      }),
    }),
  });
};

export const useBatchTrends = (listingId) => useQuery(getTrendsOptions(listingId));

/** Starts from the history in the cached month, so that it opens offline. */
export const useRegisterChanges = (batchId, date) => {
  const queryClient = useQueryClient();
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: attendanceKeys.report('changes', { batchId, date }),
    queryFn: () => attendanceApi.listRegisterChanges(batchId, date),
    initialData: () => {
      const monthKey = attendanceKeys.batchMonth(batchId, getMonth(date));
      const markChanges = queryClient.getQueryData(monthKey)?.markChanges;
      return markChanges && { items: markChanges.filter((change) => change.date === date) };
    },
    initialDataUpdatedAt: 0,
  });
};

export const useUpdateAttendanceSettings = () =>
  useInvalidatingMutation(attendanceApi.updateSettings, [attendanceKeys.reports]);
