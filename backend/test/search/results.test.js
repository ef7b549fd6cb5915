import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offsetPoint } from '../../../test/factories/search.js';
import { setUpBackend } from '../setUpBackend.js';
import { createArea } from './area.js';

const backend = await setUpBackend();

const createFeePlans = (amountsByPeriod) =>
  Object.entries(amountsByPeriod).flatMap(([period, amounts]) =>
    amounts.map((amount) => ({ title: 'Plan', amount, period })),
  );

test('a listing 5 km away is found within 10 km, with its distance', async () => {
  const area = await createArea(backend);
  await area.publishListing({ distanceKm: 5 });
  const { items } = await area.search({ category: 'tuition' });
  assert.deepEqual(
    items.map(({ distanceKm }) => distanceKm),
    [5],
  );
});

test('an empty search names a radius that has results', async () => {
  const area = await createArea(backend);
  await area.publishListing({ distanceKm: 4, category: 'hobby' });
  await area.publishListing({ distanceKm: 12 });
  const page = await area.search({ radius: 3, category: 'tuition' });
  assert.deepEqual(page, { items: [], nextCursor: null, total: 0, widerRadius: 15 });
});

test('no wider radius is named when nothing matches within 50 km', async () => {
  const area = await createArea(backend);
  await area.publishListing({ distanceKm: 51 });
  assert.equal((await area.search()).widerRadius, null);
});

test('a card holds the public fields and no others', async () => {
  const area = await createArea(backend);
  const listing = await area.publishListing({
    offerings: [{ subject: 'mathematics', gradeFrom: 8, gradeTo: 10, boards: ['cbse'] }],
    name: 'गणित "Guru" \\ 🎓',
    currency: 'INR',
    contactPhone: '+919845012345',
  });
  assert.deepEqual((await area.search()).items, [
    {
      id: listing.id,
      name: 'गणित "Guru" \\ 🎓',
      type: 'tutor',
      category: 'tuition',
      summary: 'Maths · Classes 8–10 · CBSE',
      locality: listing.locality,
      lat: listing.lat,
      lng: listing.lng,
      locationApproximate: false,
      distanceKm: 1,
      coverUrl: null,
      feeFrom: 250000,
      feePeriod: 'month',
      currency: 'INR',
      verified: false,
      ratingAvg: null,
      ratingCount: 0,
      modes: ['at_center'],
      freeDemo: false,
      experienceYears: 0,
    },
  ]);
});

test('a private home is searched by its public point, not its pin', async () => {
  const area = await createArea(backend);
  const { id } = await area.publishListing({ addressPrivate: true });
  const publicListing = await backend.guest.get(`/listings/${id}`);
  const [card] = (await area.search(offsetPoint(area.center, 1))).items;
  assert.deepEqual([card.lat, card.lng], [publicListing.lat, publicListing.lng]);
  assert.ok(card.distanceKm > 0);
});

test('a tutor of Class 10 English and Class 5 maths is not found for "10th CBSE maths"', async () => {
  const area = await createArea(backend);
  const createOffering = (subject, grade) => ({
    subject,
    gradeFrom: grade,
    gradeTo: grade,
    boards: ['cbse'],
  });
  await area.publishListing({
    name: 'Meera',
    offerings: [createOffering('english', 10), createOffering('mathematics', 5)],
  });
  await area.publishListing({
    name: 'Ravi',
    offerings: [createOffering('english', 5), createOffering('mathematics', 10)],
  });
  assert.deepEqual(await area.findNames({ q: '10th CBSE maths' }), ['Ravi']);
});

test('a tutor 8 km away who travels 3 km is absent only under "home visit"', async () => {
  const area = await createArea(backend);
  await area.publishListing({ name: 'Meera', distanceKm: 8, modes: ['home_visit'], travelKm: 3 });
  assert.deepEqual(await area.findNames({ mode: 'home_visit' }), []);
  assert.deepEqual(await area.findNames(), ['Meera']);
});

test('a parameter overrides the same filter in the text', async () => {
  const area = await createArea(backend);
  const offerings = [{ subject: 'mathematics', gradeFrom: 9, gradeTo: 9 }];
  await area.publishListing({ name: 'Meera', offerings });
  assert.deepEqual(await area.findNames({ q: '10th maths', grade: 9 }), ['Meera']);
});

for (const [name, q = name] of [
  ['Sharma Maths Academy'],
  ['Little Stars Dance'],
  ['Little Stars Dance', 'stars'],
  ['The Dance Academy'],
  ['Class 10 CBSE Maths Classes'],
  ['शर्मा गणित अकादमी'],
  ['ಕನ್ನಡ ಕಲಿಕಾ ಕೇಂದ್ರ', 'ಕನ್ನಡ ಕಲಿ'],
  ['李明数学'],
  ['R.K. Iyer’s Café', "rk iyer's CAFE"],
  ['AB Classes', 'ab'],
]) {
  test(`"${q}" finds the yoga teacher named "${name}"`, async () => {
    const area = await createArea(backend);
    await area.publishListing({ name, category: 'fitness' });
    await area.publishListing({ name: 'Abhay Shah', category: 'fitness' });
    assert.deepEqual(await area.findNames({ q }), [name]);
  });
}

test('a subject alone does not find a name that merely contains it', async () => {
  const area = await createArea(backend);
  await area.publishListing({ name: 'Sharma Maths Academy', subcategories: ['english'] });
  assert.deepEqual(await area.findNames({ q: 'maths' }), []);
});

test('LIKE wildcards in the text match nothing', async () => {
  const area = await createArea(backend);
  await area.publishListing();
  assert.deepEqual(await area.findNames({ q: '%_' }), []);
});

test('a fee range with a period looks at every plan of that period', async () => {
  const area = await createArea(backend);
  await area.publishListing({ feePlans: createFeePlans({ session: [400], month: [1000, 5000] }) });
  const { items } = await area.search({ feePeriod: 'month', feeMin: 4000, feeMax: 6000 });
  assert.deepEqual(
    items.map(({ feeFrom, feePeriod }) => [feeFrom, feePeriod]),
    [[5000, 'month']],
  );
});

test('a fee range without a currency is in the one that most nearby listings use', async () => {
  const area = await createArea(backend);
  for (const [index, currency] of ['USD', 'INR', 'INR'].entries()) {
    await area.publishListing({ name: `${currency} ${index}`, currency, distanceKm: index });
  }
  assert.deepEqual(await area.findNames({ feeMax: 300000 }), ['INR 1', 'INR 2']);
});

test('the next page neither repeats nor skips after a nearer listing is published', async () => {
  const area = await createArea(backend);
  for (let index = 1; index <= 21; index += 1) {
    const { publishListing } = await createArea(backend);
    await publishListing({ name: `Tutor ${index}`, ...offsetPoint(area.center, index / 10) });
  }
  const { nextCursor } = await area.search();
  await area.publishListing({ distanceKm: 0 });
  assert.deepEqual(await area.findNames({ cursor: nextCursor }), ['Tutor 21']);
});

test('suggestions are the nearest names with a word that starts as typed', async () => {
  const area = await createArea(backend);
  await area.publishListing({ name: 'Sharma Classes', distanceKm: 30 });
  await area.publishListing({ name: 'Anil Sharma', distanceKm: 2 });
  await area.publishListing({ name: 'Aakashara', distanceKm: 1 });
  assert.deepEqual(await area.findNames({ q: 'shar' }, '/listings/suggestions'), [
    'Anil Sharma',
    'Sharma Classes',
  ]);
});

test('the map clusters neighbours and pins a listing that is alone', async () => {
  const area = await createArea(backend);
  for (const distanceKm of [1, 1.1, 8]) await area.publishListing({ distanceKm });
  const { pins, clusters } = await area.search({}, '/listings/map');
  assert.deepEqual(
    pins.map(({ distanceKm }) => distanceKm),
    [8],
  );
  assert.deepEqual(
    clusters.map(({ count, listings }) => [count, listings]),
    [[2, []]],
  );
});

test('neighbours on either side of a tile edge form one cluster', async () => {
  const area = await createArea(backend);
  // The equator is a tile edge at every zoom.
  for (const lat of [-0.001, 0.001]) await area.publishListing({ lat });
  const { pins, clusters } = await area.search({ lat: 0 }, '/listings/map');
  assert.deepEqual([pins, clusters.map(({ count }) => count)], [[], [2]]);
});

test('a cluster within one building carries its listings, since no zoom splits it', async () => {
  const area = await createArea(backend);
  await area.publishListing({ name: 'Meera', distanceKm: 1 });
  await area.publishListing({ name: 'Ravi', distanceKm: 1.005 });
  const { clusters } = await area.search({}, '/listings/map');
  assert.deepEqual(clusters[0].listings.map(({ name }) => name).sort(), ['Meera', 'Ravi']);
});

test('in a search by fee period, a pin shows the plan that matched', async () => {
  const area = await createArea(backend);
  await area.publishListing({ feePlans: createFeePlans({ session: [30000], month: [250000] }) });
  const { pins } = await area.search({ feePeriod: 'month' }, '/listings/map');
  assert.deepEqual([pins[0].feeFrom, pins[0].feePeriod], [250000, 'month']);
});

test('a viewport across the antimeridian holds the listings inside it alone', async () => {
  const area = await createArea(backend);
  for (const lng of [179.95, 179.99, -179.99, -179.95]) await area.publishListing({ lat: 0, lng });
  const viewport = { south: -0.02, north: 0.02, west: 179.98, east: -179.98 };
  const { pins } = await area.search({ lat: 0, lng: 180, ...viewport }, '/listings/map');
  assert.deepEqual(pins.map(({ lng }) => lng).sort(), [-179.99, 179.99]);
});

for (const [field, parameters] of [
  ['lat', 'lng=77'],
  ['lat', 'lat=&lng=77'],
  ['lat', 'lat=91&lng=77'],
  ['lat', 'lat=1&lat=2&lng=77'],
  ['lng', 'lat=12&lng=NaN'],
  ['radius', 'lat=12&lng=77&radius=0'],
  ['radius', 'lat=12&lng=77&radius=51'],
  ['category', 'lat=12&lng=77&category=cars'],
  ['sort', 'lat=12&lng=77&sort=name'],
  ['grade', 'lat=12&lng=77&grade=9.5'],
  ['verified', 'lat=12&lng=77&verified=maybe'],
  ['feeMin', 'lat=12&lng=77&feeMin=1e400'],
  ['feeMax', 'lat=12&lng=77&feeMin=2&feeMax=1'],
  ['cursor', 'lat=12&lng=77&cursor=abc'],
]) {
  test(`${parameters} is refused with a message for ${field}`, async () => {
    const { status, body } = await backend.guest.request('GET', `/listings?${parameters}`);
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, [field]]);
  });
}

test('a coordinate next to zero does not underflow', async () => {
  const area = await createArea(backend);
  await area.publishListing({ name: 'Meera', lat: 0, lng: 0 });
  assert.deepEqual(await area.findNames({ lat: 1e-200, lng: 5e-324 }), ['Meera']);
});
