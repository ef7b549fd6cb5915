import { formatTimeAgo } from '@chalklane/common/dates';
import { joinCaption } from '@chalklane/common/text';
import { useState } from 'react';
import { createStyles, radius, spacing } from '../../styles/theme';
import { ActionSheet } from '../modals/ActionSheet';
import { Avatar, Button, Card, Column, IconButton, Row, Text } from '../ui';
import { Stars } from './Stars';
import { useReviewActions } from './useReviewActions';

/** `onReply(review)` is given for the listing's owner only. */
export const ReviewCard = ({ review, listingName, onReply }) => {
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openReply = () => onReply(review);
  const actions = useReviewActions({ review, canReply: Boolean(onReply), onEditReply: openReply });
  return (
    <Card>
      <Row gap="md">
        <Avatar name={review.reviewerName} />
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {review.reviewerName}
          </Text>
          <Row wrap style={styles.caption}>
            <Stars rating={review.stars} />
            <Text variant="caption" color="muted">
              {joinCaption([formatTimeAgo(review.createdAt), review.editedAt && 'edited'])}
            </Text>
          </Row>
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          color="muted"
          label={`Options for the review by ${review.reviewerName}`}
          onPress={() => setIsMenuOpen(true)}
          style={styles.menuButton}
        />
      </Row>
      {review.text !== '' && <Text variant="small">{review.text}</Text>}
      {review.reply && (
        <Column gap="xs" style={styles.reply}>
          <Text variant="captionStrong" color="muted" numberOfLines={1}>
            Reply from {listingName}
          </Text>
          <Text variant="small">{review.reply}</Text>
        </Column>
      )}
      {onReply && !review.reply && (
        <Row>
          <Button
            title="Reply"
            icon="arrow-undo-outline"
            variant="secondary"
            size="small"
            onPress={openReply}
          />
        </Row>
      )}
      {isMenuOpen && (
        <ActionSheet
          title={`Review by ${review.reviewerName}`}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
};

const useStyles = createStyles((colors) => ({
  caption: { rowGap: 0 },
  menuButton: { marginHorizontal: -spacing.sm },
  reply: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.background },
}));
