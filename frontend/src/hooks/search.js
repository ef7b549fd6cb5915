import { toSearchParams } from '@chalklane/common/search/searchState';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import * as searchApi from '../api/search';
import { TRANSIENT_QUERY, usePagedQuery } from './queryHelpers';
import { useDebouncedValue } from './useDebouncedValue';
import { useStoredState } from './useStoredState';

const MIN_SUGGESTION_LENGTH = 3;
const MAX_RECENT_SEARCH_COUNT = 6;
const NO_SEARCHES = [];

const getPointParams = (point) => ({ lat: point?.lat, lng: point?.lng });

/** The closest listings. Unlike other searches it is stored, so that Home draws at once. */
export const useNearbyListings = (point, { isEnabled }) => {
  const params = getPointParams(point);
  return usePagedQuery({
    queryKey: ['search', 'nearby', params],
    fetchPage: (cursor) => searchApi.searchListings({ ...params, cursor }),
    enabled: Boolean(point) && isEnabled,
  });
};

export const useSearchResults = (point, search) => {
  const params = { ...getPointParams(point), ...toSearchParams(search) };
  return usePagedQuery({
    queryKey: ['search', 'results', params],
    fetchPage: (cursor) => searchApi.searchListings({ ...params, cursor }),
    enabled: Boolean(point),
    ...TRANSIENT_QUERY,
  });
};

/** The pins and clusters within `bounds`. The previous ones stay on the map while these load. */
export const useMapResults = (point, search, bounds) => {
  const params = { ...getPointParams(point), ...toSearchParams(search), ...bounds };
  return useQuery({
    queryKey: ['search', 'map', params],
    queryFn: () => searchApi.searchMap(params),
    placeholderData: keepPreviousData,
    ...TRANSIENT_QUERY,
  });
};

/** Returns the listings near `point` whose names match the typed `text`. */
export const useListingSuggestions = (point, text) => {
  const params = { ...getPointParams(point), q: useDebouncedValue(text) };
  const query = useQuery({
    queryKey: ['search', 'suggestions', params],
    queryFn: () => searchApi.suggestListings(params),
    enabled: Boolean(point) && params.q.length >= MIN_SUGGESTION_LENGTH,
    ...TRANSIENT_QUERY,
  });
  return query.data?.items ?? [];
};

/** The texts that this account searched for on this device, newest first. */
export const useRecentSearches = () => {
  const { value: recentSearches, setValue } = useStoredState('recentSearches', NO_SEARCHES);
  return {
    recentSearches,
    addRecentSearch: (text) => {
      const otherTexts = recentSearches.filter(
        (other) => other.toLowerCase() !== text.toLowerCase(),
      );
      return setValue([text, ...otherTexts].slice(0, MAX_RECENT_SEARCH_COUNT));
    },
    clearRecentSearches: () => setValue(null),
  };
};
