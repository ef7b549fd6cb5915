import { useNavigation } from '@react-navigation/native';
import { Button } from '../ui';

export const WriteReviewButton = ({ listingId, ownReview, variant }) => {
  const navigation = useNavigation();
  return (
    <Button
      title={ownReview ? 'Edit your review' : 'Write a review'}
      icon="create-outline"
      variant={variant}
      onPress={() => navigation.navigate('ReviewEditor', { listingId })}
    />
  );
};
