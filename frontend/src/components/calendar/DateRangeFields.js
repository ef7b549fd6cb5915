import { useWatch } from 'react-hook-form';
import { DateField } from '../forms';

/** Edits `from` and `to`. The last day follows the first, so a single day takes one choice. */
export const DateRangeFields = ({ form }) => {
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });
  const moveLastDay = (newFrom) => {
    if (to < newFrom || to === from) form.setValue('to', newFrom);
  };
  return (
    <>
      <DateField form={form} name="from" label="First day" onPick={moveLastDay} />
      <DateField form={form} name="to" label="Last day" minimum={from} />
    </>
  );
};
