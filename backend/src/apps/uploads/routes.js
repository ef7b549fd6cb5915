import { idParamsSchema } from '@chalklane/common/schemas/fields';
import {
  MAX_UPLOAD_BYTES,
  uploadQuerySchema,
  uploadSchema,
} from '@chalklane/common/schemas/uploads';
import { readFilePart } from '../../platform/http/filePart.js';
import { runIdempotentWrite } from '../../platform/http/idempotency.js';
import * as uploads from './service.js';

const HEADERS_BY_KIND = {
  photo: { 'cache-control': 'public, max-age=604800, immutable' },
  document: { 'cache-control': 'private, no-store', 'content-disposition': 'attachment' },
};

const sendUpload = (reply, { kind, contentType, bytes }) =>
  reply.type(contentType).headers(HEADERS_BY_KIND[kind]).send(bytes);

export const routes = [
  {
    method: 'POST',
    url: '/uploads',
    summary: 'Upload a photo or a document as the multipart field `file`',
    query: uploadQuerySchema,
    response: uploadSchema,
    status: 201,
    // Not a `write`, whose transaction would hold a connection for the whole transfer.
    async respond(context, request) {
      const { user, query } = request;
      const bytes = await readFilePart(request, MAX_UPLOAD_BYTES);
      const upload = await uploads.prepareUpload(context, user, { kind: query.kind, bytes });
      const id = await runIdempotentWrite(context, request, (transactionContext) =>
        uploads.savePreparedUpload(transactionContext, upload),
      );
      return { id, url: uploads.getUploadUrl(context, id) };
    },
  },
  {
    method: 'GET',
    url: '/uploads/:id',
    summary: 'A photo, or a document for its owner and admins',
    isPublic: true,
    params: idParamsSchema,
    respond: async (context, { user, params }, { reply }) =>
      sendUpload(reply, await uploads.readVisibleUpload(context, user, params.id)),
  },
  {
    method: 'GET',
    url: '/uploads/:id/thumbnail',
    summary: 'The thumbnail of a photo',
    isPublic: true,
    params: idParamsSchema,
    respond: async (context, { params }, { reply }) =>
      sendUpload(reply, await uploads.readThumbnail(context, params.id)),
  },
];
