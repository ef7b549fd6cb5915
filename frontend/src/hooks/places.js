import { HOUR_MS } from '@chalklane/common/durations';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import * as placesApi from '../api/places';
import { checkLocationPermission, getDevicePosition } from '../services/location';
import { TRANSIENT_QUERY } from './queryHelpers';
import { useDebouncedValue } from './useDebouncedValue';

export const MIN_PLACE_QUERY_LENGTH = 2;

const LOCATION_MESSAGES = {
  location_denied: 'Chalklane isn’t allowed to use your location. Type your area instead.',
  location_unavailable: 'We couldn’t find your location. Switch it on, or type your area instead.',
};

const createLocationError = (code) => Object.assign(new Error(LOCATION_MESSAGES[code]), { code });

// Ranking needs only the neighbourhood, so the exact point is not sent with each keystroke.
const roundPoint = ({ lat, lng }) => ({ lat: lat.toFixed(2), lng: lng.toFixed(2) });

/**
 * A debounced query whose `data` is `{items}`: the places that match `text`, favouring those around
 * the optional `nearPoint`. `data` is undefined while `text` is too short.
 */
export const usePlaceSuggestions = (text, nearPoint) => {
  const q = useDebouncedValue(text.trim());
  const params = { q, ...(nearPoint && roundPoint(nearPoint)) };
  const isSearchable = q.length >= MIN_PLACE_QUERY_LENGTH;
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['places', 'suggestions', params],
    queryFn: () => placesApi.searchPlaces(params),
    enabled: isSearchable,
    staleTime: HOUR_MS,
    placeholderData: isSearchable ? keepPreviousData : undefined,
  });
};

/**
 * A mutation that asks for permission and resolves to the nearest place, with the device's own
 * `lat` and `lng`. Its error's `message` is fit to show.
 */
export const useLocateDevice = () =>
  useMutation({
    mutationFn: async () => {
      const position = await getDevicePosition({ canPrompt: true });
      if (position) return { ...(await placesApi.findNearestPlace(position)), ...position };
      throw createLocationError(
        (await checkLocationPermission()) ? 'location_unavailable' : 'location_denied',
      );
    },
  });
