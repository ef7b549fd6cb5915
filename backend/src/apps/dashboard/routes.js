import { dashboardSchema } from '@chalklane/common/schemas/dashboard';
import { listingScopeQuerySchema } from '@chalklane/common/schemas/fields';
import { getDashboard } from './service.js';

export const routes = [
  {
    method: 'GET',
    url: '/dashboard',
    summary: 'Everything on a provider’s Dashboard, for one listing or all',
    roles: ['provider'],
    query: listingScopeQuerySchema,
    response: dashboardSchema,
    respond: (context, { user, query }) => getDashboard(context, user, query.listingId),
  },
];
