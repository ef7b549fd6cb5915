import { formatTimeAgo } from '@chalklane/common/dates';
import { joinCaption } from '@chalklane/common/text';
import { Badge, Card, Column, IconCircle, Row, Text } from '../ui';

/** `source` and `detail` are the two lines of the header. With `onPress`, the card is a two-line preview. */
export const UpdateCard = ({
  update,
  source = update.listingName,
  detail = update.batchName,
  isNew,
  onPress,
  children,
}) => (
  <Card onPress={onPress}>
    <Row gap="md">
      <IconCircle name="megaphone-outline" tone="fitness" size={36} />
      <Column fill>
        <Text variant="smallStrong" numberOfLines={2}>
          {source}
        </Text>
        <Text variant="caption" color="muted">
          {joinCaption([formatTimeAgo(update.sentAt), detail])}
        </Text>
      </Column>
      {isNew && <Badge label="New" />}
    </Row>
    <Column gap="xs">
      <Text variant="bodyStrong">{update.title}</Text>
      <Text variant="small" numberOfLines={onPress ? 2 : undefined} selectable={!onPress}>
        {update.body}
      </Text>
    </Column>
    {children}
  </Card>
);
