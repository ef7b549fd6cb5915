import { formatPercent, getAttendancePercent } from '@chalklane/common/attendance/marks';
import { formatCount } from '@chalklane/common/text';
import { Column, ProgressBar, Row, Text } from '../ui';

/** A student's percentage, from `totals` (`{attendedCount, markedCount}`). `variant` sizes the figure. */
export const AttendanceProgress = ({ totals, tone = 'primary', variant = 'bodyStrong' }) => {
  const percent = getAttendancePercent(totals);
  if (percent === null) {
    return (
      <Text variant="small" color="muted">
        No attendance yet
      </Text>
    );
  }
  return (
    <Column gap="xs">
      <Row justify="space-between" align="baseline">
        <Column fill>
          <Text variant="small" color="muted">
            {`Attended ${totals.attendedCount} of ${formatCount(totals.markedCount, 'class', 'classes')}`}
          </Text>
        </Column>
        <Text variant={variant} color={tone}>
          {formatPercent(percent)}
        </Text>
      </Row>
      <ProgressBar percent={percent} tone={tone} />
    </Column>
  );
};
