import { formatReviewerName } from '@chalklane/common/reviews';
import { MAX_REVIEW_LENGTH, newReviewSchema } from '@chalklane/common/schemas/reviews';
import { useEffect, useState } from 'react';
import { FormScreen, TextField, useSchemaForm } from '../../components/forms';
import { QueryScreen, Screen } from '../../components/layout';
import { StarsField } from '../../components/reviews/StarsField';
import { useConfirmedDeletion } from '../../components/reviews/useConfirmedDeletion';
import { Button, EmptyState } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useToast } from '../../context/ToastContext';
import { useCreateReview, useDeleteReview, useReviews, useUpdateReview } from '../../hooks/reviews';

const ReviewForm = ({ listingId, listingName, ownReview, onSaved, onDeleted }) => {
  const { user } = useAuth();
  const { showToast } = useToast();
  const form = useSchemaForm(newReviewSchema, {
    stars: ownReview?.stars ?? null,
    text: ownReview?.text ?? '',
  });
  const createReview = useCreateReview();
  const updateReview = useUpdateReview();
  const requestDeletion = useConfirmedDeletion('review', useDeleteReview());

  const saveReview = async (values) => {
    if (ownReview) await updateReview.mutateAsync({ id: ownReview.id, ...values });
    else await createReview.mutateAsync({ listingId, ...values });
    showToast(ownReview ? 'Review updated' : 'Thank you for your review');
    onSaved();
  };

  const deleteReview = async () => {
    if (await requestDeletion(ownReview.id)) onDeleted();
  };

  return (
    <FormScreen
      form={form}
      title={ownReview ? 'Your review' : 'Write a review'}
      subtitle={listingName}
      submitLabel={ownReview ? 'Save changes' : 'Post review'}
      onSubmit={saveReview}
    >
      <StarsField form={form} name="stars" label="How were the classes?" />
      <TextField
        form={form}
        name="text"
        label="What should others know?"
        placeholder="The teaching, the pace, the progress you’ve seen…"
        hint={`Your review is public, under the name “${formatReviewerName(user.name)}”`}
        characterLimit={MAX_REVIEW_LENGTH}
        isOptional
        multiline
      />
      {ownReview && (
        <Button
          title="Delete your review"
          icon="trash-outline"
          variant="dangerText"
          onPress={deleteReview}
        />
      )}
    </FormScreen>
  );
};

const NOT_ENROLLED_STATE = {
  icon: 'star-outline',
  title: 'Join a class first',
  message: 'You can write a review once you have joined a class here.',
};

const BANNED_STATE = {
  icon: 'flag-outline',
  tone: 'muted',
  title: 'Your review was removed',
  message: 'It broke our terms of use, so you can’t review this listing again.',
};

const IneligibleScreen = ({ listingName, isBanned }) => (
  <Screen title="Write a review" subtitle={listingName}>
    <EmptyState {...(isBanned ? BANNED_STATE : NOT_ENROLLED_STATE)} />
  </Screen>
);

export const ReviewEditorScreen = ({ navigation, route }) => {
  const { listingId } = route.params;
  const reviewsQuery = useReviews(listingId);
  const [isDeleted, setIsDeleted] = useState(false);

  // The form unmounts first, so that its guard does not ask about edits to a deleted review.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);
  if (isDeleted) return <Screen title="Your review" />;

  return (
    <QueryScreen title="Your review" query={reviewsQuery}>
      {({ listingName, ownReview, canReview, isBanned }) =>
        canReview ? (
          <ReviewForm
            key={ownReview?.id}
            listingId={listingId}
            listingName={listingName}
            ownReview={ownReview}
            onSaved={() => navigation.goBack()}
            onDeleted={() => setIsDeleted(true)}
          />
        ) : (
          <IneligibleScreen listingName={listingName} isBanned={isBanned} />
        )
      }
    </QueryScreen>
  );
};
