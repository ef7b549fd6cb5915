import { MINUTE_MS } from '@chalklane/common/durations';
import { getDistanceKm } from '@chalklane/common/geo';
import { useQuery } from '@tanstack/react-query';
import { useAuth } from '../context/AuthContext';
import { useBrowsing } from '../context/BrowsingContext';
import { getDevicePosition } from '../services/location';

/**
 * @typedef {object} SearchPoint
 * @property {number} lat
 * @property {number} lng
 * @property {'device' | 'home' | 'place' | 'map'} source
 * @property {string} [label] absent if the point has to be named after its nearest place
 */

const GPS_JITTER_KM = 0.05;

/** Keeps the previous position unless the device has moved, so that cached results stay in use. */
const fetchDevicePosition = async ({ client, queryKey }) => {
  const previous = client.getQueryData(queryKey);
  const current = await getDevicePosition({ canPrompt: false });
  return previous && current && getDistanceKm(previous, current) < GPS_JITTER_KM
    ? previous
    : current;
};

/** @returns {SearchPoint | null} */
export const useHomePoint = () => {
  const { homeLat = null, homeLng, homeLabel } = useAuth().user ?? {};
  return homeLat === null ? null : { lat: homeLat, lng: homeLng, label: homeLabel, source: 'home' };
};

/**
 * The point that the user chose, else the device's position if that is permitted, else home.
 * @returns {{point: SearchPoint | null, isLocating: boolean}}
 */
export const useSearchPoint = () => {
  const { chosenPoint: lastChoice } = useBrowsing();
  const homePoint = useHomePoint();
  // Home may have been edited since it was chosen.
  const chosenPoint = lastChoice?.source === 'home' ? homePoint : lastChoice;
  const { data: position, isPending } = useQuery({
    queryKey: ['devicePosition'],
    queryFn: fetchDevicePosition,
    enabled: !chosenPoint,
    networkMode: 'always',
    staleTime: 2 * MINUTE_MS,
  });
  if (chosenPoint) return { point: chosenPoint, isLocating: false };
  if (isPending) return { point: null, isLocating: true };
  return { point: position ? { ...position, source: 'device' } : homePoint, isLocating: false };
};

/** Returns `addDistance(listing)`, which sets `distanceKm` if there is a search point. */
export const useAddDistance = () => {
  const { point } = useSearchPoint();
  return (listing) => (point ? { ...listing, distanceKm: getDistanceKm(point, listing) } : listing);
};
