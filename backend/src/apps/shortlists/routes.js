import { idParamsSchema } from '@chalklane/common/schemas/fields';
import { shortlistSchema } from '@chalklane/common/schemas/shortlists';
import { buildSinglePage } from '../../platform/pagination.js';
import * as shortlists from './service.js';

export const routes = [
  {
    method: 'GET',
    url: '/shortlist',
    summary: 'The learner’s shortlisted listings, newest first, in one page',
    roles: ['learner'],
    response: shortlistSchema,
    respond: async (context, { user }) =>
      buildSinglePage(await shortlists.listShortlist(context, user)),
  },
  {
    method: 'PUT',
    url: '/shortlist/:id',
    summary: 'Add a published listing to the shortlist',
    roles: ['learner'],
    params: idParamsSchema,
    write: (context, { user, params }) => shortlists.addToShortlist(context, user, params.id),
  },
  {
    method: 'DELETE',
    url: '/shortlist/:id',
    summary: 'Remove a listing from the shortlist',
    roles: ['learner'],
    params: idParamsSchema,
    write: (context, { user, params }) => shortlists.removeFromShortlist(context, user, params.id),
  },
];
