import { getModeLabel } from '@chalklane/common/catalogue';
import { formatDistance } from '@chalklane/common/geo';
import { formatMoney } from '@chalklane/common/money';
import { joinCaption } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useComparison } from '../../hooks/useComparison';
import { useShortlistToggle } from '../../hooks/useShortlistToggle';
import { radius, spacing, TOUCH_TARGET } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { RatingLabel } from '../reviews/Stars';
import {
  Badge,
  Card,
  Column,
  Divider,
  Icon,
  IconButton,
  MaxFontScale,
  Row,
  Text,
  Touchable,
} from '../ui';
import { ListingCover } from './ListingCover';

const FeeFrom = ({ listing: { feeFrom, currency, feePeriod } }) => (
  <Text variant="caption" color="muted">
    from{' '}
    <Text variant="bodyStrong" color="success">
      {formatMoney(feeFrom, currency)}
    </Text>{' '}
    / {feePeriod}
  </Text>
);

const Badges = ({ listing: { verified, freeDemo, modes } }) => {
  const remoteModes = modes.filter((mode) => mode !== 'at_center');
  if (!verified && !freeDemo && remoteModes.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {verified && <Badge icon="shield-checkmark" label="Verified" tone="success" />}
      {freeDemo && <Badge label="Free demo" />}
      {remoteModes.map((mode) => (
        <Badge key={mode} label={getModeLabel(mode)} tone="muted" />
      ))}
    </Row>
  );
};

const VerifiedIcon = () => (
  <Row accessible role="img" aria-label="Verified">
    <Icon name="shield-checkmark" size={16} color="success" />
  </Row>
);

const CompareCheckbox = ({ listing, searchSummary }) => {
  const { isCompared, toggleCompared } = useComparison();
  const isChecked = isCompared(listing.id);
  const color = isChecked ? 'primary' : 'muted';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`Compare ${listing.name}`}
      onPress={() => toggleCompared(listing, searchSummary)}
      style={styles.checkbox}
    >
      <Icon name={isChecked ? 'checkbox' : 'square-outline'} color={color} />
      <Text variant="small" color={color}>
        Compare
      </Text>
    </Touchable>
  );
};

const ShortlistCheckbox = ({ listing }) => {
  const { isShortlisted, toggleShortlisted } = useShortlistToggle(listing.id);
  return (
    <IconButton
      role="checkbox"
      aria-checked={isShortlisted}
      label={`Shortlist ${listing.name}`}
      icon={isShortlisted ? 'heart' : 'heart-outline'}
      color={isShortlisted ? 'danger' : 'muted'}
      onPress={toggleShortlisted}
      style={styles.heart}
    />
  );
};

/**
 * A search result. `searchSummary` is passed on to the enquiry that it may lead to. `isCompact` is
 * the map's mini card, which covers as little of the map as it can.
 */
export const ListingCard = ({ listing, searchSummary, isCompact, style }) => {
  const navigation = useNavigation();
  const { id: listingId, name, category, coverUrl, distanceKm, locationApproximate } = listing;
  const placeText = joinCaption([
    distanceKm !== undefined && formatDistance(distanceKm, locationApproximate),
    listing.locality?.split(',')[0],
  ]);
  const openDetail = () =>
    navigation.navigate('ListingDetail', { listingId, ...(searchSummary && { searchSummary }) });

  return (
    <Card isPadded={false} style={style}>
      <Touchable onPress={openDetail}>
        <Column gap="md" style={styles.body}>
          <Row gap="md" align="flex-start">
            <ListingCover
              name={name}
              category={category}
              photoUrl={coverUrl}
              style={[styles.cover, isCompact && styles.compactCover]}
            />
            <Column fill gap="xs">
              <Row gap="xs" style={styles.name}>
                <Text variant="bodyStrong" numberOfLines={isCompact ? 1 : 3}>
                  {name}
                </Text>
                {isCompact && listing.verified && <VerifiedIcon />}
              </Row>
              <Text variant="small" color="muted" numberOfLines={isCompact ? 1 : 2}>
                {listing.summary}
              </Text>
              <Row wrap style={styles.figures}>
                <RatingLabel {...listing} />
                <Text variant="small" numberOfLines={1} style={styles.place}>
                  {placeText}
                </Text>
              </Row>
            </Column>
          </Row>
          {!isCompact && <Badges listing={listing} />}
        </Column>
      </Touchable>
      <Divider />
      <MaxFontScale value={maxFontScales.compact}>
        <Row justify="space-between" gap="xs" style={styles.footer}>
          <FeeFrom listing={listing} />
          <CompareCheckbox listing={listing} searchSummary={searchSummary} />
        </Row>
      </MaxFontScale>
      <ShortlistCheckbox listing={listing} />
    </Card>
  );
};

const styles = StyleSheet.create({
  body: { padding: spacing.md },
  cover: { width: 80, height: 80, borderRadius: radius.control },
  compactCover: { width: 72, height: 72 },
  name: { marginRight: spacing.xxl },
  figures: { rowGap: 0 },
  // A long locality is cut short. The line wraps only if the distance would not fit.
  place: { flexBasis: 88, flexGrow: 1 },
  footer: { paddingLeft: spacing.md },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
  },
  heart: { position: 'absolute', top: 2, right: 2 },
});
