import { batchChangesSchema, batchSchema, newBatchSchema } from '@chalklane/common/schemas/batches';
import { createPageSchema, idParamsSchema, idSchema } from '@chalklane/common/schemas/fields';
import { z } from 'zod';
import { createBatch, getOwnedBatch, listBatches, updateBatch } from './batches.js';

const roles = ['provider'];

export const batchRoutes = [
  {
    method: 'GET',
    url: '/batches',
    summary: 'All batches of the signed-in provider, archived ones last',
    roles,
    query: z.object({ listingId: idSchema.optional() }),
    response: createPageSchema(batchSchema),
    respond: async (context, { user, query }) => ({
      items: await listBatches(context, user, query.listingId),
      nextCursor: null,
    }),
  },
  {
    method: 'POST',
    url: '/batches',
    summary: 'Create a batch',
    roles,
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
    roles,
    params: idParamsSchema,
    response: batchSchema,
    respond: (context, { user, params }) => getOwnedBatch(context, user, params.id),
  },
  {
    method: 'PATCH',
    url: '/batches/:id',
    summary: 'Edit, archive or restore a batch',
    roles,
    params: idParamsSchema,
    body: batchChangesSchema,
    response: batchSchema,
    write: (context, { user, params, body }) => updateBatch(context, user, params.id, body),
    respond: (context, { user, params }) => getOwnedBatch(context, user, params.id),
  },
];
