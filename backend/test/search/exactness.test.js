import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createRandom } from '../../../dev/demo/random.js';
import { fetchResults, offsetPoint } from '../../../test/factories/search.js';
import { setUpBackend } from '../setUpBackend.js';
import { searchByBruteForce, TEXT_RULES } from './bruteForce.js';
import { AMOUNTS, createWorld, EDGE_RADIUS_KM, SITES, SUBJECTS } from './world.js';

const SEED = Number(process.env.SEARCH_SEED ?? 1);
const SORTS = ['distance', 'fee', 'rating'];

const backend = await setUpBackend();
const listings = await createWorld(backend, createRandom(SEED));

const createFilterArbitrary = (name, values) =>
  fc.constantFrom(...values.map((value) => ({ [name]: value })));

const filterArbitrary = fc.oneof(
  createFilterArbitrary('category', Object.keys(SUBJECTS)),
  createFilterArbitrary('subcategory', Object.values(SUBJECTS).flat()),
  createFilterArbitrary('group', ['music', 'dance']),
  createFilterArbitrary('grade', [1, 10, 12]),
  createFilterArbitrary('board', ['cbse', 'icse']),
  createFilterArbitrary('exam', ['jee', 'neet']),
  createFilterArbitrary('medium', ['english', 'hindi']),
  createFilterArbitrary('mode', ['home_visit', 'at_center', 'online']),
  createFilterArbitrary('gender', ['female', 'male']),
  createFilterArbitrary('freeDemo', [true, false]),
  createFilterArbitrary('verified', [true, false]),
  createFilterArbitrary('currency', ['INR', 'USD']),
  { weight: 2, arbitrary: createFilterArbitrary('feePeriod', ['session', 'month', 'course']) },
  { weight: 4, arbitrary: createFilterArbitrary('q', Object.keys(TEXT_RULES)) },
  {
    weight: 2,
    arbitrary: fc
      .subarray(AMOUNTS, { minLength: 1, maxLength: 2 })
      .map((amounts) => ({ feeMin: amounts[0], feeMax: amounts.at(-1), currency: 'INR' })),
  },
);

const createQueryArbitrary = (site) =>
  fc
    .record({
      offsetKm: fc.constantFrom(0, 0.2, 4, 12, 45),
      bearing: fc.integer({ min: 0, max: 359 }),
      radius: fc.constantFrom(1, 2.5, 10, 30, 50, 50),
      sort: fc.constantFrom(...SORTS),
      filters: fc.array(filterArbitrary, { maxLength: 3 }),
    })
    .map(({ offsetKm, bearing, filters, ...query }) =>
      Object.assign({ ...offsetPoint(site, offsetKm, bearing), ...query }, ...filters),
    );

const assertAllPagesExact = async (query) => {
  const matches = searchByBruteForce(listings, query);
  let offset = 0;
  let cursor = null;
  do {
    const page = await fetchResults(backend.guest, { ...query, ...(cursor && { cursor }) });
    const expectedItems = matches.slice(offset, offset + 20);
    assert.deepEqual(
      page.items.map(({ id, feeFrom }) => [id, feeFrom]),
      expectedItems.map(({ id, fee }) => [id, fee]),
    );
    for (const [index, { distanceKm }] of expectedItems.entries()) {
      assert.ok(Math.abs(page.items[index].distanceKm - distanceKm) < 0.001);
    }
    assert.equal(page.total, Math.min(1000, matches.length));
    offset += 20;
    cursor = page.nextCursor;
    assert.equal(cursor !== null, offset < matches.length);
  } while (cursor);
};

for (const [index, [siteName, site]] of Object.entries(SITES).entries()) {
  const center = { lat: site.lat, lng: site.lng };
  const options = { seed: SEED + index, numRuns: 40, endOnFailure: true };

  test(`every filter, sort and page equals brute force at ${siteName}`, () =>
    fc.assert(fc.asyncProperty(createQueryArbitrary(site), assertAllPagesExact), {
      ...options,
      examples: SORTS.map((sort) => [{ ...center, radius: 50, sort }]),
    }));

  test(`the radius is exact to a millimetre at ${siteName}`, () =>
    assertAllPagesExact({ ...center, radius: EDGE_RADIUS_KM, sort: 'distance' }));

  test(`the map's pins and clusters hold every match once at ${siteName}`, () =>
    fc.assert(
      fc.asyncProperty(createQueryArbitrary(site), async (query) => {
        const { pins, clusters } = await fetchResults(backend.guest, query, '/listings/map');
        const count = clusters.reduce((sum, cluster) => sum + cluster.count, pins.length);
        assert.equal(count, searchByBruteForce(listings, query).length);
      }),
      { ...options, numRuns: 15 },
    ));
}

for (const filters of [
  { category: 'tuition' },
  { q: 'the maths academy' },
  { q: 'sharm' },
  { feePeriod: 'month' },
]) {
  test(`over 1,000 matches of ${new URLSearchParams(filters)} page exactly by fee`, async () => {
    const { lat, lng } = SITES['a dense city'];
    const query = { lat, lng, radius: 50, sort: 'fee', ...filters };
    assert.ok(searchByBruteForce(listings, query).length > 1000);
    await assertAllPagesExact(query);
  });
}
