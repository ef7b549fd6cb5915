import { DAY_STATUSES } from '@chalklane/common/attendance/dayStatuses';
import { formatDateRange, getDayPlan } from '@chalklane/common/attendance/schedule';
import { formatDate } from '@chalklane/common/dates';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollBody } from '../../../components/layout';
import { EmptyState } from '../../../components/ui';
import { useRemoveCalendarEntry } from '../../../hooks/classCalendar';
import { CancelClassSheet, ExtraClassSheet } from './ClassChangeSheets';

/** Says why a day has no register to take, and offers the next step. */
export const ClosedDay = ({ batchMonth, date, today, hasStudents, onTakeAttendance }) => {
  const navigation = useNavigation();
  const removeEntry = useRemoveCalendarEntry();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { times, entry } = getDayPlan(batchMonth, date);
  const ChangeSheet = times ? CancelClassSheet : ExtraClassSheet;
  const openSheet = () => setIsSheetOpen(true);

  const getEmptyState = () => {
    const extraClassAction =
      date > today
        ? { title: 'Add an extra class', variant: 'secondary', onPress: openSheet }
        : hasStudents && {
            title: 'Take attendance anyway',
            variant: 'secondary',
            onPress: onTakeAttendance,
          };
    if (entry?.kind === 'cancellation') {
      return {
        ...DAY_STATUSES.cancelled,
        title: 'Class cancelled',
        message: entry.note || 'This day doesn’t count towards anyone’s attendance.',
        action: {
          title: 'Restore this class',
          variant: 'secondary',
          onPress: () => removeEntry(entry),
        },
        // Restoring needs a connection; marking does not.
        secondaryAction: date <= today && hasStudents && { ...extraClassAction, variant: 'text' },
      };
    }
    if (entry?.kind === 'holiday') {
      return {
        ...DAY_STATUSES.holiday,
        title: entry.note,
        message: `Holiday: ${formatDateRange(entry)}`,
        action: extraClassAction,
      };
    }
    if (!hasStudents) {
      const isBatchEmpty = batchMonth.enrolments.length === 0;
      return {
        icon: 'person-add-outline',
        title: isBatchEmpty ? 'No students yet' : 'No students on this day',
        message: isBatchEmpty
          ? 'Add a student to this batch to take its register.'
          : 'To fill in this day, change a student’s joining date on the roster.',
        action: {
          title: isBatchEmpty ? 'Add students' : 'Open the roster',
          onPress: () => navigation.navigate('Batch', { batchId: batchMonth.batchId }),
        },
      };
    }
    if (times) {
      return {
        icon: 'time-outline',
        title: 'This class is still to come',
        message: `You can take its register on ${formatDate(date)}.`,
        action: { title: 'Cancel this class', variant: 'outline', onPress: openSheet },
      };
    }
    return {
      icon: 'cafe-outline',
      tone: 'muted',
      title: 'No class on this day',
      message: 'A class that you hold on this day counts as an extra class.',
      action: extraClassAction,
    };
  };

  return (
    <ScrollBody>
      <EmptyState {...getEmptyState()} />
      {isSheetOpen && (
        <ChangeSheet
          batch={batchMonth}
          date={date}
          today={today}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScrollBody>
  );
};
