import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../ui';

/** The state of a provider screen that needs a listing. `message` says why. */
export const NoListingState = ({
  message = 'Batches and students belong to a listing. A draft is enough; publish it when you like.',
}) => {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="storefront-outline"
      title="Start with your listing"
      message={message}
      action={{ title: 'Create your listing', onPress: () => navigation.navigate('ListingEditor') }}
    />
  );
};
