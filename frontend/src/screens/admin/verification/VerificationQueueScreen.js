import { formatTimeAgo } from '@chalklane/common/dates';
import { formatCount, joinCaption } from '@chalklane/common/text';
import { useState } from 'react';
import { Screen } from '../../../components/layout';
import { List } from '../../../components/lists/List';
import { Avatar, Card, Column, FilterChips, Icon, Row, Text } from '../../../components/ui';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useVerificationQueue } from '../../../hooks/verification';
import { RequestStatusBadge } from './RequestStatusBadge';

const STATUS_OPTIONS = [
  { value: 'pending', label: 'Waiting' },
  { value: 'decided', label: 'Past decisions' },
];

const EMPTY_STATES = {
  pending: {
    icon: 'checkmark-done-outline',
    tone: 'success',
    title: 'Nothing is waiting',
    message: 'New requests appear here, oldest first.',
  },
  decided: {
    icon: 'shield-checkmark-outline',
    title: 'No decisions yet',
    message: 'Requests move here once they are approved or rejected.',
  },
};

const RequestCard = ({ request, onPress }) => (
  <Card onPress={onPress}>
    <Row gap="md">
      <Avatar name={request.listing.name} size={44} />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={2}>
          {request.listing.name}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {joinCaption([request.ownerName, request.listing.locality])}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} />
    </Row>
    <Row justify="space-between" wrap>
      <RequestStatusBadge request={request} />
      <Text variant="caption" color="muted">
        {joinCaption([
          formatCount(request.documents.length, 'document'),
          formatTimeAgo(request.reviewedAt ?? request.createdAt),
        ])}
      </Text>
    </Row>
  </Card>
);

export const VerificationQueueScreen = ({ navigation }) => {
  const [status, setStatus] = useState('pending');
  const queueQuery = useVerificationQueue(status);
  useRefetchOnFocus('verification');
  return (
    <Screen title="Verification">
      <FilterChips options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <List
        query={queueQuery}
        empty={EMPTY_STATES[status]}
        renderItem={({ item }) => (
          <RequestCard
            request={item}
            onPress={() => navigation.navigate('VerificationReview', { requestId: item.id })}
          />
        )}
      />
    </Screen>
  );
};
