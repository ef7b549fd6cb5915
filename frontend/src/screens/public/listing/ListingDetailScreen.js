import { getCategoryLabel } from '@chalklane/common/catalogue';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { QueryScreen, Screen, ScrollBody } from '../../../components/layout';
import { CompareBar } from '../../../components/listings/CompareBar';
import { ListingDetails } from '../../../components/listings/details/ListingDetails';
import { Button, ListRow, RowGroup } from '../../../components/ui';
import { useAuth } from '../../../context/AuthContext';
import { useListingEnquiry } from '../../../hooks/leads';
import { useRecordListingView } from '../../../hooks/promotion';
import { usePublicListing } from '../../../hooks/publicListings';
import { useAddDistance } from '../../../hooks/useSearchPoint';
import { ActionBar } from './ActionBar';
import { ListingMenu } from './ListingMenu';

// About where the name in the body scrolls out of view, and the header takes it over.
const NAME_SCROLL_OFFSET = 240;

const DetailFrame = ({ listing, query, isOwner, footer, bottomBar, children }) => {
  const [isNameHidden, setIsNameHidden] = useState(false);
  return (
    <Screen
      title={isNameHidden ? listing.name : getCategoryLabel(listing.category)}
      actions={listing.published && <ListingMenu listing={listing} isOwner={isOwner} />}
      footer={footer}
    >
      <ScrollBody
        query={query}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setIsNameHidden(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
        }
      >
        {children}
      </ScrollBody>
      {bottomBar}
    </Screen>
  );
};

const LearnerDetail = ({ listing, query, searchSummary }) => {
  const navigation = useNavigation();
  const { leadId, replyTimeLabel } = useListingEnquiry(listing.id);
  const addDistance = useAddDistance();
  useRecordListingView(listing.id);
  return (
    <DetailFrame
      listing={listing}
      query={query}
      footer={<ActionBar listing={listing} searchSummary={searchSummary} />}
      bottomBar={<CompareBar />}
    >
      {leadId && (
        <RowGroup>
          <ListRow
            icon="chatbubbles-outline"
            title="You’ve enquired here"
            subtitle="Open the conversation"
            onPress={() => navigation.navigate('Thread', { leadId }, { pop: true })}
          />
        </RowGroup>
      )}
      <ListingDetails listing={addDistance(listing)} replyTimeLabel={replyTimeLabel} />
    </DetailFrame>
  );
};

/** For providers and admins, who can't shortlist or enquire. */
const ReadOnlyDetail = ({ listing, query }) => {
  const navigation = useNavigation();
  const isOwner = useAuth().user.id === listing.ownerId;
  const editButton = (
    <Button
      title="Edit listing"
      icon="create-outline"
      onPress={() => navigation.navigate('ListingEditor', { listingId: listing.id })}
    />
  );
  return (
    <DetailFrame listing={listing} query={query} isOwner={isOwner} footer={isOwner && editButton}>
      <ListingDetails listing={listing} />
    </DetailFrame>
  );
};

export const ListingDetailScreen = ({ route }) => {
  const { listingId, searchSummary } = route.params;
  const listingQuery = usePublicListing(listingId);
  const { user } = useAuth();
  const Detail = !user || user.role === 'learner' ? LearnerDetail : ReadOnlyDetail;
  return (
    <QueryScreen title="Listing" query={listingQuery}>
      {(listing) => (
        <Detail
          key={listingId}
          listing={listing}
          query={listingQuery}
          searchSummary={searchSummary}
        />
      )}
    </QueryScreen>
  );
};
