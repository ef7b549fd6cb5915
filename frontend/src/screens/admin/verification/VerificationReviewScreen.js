import { formatDateWithYear } from '@chalklane/common/dates';
import { useState } from 'react';
import { QueryScreen, Screen, ScrollBody } from '../../../components/layout';
import { Button, Card, Column, Notice, Row, Section, Text } from '../../../components/ui';
import { useToast } from '../../../context/ToastContext';
import { useApproveRequest, useQueueEntry, useRejectRequest } from '../../../hooks/verification';
import { DocumentCard } from './DocumentCard';
import { RejectionSheet } from './RejectionSheet';
import { RequestStatusBadge } from './RequestStatusBadge';

const TITLE = 'Verification request';

const Fact = ({ label, value }) => (
  <Column>
    <Text variant="caption" color="muted">
      {label}
    </Text>
    <Text>{value || 'Not given'}</Text>
  </Column>
);

const ListingCard = ({ request, onOpenListing }) => (
  <Card>
    <Row>
      <RequestStatusBadge request={request} />
    </Row>
    <Text variant="heading">{request.listing.name}</Text>
    <Fact label="Account holder" value={request.ownerName} />
    <Fact label="Address" value={request.listing.address} />
    <Fact label="Qualifications" value={request.listing.qualifications} />
    {request.listing.published && (
      <Button size="small" variant="outline" title="View listing" onPress={onOpenListing} />
    )}
  </Card>
);

const ChangeList = ({ changes }) => (
  <Section title="Changed since the last approval">
    <Card>
      {changes.map(({ label, before, after }, index) => (
        <Column key={index}>
          <Text variant="smallStrong">{label}</Text>
          {Boolean(after) && <Text>{after}</Text>}
          {Boolean(before) && (
            <Text variant="small" color="muted">
              Was: {before}
            </Text>
          )}
        </Column>
      ))}
    </Card>
  </Section>
);

const RequestReview = ({ request, navigation }) => {
  const { id, version, listingId } = request;
  const [isRejecting, setIsRejecting] = useState(false);
  const approveRequest = useApproveRequest();
  const rejectRequest = useRejectRequest();
  const { showToast, showError } = useToast();

  const finishReview = (message) => {
    showToast(message);
    navigation.goBack();
  };

  const submitApproval = () =>
    approveRequest.mutate(
      { id, version },
      { onSuccess: () => finishReview('Approved. The badge is live.'), onError: showError },
    );

  const submitRejection = async ({ reason }) => {
    await rejectRequest.mutateAsync({ id, version, reason });
    finishReview('Rejected. The provider has been told.');
  };

  const footer = request.status === 'pending' && (
    <Row>
      <Button fill variant="outline" title="Reject" onPress={() => setIsRejecting(true)} />
      <Button fill title="Approve" loading={approveRequest.isPending} onPress={submitApproval} />
    </Row>
  );

  return (
    <Screen
      title={TITLE}
      subtitle={`Sent on ${formatDateWithYear(request.createdAt)}`}
      footer={footer}
    >
      <ScrollBody gap="xl">
        {request.reviewedAt && (
          <Notice
            tone="muted"
            title={`Decided by ${request.reviewerName ?? 'a former verifier'} on ${formatDateWithYear(request.reviewedAt)}`}
            message={request.reason}
          />
        )}
        <ListingCard
          request={request}
          onOpenListing={() => navigation.navigate('ListingDetail', { listingId })}
        />
        {request.changes.length > 0 && <ChangeList changes={request.changes} />}
        <Section title="Documents">
          {request.documents.map((document, index) => (
            <DocumentCard key={index} document={document} />
          ))}
        </Section>
      </ScrollBody>
      {isRejecting && (
        <RejectionSheet onSubmit={submitRejection} onClose={() => setIsRejecting(false)} />
      )}
    </Screen>
  );
};

export const VerificationReviewScreen = ({ navigation, route }) => (
  <QueryScreen title={TITLE} query={useQueueEntry(route.params.requestId)}>
    {(request) => <RequestReview request={request} navigation={navigation} />}
  </QueryScreen>
);
