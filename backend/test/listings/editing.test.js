import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createBatch } from '../../../test/factories/batches.js';
import { createDraftListing, createPublishedListing } from '../../../test/factories/listings.js';
import { createUpload } from '../../../test/factories/uploads.js';
import { createLearner, createProvider } from '../../../test/factories/users.js';
import { deletePersonalData } from '../../src/apps/listings/personalData.js';
import { takeDownListing } from '../../src/apps/listings/service.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();
const provider = await createProvider(backend);

const createListing = (fields) => createPublishedListing(backend, provider, fields);

const patchListing = ({ id }, body) => provider.request('PATCH', `/listings/${id}`, { body });

const getGuestStatus = async ({ id }) =>
  (await backend.guest.request('GET', `/listings/${id}`)).status;

const searchIds = async ({ lat, lng }) =>
  (await backend.guest.get(`/listings?lat=${lat}&lng=${lng}&radius=1`)).items.map(({ id }) => id);

test('the catalogue is public and holds the fixed keys', async () => {
  const { categories, boards } = await backend.guest.get('/catalogue');
  const keys = [
    ...categories.flatMap(({ key, subcategories }) =>
      subcategories.map((entry) => `${key}/${entry.key}`),
    ),
    ...boards.map(({ key }) => key),
  ];
  for (const key of ['tuition/mathematics', 'tuition/english', 'hobby/guitar', 'cbse', 'icse']) {
    assert.ok(keys.includes(key), key);
  }
});

test('publishing an empty draft names every missing field', async () => {
  const { id } = await provider.post('/listings', {});
  const { status, body } = await provider.request('POST', `/listings/${id}/publish`);
  assert.equal(status, 409);
  assert.deepEqual(Object.keys(body.error.fields), [
    'name',
    'category',
    'subcategories',
    'address',
    'timings',
    'feePlans',
  ]);
});

test('a published listing refuses an edit that could not be published, and keeps all its values', async () => {
  const listing = await createListing();
  const { status, body } = await patchListing(listing, { about: 'Changed', feePlans: [] });
  assert.deepEqual([status, body.error.message], [409, 'Add at least one fee plan']);
  assert.deepEqual(await provider.get(`/my/listings/${listing.id}`), listing);
});

for (const [field, description, body] of [
  ['name', 'of 2 characters', { name: 'Ab' }],
  ['name', 'of 2 emoji', { name: '🎸🎸' }],
  ['name', 'of 81 characters', { name: 'a'.repeat(81) }],
  ['about', 'of 2,001 characters', { about: 'a'.repeat(2001) }],
  ['experienceYears', 'of 61', { experienceYears: 61 }],
  ['subcategories', 'of another category', { subcategories: ['guitar'] }],
  ['photos', 'of 11 entries', { photos: Array.from({ length: 11 }, () => randomUUID()) }],
  ['photos.0', 'that is not an upload', { photos: ['https://example.test/photo.jpg'] }],
  ['timings.0.dayOfWeek', 'of 7', { timings: [{ dayOfWeek: 7, start: '10:00', end: '11:00' }] }],
  [
    'timings.0.end',
    'before its start',
    { timings: [{ dayOfWeek: 1, start: '10:00', end: '09:00' }] },
  ],
  ['feePlans.0.amount', 'with a fraction', { feePlans: [{ amount: 10.5, period: 'month' }] }],
  [
    'offerings.0.gradeTo',
    'below gradeFrom',
    { offerings: [{ subject: 'english', gradeFrom: 9, gradeTo: 8 }] },
  ],
  ['lat', 'without lng', { lat: 12 }],
  ['timeZone', 'that is an offset', { timeZone: '+05:30' }],
  ['contactPhone', 'of 5 digits', { contactPhone: '12345' }],
]) {
  test(`${field} ${description} is refused under that field`, async () => {
    const response = await provider.request('POST', '/listings', {
      body: { category: 'tuition', ...body },
    });
    assert.equal(response.status, 400);
    assert.deepEqual(Object.keys(response.body.error.fields), [field]);
  });
}

test('an owner cannot set the verification, the rating or the lowest fee', async () => {
  const fields = { verification: 'verified', ratingAvg: 5, feeFrom: 1, published: true };
  const { body } = await patchListing(await createDraftListing(provider), fields);
  assert.deepEqual(
    [body.verification, body.ratingAvg, body.feeFrom, body.published],
    ['none', null, 250000, false],
  );
});

test('feeFrom is recomputed with its period on a save', async () => {
  const feePlans = [
    { amount: 300000, period: 'month' },
    { amount: 40000, period: 'session' },
  ];
  const { body } = await patchListing(await createListing(), { feePlans });
  assert.deepEqual([body.feeFrom, body.feePeriod], [40000, 'session']);
});

test('new offerings replace the subcategories of the old ones', async () => {
  const listing = await createListing({ offerings: [{ subject: 'mathematics' }] });
  const { body } = await patchListing(listing, { offerings: [{ subject: 'english' }] });
  assert.deepEqual(body.subcategories, ['english']);
});

test('removing a subcategory removes its offerings', async () => {
  const listing = await createListing({
    offerings: [{ subject: 'physics' }, { subject: 'english' }],
  });
  const { body } = await patchListing(listing, { subcategories: ['english'] });
  assert.deepEqual(body.offerings, [listing.offerings[1]]);
});

test('a new category drops the subjects that it does not have', async () => {
  const listing = await createListing({ subcategories: ['mathematics', 'french'] });
  const { body } = await patchListing(listing, { category: 'language' });
  assert.deepEqual(body.subcategories, ['french']);
});

test('concurrent edits never mix their children', async () => {
  const listing = await createListing();
  const responses = await Promise.all(
    [1, 2, 3, 4, 5, 6].map((number) =>
      patchListing(listing, {
        timings: [{ dayOfWeek: number, start: '10:00', end: '11:00' }],
        feePlans: [{ amount: number, period: 'month' }],
      }),
    ),
  );
  for (const { body } of responses) {
    const numbers = [
      ...body.timings.map(({ dayOfWeek }) => dayOfWeek),
      ...body.feePlans.map(({ amount }) => amount),
    ];
    assert.deepEqual(numbers, [body.feeFrom, body.feeFrom]);
  }
});

test('creating twice with one id updates the same draft', async () => {
  const owner = await createProvider(backend);
  const id = randomUUID();
  await owner.post('/listings', { id, name: 'First' });
  await owner.post('/listings', { id, name: 'Second' });
  const { items } = await owner.get('/my/listings');
  assert.deepEqual(
    items.map(({ name }) => name),
    ['Second'],
  );
});

test('every owner route answers 404 to another provider', async () => {
  const { id } = await createDraftListing(provider);
  const otherProvider = await createProvider(backend);
  for (const [method, path, body] of [
    ['GET', `/listings/${id}`],
    ['GET', `/my/listings/${id}`],
    ['POST', '/listings', { id, name: 'Taken over' }],
    ['PATCH', `/listings/${id}`, { name: 'Taken over' }],
    ['POST', `/listings/${id}/publish`],
    ['POST', `/listings/${id}/unpublish`],
    ['POST', `/listings/${id}/duplicate`],
    ['DELETE', `/listings/${id}`],
  ]) {
    assert.equal(
      (await otherProvider.request(method, path, { body })).status,
      404,
      `${method} ${path}`,
    );
  }
});

test('contactPhone is shown to signed-in users only', async () => {
  const { id } = await createListing({ contactPhone: '098450 12345' });
  const learner = await createLearner(backend);
  assert.equal((await learner.get(`/listings/${id}`)).contactPhone, '+919845012345');
  assert.equal((await backend.guest.get(`/listings/${id}`)).contactPhone, null);
});

test('unpublishing hides a listing from guests and from search', async () => {
  const listing = await createListing({ lat: 18.5074, lng: 73.8077 });
  assert.deepEqual(await searchIds(listing), [listing.id]);
  await provider.post(`/listings/${listing.id}/unpublish`);
  assert.deepEqual([await getGuestStatus(listing), await searchIds(listing)], [404, []]);
});

test('a listing that was taken down can be neither published nor duplicated', async () => {
  const { id } = await createListing();
  await takeDownListing(backend.context, id);
  for (const action of ['publish', 'duplicate']) {
    const { body } = await provider.request('POST', `/listings/${id}/${action}`);
    assert.equal(body.error.code, 'listing_taken_down');
  }
});

test('a duplicate is a draft with the same content and no location', async () => {
  const { url } = await createUpload(provider);
  const source = await createListing({
    photos: [url],
    offerings: [{ subject: 'physics', exams: ['jee'] }],
  });
  const copy = await provider.post(`/listings/${source.id}/duplicate`);
  assert.deepEqual([copy.status, copy.address, copy.lat], ['draft', '', null]);
  assert.deepEqual(
    [copy.photos, copy.offerings, copy.feeFrom],
    [[url], source.offerings, source.feeFrom],
  );
});

test('a draft can be deleted', async () => {
  const { id } = await createDraftListing(provider);
  await provider.delete(`/listings/${id}`);
  assert.equal((await provider.request('GET', `/listings/${id}`)).status, 404);
});

test('a draft with a batch cannot be deleted', async () => {
  const draft = await createDraftListing(provider);
  await createBatch(provider, draft);
  assert.equal((await provider.request('DELETE', `/listings/${draft.id}`)).status, 409);
});

test('a listing that was once published cannot be deleted', async () => {
  const listing = await createListing();
  await patchListing(listing, { published: false });
  assert.equal((await provider.request('DELETE', `/listings/${listing.id}`)).status, 409);
});

test('deleting personal data leaves no text, phone, place or photo in a listing', async () => {
  const owner = await createProvider(backend);
  const { url } = await createUpload(owner);
  const fields = {
    name: 'Ravi Classes',
    about: 'By Ravi',
    contactPhone: '9845012345',
    photos: [url],
  };
  const { id } = await createPublishedListing(backend, owner, fields);
  await deletePersonalData(backend.context, owner.user);
  assert.doesNotMatch(
    JSON.stringify(await owner.get(`/listings/${id}`)),
    /Ravi|9845012345|Koramangala|12\.93\d\d|uploads/,
  );
});
