import { formatMonth, shiftMonth } from '@chalklane/common/dates';
import { IconButton, Row, Text } from '../ui';

/** Steps through months, from `minimum` to `maximum`. */
export const MonthSwitcher = ({ month, minimum = '2000-01', maximum = '2099-12', onChange }) => (
  <Row justify="space-between">
    <IconButton
      icon="chevron-back"
      label="Previous month"
      disabled={month <= minimum}
      onPress={() => onChange(shiftMonth(month, -1))}
    />
    <Text variant="bodyStrong" aria-live="polite">
      {formatMonth(month)}
    </Text>
    <IconButton
      icon="chevron-forward"
      label="Next month"
      disabled={month >= maximum}
      onPress={() => onChange(shiftMonth(month, 1))}
    />
  </Row>
);
