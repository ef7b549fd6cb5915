/**
 * A card is stored as JSON text and sent as that text. Parsing, checking and serializing twenty
 * cards again would be the largest cost of a search in this process.
 *
 * @typedef {{id: string, cardJson: string, coverId: ?string, lat: number, lng: number}} CardRow
 */
import { getDistanceKm } from '@chalklane/common/geo';
import { summarizeListing } from '@chalklane/common/listings/format';
import { listingCardSchema } from '@chalklane/common/schemas/search';
import { getThumbnailUrl } from '../uploads/service.js';
import { listCardRows } from './cardQueries.js';

const storedCardSchema = listingCardSchema.omit({ coverUrl: true, distanceKm: true });

// Node decodes and encodes ASCII many times faster than other UTF-8.
const escapeNonAscii = (json) =>
  json.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** Returns the stored text of a card. The schema removes the listing's private fields. */
export const createCardJson = (listing) => {
  const card = storedCardSchema.parse({
    ...listing,
    summary: summarizeListing(listing),
    verified: listing.verification === 'verified',
  });
  return escapeNonAscii(JSON.stringify(card));
};

/** Adds `properties` to the JSON text of an object. Neither may be empty. */
export const extendJson = (objectJson, properties) =>
  `${objectJson.slice(0, -1)},${JSON.stringify(properties).slice(1)}`;

/** Returns a CardRow's JSON, with its cover's URL and its distance from `center` to the metre. */
export const serializeCard = (context, row, center) =>
  extendJson(row.cardJson, {
    coverUrl: row.coverId && getThumbnailUrl(context, row.coverId),
    distanceKm: center ? Math.round(getDistanceKm(center, row) * 1000) / 1000 : undefined,
  });

export const toCard = (context, row, center) => JSON.parse(serializeCard(context, row, center));

/** In a search by fee period, a card shows the plan that matched instead of its cheapest one. */
export const showFeePlan = (card, { fee }, planAmount) =>
  fee.period ? { ...card, feeFrom: planAmount, feePeriod: fee.period } : card;

/** Returns the cards of the published listings among `ids`, in that order. `center` is optional. */
export const listListingCards = async (context, ids, center) =>
  (await listCardRows(context.db, ids)).map((row) => toCard(context, row, center));
