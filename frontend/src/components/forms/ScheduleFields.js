import { getMovedEnd } from '@chalklane/common/dates';
import { useState } from 'react';
import { Column, Row } from '../ui';
import { TimeField } from './DateTimeField';
import { DaysField } from './DaysField';

/** The end moves with the start, until the user picks an end. */
export const TimeRangeFields = ({ form, prefix = '' }) => {
  const [startName, endName] = [`${prefix}start`, `${prefix}end`];
  const [hasPickedEnd, setHasPickedEnd] = useState(false);
  const moveEnd = (newStart) => {
    const [start, end] = form.getValues([startName, endName]);
    if (hasPickedEnd || end <= start) return;
    form.setValue(endName, getMovedEnd({ start, end }, newStart), { shouldDirty: true });
  };
  return (
    <Row gap="md" align="flex-start">
      <Column fill>
        <TimeField form={form} name={startName} label="Starts" onPick={moveEnd} />
      </Column>
      <Column fill>
        <TimeField form={form} name={endName} label="Ends" onPick={() => setHasPickedEnd(true)} />
      </Column>
    </Row>
  );
};

/** Edits the `days`, `start` and `end` under the form path `prefix`. `children` follow the days. */
export const ScheduleFields = ({ form, prefix = '', children }) => (
  <>
    <DaysField form={form} name={`${prefix}days`} />
    {children}
    <TimeRangeFields form={form} prefix={prefix} />
  </>
);
