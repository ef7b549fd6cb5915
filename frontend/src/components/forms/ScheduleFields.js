import { DAY_LABELS, DAYS_FROM_MONDAY } from '@chalklane/common/dates';
import { Column, Row } from '../ui';
import { ChipsField } from './ChipsField';
import { TimeField } from './DateTimeField';

const DAY_OPTIONS = DAYS_FROM_MONDAY.map((day) => ({ value: day, label: DAY_LABELS[day] }));

export const TimeRangeFields = ({ form }) => (
  <Row gap="md" align="flex-start">
    <Column fill>
      <TimeField form={form} name="start" label="Starts" />
    </Column>
    <Column fill>
      <TimeField form={form} name="end" label="Ends" />
    </Column>
  </Row>
);

/** Edits the `days`, `start` and `end` of a weekly schedule. */
export const ScheduleFields = ({ form }) => (
  <>
    <ChipsField form={form} name="days" label="Days" options={DAY_OPTIONS} isMultiple />
    <TimeRangeFields form={form} />
  </>
);
