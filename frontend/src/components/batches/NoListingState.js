import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../ui';

export const NoListingState = () => {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="storefront-outline"
      title="Start with your listing"
      message="Batches and students belong to a listing. A draft is enough; publish it when you like."
      action={{ title: 'Create your listing', onPress: () => navigation.navigate('ListingEditor') }}
    />
  );
};
