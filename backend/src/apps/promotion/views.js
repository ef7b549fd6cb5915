import { getDateAtOffset, shiftDate } from '@chalklane/common/dates';
import { DAY_MS } from '@chalklane/common/durations';
import { PROMOTION_DAY_COUNT } from '@chalklane/common/schemas/promotion';
import { getToday } from '../../platform/clock.js';
import { hashWithSecret } from '../../platform/secrets.js';
import { getPublishedListing } from '../listings/service.js';
import * as queries from './queries.js';

/**
 * @typedef {object} Viewer A guest is told from others by IP address and user agent.
 * @property {string} [userId]
 * @property {string} ipAddress
 * @property {string} userAgent
 */

// Search engines, and the chat apps that fetch a link to draw its preview.
const CRAWLER_USER_AGENT = /bot[-/ ;]|crawler|spider|^whatsapp|facebookexternalhit|preview/i;

/** Counts a Viewer once a day, unless it is the listing's owner or a crawler. */
export const countView = async (context, listing, { userId, ipAddress, userAgent }) => {
  if (userId === listing.ownerId || CRAWLER_USER_AGENT.test(userAgent)) return;
  const date = getToday(context, listing.timeZone);
  const viewerKey = userId ?? `${ipAddress} ${userAgent}`;
  await queries.countView(context.db, {
    listingId: listing.id,
    date,
    viewHash: hashWithSecret(context, `view:${listing.id}:${date}:${viewerKey}`),
    countedAt: context.clock.now(),
  });
};

export const recordListingView = async (context, listingId, viewer) =>
  countView(context, await getPublishedListing(context, listingId), viewer);

export const deleteOldViews = async ({ db, clock }) => {
  const now = clock.now();
  await queries.deleteCountedViewsBefore(db, new Date(now - DAY_MS));
  await queries.deleteDailyViewsBefore(
    db,
    shiftDate(getDateAtOffset(0, now), -PROMOTION_DAY_COUNT),
  );
};
