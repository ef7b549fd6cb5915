import { getLatestLeavingDate } from '@chalklane/common/batches';
import { enrolmentChangesSchema } from '@chalklane/common/schemas/batches';
import { formatCount } from '@chalklane/common/text';
import { DateField, FormSheet, useSchemaForm } from '../../../components/forms';
import { useConfirm } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import { useCountMarksOutside, useUpdateEnrolment } from '../../../hooks/enrolments';
import { useListingLocale } from '../../../hooks/useListingLocale';

/** Edits an enrolment's dates or, with `isLeaving`, ends it. */
export const EnrolmentDatesSheet = ({ student, enrolment, isLeaving, onClose }) => {
  const { joinedAt } = enrolment;
  const { today } = useListingLocale(student.listingId);
  const latestLeavingDate = getLatestLeavingDate(joinedAt, today);
  const leftAt = isLeaving ? latestLeavingDate : enrolment.leftAt;
  // An active enrolment sends no `leftAt`, which would reopen one that was ended meanwhile.
  const form = useSchemaForm(enrolmentChangesSchema, { joinedAt, ...(leftAt && { leftAt }) });
  const countMarksOutside = useCountMarksOutside(enrolment);
  const updateEnrolment = useUpdateEnrolment(enrolment);
  const confirmAction = useConfirm();
  const { showToast } = useToast();

  const confirmClearing = (markCount) =>
    confirmAction({
      title: `Clear ${formatCount(markCount, 'attendance mark')}?`,
      message: `${student.name} was marked outside these dates. Marks that you keep stay on the register and count in the percentage.`,
      confirmLabel: 'Clear marks',
      cancelLabel: 'Keep marks',
      isDestructive: true,
    });

  const saveDates = async (dates) => {
    const { markCount } = await countMarksOutside.mutateAsync(dates);
    const clearMarks = markCount > 0 && (await confirmClearing(markCount));
    await updateEnrolment.mutateAsync({ ...dates, clearMarks });
    showToast(isLeaving ? `${student.name} marked as left` : 'Dates saved');
  };

  return (
    <FormSheet
      title={isLeaving ? `${student.name} is leaving` : 'Change dates'}
      submitLabel={isLeaving ? 'Mark as left' : 'Save'}
      form={form}
      onSubmit={saveDates}
      onClose={onClose}
    >
      {!isLeaving && (
        <DateField
          form={form}
          name="joinedAt"
          label="Joining date"
          hint="Registers list the student from this day"
        />
      )}
      {leftAt && (
        <DateField
          form={form}
          name="leftAt"
          label="Last day"
          minimum={isLeaving ? joinedAt : undefined}
          maximum={latestLeavingDate}
          hint="Registers list the student up to this day. Unpaid dues stay."
        />
      )}
    </FormSheet>
  );
};
