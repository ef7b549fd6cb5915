/** The provider's side of verification. Every write holds the lock on the listing's row. */
import { areSameDocuments, listVerifiedFieldChanges } from '@chalklane/common/verification';
import { ConflictError, NotFoundError, requireFound } from '../../platform/errors.js';
import * as listings from '../listings/service.js';
import * as uploads from '../uploads/service.js';
import * as queries from './queries.js';

export const addDocumentUrls = (context, request) => ({
  ...request,
  docUrls: request.documents.map(({ uploadId }) => uploads.getUploadUrl(context, uploadId)),
});

const openRequest = async (context, listingId, documents) => {
  const requestId = await queries.insertRequest(context.db, {
    listingId,
    createdAt: context.clock.now(),
  });
  await queries.replaceDocuments(context.db, requestId, documents);
  await listings.setListingVerification(context, listingId, 'pending');
  return requestId;
};

/** Checks that `user` owns the listing and the documents, and returns the locked listing. */
const lockListingForDocuments = async (context, user, listingId, documents) => {
  await listings.getOwnedListing(context, user, listingId);
  await uploads.getOwnedUploads(
    context,
    user,
    [...new Set(documents.map(({ uploadId }) => uploadId))],
    'document',
  );
  return listings.lockListing(context, listingId);
};

export const submitRequest = async (context, user, listingId, documents) => {
  const listing = await lockListingForDocuments(context, user, listingId, documents);
  if (listing.verification === 'pending') {
    throw new ConflictError(
      'request_pending',
      'A request for this listing is already being reviewed',
    );
  }
  if (!listing.name || !listing.address) {
    throw new ConflictError(
      'listing_incomplete',
      'Add a name and an address to your listing first',
    );
  }
  const latestRequest = await queries.findLatestRequest(context.db, listingId);
  if (
    latestRequest?.status === 'approved' &&
    areSameDocuments(latestRequest.documents, documents)
  ) {
    return latestRequest.id;
  }
  return openRequest(context, listingId, documents);
};

export const replacePendingDocuments = async (context, user, listingId, documents) => {
  await lockListingForDocuments(context, user, listingId, documents);
  const request = await queries.findLatestRequest(context.db, listingId);
  if (request?.status !== 'pending') {
    throw new ConflictError('no_pending_request', 'This listing has no request waiting for review');
  }
  if (areSameDocuments(request.documents, documents)) return;
  await queries.replaceDocuments(context.db, request.id, documents);
  await queries.incrementPendingVersion(context.db, listingId);
};

/** Called with the locked listing's rows from before and after its owner's save. */
export const handleListingEdit = async (context, before, after) => {
  const hasVerifiedFieldChanged = listVerifiedFieldChanges(before, after).length > 0;
  if (before.verification === 'verified' && hasVerifiedFieldChanged) {
    const { documents } = await queries.findLatestRequest(context.db, before.id);
    await openRequest(context, before.id, documents);
  }
  if (
    before.verification === 'pending' &&
    (hasVerifiedFieldChanged || before.qualifications !== after.qualifications)
  ) {
    await queries.incrementPendingVersion(context.db, before.id);
  }
};

export const getRequest = async (context, id) =>
  addDocumentUrls(context, requireFound(await queries.findRequest(context.db, id)));

export const getVerificationState = async (context, user, listingId) => {
  const { verification } = await listings.getOwnedListing(context, user, listingId);
  const request = await queries.findLatestRequest(context.db, listingId);
  return { verification, latestRequest: request ? addDocumentUrls(context, request) : null };
};

/** `qualifications` is the text that was checked, which the provider may have edited since. */
export const getBadge = async (context, listingId) => {
  await listings.getPublishedListing(context, listingId);
  const request = await queries.findLatestRequest(context.db, listingId);
  if (request?.status !== 'approved') throw new NotFoundError();
  const kinds = [...new Set(request.documents.map(({ kind }) => kind))];
  return {
    checkedAt: request.reviewedAt,
    kinds,
    qualifications: kinds.includes('qualification') ? request.snapshot.qualifications : '',
  };
};
