import { QueryView, Screen, ScrollBody } from '../../../components/layout';
import { ListingSwitcher } from '../../../components/listings/ListingSwitcher';
import { Button, EmptyState } from '../../../components/ui';
import { useListingScope } from '../../../context/ListingScopeContext';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { usePromotion } from '../../../hooks/promotion';
import { FiguresSection } from './FiguresSection';
import { ShareTools } from './ShareTools';

const PublishedListing = ({ listing }) => {
  const promotionQuery = usePromotion(listing.id);
  const { files } = useServices();
  const { showError } = useToast();
  const shareLink = () => files.shareText(promotionQuery.data.shareText).catch(showError);
  return (
    <Screen
      title="Promote"
      footer={
        promotionQuery.data && (
          <Button title="Share my link" icon="share-social-outline" onPress={shareLink} />
        )
      }
    >
      <ListingSwitcher />
      <QueryView query={promotionQuery}>
        {(promotion) => (
          <ScrollBody query={promotionQuery} gap="xl">
            <ShareTools listing={listing} publicUrl={promotion.publicUrl} />
            <FiguresSection promotion={promotion} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
};

export const PromoteScreen = ({ navigation }) => {
  const { listingsQuery, activeListing } = useListingScope();
  if (activeListing?.published) return <PublishedListing listing={activeListing} />;
  return (
    <Screen title="Promote">
      <ListingSwitcher />
      <QueryView query={listingsQuery}>
        {() => (
          <EmptyState
            icon="qr-code-outline"
            tone="hobby"
            title="Publish your listing first"
            message="A published listing gets its own web page, QR code and poster, all free."
            action={{
              title: activeListing ? 'Open my listing' : 'Create a listing',
              onPress: () => navigation.navigate('ListingEditor', { listingId: activeListing?.id }),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
};
