import { useNavigation } from '@react-navigation/native';
import { useAuth } from '../context/AuthContext';
import { useRequestSignIn } from './useRequestSignIn';

/** Returns `openReport(targetType, targetId)`, which asks a guest to sign in first. */
export const useOpenReport = () => {
  const navigation = useNavigation();
  const { user } = useAuth();
  const requestSignIn = useRequestSignIn();
  return (targetType, targetId) => {
    const params = { targetType, targetId };
    if (user) navigation.navigate('Report', params);
    else
      requestSignIn({ reason: 'Sign in to send a report', nextRoute: { name: 'Report', params } });
  };
};
