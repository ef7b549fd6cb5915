import { getDistanceKm } from '@chalklane/common/geo';
import { roundToGrid } from '@chalklane/common/listings/privacy';
import { findNearestPlace, geocodeAddress } from '../places/service.js';

const MAX_LOCALITY_DISTANCE_KM = 4;

/** The place that the address names, if the pin agrees with it, and else the one nearest the pin. */
const findPlaceOfPin = async (context, pin, address) => {
  // The locality is public, so it must not narrow the pin down further than the grid does.
  const point = roundToGrid(pin);
  const nearestPlace = await findNearestPlace(context, point);
  const namedPlace =
    address && (await geocodeAddress(context, { address, country: nearestPlace.country }));
  const isNearby = namedPlace && getDistanceKm(namedPlace, point) <= MAX_LOCALITY_DISTANCE_KM;
  return isNearby ? namedPlace : nearestPlace;
};

const buildLocation = (place, pin, locationApproximate) => ({
  place,
  columns: {
    pinLat: pin?.lat ?? null,
    pinLng: pin?.lng ?? null,
    locality: place?.label ?? null,
    placeId: place?.placeId ?? null,
    locationApproximate,
    ...(place && { country: place.country }),
  },
});

/**
 * Applies `changes` to the location: a confirmed pin wins, and a new address without one is geocoded.
 * @returns {Promise<{place: object | null, columns: object}>} `place` is null if the location is
 *   unchanged or the address matches nothing
 */
export const resolveLocation = async (context, listing, changes) => {
  const { address = listing.address, lat, lng, locationApproximate } = changes;
  const isSameAddress = address === listing.address;
  const isSamePin = lat === listing.pinLat && lng === listing.pinLng;
  if (isSameAddress && (lat === undefined || isSamePin)) return { place: null, columns: {} };

  if (typeof lat === 'number') {
    const place = await findPlaceOfPin(context, { lat, lng }, address);
    const isApproximate = locationApproximate ?? (isSamePin && listing.locationApproximate);
    return buildLocation(place, { lat, lng }, isApproximate);
  }
  const place = address ? await geocodeAddress(context, { address }) : null;
  return buildLocation(place, place, place?.precision === 'town');
};
