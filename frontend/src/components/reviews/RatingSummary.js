import { formatRating } from '@chalklane/common/reviews';
import { formatCount } from '@chalklane/common/text';
import { Card, Column, ProgressBar, Row, Text } from '../ui';
import { Stars } from './Stars';

/** The mean rating beside a bar for each star value. */
export const RatingSummary = ({ ratingAvg, ratingCount, starCounts }) => (
  <Card>
    <Row gap="xl">
      <Column align="center" gap="xs">
        <Text variant="display">{formatRating(ratingAvg)}</Text>
        <Stars rating={ratingAvg} size={16} />
        <Text variant="caption" color="muted">
          {formatCount(ratingCount, 'review')}
        </Text>
      </Column>
      <Row fill align="stretch">
        <Column aria-hidden align="center">
          {starCounts.map(({ stars }) => (
            <Text key={stars} variant="captionStrong">
              {stars}
            </Text>
          ))}
        </Column>
        <Column fill justify="space-around">
          {starCounts.map(({ stars, count }) => (
            <ProgressBar
              key={stars}
              tone="accent"
              percent={(100 * count) / ratingCount}
              label={`${formatCount(stars, 'star')}: ${formatCount(count, 'review')}`}
            />
          ))}
        </Column>
        <Column aria-hidden align="flex-end">
          {starCounts.map(({ stars, count }) => (
            <Text key={stars} variant="caption" color="muted">
              {count}
            </Text>
          ))}
        </Column>
      </Row>
    </Row>
  </Card>
);
