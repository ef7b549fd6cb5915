/** A seeded set of listings around the places where a geographic index goes wrong. */
import { offsetPoint } from '../../../test/factories/search.js';
import { indexListings } from '../../src/apps/search/service.js';

/** Over 1,000 matches make a search take its path for dense areas. */
export const SITES = {
  'a dense city': { lat: 12.99, lng: 77.51, count: 2300 },
  'many listings on one point': { lat: 28.6, lng: 77.2, count: 1300, centerShare: 0.9 },
  'the antimeridian': { lat: -16.8, lng: 180, count: 1300 },
  'the North Pole': { lat: 90, lng: 0, count: 1300 },
  'the South Pole': { lat: -89.95, lng: 40, count: 150 },
  'latitude and longitude zero': { lat: 0, lng: 0, count: 150 },
};

/** Each site has listings a few millimetres inside and outside this distance, on all sides. */
export const EDGE_RADIUS_KM = 10;
const EDGE_BEARING_COUNT = 16;

export const SUBJECTS = {
  tuition: ['mathematics', 'mathematics', 'english', 'physics'],
  hobby: ['guitar', 'kathak', 'ballet'],
};
export const AMOUNTS = [0, 40_000, 40_001, 150_000, 250_000, 900_000];
const NAMES = ['Sharma Maths Academy', 'Anil Sharma', 'Sharmila Rao', 'The Maths Academy', 'Shah'];

const pickSome = (random, values) => values.filter(() => random.getBoolean(0.6));

const generateOffering = (random, category) => {
  const gradeFrom = random.pickOne([null, 1, 8, 10, 11]);
  return {
    subject: random.pickOne(SUBJECTS[category]),
    gradeFrom,
    gradeTo: gradeFrom && random.getInteger(gradeFrom, 12),
    boards: pickSome(random, ['cbse', 'icse']),
    exams: pickSome(random, ['jee', 'neet']),
    mediums: pickSome(random, ['english', 'hindi']),
  };
};

const generateListing = (random, point) => {
  const generateSeveral = (generate) => Array.from({ length: random.getInteger(1, 3) }, generate);
  const category = random.getBoolean(0.8) ? 'tuition' : 'hobby';
  const offerings = generateSeveral(() => generateOffering(random, category));
  const feePlans = generateSeveral(() => ({
    title: 'Plan',
    amount: random.pickOne([...AMOUNTS, random.getInteger(1, 1_000_000)]),
    period: random.pickOne(['session', 'month', 'month', 'course']),
  })).sort((first, second) => first.amount - second.amount);
  const ratingCount = random.pickOne([0, 0, 1, 3, 7]);
  const idDigits = random.getInteger(2 ** 44, 2 ** 48 - 1).toString(16);
  return {
    id: `00000000-0000-4000-8000-${idDigits}`,
    ...point,
    name: random.pickOne(NAMES),
    category,
    subcategories: [...new Set(offerings.map(({ subject }) => subject))],
    offerings,
    modes: pickSome(random, ['home_visit', 'at_center', 'online']),
    travelKm: random.pickOne([null, 3, 20]),
    tutorGender: random.pickOne([null, 'female', 'male']),
    freeDemo: random.getBoolean(),
    verification: random.pickOne(['none', 'pending', 'verified', 'verified']),
    currency: random.getBoolean(0.9) ? 'INR' : random.pickOne(['AED', 'USD']),
    feePlans,
    feeFrom: feePlans[0].amount,
    feePeriod: feePlans[0].period,
    ratingCount,
    ratingAvg: ratingCount ? random.getInteger(ratingCount, 5 * ratingCount) / ratingCount : null,
    published: random.getBoolean(0.95),
  };
};

const generatePoints = (random, { count, centerShare = 0.02, ...center }) => [
  ...Array.from({ length: count }, () =>
    random.getBoolean(centerShare)
      ? center
      : offsetPoint(center, 0.01 + 55 * random.getFloat() ** 2, 360 * random.getFloat()),
  ),
  ...Array.from({ length: EDGE_BEARING_COUNT }, (_, index) =>
    [-1e-6, 1e-6].map((stepKm) =>
      offsetPoint(
        center,
        EDGE_RADIUS_KM + stepKm * (index + 1),
        (360 * index) / EDGE_BEARING_COUNT,
      ),
    ),
  ).flat(),
];

/** Stores and indexes the listings of all SITES, and returns them. */
export const createWorld = async ({ context, db }, random) => {
  const listings = Object.values(SITES)
    .flatMap((site) => generatePoints(random, site))
    .map((point) => generateListing(random, point));
  await db.batchInsert(
    'listings',
    listings.map(({ offerings, feePlans, ...columns }) => columns),
  );
  for (const table of ['offerings', 'feePlans']) {
    const rows = listings.flatMap((listing) =>
      listing[table].map((row) => ({ ...row, listingId: listing.id })),
    );
    await db.batchInsert(table, rows);
  }
  await indexListings(
    context,
    listings.map(({ id }) => id),
  );
  return listings;
};
