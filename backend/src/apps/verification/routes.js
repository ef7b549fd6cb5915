import { createPageSchema, idParamsSchema } from '@chalklane/common/schemas/fields';
import {
  approvalSchema,
  badgeSchema,
  documentsInputSchema,
  queueEntrySchema,
  queueQuerySchema,
  rejectionSchema,
  verificationRequestSchema,
  verificationStateSchema,
} from '@chalklane/common/schemas/verification';
import * as verification from './service.js';

const respondWithState = (context, { user, params }) =>
  verification.getVerificationState(context, user, params.id);

const respondWithQueueEntry = (context, { params }) =>
  verification.getQueueEntry(context, params.id);

export const routes = [
  {
    method: 'GET',
    url: '/listings/:id/badge',
    summary: 'What was checked for a verified listing, and when',
    isPublic: true,
    params: idParamsSchema,
    response: badgeSchema,
    respond: (context, { params }) => verification.getBadge(context, params.id),
  },
  {
    method: 'GET',
    url: '/listings/:id/verification',
    summary: 'The verification status and latest request of an own listing',
    roles: ['provider'],
    params: idParamsSchema,
    response: verificationStateSchema,
    respond: respondWithState,
  },
  {
    method: 'POST',
    url: '/listings/:id/verification',
    summary: 'Request verification',
    roles: ['provider'],
    params: idParamsSchema,
    body: documentsInputSchema,
    status: 201,
    response: verificationRequestSchema,
    write: (context, { user, params, body }) =>
      verification.submitRequest(context, user, params.id, body.documents),
    respond: (context, _request, { recordId }) => verification.getRequest(context, recordId),
  },
  {
    method: 'PUT',
    url: '/listings/:id/verification/documents',
    summary: 'Replace the documents of the pending request',
    roles: ['provider'],
    params: idParamsSchema,
    body: documentsInputSchema,
    response: verificationStateSchema,
    write: (context, { user, params, body }) =>
      verification.replacePendingDocuments(context, user, params.id, body.documents),
    respond: respondWithState,
  },
  {
    method: 'GET',
    url: '/verification-requests',
    summary: 'Pending requests, oldest first, or past decisions, newest first',
    roles: ['admin'],
    query: queueQuerySchema,
    response: createPageSchema(queueEntrySchema),
    respond: (context, { query }) => verification.listQueue(context, query),
  },
  {
    method: 'GET',
    url: '/verification-requests/:id',
    summary: 'A request with its listing, documents and changes',
    roles: ['admin'],
    params: idParamsSchema,
    response: queueEntrySchema,
    respond: respondWithQueueEntry,
  },
  {
    method: 'POST',
    url: '/verification-requests/:id/approve',
    summary: 'Approve the version of a request that the verifier saw',
    roles: ['admin'],
    params: idParamsSchema,
    body: approvalSchema,
    response: queueEntrySchema,
    write: (context, { user, params, body }) =>
      verification.approveRequest(context, user, params.id, body),
    respond: respondWithQueueEntry,
  },
  {
    method: 'POST',
    url: '/verification-requests/:id/reject',
    summary: 'Reject a request, with a reason for the provider',
    roles: ['admin'],
    params: idParamsSchema,
    body: rejectionSchema,
    response: queueEntrySchema,
    write: (context, { user, params, body }) =>
      verification.rejectRequest(context, user, params.id, body),
    respond: respondWithQueueEntry,
  },
];
