import { createPageSchema } from '@chalklane/common/schemas/fields';
import {
  listingCardSchema,
  mapQuerySchema,
  searchMapSchema,
  searchPageSchema,
  searchQuerySchema,
  suggestionQuerySchema,
} from '@chalklane/common/schemas/search';
import * as search from './service.js';

export const routes = [
  {
    method: 'GET',
    url: '/listings',
    summary: 'Search the published listings around a point',
    isPublic: true,
    query: searchQuerySchema,
    response: searchPageSchema,
    respond: (context, { query }, { reply }) => {
      reply.type('application/json; charset=utf-8');
      return search.searchListings(context, query);
    },
  },
  {
    method: 'GET',
    url: '/listings/map',
    summary: 'The same search as pins and clusters in a viewport',
    isPublic: true,
    query: mapQuerySchema,
    response: searchMapSchema,
    respond: (context, { query }) => search.searchMap(context, query),
  },
  {
    method: 'GET',
    url: '/listings/suggestions',
    summary: 'The nearest listings whose names match a partly typed text',
    isPublic: true,
    query: suggestionQuerySchema,
    response: createPageSchema(listingCardSchema),
    respond: async (context, { query }) => ({
      items: await search.suggestListings(context, query),
      nextCursor: null,
    }),
  },
];
