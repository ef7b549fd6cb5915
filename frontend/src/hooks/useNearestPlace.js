import { skipToken, useQuery } from '@tanstack/react-query';
import * as placesApi from '../api/places';
import { TRANSIENT_QUERY } from './queryHelpers';

/** A query of the place that is nearest to `point`. It waits while `point` is null. */
export const useNearestPlace = (point) =>
  useQuery({
    queryKey: ['places', 'nearest', point?.lat, point?.lng],
    queryFn: point ? () => placesApi.findNearestPlace(point) : skipToken,
    staleTime: Infinity,
    ...TRANSIENT_QUERY,
  });
