import { LANE } from '@chalklane/common/brand';
import { formatRating } from '@chalklane/common/reviews';
import { idSchema } from '@chalklane/common/schemas/fields';
import { formatCount, getInitials, joinCaption } from '@chalklane/common/text';
import QRCode from 'qrcode';
import { NotFoundError } from '../../platform/errors.js';
import { getListing } from '../listings/service.js';
import { listReviews } from '../reviews/service.js';
import { describeListing } from './listingText.js';
import { PREVIEW_IMAGE_PATH } from './previewImage.js';
import { serializeStructuredData } from './structuredData.js';

const MAX_REVIEWS = 3;

/** Returns the listing as a guest sees it, or null if `id` names no published listing. */
export const findPublicListing = async (context, id) => {
  if (!idSchema.safeParse(id).success) return null;
  try {
    return await getListing(context, null, id);
  } catch (error) {
    if (error instanceof NotFoundError) return null;
    throw error;
  }
};

const listRecentReviews = async (context, listing) => {
  if (listing.ratingCount === 0) return [];
  const { items } = await listReviews(context, null, listing.id);
  return items.filter(({ text }) => text).slice(0, MAX_REVIEWS);
};

/** Returns the data of the templates `listingPage.eta` and `listingHead.eta`. */
export const buildListingPage = async (context, listing) => {
  const { appLinkPrefix, publicUrl, androidStoreUrl, iosStoreUrl } = context.settings;
  const text = describeListing(listing);
  const hasFeeRange = listing.feePlans.length > 1;
  const description = joinCaption([
    text.summary,
    text.place,
    `${hasFeeRange ? 'From ' : ''}${text.lowestFee}`,
  ]);
  return {
    title: [listing.name, listing.locality].filter(Boolean).join(', '),
    headTemplatePath: 'apps/promotion/listingHead',
    isWide: true,
    listing,
    text,
    description,
    hasFeeRange,
    initials: getInitials(listing.name),
    lane: LANE,
    rating: listing.ratingCount > 0 && {
      value: formatRating(listing.ratingAvg),
      label: formatCount(listing.ratingCount, 'review'),
    },
    reviews: await listRecentReviews(context, listing),
    previewImageUrl: listing.photos[0] ?? `${publicUrl}${PREVIEW_IMAGE_PATH}`,
    structuredData: serializeStructuredData(listing, description),
    qrCodeSvg: await QRCode.toString(listing.publicUrl, { type: 'svg', margin: 2 }),
    appUrl: `${appLinkPrefix}listings/${listing.id}`,
    androidStoreUrl,
    iosStoreUrl,
  };
};
