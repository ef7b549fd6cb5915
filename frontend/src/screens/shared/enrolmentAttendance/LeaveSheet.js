import { leaveSchema, MAX_NOTE_LENGTH } from '@chalklane/common/schemas/attendance';
import { DateRangeFields } from '../../../components/calendar/DateRangeFields';
import { FormSheet, TextField, useSchemaForm } from '../../../components/forms';
import { Text } from '../../../components/ui';
import { useAddCalendarEntry } from '../../../hooks/classCalendar';

export const LeaveSheet = ({ enrolment: { enrolmentId, studentName }, today, onClose }) => {
  const form = useSchemaForm(leaveSchema, {
    kind: 'leave',
    enrolmentId,
    from: today,
    to: today,
    note: '',
  });
  return (
    <FormSheet
      title={`Leave for ${studentName}`}
      form={form}
      onSubmit={useAddCalendarEntry()}
      onClose={onClose}
    >
      <Text variant="small" color="muted">
        Days on leave don’t count towards attendance, in any of the student’s batches.
      </Text>
      <DateRangeFields form={form} />
      <TextField
        form={form}
        name="note"
        label="Reason"
        isOptional
        hint="Only you see this."
        characterLimit={MAX_NOTE_LENGTH}
      />
    </FormSheet>
  );
};
