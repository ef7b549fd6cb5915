import { formatDate } from '@chalklane/common/dates';
import {
  cancellationSchema,
  extraClassSchema,
  MAX_NOTE_LENGTH,
} from '@chalklane/common/schemas/attendance';
import { FormSheet, TextField, TimeRangeFields, useSchemaForm } from '../../../components/forms';
import { useAddCalendarEntry } from '../../../hooks/classCalendar';

const MessageField = ({ form, isPast }) => (
  <TextField
    form={form}
    name="note"
    label="Message to students"
    isOptional
    characterLimit={MAX_NOTE_LENGTH}
    hint={
      isPast
        ? 'This day has passed, so it only shows on their calendar.'
        : 'Students who use the app are told at once.'
    }
  />
);

export const CancelClassSheet = ({ batch: { batchId }, date, today, onClose }) => {
  const form = useSchemaForm(cancellationSchema, { kind: 'cancellation', batchId, date, note: '' });
  return (
    <FormSheet
      title={`Cancel class on ${formatDate(date)}`}
      form={form}
      submitLabel="Cancel class"
      submitVariant="danger"
      onSubmit={useAddCalendarEntry()}
      onClose={onClose}
    >
      <MessageField form={form} isPast={date < today} />
    </FormSheet>
  );
};

export const ExtraClassSheet = ({ batch: { batchId, start, end }, date, today, onClose }) => {
  const form = useSchemaForm(extraClassSchema, {
    kind: 'extra',
    batchId,
    date,
    start,
    end,
    note: '',
  });
  return (
    <FormSheet
      title={`Extra class on ${formatDate(date)}`}
      form={form}
      submitLabel="Add class"
      onSubmit={useAddCalendarEntry()}
      onClose={onClose}
    >
      <TimeRangeFields form={form} />
      <MessageField form={form} isPast={date < today} />
    </FormSheet>
  );
};
