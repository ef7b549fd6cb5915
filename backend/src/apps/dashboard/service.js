import { getAttendanceSummary } from '../attendance/service.js';
import { getFeeSummary } from '../fees/service.js';
import { getLeadSummary } from '../leads/service.js';
import { listOwnedListings } from '../listings/service.js';
import * as queries from './queries.js';

const REQUESTED_VERIFICATIONS = ['pending', 'verified'];

/** Gathers each domain's summary of `listingId`, or of all listings of `user` if it is undefined. */
export const getDashboard = async (context, user, listingId) => {
  const listings = await listOwnedListings(context, user, listingId);
  const listingIds = listings.map(({ id }) => id);
  const [leadSummary, attendanceSummary, { hasFees, ...feeSummary }, progress] = await Promise.all([
    getLeadSummary(context, listings),
    getAttendanceSummary(context, listings),
    getFeeSummary(context, listings),
    queries.getSetupProgress(context.db, listingIds),
  ]);
  return {
    ...leadSummary,
    ...attendanceSummary,
    ...feeSummary,
    utcOffsetMinutes: listings[0]?.utcOffsetMinutes ?? null,
    setup: {
      ...progress,
      hasFees,
      listingId: listingIds[0] ?? null,
      isPublished: listings.some(({ published }) => published),
      hasRequestedVerification: listings.some(({ verification }) =>
        REQUESTED_VERIFICATIONS.includes(verification),
      ),
    },
  };
};
