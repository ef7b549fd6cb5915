import { QueryScreen, Screen } from '../../../components/layout';
import { ListingSwitcher } from '../../../components/listings/ListingSwitcher';
import { NoListingState } from '../../../components/listings/NoListingState';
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

export const VerificationScreen = ({ route }) => {
  const { listingsQuery, listings, activeListing } = useListingScope();
  const linkedListing = listings.find(({ id }) => id === route.params?.listingId);
  if (linkedListing) return <ListingVerification listing={linkedListing} />;
  if (activeListing)
    return <ListingVerification listing={activeListing} switcher={<ListingSwitcher />} />;

  return (
    <QueryScreen title="Verification" query={listingsQuery}>
      {() => (
        <Screen title="Verification">
          <NoListingState message="The verified badge belongs to a listing." />
        </Screen>
      )}
    </QueryScreen>
  );
};
