import { getDistanceKm } from '@chalklane/common/geo';
import { MAX_RADIUS_KM } from '@chalklane/common/schemas/search';
import { useEffect, useRef } from 'react';
import { useBrowsing } from '../../../context/BrowsingContext';
import { getRegionAround, getRegionRadii } from '../../../utils/mapRegions';

// The view may reach this far beyond the circle before "Search this area" is offered.
const OVERSHOOT_FACTOR = 1.25;

const getCircleKey = ({ lat, lng, radiusKm }) => `${lat}:${lng}:${radiusKm}`;

/**
 * Keeps the map and the searched `circle` together. The map moves to a circle that was set elsewhere,
 * and `searchVisibleArea()` moves the circle to the map's `region`.
 */
export const useSearchArea = ({ mapRef, circle, region, onRadiusChange }) => {
  const { setChosenPoint } = useBrowsing();
  const visibleCircleKeyRef = useRef(getCircleKey(circle));
  const { lat, lng, radiusKm } = circle;

  useEffect(() => {
    const circleKey = getCircleKey({ lat, lng, radiusKm });
    if (circleKey === visibleCircleKeyRef.current) return;
    visibleCircleKeyRef.current = circleKey;
    mapRef.current.moveTo(getRegionAround({ lat, lng }, radiusKm));
  }, [mapRef, lat, lng, radiusKm]);

  const { innerKm, outerKm } = getRegionRadii(region);
  const reachKm = getDistanceKm(circle, region) + Math.min(innerKm, MAX_RADIUS_KM);

  const searchVisibleArea = () => {
    const center = { lat: region.lat, lng: region.lng };
    const nextRadiusKm = Math.min(Math.ceil(outerKm), MAX_RADIUS_KM);
    visibleCircleKeyRef.current = getCircleKey({ ...center, radiusKm: nextRadiusKm });
    setChosenPoint({ ...center, source: 'map' });
    onRadiusChange(nextRadiusKm);
  };

  return { isViewOutsideCircle: reachKm > radiusKm * OVERSHOOT_FACTOR, searchVisibleArea };
};
