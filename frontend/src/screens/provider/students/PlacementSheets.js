/** The sheets that place an existing student in a batch. */
import { getLatestLeavingDate } from '@chalklane/common/batches';
import { shiftDate } from '@chalklane/common/dates';
import { placementSchema } from '@chalklane/common/schemas/batches';
import { BatchChoiceField } from '../../../components/batches/BatchChoiceField';
import { DateField, FormSheet, useSchemaForm } from '../../../components/forms';
import { useToast } from '../../../context/ToastContext';
import { useEnrolStudent, useTransferEnrolment } from '../../../hooks/enrolments';
import { useListingLocale } from '../../../hooks/useListingLocale';

const PlacementSheet = ({ student, batches, joinedAt, dateFieldProps, onPlace, ...sheetProps }) => {
  const batchId = batches.length === 1 ? batches[0].id : null;
  const form = useSchemaForm(placementSchema, { batchId, joinedAt });
  const { showToast } = useToast();

  const placeStudent = async (values) => {
    await onPlace(values);
    showToast(`${student.name} is now in ${batches.find(({ id }) => id === values.batchId).name}`);
  };

  return (
    <FormSheet form={form} onSubmit={placeStudent} {...sheetProps}>
      <DateField form={form} name="joinedAt" label="First day" {...dateFieldProps} />
      <BatchChoiceField form={form} batches={batches} />
    </FormSheet>
  );
};

export const JoinBatchSheet = ({ student, ...sheetProps }) => {
  const { today } = useListingLocale(student.listingId);
  const enrolStudent = useEnrolStudent();
  return (
    <PlacementSheet
      submitLabel="Add to batch"
      student={student}
      joinedAt={today}
      onPlace={(values) => enrolStudent.mutateAsync({ ...values, studentId: student.id })}
      {...sheetProps}
    />
  );
};

export const TransferSheet = ({ student, enrolment, ...sheetProps }) => {
  const { today } = useListingLocale(student.listingId);
  const transferEnrolment = useTransferEnrolment(enrolment);
  const latestLeavingDate = getLatestLeavingDate(enrolment.joinedAt, today);
  return (
    <PlacementSheet
      title={`Transfer ${student.name}`}
      submitLabel="Transfer"
      student={student}
      joinedAt={latestLeavingDate}
      dateFieldProps={{
        minimum: enrolment.joinedAt,
        maximum: shiftDate(latestLeavingDate, 1),
        hint: 'Earlier attendance and dues stay with the old batch',
      }}
      onPlace={transferEnrolment.mutateAsync}
      {...sheetProps}
    />
  );
};
