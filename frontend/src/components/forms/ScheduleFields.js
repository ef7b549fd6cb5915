import { DAY_LABELS, DAYS_FROM_MONDAY } from '@chalklane/common/dates';
import { Column, Row } from '../ui';
import { ChipsField } from './ChipsField';
import { TimeField } from './DateTimeField';

const DAY_OPTIONS = DAYS_FROM_MONDAY.map((day) => ({ value: day, label: DAY_LABELS[day] }));

export const TimeRangeFields = ({ form, prefix = '' }) => (
  <Row gap="md" align="flex-start">
    <Column fill>
      <TimeField form={form} name={`${prefix}start`} label="Starts" />
    </Column>
    <Column fill>
      <TimeField form={form} name={`${prefix}end`} label="Ends" />
    </Column>
  </Row>
);

/** Edits the `days`, `start` and `end` under the form path `prefix`. `children` follow the days. */
export const ScheduleFields = ({ form, prefix = '', children }) => (
  <>
    <ChipsField form={form} name={`${prefix}days`} label="Days" options={DAY_OPTIONS} isMultiple />
    {children}
    <TimeRangeFields form={form} prefix={prefix} />
  </>
);
