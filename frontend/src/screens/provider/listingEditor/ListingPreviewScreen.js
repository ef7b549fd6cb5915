import { toFormValues, toListingFields } from '@chalklane/common/listings/formValues';
import { getPublicPoint } from '@chalklane/common/listings/privacy';
import { Screen, ScrollBody } from '../../../components/layout';
import { ListingDetails } from '../../../components/listings/details/ListingDetails';
import { useStoredEdits } from '../../../hooks/listings';
import { ListingLoader } from './ListingLoader';

const buildPreview = (listing, edits) => {
  const fields = toListingFields({ ...toFormValues(listing), ...edits });
  return { ...listing, ...fields, ...getPublicPoint(fields, fields.addressPrivate) };
};

export const ListingPreviewScreen = ({ route }) => {
  const { listingId } = route.params;
  const edits = useStoredEdits(listingId).value;
  return (
    <ListingLoader key={listingId} title="Preview" listingId={listingId}>
      {(listing) => (
        <Screen title="Preview" subtitle="As learners will see it">
          <ScrollBody>
            <ListingDetails listing={buildPreview(listing, edits)} isPreview />
          </ScrollBody>
        </Screen>
      )}
    </ListingLoader>
  );
};
