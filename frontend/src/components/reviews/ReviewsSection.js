import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useReviews } from '../../hooks/reviews';
import { QueryView } from '../layout';
import { Button, ListRow, RowGroup, Section } from '../ui';
import { RatingSummary } from './RatingSummary';
import { ReplySheet } from './ReplySheet';
import { ReviewCard } from './ReviewCard';
import { WriteReviewButton } from './WriteReviewButton';

const PREVIEW_COUNT = 2;

const LatestReviews = ({ listingId, reviews }) => {
  const navigation = useNavigation();
  const [replyTarget, setReplyTarget] = useState(null);
  return (
    <>
      {reviews.ratingCount > 0 ? (
        <RatingSummary {...reviews} />
      ) : (
        <RowGroup>
          <ListRow
            icon="star-outline"
            title="No reviews yet"
            subtitle="Only those who have joined a class here can write one."
          />
        </RowGroup>
      )}
      {reviews.items.slice(0, PREVIEW_COUNT).map((review) => (
        <ReviewCard
          key={review.id}
          review={review}
          listingName={reviews.listingName}
          onReply={reviews.canReply ? setReplyTarget : undefined}
        />
      ))}
      {reviews.ratingCount > PREVIEW_COUNT && (
        <Button
          title={`See all ${reviews.ratingCount} reviews`}
          variant="outline"
          onPress={() => navigation.navigate('Reviews', { listingId })}
        />
      )}
      {reviews.canReview && (
        <WriteReviewButton
          listingId={listingId}
          ownReview={reviews.ownReview}
          variant="secondary"
        />
      )}
      {replyTarget && <ReplySheet review={replyTarget} onClose={() => setReplyTarget(null)} />}
    </>
  );
};

export const ReviewsSection = ({ listingId }) => (
  <Section title="Reviews">
    <QueryView query={useReviews(listingId)}>
      {(reviews) => <LatestReviews listingId={listingId} reviews={reviews} />}
    </QueryView>
  </Section>
);
