import { createPublishedListing } from '../../../test/factories/listings.js';
import { fetchResults, offsetPoint } from '../../../test/factories/search.js';
import { createProvider } from '../../../test/factories/users.js';

const AREA_SPACING_DEGREES = 2;
let areaCount = 0;

/** Gives a test a provider and a search point that is far from the listings of every other test. */
export const createArea = async (backend) => {
  areaCount += 1;
  const center = { lat: 20, lng: areaCount * AREA_SPACING_DEGREES };
  const provider = await createProvider(backend);
  const search = (parameters, path) =>
    fetchResults(backend.guest, { ...center, ...parameters }, path);
  return {
    center,
    provider,
    search,
    /** Publishes a listing `distanceKm` north of the search point. */
    publishListing: ({ distanceKm = 1, ...fields } = {}) =>
      createPublishedListing(backend, provider, { ...offsetPoint(center, distanceKm), ...fields }),
    findNames: async (parameters, path) =>
      (await search(parameters, path)).items.map(({ name }) => name),
  };
};
