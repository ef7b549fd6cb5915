import { idParamsSchema } from '@chalklane/common/schemas/fields';
import {
  importQuerySchema,
  importResultSchema,
  MAX_IMPORT_BYTES,
} from '@chalklane/common/schemas/rosterImport';
import { readFilePart } from '../../platform/http/filePart.js';
import { runIdempotentWrite } from '../../platform/http/idempotency.js';
import { getOwnedBatch } from './batches.js';
import { parseRoster } from './import/roster.js';
import { applyImport, previewImport } from './rosterImport.js';

export const importRoutes = [
  {
    method: 'POST',
    url: '/batches/:id/import',
    summary: 'Import students from text, CSV or xlsx in the multipart field `file`',
    roles: ['provider'],
    params: idParamsSchema,
    query: importQuerySchema,
    response: importResultSchema,
    // Not a `write`, whose transaction would hold a connection for the transfer and the parsing.
    async respond(context, request) {
      const { user, params, query } = request;
      const { country } = await getOwnedBatch(context, user, params.id);
      const bytes = await readFilePart(request, MAX_IMPORT_BYTES);
      const { rows, ...fileDetails } = await parseRoster(bytes, { ...query, country });
      const input = { rows, joinedAt: query.joinedAt };

      let report;
      if (!query.preview) {
        await runIdempotentWrite(context, request, async (transactionContext) => {
          report = await applyImport(transactionContext, user, params.id, input);
        });
      }
      // A repeated Idempotency-Key skips the write, and is answered like a preview.
      report ??= await previewImport(context, user, params.id, input);
      return { ...fileDetails, ...report, nextCursor: null };
    },
  },
];
