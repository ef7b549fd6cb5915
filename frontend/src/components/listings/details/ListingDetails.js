import { formatPhone } from '@chalklane/common/phone';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { ReviewsSection } from '../../reviews/ReviewsSection';
import { Button, Column } from '../../ui';
import { AboutSection } from './AboutSection';
import { Gallery } from './Gallery';
import { LocationSection } from './LocationSection';
import { Overview } from './Overview';
import { FacilitiesSection, FeesSection, SubjectsSection, TimingsSection } from './TableSections';

const EMPTY_DRAFT = {
  type: 'tutor',
  name: '',
  about: '',
  modes: [],
  classFormats: [],
  ageGroups: [],
  facilities: [],
  timings: [],
  feePlans: [],
  photos: [],
};

/**
 * A listing as learners see it. Render it in a ScrollBody. `listing` has the shape of
 * `GET /listings/:id`; a draft may lack any field. `isPreview` leaves out the reviews.
 */
export const ListingDetails = ({ listing: fields, isPreview, replyTimeLabel }) => {
  const openUrl = useOpenUrl();
  const listing = { ...EMPTY_DRAFT, ...fields };
  return (
    <Column gap="xl">
      <Column gap="lg">
        <Gallery name={listing.name} category={listing.category} photos={listing.photos} />
        <Overview listing={listing} replyTimeLabel={replyTimeLabel} />
        {Boolean(listing.contactPhone) && (
          <Button
            title={`Call ${formatPhone(listing.contactPhone)}`}
            icon="call-outline"
            variant="secondary"
            size="small"
            onPress={() => openUrl(`tel:${listing.contactPhone}`)}
          />
        )}
      </Column>
      <AboutSection listing={listing} />
      <SubjectsSection listing={listing} />
      <FeesSection listing={listing} />
      <TimingsSection listing={listing} />
      <FacilitiesSection listing={listing} />
      <LocationSection listing={listing} />
      {!isPreview && <ReviewsSection listingId={listing.id} />}
    </Column>
  );
};
