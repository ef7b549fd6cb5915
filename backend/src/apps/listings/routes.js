import { createPageSchema } from '@chalklane/common/schemas/fields';
import { ownListingSummarySchema } from '@chalklane/common/schemas/listings';
import * as listings from './service.js';

export const routes = [
  {
    method: 'GET',
    url: '/my/listings',
    summary: 'All listings of the signed-in provider',
    roles: ['provider'],
    response: createPageSchema(ownListingSummarySchema),
    respond: async (context, { user }) => ({
      items: await listings.listOwnedListings(context, user),
      nextCursor: null,
    }),
  },
];
