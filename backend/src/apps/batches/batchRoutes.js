import { batchChangesSchema, batchSchema, newBatchSchema } from '@chalklane/common/schemas/batches';
import {
  createPageSchema,
  idParamsSchema,
  listingScopeQuerySchema,
} from '@chalklane/common/schemas/fields';
import { buildSinglePage } from '../../platform/pagination.js';
import { createBatch, getOwnedBatch, listBatches, updateBatch } from './batches.js';

export const batchRoutes = [
  {
    method: 'GET',
    url: '/batches',
    summary: 'All batches of the signed-in provider, archived ones last',
    roles: ['provider'],
    query: listingScopeQuerySchema,
    response: createPageSchema(batchSchema),
    respond: async (context, { user, query }) =>
      buildSinglePage(await listBatches(context, user, query.listingId)),
  },
  {
    method: 'POST',
    url: '/batches',
    summary: 'Create a batch',
    roles: ['provider'],
    body: newBatchSchema,
    response: batchSchema,
    status: 201,
    write: (context, { user, body }) => createBatch(context, user, body),
    respond: (context, { user }, { recordId }) => getOwnedBatch(context, user, recordId),
  },
  {
    method: 'GET',
    url: '/batches/:id',
    summary: 'One batch',
    roles: ['provider'],
    params: idParamsSchema,
    response: batchSchema,
    respond: (context, { user, params }) => getOwnedBatch(context, user, params.id),
  },
  {
    method: 'PATCH',
    url: '/batches/:id',
    summary: 'Edit, archive or restore a batch',
    roles: ['provider'],
    params: idParamsSchema,
    body: batchChangesSchema,
    response: batchSchema,
    write: (context, { user, params, body }) => updateBatch(context, user, params.id, body),
    respond: (context, { user, params }) => getOwnedBatch(context, user, params.id),
  },
];
