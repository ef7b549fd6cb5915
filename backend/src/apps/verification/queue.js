/** The verifier's side of verification. */
import { getBranchName } from '@chalklane/common/listings/labels';
import { takeSnapshot } from '@chalklane/common/verification';
import { ConflictError, requireFound } from '../../platform/errors.js';
import * as listings from '../listings/service.js';
import { createNotifications } from '../notifications/service.js';
import { describeChanges } from './changes.js';
import * as queries from './queries.js';
import { addDocumentUrls, getRequest } from './requests.js';

/** A decided request shows the listing as it was then, and a pending one as it is now. */
const toQueueEntry = (context, row) => {
  const snapshot = row.snapshot ?? takeSnapshot(row);
  return {
    ...addDocumentUrls(context, row),
    listing: { ...row, ...snapshot },
    changes: row.previousApproval
      ? describeChanges(row.previousApproval, { snapshot, documents: row.documents })
      : [],
  };
};

export const listQueue = async (context, { status, cursor }) => {
  const listEntries =
    status === 'pending' ? queries.listPendingEntries : queries.listDecidedEntries;
  const page = await listEntries(context.db, cursor);
  return { ...page, items: page.items.map((row) => toQueueEntry(context, row)) };
};

export const getQueueEntry = async (context, id) =>
  toQueueEntry(context, requireFound(await queries.findQueueEntry(context.db, id)));

/** Stores the decision if the request is still at `version`, and returns its listing. */
const recordDecision = async (context, admin, id, { version, status, reason }) => {
  const listing = await listings.lockListing(context, (await getRequest(context, id)).listingId);
  // Read again, since an edit or another decision may have committed while the lock was awaited.
  const request = await getRequest(context, id);
  if (request.status !== 'pending')
    throw new ConflictError('already_decided', 'This request has already been decided');
  if (request.version !== version) {
    throw new ConflictError(
      'listing_changed',
      'The listing changed while you were reviewing it. Check it again.',
    );
  }
  await queries.updateRequest(context.db, id, {
    status,
    reason,
    snapshot: takeSnapshot(listing),
    reviewedBy: admin.id,
    reviewedAt: context.clock.now(),
  });
  await listings.setListingVerification(
    context,
    listing.id,
    status === 'approved' ? 'verified' : 'rejected',
  );
  return listing;
};

const notifyOwner = (context, listing, title, body) =>
  createNotifications(context, [
    {
      userId: listing.ownerId,
      kind: 'verification',
      title,
      body,
      path: `/verification/${listing.id}`,
    },
  ]);

export const approveRequest = async (context, admin, id, { version }) => {
  const listing = await recordDecision(context, admin, id, {
    version,
    status: 'approved',
    reason: null,
  });
  await notifyOwner(
    context,
    listing,
    'Your listing is verified',
    `${getBranchName(listing)} now shows the verified badge.`,
  );
};

export const rejectRequest = async (context, admin, id, { version, reason }) => {
  const listing = await recordDecision(context, admin, id, { version, status: 'rejected', reason });
  await notifyOwner(
    context,
    listing,
    'We couldn’t verify your listing',
    `${getBranchName(listing)}: ${reason}`,
  );
};
