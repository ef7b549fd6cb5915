import { formatFee } from '@chalklane/common/listings/format';
import { overrideSchema } from '@chalklane/common/schemas/fees';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import {
  AmountField,
  Field,
  FormSheet,
  SelectField,
  useSchemaForm,
} from '../../../components/forms';
import { Avatar, Button, Column, IconButton, ListRow, RowGroup } from '../../../components/ui';

const OverrideSheet = ({ enrolments, currency, onSave, onClose }) => {
  const form = useSchemaForm(overrideSchema, { enrolmentId: enrolments[0].id, amount: null });
  return (
    <FormSheet
      title="Another amount for one student"
      form={form}
      submitLabel="Set amount"
      onSubmit={onSave}
      onClose={onClose}
    >
      <SelectField
        form={form}
        name="enrolmentId"
        label="Student"
        options={enrolments.map(({ id, studentName }) => ({ value: id, label: studentName }))}
      />
      <AmountField
        form={form}
        name="amount"
        label="Their fee per month"
        currency={currency}
        hint="Enter 0 for a student who studies free."
      />
    </FormSheet>
  );
};

/** Edits `overrides`: the students of `roster` who pay another amount than the batch's. */
export const OverridesField = ({ form, roster, currency }) => {
  const { field, fieldState } = useController({ control: form.control, name: 'overrides' });
  const [isAdding, setIsAdding] = useState(false);
  const enrolments = roster.filter(({ status }) => status === 'active');
  if (enrolments.length === 0) return null;

  const amountsById = new Map(field.value.map(({ enrolmentId, amount }) => [enrolmentId, amount]));
  const overriddenEnrolments = enrolments.filter(({ id }) => amountsById.has(id));
  const listOtherOverrides = (id) => field.value.filter(({ enrolmentId }) => enrolmentId !== id);
  const saveOverride = (override) => {
    field.onChange([...listOtherOverrides(override.enrolmentId), override]);
  };
  const describeAmount = (amount) => (amount > 0 ? formatFee(amount, currency, 'month') : 'No fee');

  return (
    <Field
      label="Students who pay another amount"
      isOptional
      hint="For a sibling’s rate or a scholarship."
      error={fieldState.error?.message}
    >
      <Column gap="sm">
        {overriddenEnrolments.length > 0 && (
          <RowGroup>
            {overriddenEnrolments.map(({ id, studentName }) => (
              <ListRow
                key={id}
                leading={<Avatar name={studentName} size={36} />}
                title={studentName}
                subtitle={describeAmount(amountsById.get(id))}
                trailing={
                  <IconButton
                    icon="close"
                    color="muted"
                    label={`Use the batch’s fee for ${studentName}`}
                    onPress={() => field.onChange(listOtherOverrides(id))}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
        <Button
          variant="secondary"
          size="small"
          icon="add"
          title="Set a student’s amount"
          onPress={() => setIsAdding(true)}
        />
      </Column>
      {isAdding && (
        <OverrideSheet
          enrolments={enrolments}
          currency={currency}
          onSave={saveOverride}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Field>
  );
};
