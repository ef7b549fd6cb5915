import { QueryScreen, Screen } from '../../../components/layout';
import { ListingSwitcher } from '../../../components/listings/ListingSwitcher';
import { EmptyState } from '../../../components/ui';
import { useListingScope } from '../../../context/ListingScopeContext';
import { useVerificationState } from '../../../hooks/verification';
import { DocumentsForm } from './DocumentsForm';

const ListingVerification = ({ listing, switcher }) => (
  <QueryScreen title="Verification" query={useVerificationState(listing.id)}>
    {(state) => (
      <DocumentsForm
        key={state.latestRequest?.id ?? listing.id}
        listing={listing}
        state={state}
        switcher={switcher}
      />
    )}
  </QueryScreen>
);

export const VerificationScreen = ({ navigation, route }) => {
  const { listingsQuery, listings, activeListing } = useListingScope();
  const linkedListing = listings.find(({ id }) => id === route.params?.listingId);
  if (linkedListing) return <ListingVerification listing={linkedListing} />;
  if (activeListing)
    return <ListingVerification listing={activeListing} switcher={<ListingSwitcher />} />;

  return (
    <QueryScreen title="Verification" query={listingsQuery}>
      {() => (
        <Screen title="Verification">
          <EmptyState
            icon="shield-checkmark-outline"
            title="Create a listing first"
            message="The verified badge belongs to a listing."
            action={{
              title: 'Create a listing',
              onPress: () => navigation.navigate('ListingEditor'),
            }}
          />
        </Screen>
      )}
    </QueryScreen>
  );
};
