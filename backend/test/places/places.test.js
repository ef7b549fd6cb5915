import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDistanceKm } from '@chalklane/common/geo';
import fc from 'fast-check';
import { ensurePlacesLoaded, geocodeAddress } from '../../src/apps/places/service.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const KORAMANGALA = { lat: 12.9352, lng: 77.6245 };
const DELHI = { lat: 28.63, lng: 77.22 };

const requestPlaces = (query) =>
  backend.guest.request('GET', `/places?${new URLSearchParams(query)}`);

const findBestPlace = async (q, query) => (await requestPlaces({ q, ...query })).body.items[0];

const findNearestPlace = (point) =>
  backend.guest.get(`/places/nearest?${new URLSearchParams(point)}`);

const geocode = (address) => geocodeAddress(backend.context, { address, country: 'IN' });

test('a whole address is placed in its locality', async () => {
  const place = await findBestPlace('5th Block, Koramangala, Bengaluru 560095');
  assert.deepEqual([place.label, place.precision], ['Koramangala, Bengaluru', 'locality']);
  assert.ok(getDistanceKm(place, KORAMANGALA) < 1.5);
});

for (const [description, q, expectedLabel] of [
  ['a prefix', 'koraman', 'Koramangala, Bengaluru'],
  ['an unfinished town', 'Indiranagar, Luck', 'Indira Nagar, Lucknow'],
  ['an address without commas', 'jayanagar bangalore', 'Jayanagar, Bengaluru'],
  ['a former name', 'Bombay', 'Mumbai, Maharashtra'],
  ['a renamed town', 'Gurgaon', 'Gurugram, Haryana'],
  ['a typo in a locality', 'Koramangla, Bengaluru', 'Koramangala, Bengaluru'],
  ['a typo in a town', 'Banglore', 'Bengaluru, Karnataka'],
  ['Devanagari', 'मुंबई', 'Mumbai, Maharashtra'],
  ['a PIN code', '560038', 'Indiranagar, Bengaluru 560038'],
  ['a PIN code with a space', '12 Temple Street, 560 038', 'Indiranagar, Bengaluru 560038'],
  ['a road named after another town', 'Mysore Road, Bangalore', 'Bengaluru, Karnataka'],
  ['a numbered sector', 'Sector 62, Noida', 'Sector 62, Noida'],
  ['a town with its state', 'Aurangabad, Bihar', 'Aurangabad, Bihar'],
  ['a town with its district', 'Khanna, Ludhiana, Punjab', 'Khanna, Punjab'],
  ['a US state code', 'Springfield, IL', 'Springfield, Illinois'],
  ['a five-digit house number', '10001 Main Street, Houston', 'Houston, Texas'],
  ['a British postcode', '3 Market Place, Boston PE21 6EH', 'Boston, England'],
  ['a Canadian postcode', '300 Dufferin Avenue, London N6B 1Z2', 'London, Ontario'],
  ['a street that follows its street word', 'Jalan Surabaya 10, Bogor', 'Bogor, West Java'],
  ['a town with its country', 'Hyderabad, Pakistan', 'Hyderabad, Sindh'],
]) {
  test(`${description} is understood: "${q}"`, async () => {
    assert.equal((await findBestPlace(q))?.label, expectedLabel);
  });
}

test('a place carries the time zone and currency of its region', async () => {
  const { country, timeZone, currency } = await findBestPlace('San Francisco, CA 94110');
  assert.deepEqual([country, timeZone, currency], ['US', 'America/Los_Angeles', 'USD']);
});

test('a match on the town alone has the precision "town"', async () => {
  assert.equal((await findBestPlace('14 Second Cross, Bengaluru')).precision, 'town');
});

test('of places that share a name, the nearby one comes first', async () => {
  assert.match((await findBestPlace('Dwarka', DELHI)).label, /Delhi$/);
});

test('country limits the results', async () => {
  assert.equal((await findBestPlace('London', { country: 'ca' })).label, 'London, Ontario');
});

test('wildcards and punctuation match nothing', async () => {
  assert.deepEqual((await requestPlaces({ q: `%_\\'"` })).body.items, []);
});

test('no text makes the search fail', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 60 }), async (q) => {
      assert.ok((await requestPlaces({ q })).status < 500);
    }),
  );
});

for (const address of [
  'Behind the big banyan tree',
  'Flat 4, Green View Apartments',
  '12 Main Road',
  '',
]) {
  test(`"${address}" is not geocoded`, async () => {
    assert.equal(await geocode(address), null);
  });
}

test('a locality that several cities have is not geocoded without its city', async () => {
  assert.equal(await geocode('Indiranagar'), null);
});

test('an address abroad is geocoded there, whatever country is preferred', async () => {
  assert.equal((await geocode('221 Baker Street, London')).country, 'GB');
});

test('a point is named after its neighbourhood', async () => {
  assert.equal((await findNearestPlace(KORAMANGALA)).label, 'Koramangala, Bengaluru');
});

test('the nearest place may be across the antimeridian', async () => {
  assert.equal((await findNearestPlace({ lat: -16.5, lng: -179.99 })).country, 'FJ');
});

test('a pole has a nearest place', async () => {
  assert.equal((await findNearestPlace({ lat: 90, lng: 0 })).country, 'SJ');
});

test('loaded places are not loaded again', async (context) => {
  const reportProgress = context.mock.fn();
  await ensurePlacesLoaded(backend.context, reportProgress);
  assert.equal(reportProgress.mock.callCount(), 0);
});
