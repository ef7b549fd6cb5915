export {
  createListing,
  deleteDraft,
  duplicateListing,
  publishListing,
  unpublishListing,
  updateListing,
} from './editing.js';
export {
  getOwnedListing,
  getPublishedListing,
  listOwnedListings,
  lockListing,
  setListingRating,
  setListingVerification,
  takeDownListing,
  unpublishOwnedListings,
} from './records.js';
export { getEditableListing, getListing, listOwnerReplies } from './replies.js';
