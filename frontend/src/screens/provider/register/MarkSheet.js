import { DAY_STATUSES } from '@chalklane/common/attendance/dayStatuses';
import { MARKS } from '@chalklane/common/attendance/marks';
import { markNoteSchema, MAX_NOTE_LENGTH } from '@chalklane/common/schemas/attendance';
import { useNavigation } from '@react-navigation/native';
import { ChipsField, FormSheet, TextField, useSchemaForm } from '../../../components/forms';
import { Button } from '../../../components/ui';

const MARK_OPTIONS = MARKS.map((mark) => ({ value: mark, label: DAY_STATUSES[mark].label }));

/** Edits one student's mark and note in the unsaved register. */
export const MarkSheet = ({ row, onSubmit, onClose }) => {
  const navigation = useNavigation();
  const form = useSchemaForm(markNoteSchema, { mark: row.mark, note: row.note });
  const { isDirty } = form.formState;

  const openCalendar = () => {
    onClose();
    navigation.navigate('EnrolmentAttendance', { enrolmentId: row.enrolmentId });
  };
  const submitAndOpenCalendar = form.handleSubmit((values) => {
    onSubmit(values);
    openCalendar();
  });

  return (
    <FormSheet
      title={row.studentName}
      form={form}
      submitLabel="Done"
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <ChipsField form={form} name="mark" label="Mark" options={MARK_OPTIONS} />
      <TextField
        form={form}
        name="note"
        label="Note"
        isOptional
        placeholder="Unwell, left early…"
        hint="Only you see this."
        characterLimit={MAX_NOTE_LENGTH}
      />
      <Button
        variant="secondary"
        size="small"
        icon="calendar-outline"
        title="Calendar and leave"
        onPress={isDirty ? submitAndOpenCalendar : openCalendar}
      />
    </FormSheet>
  );
};
