import { suspendUser } from '../accounts/service.js';
import { takeDownListing, unpublishOwnedListings } from '../listings/service.js';
import { createNotifications } from '../notifications/service.js';
import { banReviewAuthor, removeReply, removeReview } from '../reviews/service.js';

const notifyAuthor = (context, userId, title, path = '/settings') => {
  const body = `It broke our terms of use. If you think this is a mistake, write to ${context.settings.contactEmail}.`;
  return createNotifications(context, [{ userId, kind: 'account', title, body, path }]);
};

const RESOLUTION_HANDLERS = {
  async take_down(context, { targetId, authorId }) {
    await takeDownListing(context, targetId);
    await notifyAuthor(context, authorId, 'Your listing was taken down', '/my-listings');
  },

  async remove_review(context, { targetId, authorId }) {
    await banReviewAuthor(context, targetId);
    await removeReview(context, targetId);
    await notifyAuthor(context, authorId, 'Your review was removed');
  },

  async remove_reply(context, { targetId, authorId }) {
    await removeReply(context, targetId);
    await notifyAuthor(context, authorId, 'Your reply to a review was removed');
  },

  async suspend(context, { authorId }) {
    await suspendUser(context, authorId);
    await unpublishOwnedListings(context, authorId);
  },
};

export const applyResolution = (context, resolution, report) =>
  RESOLUTION_HANDLERS[resolution](context, report);
