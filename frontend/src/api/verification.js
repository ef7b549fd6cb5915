import { client } from './client';

export const getBadge = (listingId) => client.get(`/listings/${listingId}/badge`);

export const getVerificationState = (listingId) =>
  client.get(`/listings/${listingId}/verification`);

export const requestVerification = (listingId, documents) =>
  client.post(`/listings/${listingId}/verification`, { documents });

export const replaceDocuments = (listingId, documents) =>
  client.put(`/listings/${listingId}/verification/documents`, { documents });

export const listQueue = (params) => client.get('/verification-requests', { params });

export const getQueueEntry = (id) => client.get(`/verification-requests/${id}`);

export const approveRequest = ({ id, version }) =>
  client.post(`/verification-requests/${id}/approve`, { version });

export const rejectRequest = ({ id, ...rejection }) =>
  client.post(`/verification-requests/${id}/reject`, rejection);

export const getDocumentPath = (uploadId) => `/uploads/${uploadId}`;
