import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField } from '../forms';

/** Edits `from` and `to`. The last day follows the first, so a single day takes one choice. */
export const DateRangeFields = ({ form }) => {
  const from = useWatch({ control: form.control, name: 'from' });
  const previousFrom = useRef(from);
  useEffect(() => {
    const to = form.getValues('to');
    if (to < from || to === previousFrom.current) form.setValue('to', from);
    previousFrom.current = from;
  }, [form, from]);
  return (
    <>
      <DateField form={form} name="from" label="First day" />
      <DateField form={form} name="to" label="Last day" minimum={from} />
    </>
  );
};
