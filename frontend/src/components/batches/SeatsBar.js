import { countFreeSeats, describeFreeSeats } from '@chalklane/common/batches';
import { formatCount } from '@chalklane/common/text';
import { Column, ProgressBar, Row, Text } from '../ui';

export const SeatsBar = ({ batch }) => {
  const tone = countFreeSeats(batch) > 0 ? 'primary' : 'warning';
  return (
    <Column gap="sm">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="small">
          {batch.activeCount} of {formatCount(batch.capacity, 'seat')} taken
        </Text>
        <Text variant="smallStrong" color={tone}>
          {describeFreeSeats(batch)}
        </Text>
      </Row>
      <ProgressBar percent={(100 * batch.activeCount) / batch.capacity} tone={tone} />
    </Column>
  );
};
