import { describeSchedule } from '@chalklane/common/batches';
import { SeatsBar } from '../../../components/batches/SeatsBar';
import { Card, Column, Icon, Row, Text } from '../../../components/ui';

export const ScheduleLine = ({ batch }) => (
  <Row align="flex-start">
    <Icon name="time-outline" color="primary" />
    <Text variant="smallStrong">{describeSchedule(batch)}</Text>
  </Row>
);

export const BatchCard = ({ batch, caption, onPress }) => (
  <Card onPress={onPress}>
    <Row align="flex-start">
      <Column fill>
        <Text variant="subheading">{batch.name}</Text>
        {caption !== '' && (
          <Text variant="small" color="muted">
            {caption}
          </Text>
        )}
      </Column>
      <Icon name="chevron-forward" size={18} />
    </Row>
    <ScheduleLine batch={batch} />
    {!batch.archived && <SeatsBar batch={batch} />}
  </Card>
);
