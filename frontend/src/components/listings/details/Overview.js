import { getListingTypeLabel } from '@chalklane/common/catalogue';
import { formatDistance } from '@chalklane/common/geo';
import { getLowestFee } from '@chalklane/common/listings/feePlans';
import { summarizeListing } from '@chalklane/common/listings/format';
import { formatMoney } from '@chalklane/common/money';
import { formatRating } from '@chalklane/common/reviews';
import { formatCount, joinCaption } from '@chalklane/common/text';
import { createStyles, spacing } from '../../../styles/theme';
import { maxFontScales } from '../../../styles/typography';
import { Badge, Card, Column, Icon, IconLine, MaxFontScale, Row, Text } from '../../ui';
import { VerifiedBadge } from '../../verification/VerifiedBadge';

const NO_BREAK_SPACE = '\u00a0';

const describeRating = ({ ratingAvg, ratingCount }) =>
  ratingCount > 0
    ? { icon: 'star', value: formatRating(ratingAvg), label: formatCount(ratingCount, 'review') }
    : { value: 'New', label: 'no reviews' };

const describeExperience = ({ experienceYears }) =>
  experienceYears > 0 && { value: formatCount(experienceYears, 'year'), label: 'experience' };

/** Reads the plans, since an unsaved draft has no `feeFrom`. */
const describeLowestFee = ({ feePlans, currency }) => {
  const { feeFrom, feePeriod } = getLowestFee(feePlans);
  if (feeFrom === null) return null;
  return {
    color: 'success',
    prefix: feePlans.length > 1 && 'from ',
    value: feeFrom === 0 ? 'Free' : formatMoney(feeFrom, currency),
    label: `per ${feePeriod}`,
  };
};

const KeyFigures = ({ listing }) => {
  const styles = useStyles();
  const figures = [describeRating, describeExperience, describeLowestFee]
    .map((describeFigure) => describeFigure(listing))
    .filter(Boolean);
  return (
    <Card isPadded={false} style={styles.figures}>
      {figures.map(({ icon, color, prefix, value, label }, index) => (
        <Column key={label} align="center" style={[styles.figure, index > 0 && styles.divided]}>
          <Row gap="xs">
            {icon && <Icon name={icon} size={16} color="accent" />}
            <Text variant="bodyStrong" color={color} align="center">
              {prefix && (
                <Text variant="caption" color="muted">
                  {prefix}
                </Text>
              )}
              {value}
            </Text>
          </Row>
          <Text variant="caption" color="muted" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
};

export const Overview = ({ listing, replyTimeLabel }) => {
  const { distanceKm } = listing;
  const styles = useStyles();
  const placeText = joinCaption([
    listing.locality && `${getListingTypeLabel(listing.type)} in ${listing.locality}`,
    distanceKm !== undefined &&
      `${formatDistance(distanceKm, listing.locationApproximate)} away`.replaceAll(
        ' ',
        NO_BREAK_SPACE,
      ),
  ]);
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          {listing.name || 'Untitled listing'}
        </Text>
        <Text>{summarizeListing(listing)}</Text>
        {placeText !== '' && <IconLine icon="location-outline" color="muted" text={placeText} />}
        {replyTimeLabel && (
          <IconLine icon="chatbubble-ellipses-outline" color="muted" text={replyTimeLabel} />
        )}
      </Column>
      {(listing.verified || listing.freeDemo) && (
        <Row wrap style={listing.verified && styles.badgesWithTouchTarget}>
          {listing.verified && <VerifiedBadge listingId={listing.id} />}
          {listing.freeDemo && <Badge icon="gift-outline" label="Free demo" />}
        </Row>
      )}
      <MaxFontScale value={maxFontScales.compact}>
        <KeyFigures listing={listing} />
      </MaxFontScale>
    </Column>
  );
};

const useStyles = createStyles((colors) => ({
  badgesWithTouchTarget: { marginTop: -spacing.md, marginBottom: -spacing.xs, rowGap: 0 },
  figures: { flexDirection: 'row', paddingVertical: spacing.md },
  figure: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
