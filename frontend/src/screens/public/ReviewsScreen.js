import { useState } from 'react';
import { Screen } from '../../components/layout';
import { List } from '../../components/lists/List';
import { RatingSummary } from '../../components/reviews/RatingSummary';
import { ReplySheet } from '../../components/reviews/ReplySheet';
import { ReviewCard } from '../../components/reviews/ReviewCard';
import { WriteReviewButton } from '../../components/reviews/WriteReviewButton';
import { Notice } from '../../components/ui';
import { useReviews } from '../../hooks/reviews';

const ELIGIBILITY_MESSAGE = 'Only those who have joined a class here can write a review.';

export const ReviewsScreen = ({ route }) => {
  const { listingId } = route.params;
  const reviewsQuery = useReviews(listingId);
  const reviews = reviewsQuery.data;
  const [replyTarget, setReplyTarget] = useState(null);

  const summary = reviews?.ratingCount ? (
    <>
      <RatingSummary {...reviews} />
      <Notice tone="muted" icon="shield-checkmark-outline" message={ELIGIBILITY_MESSAGE} />
    </>
  ) : undefined;

  return (
    <Screen
      title="Reviews"
      subtitle={reviews?.listingName}
      footer={
        reviews?.canReview && (
          <WriteReviewButton listingId={listingId} ownReview={reviews.ownReview} />
        )
      }
    >
      <List
        query={reviewsQuery}
        header={summary}
        empty={{ icon: 'star-outline', title: 'No reviews yet', message: ELIGIBILITY_MESSAGE }}
        renderItem={({ item }) => (
          <ReviewCard
            review={item}
            listingName={reviews.listingName}
            onReply={reviews.canReply ? setReplyTarget : undefined}
          />
        )}
      />
      {replyTarget && <ReplySheet review={replyTarget} onClose={() => setReplyTarget(null)} />}
    </Screen>
  );
};
