import { useNavigation } from '@react-navigation/native';
import { useAuth } from '../context/AuthContext';
import { useRequestSignIn } from './useRequestSignIn';

/** Returns `openRoute(params)`. A guest sees Sign in, with `reason`, and then the route. */
const useOpenSignedInRoute = (name, reason) => {
  const navigation = useNavigation();
  const { user } = useAuth();
  const requestSignIn = useRequestSignIn();
  return (params) =>
    user
      ? navigation.navigate(name, params)
      : requestSignIn({ reason, nextRoute: { name, params } });
};

/** Returns `openEnquiry(listingId, searchSummary)`. */
export const useOpenEnquiry = () => {
  const openRoute = useOpenSignedInRoute('Enquiry', 'Sign in to send your enquiry');
  return (listingId, searchSummary) =>
    openRoute({ listingId, ...(searchSummary && { searchSummary }) });
};

/** Returns `openReport({targetType, targetId})`. */
export const useOpenReport = () => useOpenSignedInRoute('Report', 'Sign in to send a report');
