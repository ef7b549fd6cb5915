import { useNavigation } from '@react-navigation/native';
import { useAuth } from '../../context/AuthContext';
import { useDeleteReply, useDeleteReview } from '../../hooks/reviews';
import { useOpenReport } from '../../hooks/signedInRoutes';
import { useConfirmedDeletion } from './useConfirmedDeletion';

/** Returns the ActionSheet actions that the current user has on `review` and on its reply. */
export const useReviewActions = ({ review, canReply, onEditReply }) => {
  const navigation = useNavigation();
  const isOwnReview = useAuth().user?.id === review.learnerId;
  const openReport = useOpenReport();
  const deleteReview = useConfirmedDeletion('review', useDeleteReview());
  const deleteReply = useConfirmedDeletion('reply', useDeleteReply());
  const editReview = () => navigation.navigate('ReviewEditor', { listingId: review.listingId });

  const listAuthorActions = (noun, onEdit, onDelete) => [
    { title: `Edit your ${noun}`, icon: 'create-outline', onPress: onEdit },
    {
      title: `Delete your ${noun}`,
      icon: 'trash-outline',
      tone: 'danger',
      onPress: () => onDelete(review.id),
    },
  ];

  const listReaderActions = (targetType) => [
    {
      title: `Report the ${targetType}`,
      icon: 'flag-outline',
      tone: 'muted',
      onPress: () => openReport({ targetType, targetId: review.id }),
    },
  ];

  const reviewActions = isOwnReview
    ? listAuthorActions('review', editReview, deleteReview)
    : listReaderActions('review');
  const replyActions = canReply
    ? listAuthorActions('reply', onEditReply, deleteReply)
    : listReaderActions('reply');
  return review.reply ? [...reviewActions, ...replyActions] : reviewActions;
};
