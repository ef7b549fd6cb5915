import { getLowestFee } from '@chalklane/common/listings/feePlans';
import { formatFee, summarizeListing } from '@chalklane/common/listings/format';
import { getListingName } from '@chalklane/common/listings/labels';
import { toThumbnailUrl } from '@chalklane/common/schemas/uploads';
import { StyleSheet } from 'react-native';
import { radius } from '../../styles/theme';
import { Column, Row, Text } from '../ui';
import { ListingCover } from './ListingCover';

/** The cover, name, subjects, place and fee of a provider's own listing, however incomplete. */
export const OwnListingHeading = ({ listing }) => {
  const { name, category, photos, locality, currency } = listing;
  const { feeFrom, feePeriod } = getLowestFee(listing.feePlans);
  return (
    <Row gap="md">
      <ListingCover
        name={name}
        category={category}
        photoUrl={photos[0] && toThumbnailUrl(photos[0])}
        style={styles.cover}
      />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={3}>
          {getListingName(listing)}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {summarizeListing(listing) || 'No category yet'}
        </Text>
        {Boolean(locality) && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {locality}
          </Text>
        )}
        {feeFrom !== null && (
          <Text variant="smallStrong" color="success">
            {feeFrom > 0 && 'from '}
            {formatFee(feeFrom, currency, feePeriod)}
          </Text>
        )}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  cover: { width: 88, height: 88, alignSelf: 'flex-start', borderRadius: radius.control },
});
