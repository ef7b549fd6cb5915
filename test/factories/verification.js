import { createUpload } from './uploads.js';

export const uploadDocument = async (provider, kind = 'identity') => {
  const { id } = await createUpload(provider, { kind: 'document' });
  return { uploadId: id, kind, fileName: `${kind}.jpg` };
};

export const requestVerification = async (provider, listing, kind) =>
  provider.post(`/listings/${listing.id}/verification`, {
    documents: [await uploadDocument(provider, kind)],
  });

export const approveRequest = (admin, { id, version }) =>
  admin.post(`/verification-requests/${id}/approve`, { version });
