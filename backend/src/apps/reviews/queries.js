import { selectOwnedListingIds } from '../../platform/ownership.js';
import { fetchPageByTimestamp } from '../../platform/pagination.js';

const selectReviews = (db) =>
  db('reviews as r')
    .join('users as u', 'u.id', 'r.learnerId')
    .select('r.*', 'u.name as learnerName');

export const findListing = (db, id) =>
  db('listings').where({ id }).first('id', 'ownerId', 'name', 'published');

export const hasConvertedLead = async (db, learnerId, listingId) =>
  Boolean(await db('leads').where({ learnerId, listingId, status: 'converted' }).first('id'));

export const findReview = (db, id) => selectReviews(db).where('r.id', id).first();

export const findLearnerReview = (db, learnerId, listingId) =>
  selectReviews(db).where({ learnerId, listingId }).first();

export const fetchReviewPage = (db, listingId, cursor) =>
  fetchPageByTimestamp(selectReviews(db).where({ listingId }), {
    table: 'r',
    column: 'createdAt',
    direction: 'desc',
    cursor,
  });

/** The order by listing id is the order in which a caller must lock the listings. */
export const listLearnerReviews = (db, learnerId) =>
  db('reviews as r')
    .join('listings as l', 'l.id', 'r.listingId')
    .where({ learnerId })
    .orderBy('r.listingId')
    .select('r.id', 'r.listingId', 'l.name as listingName', 'r.stars', 'r.text', 'r.createdAt');

export const countReviewsByStars = (db, listingId) =>
  db('reviews').where({ listingId }).groupBy('stars').select('stars').count();

/** @returns {Promise<string | undefined>} the id, unless the learner has reviewed the listing */
export const insertReview = async (db, review) => {
  const [inserted] = await db('reviews').insert(review).onConflict().ignore().returning('id');
  return inserted?.id;
};

export const updateReview = (db, id, changes) => db('reviews').where({ id }).update(changes);

export const deleteReview = (db, id) => db('reviews').where({ id }).delete();

export const insertAuthorBan = (db, reviewId) =>
  db.raw(
    `insert into review_bans (learner_id, listing_id)
     select learner_id, listing_id from reviews where id = ? on conflict do nothing`,
    [reviewId],
  );

export const hasBan = async (db, learnerId, listingId) =>
  Boolean(await db('reviewBans').where({ learnerId, listingId }).first());

const selectOwnerReplies = (db, ownerId) =>
  db('reviews').whereIn('listingId', selectOwnedListingIds(db, ownerId)).whereNotNull('reply');

export const listOwnerReplies = (db, ownerId) =>
  selectOwnerReplies(db, ownerId)
    .orderBy('createdAt')
    .select('id as reviewId', 'listingId', 'reply');

export const clearOwnerReplies = (db, ownerId) =>
  selectOwnerReplies(db, ownerId).update({ reply: null });
