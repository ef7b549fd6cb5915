import { attendanceSettingsSchema } from '@chalklane/common/schemas/attendance';
import { FormSheet, NumberField, useSchemaForm } from '../../../components/forms';
import { useUpdateAttendanceSettings } from '../../../hooks/attendanceReports';

export const ThresholdSheet = ({ thresholdPercent, onClose }) => {
  const form = useSchemaForm(attendanceSettingsSchema, { thresholdPercent });
  const { mutateAsync: updateSettings } = useUpdateAttendanceSettings();
  return (
    <FormSheet
      title="Attendance that you expect"
      form={form}
      onSubmit={updateSettings}
      onClose={onClose}
    >
      <NumberField
        form={form}
        name="thresholdPercent"
        label="Percentage"
        hint="Students under it are listed, in all your batches."
      />
    </FormSheet>
  );
};
