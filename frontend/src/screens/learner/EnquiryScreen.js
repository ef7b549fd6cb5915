import { listPreferredTimes } from '@chalklane/common/leads/replies';
import { summarizeListing } from '@chalklane/common/listings/format';
import { enquirySchema, MAX_ENQUIRY_LENGTH } from '@chalklane/common/schemas/leads';
import { useState } from 'react';
import { ChipsField, FormScreen, TextField, useSchemaForm } from '../../components/forms';
import { QueryScreen, Screen } from '../../components/layout';
import {
  createPhoneSharingSchema,
  SharePhoneFields,
  useSaveMissingPhone,
} from '../../components/leads/SharePhoneFields';
import { Avatar, Card, Column, Notice, Row, Spinner, Text } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useListingEnquiryQuery, useSendEnquiry } from '../../hooks/leads';
import { usePublicListing } from '../../hooks/publicListings';
import { useIsOnline } from '../../hooks/useIsOnline';

const TITLE = 'Enquire';

const ListingSummary = ({ listing, replyTimeLabel }) => (
  <Card>
    <Row gap="md">
      <Avatar name={listing.name} photoUrl={listing.photos[0]} size={48} />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={2}>
          {listing.name}
        </Text>
        <Text variant="small" color={replyTimeLabel ? 'success' : 'muted'} numberOfLines={2}>
          {replyTimeLabel ?? summarizeListing(listing)}
        </Text>
      </Column>
    </Row>
  </Card>
);

const EnquiryForm = ({ listing, openLead, replyTimeLabel, searchSummary, onOpenThread }) => {
  const { user } = useAuth();
  const isOnline = useIsOnline();
  const sendEnquiry = useSendEnquiry();
  const saveMissingPhone = useSaveMissingPhone();
  const preferredTimes = listPreferredTimes(listing.timings);
  const form = useSchemaForm(enquirySchema.and(createPhoneSharingSchema(listing.country)), {
    listingId: listing.id,
    message: searchSummary ? `Hello, I’m looking for ${searchSummary}. Do you have a place?` : '',
    studentName: openLead?.studentName ?? '',
    preferredTime: openLead?.preferredTime ?? null,
    sharePhone: openLead?.sharePhone ?? false,
    phone: user.phone ?? '',
  });

  const submitEnquiry = async (values) => {
    const { phone, ...enquiry } = values;
    await saveMissingPhone(values);
    const lead = await sendEnquiry.mutateAsync(enquiry);
    onOpenThread(lead.id);
  };

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Send enquiry" onSubmit={submitEnquiry}>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title="You're offline"
          message="Keep writing. You can send this as soon as you’re connected again."
        />
      )}
      <ListingSummary listing={listing} replyTimeLabel={replyTimeLabel} />
      {openLead && (
        <Notice
          icon="chatbubbles-outline"
          message="You have already enquired here, so this message will join that conversation."
          action={{ title: 'Continue conversation', onPress: () => onOpenThread(openLead.id) }}
        />
      )}
      <TextField
        form={form}
        name="message"
        label="Your message"
        placeholder="What would you like to learn, and at what level?"
        multiline
        characterLimit={MAX_ENQUIRY_LENGTH}
      />
      <TextField
        form={form}
        name="studentName"
        label="Student’s name"
        placeholder="If you’re asking for your child"
        autoCapitalize="words"
        autoComplete="off"
        isOptional
      />
      <ChipsField
        form={form}
        name="preferredTime"
        label="Preferred time"
        options={preferredTimes.map((text) => ({ value: text, label: text }))}
        isOptional
      />
      <Card>
        <SharePhoneFields form={form} listingName={listing.name} />
      </Card>
    </FormScreen>
  );
};

/** True until `query` first stops fetching. A later refetch must not unmount the form. */
const useIsFirstFetch = (query) => {
  const [isFirstFetch, setIsFirstFetch] = useState(true);
  if (isFirstFetch && !query.isFetching) setIsFirstFetch(false);
  return isFirstFetch;
};

export const EnquiryScreen = ({ navigation, route }) => {
  const { listingId, searchSummary } = route.params;
  const listingQuery = usePublicListing(listingId);
  const enquiryQuery = useListingEnquiryQuery(listingId);

  // The form starts from the open lead's values, so it waits for their first fetch.
  if (useIsFirstFetch(enquiryQuery)) {
    return (
      <Screen title={TITLE}>
        <Spinner />
      </Screen>
    );
  }
  return (
    <QueryScreen title={TITLE} query={listingQuery}>
      {(listing) => (
        <EnquiryForm
          {...enquiryQuery.data}
          listing={listing}
          searchSummary={searchSummary}
          onOpenThread={(leadId) => navigation.replace('Thread', { leadId })}
        />
      )}
    </QueryScreen>
  );
};
