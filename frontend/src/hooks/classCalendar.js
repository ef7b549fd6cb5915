import { formatCount } from '@chalklane/common/text';
import { useQuery } from '@tanstack/react-query';
import * as attendanceApi from '../api/attendance';
import { useConfirm } from '../context/DialogContext';
import { useToast } from '../context/ToastContext';
import { attendanceKeys } from '../offline/attendanceCache';
import { useInvalidatingMutation } from './queryHelpers';

const AFFECTED_KEYS = [attendanceKeys.all, ['dashboard'], ['batches'], ['students']];

const ADDED_TOASTS = {
  holiday: 'Holiday added',
  leave: 'Leave added',
  cancellation: 'Class cancelled',
  extra: 'Extra class added',
};

const STUDENTS_TOLD = 'Students who use the app are told, unless the day has passed.';

const REMOVAL_TEXTS = {
  holiday: {
    title: 'Remove this holiday?',
    message: 'Classes on these days are back on the calendar.',
    confirmLabel: 'Remove holiday',
    toast: 'Holiday removed',
  },
  leave: {
    title: 'Remove this leave?',
    message: 'The student is expected in class on these days again.',
    confirmLabel: 'Remove leave',
    toast: 'Leave removed',
  },
  cancellation: {
    title: 'Restore this class?',
    message: STUDENTS_TOLD,
    confirmLabel: 'Restore class',
    toast: 'Class restored',
  },
  extra: {
    title: 'Remove this extra class?',
    message: STUDENTS_TOLD,
    confirmLabel: 'Remove class',
    toast: 'Extra class removed',
  },
};

export const getHolidaysOptions = (listingId) => ({
  queryKey: attendanceKeys.holidays(listingId),
  queryFn: () => attendanceApi.listHolidays(listingId),
});

export const useHolidays = (listingId) => useQuery(getHolidaysOptions(listingId));

/** Returns `addEntry(entry)`. If the entry covers stored marks, it asks whether to clear them. */
export const useAddCalendarEntry = () => {
  const { showToast } = useToast();
  const confirmAction = useConfirm();
  const createEntry = async (entry) => {
    try {
      return await attendanceApi.createCalendarEntry(entry);
    } catch (error) {
      if (error.code !== 'covers_marks') throw error;
      const clearMarks = await confirmAction({
        title: `Clear ${formatCount(error.details.markCount, 'attendance mark')}?`,
        message: 'Attendance was already taken. Marks that you keep stay visible and still count.',
        confirmLabel: 'Clear marks',
        cancelLabel: 'Keep marks',
        isDestructive: true,
      });
      return attendanceApi.createCalendarEntry({ ...entry, clearMarks });
    }
  };
  const creation = useInvalidatingMutation(createEntry, AFFECTED_KEYS);
  return async (entry) => {
    await creation.mutateAsync(entry);
    showToast(ADDED_TOASTS[entry.kind]);
  };
};

/** Returns `removeEntry(entry)`, which asks first and reports the outcome in a toast. */
export const useRemoveCalendarEntry = () => {
  const confirmAction = useConfirm();
  const { showToast, showError } = useToast();
  const deletion = useInvalidatingMutation(attendanceApi.deleteCalendarEntry, AFFECTED_KEYS);
  return async ({ id, kind }) => {
    const { toast, ...dialog } = REMOVAL_TEXTS[kind];
    if (await confirmAction(dialog)) {
      await deletion.mutateAsync(id).then(() => showToast(toast), showError);
    }
  };
};
