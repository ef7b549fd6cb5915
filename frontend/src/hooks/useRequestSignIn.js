import { useNavigation } from '@react-navigation/native';
import { setDestination } from '../navigation/destination';

/**
 * Returns `requestSignIn({reason, params, nextRoute})` for a guest. After sign-in the current stack
 * reopens, with `params` merged into its top screen and `nextRoute` (`{name, params}`) above it.
 */
export const useRequestSignIn = () => {
  const navigation = useNavigation();
  return ({ reason, params, nextRoute }) => {
    const routes = navigation
      .getState()
      .routes.map((route) => ({ name: route.name, params: route.params }));
    routes.at(-1).params = { ...routes.at(-1).params, ...params };
    setDestination({ routes: nextRoute ? [...routes, nextRoute] : routes });
    navigation.navigate('SignIn', { reason });
  };
};
