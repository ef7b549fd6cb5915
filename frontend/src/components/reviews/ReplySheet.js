import { MAX_REVIEW_LENGTH, reviewReplySchema } from '@chalklane/common/schemas/reviews';
import { useToast } from '../../context/ToastContext';
import { useSaveReply } from '../../hooks/reviews';
import { FormSheet, TextField, useSchemaForm } from '../forms';
import { Column, Text } from '../ui';
import { Stars } from './Stars';

export const ReplySheet = ({ review, onClose }) => {
  const form = useSchemaForm(reviewReplySchema, { text: review.reply ?? '' });
  const saveReply = useSaveReply();
  const { showToast } = useToast();

  const submitReply = async ({ text }) => {
    await saveReply.mutateAsync({ id: review.id, text });
    showToast('Reply posted');
  };

  return (
    <FormSheet
      form={form}
      title={`Reply to ${review.reviewerName}`}
      submitLabel="Post reply"
      onSubmit={submitReply}
      onClose={onClose}
    >
      <Column gap="xs">
        <Stars rating={review.stars} />
        {review.text !== '' && (
          <Text variant="small" color="muted" numberOfLines={4}>
            {review.text}
          </Text>
        )}
      </Column>
      <TextField
        form={form}
        name="text"
        label="Your reply"
        hint="Everyone who opens your listing can read it."
        characterLimit={MAX_REVIEW_LENGTH}
        multiline
      />
    </FormSheet>
  );
};
