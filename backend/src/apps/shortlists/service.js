import { acquireLock } from '../../platform/database.js';
import { ConflictError } from '../../platform/errors.js';
import { getPublishedListing } from '../listings/service.js';
import { listListingCards } from '../search/service.js';
import * as queries from './queries.js';

// The app reads the whole shortlist at once, to mark the cards of every list.
export const MAX_SHORTLIST_SIZE = 100;

/** Returns cards, newest first. An unpublished listing is left out until it is published again. */
export const listShortlist = async (context, user) => {
  const allEntries = await queries.listEntries(context.db, user.id);
  const entries = allEntries.filter(({ published }) => published);
  const cards = await listListingCards(
    context,
    entries.map(({ listingId }) => listingId),
  );
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  return entries
    .filter(({ listingId }) => cardsById.has(listingId))
    .map((entry) => ({ ...entry, ...cardsById.get(entry.listingId) }));
};

export const addToShortlist = async (context, user, listingId) => {
  const { db, clock } = context;
  await getPublishedListing(context, listingId);
  await acquireLock(db, `shortlist:${user.id}`);
  const isAdded = await queries.insertEntry(db, {
    userId: user.id,
    listingId,
    addedAt: clock.now(),
  });
  if (isAdded && (await queries.countPublishedEntries(db, user.id)) > MAX_SHORTLIST_SIZE) {
    throw new ConflictError(
      'shortlist_full',
      `Your shortlist holds ${MAX_SHORTLIST_SIZE} listings. Remove one to add another.`,
    );
  }
};

export const removeFromShortlist = async ({ db }, user, listingId) => {
  await queries.deleteEntry(db, user.id, listingId);
};
