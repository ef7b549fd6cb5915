import { ChipSelect, DateField } from '../../../components/forms';

const DATE_ORDERS = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
];

/** Shows only the choices that can change this file's result. The chips show what the server used. */
export const ReadingOptions = ({ form, preview }) => (
  <>
    {preview.sheetNames.length > 1 && (
      <ChipSelect
        label="Sheet"
        options={preview.sheetNames.map((label, value) => ({ value, label }))}
        value={preview.sheetIndex}
        onChange={(sheetIndex) => form.setValue('sheetIndex', sheetIndex)}
      />
    )}
    {preview.hasAmbiguousDates && (
      <ChipSelect
        label="How this list writes dates"
        options={DATE_ORDERS}
        value={preview.dateOrder}
        onChange={(dateOrder) => form.setValue('dateOrder', dateOrder)}
      />
    )}
    {preview.hasUndatedRows && (
      <DateField
        form={form}
        name="joinedAt"
        label="Joining date"
        hint="For the rows that have none"
      />
    )}
  </>
);
