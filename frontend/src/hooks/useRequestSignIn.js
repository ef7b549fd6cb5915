import { useNavigation } from '@react-navigation/native';
import { setDestination } from '../navigation/destination';

/**
 * Returns `requestSignIn({reason, nextRoute, onCancel})` for a guest. After sign-in the current stack
 * reopens, with `nextRoute` (`{name, params}`) above it. Going back instead calls `onCancel`.
 */
export const useRequestSignIn = () => {
  const navigation = useNavigation();
  return ({ reason, nextRoute, onCancel }) => {
    const routes = navigation.getState().routes.map(({ name, params }) => ({ name, params }));
    setDestination({ routes: nextRoute ? [...routes, nextRoute] : routes });
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      setDestination(null);
      onCancel?.();
    });
    navigation.navigate('SignIn', { reason });
  };
};
