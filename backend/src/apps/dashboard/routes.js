import { dashboardQuerySchema, dashboardSchema } from '@chalklane/common/schemas/dashboard';
import { getDashboard } from './service.js';

export const routes = [
  {
    method: 'GET',
    url: '/dashboard',
    summary: 'Everything on a provider’s Dashboard, for one listing or all',
    roles: ['provider'],
    query: dashboardQuerySchema,
    response: dashboardSchema,
    respond: (context, { user, query }) => getDashboard(context, user, query.listingId),
  },
];
