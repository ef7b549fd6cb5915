import { createPageSchema, idParamsSchema } from '@chalklane/common/schemas/fields';
import {
  reportInputSchema,
  reportQuerySchema,
  reportReceiptSchema,
  reportSchema,
  resolutionInputSchema,
} from '@chalklane/common/schemas/moderation';
import * as moderation from './service.js';

export const routes = [
  {
    method: 'POST',
    url: '/reports',
    summary: 'Report a listing, a review, a reply or one received message',
    body: reportInputSchema,
    status: 201,
    response: reportReceiptSchema,
    write: (context, { user, body }) => moderation.createReport(context, user, body),
    respond: (_context, _request, { recordId }) => ({ id: recordId }),
  },
  {
    method: 'GET',
    url: '/reports',
    summary: 'Open reports, oldest first, or resolved ones, newest first',
    roles: ['admin'],
    query: reportQuerySchema,
    response: createPageSchema(reportSchema),
    respond: (context, { query }) => moderation.listReports(context, query),
  },
  {
    method: 'POST',
    url: '/reports/:id/resolve',
    summary: 'Dismiss a report, remove what it is about, or suspend the author',
    roles: ['admin'],
    params: idParamsSchema,
    body: resolutionInputSchema,
    response: reportSchema,
    write: (context, { user, params, body }) =>
      moderation.resolveReport(context, user, params.id, body.resolution),
    respond: (context, { params }) => moderation.getReport(context, params.id),
  },
];
