import { rejectionSchema } from '@chalklane/common/schemas/verification';
import { FormSheet, TextField, useSchemaForm } from '../../../components/forms';
import { Chip, ChipGroup } from '../../../components/ui';

const reasonSchema = rejectionSchema.pick({ reason: true });

const COMMON_REASONS = {
  Unreadable: 'We couldn’t read the document. Please send a clear photo of the whole page.',
  'Name differs': 'The name on the document doesn’t match your listing or profile.',
  'Address differs': 'The address on the document doesn’t match your listing.',
  Expired: 'The document has expired. Please send a current one.',
};

export const RejectionSheet = (props) => {
  const form = useSchemaForm(reasonSchema, { reason: '' });
  return (
    <FormSheet
      title="Reject this request"
      form={form}
      submitLabel="Reject request"
      submitVariant="danger"
      {...props}
    >
      <ChipGroup>
        {Object.entries(COMMON_REASONS).map(([label, reason]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </ChipGroup>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        hint="The provider reads this, and can try again."
        multiline
      />
    </FormSheet>
  );
};
