import { Column, Row } from '../ui';
import { TimeField } from './DateTimeField';
import { DaysField } from './DaysField';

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
    <DaysField form={form} name={`${prefix}days`} />
    {children}
    <TimeRangeFields form={form} prefix={prefix} />
  </>
);
