import { formatRating, STAR_VALUES } from '@chalklane/common/reviews';
import { formatCount } from '@chalklane/common/text';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../ui';

const getStarIcon = (rating, starValue) => {
  if (rating >= starValue - 0.25) return 'star';
  return rating >= starValue - 0.75 ? 'star-half' : 'star-outline';
};

/** Five stars, filled to the nearest half. */
export const Stars = ({ rating, size = 14 }) => (
  <Row
    accessible
    role="img"
    aria-label={`${Number(formatRating(rating))} out of 5 stars`}
    style={styles.stars}
  >
    {STAR_VALUES.map((starValue) => (
      <Icon key={starValue} name={getStarIcon(rating, starValue)} size={size} color="accent" />
    ))}
  </Row>
);

/** "★ 4.8 (23)", or "New" for a listing without reviews. */
export const RatingLabel = ({ ratingAvg, ratingCount }) => {
  if (!ratingCount) {
    return (
      <Text variant="smallStrong" color="primary">
        New
      </Text>
    );
  }
  return (
    <Row
      accessible
      role="img"
      aria-label={`Rated ${formatRating(ratingAvg)} in ${formatCount(ratingCount, 'review')}`}
      gap="xs"
    >
      <Icon name="star" size={14} color="accent" />
      <Text variant="smallStrong">{formatRating(ratingAvg)}</Text>
      <Text variant="small" color="muted">
        ({ratingCount})
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({ stars: { gap: 1 } });
