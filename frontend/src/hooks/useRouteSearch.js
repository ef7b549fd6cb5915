import { readSearchState, toSearchParams } from '@chalklane/common/search/searchState';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

/** Keeps a SearchState in the route's params, where it survives a deep link and a sign-in. */
export const useRouteSearch = () => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const search = useMemo(() => readSearchState(params), [params]);
  return [search, (nextSearch) => navigation.replaceParams(toSearchParams(nextSearch))];
};
