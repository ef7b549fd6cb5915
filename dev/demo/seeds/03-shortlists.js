import { DAY_MS, HOUR_MS } from '@chalklane/common/durations';
import { getDistanceKm } from '@chalklane/common/geo';
import { createRandom } from '../random.js';

const LEARNER_SUBJECTS = ['mathematics', 'science', 'guitar'];

const findNearestListings = (listings, { homeLat: lat, homeLng: lng }) => {
  const sortedListings = listings.toSorted(
    (first, second) => getDistanceKm(first, { lat, lng }) - getDistanceKm(second, { lat, lng }),
  );
  return LEARNER_SUBJECTS.map((subject) =>
    sortedListings.find(({ subcategories }) => subcategories.includes(subject)),
  );
};

/** Fills the demo learner's shortlist, and has parents shortlist the demo providers' listings. */
export const seedRecords = async ({ db, clock }, demo) => {
  const random = createRandom('shortlists');
  const { learner } = demo.accounts;
  const buildEntry = (user, listing) => ({
    userId: user.id,
    listingId: listing.id,
    addedAt: new Date(clock.now() - random.getInteger(HOUR_MS, 40 * DAY_MS)),
  });

  const learnerListings = new Set([
    demo.tutorListing,
    ...findNearestListings(demo.listings, learner),
  ]);
  await db('shortlists').insert([
    ...[...learnerListings].map((listing) => buildEntry(learner, listing)),
    ...[demo.tutorListing, ...demo.instituteListings].flatMap((listing) =>
      random
        .pickMany(demo.parents, random.getInteger(14, 28))
        .map((parent) => buildEntry(parent, listing)),
    ),
  ]);
  return {};
};
