import { formatTimeAgo } from '@chalklane/common/dates';
import { joinCaption } from '@chalklane/common/text';
import { Badge, Card, Column, IconCircle, Row, Text } from '../ui';

/** `source` names the sender or the audience. With `onPress`, the card is a two-line preview. */
export const UpdateCard = ({ update, source, isNew, onPress, children }) => (
  <Card onPress={onPress}>
    <Row gap="md" align="flex-start">
      <IconCircle name="megaphone-outline" tone="fitness" />
      <Column fill>
        <Text variant="bodyStrong">{update.title}</Text>
        <Text variant="caption" color="muted">
          {joinCaption([source, formatTimeAgo(update.sentAt)])}
        </Text>
      </Column>
      {isNew && <Badge label="New" />}
    </Row>
    <Text variant="small" numberOfLines={onPress ? 2 : undefined} selectable={!onPress}>
      {update.body}
    </Text>
    {children}
  </Card>
);
