import { createPageSchema } from '@chalklane/common/schemas/fields';
import { placeQuerySchema, placeSchema, pointQuerySchema } from '@chalklane/common/schemas/places';
import * as places from './service.js';

export const routes = [
  {
    method: 'GET',
    url: '/places',
    summary: 'Places that match a prefix or a whole address, best first',
    isPublic: true,
    query: placeQuerySchema,
    response: createPageSchema(placeSchema),
    respond: async (context, { query }) => ({
      items: await places.searchPlaces(context, query),
      nextCursor: null,
    }),
  },
  {
    method: 'GET',
    url: '/places/nearest',
    summary: 'The locality or town that is closest to a point',
    isPublic: true,
    query: pointQuerySchema,
    response: placeSchema,
    respond: (context, { query }) => places.findNearestPlace(context, query),
  },
];
