import { idParamsSchema } from '@chalklane/common/schemas/fields';
import { shortlistSchema } from '@chalklane/common/schemas/shortlists';
import * as shortlists from './service.js';

const roles = ['learner'];

export const routes = [
  {
    method: 'GET',
    url: '/shortlist',
    summary: 'The learner’s shortlisted listings, newest first, in one page',
    roles,
    response: shortlistSchema,
    respond: async (context, { user }) => ({
      items: await shortlists.listShortlist(context, user),
      nextCursor: null,
    }),
  },
  {
    method: 'PUT',
    url: '/shortlist/:id',
    summary: 'Add a published listing to the shortlist',
    roles,
    params: idParamsSchema,
    write: (context, { user, params }) => shortlists.addToShortlist(context, user, params.id),
  },
  {
    method: 'DELETE',
    url: '/shortlist/:id',
    summary: 'Remove a listing from the shortlist',
    roles,
    params: idParamsSchema,
    write: (context, { user, params }) => shortlists.removeFromShortlist(context, user, params.id),
  },
];
