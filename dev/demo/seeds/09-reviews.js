import { randomUUID } from 'node:crypto';
import { indexListings } from '@chalklane/backend/apps/search/service';
import { getSubcategoryLabel } from '@chalklane/common/catalogue';
import { shiftDate, toDateText } from '@chalklane/common/dates';
import { HOUR_MS } from '@chalklane/common/durations';
import { generateName } from '../names.js';
import { createRandom } from '../random.js';
import { generateReply, generateReviewText } from '../reviewTexts.js';

const REVIEWER_COUNT = 400;
const REVIEW_COUNTS = [0, 0, 3, 4, 4, 5, 6, 8, 10, 14];
const EXCELLENT_STARS = [5, 5, 5, 5, 4];
const STAR_DISTRIBUTIONS = [EXCELLENT_STARS, [5, 5, 5, 4, 4, 3], [5, 5, 4, 4, 4, 3, 2]];

const buildReviewer = (random, index) => {
  const email = `reviewer${index + 1}@chalklane.test`;
  return {
    id: randomUUID(),
    email,
    authSubject: `email:${email}`,
    role: 'learner',
    name: generateName(random),
  };
};

/** Only students may review, so each of `listings` gets a batch with its reviewers enrolled. */
const enrolReviewers = async ({ db, clock }, random, listings) => {
  const reviewers = Array.from({ length: REVIEWER_COUNT }, (_, index) =>
    buildReviewer(random, index),
  );
  const batches = listings.map((listing) => ({
    id: randomUUID(),
    listingId: listing.id,
    name: 'Weekend batch',
    subject: getSubcategoryLabel(listing.subcategories[0]),
    days: [6],
    start: '10:00',
    end: '11:00',
    capacity: 20,
  }));
  const enrolments = batches.flatMap(({ id: batchId, listingId }) =>
    random.pickMany(reviewers, random.pickOne(REVIEW_COUNTS)).map(({ id: learnerId, name }) => ({
      batchId,
      listingId,
      learnerId,
      name,
      studentId: randomUUID(),
      joinedAt: shiftDate(toDateText(clock.now()), -random.getInteger(40, 300)),
    })),
  );

  await db('users').insert(reviewers);
  await db('batches').insert(batches);
  await db('students').insert(
    enrolments.map(({ studentId: id, listingId, learnerId, name }) => ({
      id,
      listingId,
      learnerId,
      name,
    })),
  );
  await db('enrolments').insert(
    enrolments.map(({ batchId, studentId, joinedAt }) => ({ batchId, studentId, joinedAt })),
  );
  return enrolments;
};

/** Dates the review in the second half of the time since the student joined. */
const buildReview = ({ clock }, random, { listing, enrolment, stars }) => {
  const text = generateReviewText(random, listing.category, stars);
  const maxAgeMs = Math.max(HOUR_MS, (clock.now() - new Date(enrolment.joinedAt)) / 2);
  return {
    listingId: listing.id,
    learnerId: enrolment.learnerId,
    stars,
    text,
    reply: text && random.getBoolean(0.35) ? generateReply(random, stars) : null,
    createdAt: new Date(clock.now() - random.getInteger(HOUR_MS, maxAgeMs)),
  };
};

const storeRatings = async (context) => {
  const { rows } = await context.db.raw(`
    update listings l set rating_avg = r.mean, rating_count = r.count
    from (select listing_id, avg(stars) as mean, count(*) from reviews group by listing_id) r
    where l.id = r.listing_id
    returning l.id`);
  await indexListings(
    context,
    rows.map(({ id }) => id),
  );
};

/** Adds `demo.reviews`. The demo learner has written none, and so can try it. */
export const seedRecords = async (context, demo) => {
  const random = createRandom('reviews');
  const accountListings = [demo.tutorListing, ...demo.instituteListings];
  const otherListings = demo.listings.filter((listing) => !accountListings.includes(listing));
  const enrolments = [
    ...demo.enrolments.filter(
      ({ learnerId }) => learnerId && learnerId !== demo.accounts.learner.id,
    ),
    ...(await enrolReviewers(context, random, otherListings)),
  ];

  const rows = demo.listings.flatMap((listing) => {
    const starValues = accountListings.includes(listing)
      ? EXCELLENT_STARS
      : random.pickOne(STAR_DISTRIBUTIONS);
    return enrolments
      .filter(({ listingId }) => listingId === listing.id)
      .map((enrolment) =>
        buildReview(context, random, { listing, enrolment, stars: random.pickOne(starValues) }),
      );
  });
  // A parent with two enrolments at one listing keeps the first review.
  const reviews = await context.db('reviews').insert(rows).onConflict().ignore().returning('*');
  await storeRatings(context);
  return { reviews };
};
