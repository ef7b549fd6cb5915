import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BOARDS, EXAMS, getCategory, MEDIUMS } from '@chalklane/common/catalogue';
import { MAX_AMOUNT } from '@chalklane/common/money';
import { LISTING_LIMITS } from '@chalklane/common/schemas/listingFields';
import { createRandom } from '../../../dev/demo/random.js';
import { createDraftListing } from '../../../test/factories/listings.js';
import { offsetPoint } from '../../../test/factories/search.js';
import { setListingRating, setListingVerification } from '../../src/apps/listings/service.js';
import { ensureSearchIndex, listListingCards } from '../../src/apps/search/service.js';
import { setUpBackend } from '../setUpBackend.js';
import { createArea } from './area.js';

const backend = await setUpBackend();

test('publishing shows in the very next search', async () => {
  const area = await createArea(backend);
  const { id } = await createDraftListing(area.provider, { name: 'Meera', ...area.center });
  assert.deepEqual(await area.findNames(), []);
  await area.provider.post(`/listings/${id}/publish`);
  assert.deepEqual(await area.findNames(), ['Meera']);
});

test('unpublishing shows in the very next search', async () => {
  const area = await createArea(backend);
  const { id } = await area.publishListing();
  assert.equal((await area.search()).total, 1);
  await area.provider.post(`/listings/${id}/unpublish`);
  assert.equal((await area.search()).total, 0);
});

test('an unpublished listing leaves no row in the index', async () => {
  const area = await createArea(backend);
  const { id } = await area.publishListing();
  await area.provider.post(`/listings/${id}/unpublish`);
  for (const table of ['searchEntries', 'searchCards']) {
    assert.deepEqual(await backend.db(table).where({ listingId: id }), []);
  }
});

test('moving shows in the very next search', async () => {
  const area = await createArea(backend);
  const { id } = await area.publishListing({ name: 'Meera' });
  const newPoint = offsetPoint(area.center, 70);
  await area.provider.patch(`/listings/${id}`, newPoint);
  assert.deepEqual([await area.findNames(), await area.findNames(newPoint)], [[], ['Meera']]);
});

test('repricing shows in the very next search', async () => {
  const area = await createArea(backend);
  const { id } = await area.publishListing({ name: 'Meera' });
  assert.deepEqual(await area.findNames({ feeMax: 1000 }), []);
  await area.provider.patch(`/listings/${id}`, { feePlans: [{ amount: 1000, period: 'month' }] });
  assert.deepEqual(await area.findNames({ feeMax: 1000 }), ['Meera']);
});

test('verification shows in the very next search', async () => {
  const area = await createArea(backend);
  const { id } = await area.publishListing({ name: 'Meera' });
  await area.publishListing({ name: 'Ravi' });
  await setListingVerification(backend.context, id, 'verified');
  assert.deepEqual(await area.findNames({ verified: true }), ['Meera']);
});

test('a one-star listing sorts before an unrated one', async () => {
  const area = await createArea(backend);
  await area.publishListing({ name: 'Unrated' });
  const { id } = await area.publishListing({ name: 'Rated' });
  await setListingRating(backend.context, id, { ratingAvg: 1, ratingCount: 1 });
  assert.deepEqual(await area.findNames({ sort: 'rating' }), ['Rated', 'Unrated']);
});

test('concurrent saves leave the listing indexed once, as last saved', async () => {
  const area = await createArea(backend);
  const { id } = await area.publishListing();
  await Promise.all(
    [1, 2, 3, 4, 5].map((index) =>
      area.provider.patch(`/listings/${id}`, { name: `Name ${index}` }),
    ),
  );
  assert.deepEqual(await area.findNames(), [(await backend.guest.get(`/listings/${id}`)).name]);
});

test('a listing at every limit fits in an index row', async () => {
  const area = await createArea(backend);
  const random = createRandom('limits');
  const pickKeys = (entries) => entries.filter(() => random.getBoolean()).map(({ key }) => key);
  const { name } = await area.publishListing({
    name: String.fromCodePoint(
      ...Array.from({ length: 80 }, () => random.getInteger(0xac00, 0xd7a3)),
    ),
    offerings: Array.from({ length: LISTING_LIMITS.offeringCount }, () => ({
      subject: random.pickOne(getCategory('tuition').subcategories).key,
      gradeFrom: random.getInteger(1, 6),
      gradeTo: random.getInteger(7, 12),
      boards: pickKeys(BOARDS),
      exams: pickKeys(EXAMS),
      mediums: pickKeys(MEDIUMS),
    })),
    feePlans: Array.from({ length: LISTING_LIMITS.feePlanCount }, () => ({
      amount: random.getInteger(0, MAX_AMOUNT),
      period: 'month',
    })),
  });
  assert.deepEqual(await area.findNames({ q: name }), [name]);
});

test('an index built from another catalogue is rebuilt at start', async () => {
  const area = await createArea(backend);
  const { id } = await area.publishListing({ name: 'Meera' });
  await backend.db('searchEntries').where({ listingId: id }).delete();
  await backend.db('searchIndexVersions').insert({ fingerprint: 'earlier' });
  await ensureSearchIndex(backend.context, () => {});
  assert.deepEqual(await area.findNames(), ['Meera']);
});

test('a current index is not rebuilt at start', async () => {
  await ensureSearchIndex(backend.context, () => {});
  const messages = [];
  await ensureSearchIndex(backend.context, (message) => messages.push(message));
  assert.deepEqual(messages, []);
});

test('listListingCards keeps the given order and skips unpublished listings', async () => {
  const area = await createArea(backend);
  const first = await area.publishListing({ name: 'First' });
  const second = await area.publishListing({ name: 'Second' });
  const draft = await createDraftListing(area.provider);
  const cards = await listListingCards(backend.context, [second.id, draft.id, first.id]);
  assert.deepEqual(
    cards.map(({ name }) => name),
    ['Second', 'First'],
  );
});
