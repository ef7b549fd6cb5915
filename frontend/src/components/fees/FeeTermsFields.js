import { AmountField, DateField, TextField } from '../forms';

/** The fields of `feeTermsSchema`. */
export const FeeTermsFields = ({ form, currency }) => (
  <>
    <AmountField form={form} name="amount" label="Amount" currency={currency} />
    <DateField form={form} name="dueDate" label="Due date" />
    <TextField
      form={form}
      name="note"
      label="What it is for"
      isOptional
      placeholder="Exam fee, books, term 2…"
      hint="The student sees this, and it is printed on the receipt."
    />
  </>
);
