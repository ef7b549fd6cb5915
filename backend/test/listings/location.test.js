import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDistanceKm } from '@chalklane/common/geo';
import { createProviderWithBatch, enrolStudent } from '../../../test/factories/batches.js';
import {
  createDraftListing,
  createPublishedListing,
  KORAMANGALA,
} from '../../../test/factories/listings.js';
import { createProvider } from '../../../test/factories/users.js';
import { setUpBackend } from '../setUpBackend.js';

const NO_PIN = { lat: undefined, lng: undefined };
const HOME = { address: '214 Rose Villa, Koramangala, Bengaluru', lat: 12.934517, lng: 77.626139 };
const LONDON_ADDRESS = 'Baker Street, London, United Kingdom';

const backend = await setUpBackend();
const provider = await createProvider(backend);

const createListing = (fields) => createPublishedListing(backend, provider, fields);

const editListing = ({ id }, changes) => provider.patch(`/listings/${id}`, changes);

const getPoint = ({ lat, lng }) => ({ lat, lng });

test('an address without a pin is geocoded', async () => {
  assert.ok(getDistanceKm(await createListing(NO_PIN), KORAMANGALA) < 2);
});

test('a confirmed pin wins over the address, and names the locality', async () => {
  const listing = await createListing({ address: 'Andheri, Mumbai' });
  assert.deepEqual(getPoint(listing), KORAMANGALA);
  assert.match(listing.locality, /Bengaluru/);
});

test('a new address without a new pin is geocoded again', async () => {
  const listing = await editListing(await createListing(), { address: 'Kothrud, Pune 411038' });
  assert.ok(getDistanceKm(listing, { lat: 18.5074, lng: 73.8077 }) < 5);
});

test('saving the same address keeps the pin', async () => {
  const listing = await editListing(await createListing(HOME), { address: HOME.address });
  assert.deepEqual(getPoint(listing), getPoint(HOME));
});

test('a match on the town alone is published as approximate', async () => {
  const listing = await createListing({ ...NO_PIN, address: 'Mysuru, Karnataka' });
  assert.equal(listing.locationApproximate, true);
});

test('an address that cannot be placed blocks publishing and says what to add', async () => {
  const { id } = await createDraftListing(provider, { ...NO_PIN, address: 'zzqx vvkj' });
  const { body } = await provider.request('POST', `/listings/${id}/publish`);
  assert.match(body.error.fields.address, /Add its locality, town and PIN code/);
});

for (const [type, expected] of [
  ['tutor', true],
  ['institute', false],
]) {
  test(`addressPrivate starts ${expected} for the type ${type}`, async () => {
    assert.equal((await provider.post('/listings', { type })).addressPrivate, expected);
  });
}

test('changing the type of a published listing keeps its address private', async () => {
  const listing = await createListing({ type: 'tutor', addressPrivate: undefined });
  assert.equal((await editListing(listing, { type: 'institute' })).addressPrivate, true);
});

test('no public reply holds a private address or its pin', async () => {
  const { id } = await createListing({ ...HOME, name: 'Gulmohar Classes', addressPrivate: true });
  for (const path of [`/listings/${id}`, '/listings?lat=12.93&lng=77.62&q=gulmohar']) {
    const json = JSON.stringify(await backend.guest.get(path));
    assert.match(json, /Gulmohar/);
    assert.doesNotMatch(json, /Rose Villa|12\.9345|77\.6261/);
  }
});

test('the owner reads back the exact address and pin', async () => {
  const { id } = await createListing({ ...HOME, addressPrivate: true });
  const { address, lat, lng } = await provider.get(`/listings/${id}`);
  assert.deepEqual({ address, lat, lng }, HOME);
});

test('switching privacy off publishes the exact pin', async () => {
  const listing = await createListing({ ...HOME, addressPrivate: true });
  await editListing(listing, { addressPrivate: false });
  assert.deepEqual(getPoint(await backend.guest.get(`/listings/${listing.id}`)), getPoint(HOME));
});

test('a draft takes its currency and time zone from its address', async () => {
  const { currency, timeZone } = await editListing(await createDraftListing(provider), {
    address: LONDON_ADDRESS,
  });
  assert.deepEqual([currency, timeZone], ['GBP', 'Europe/London']);
});

test('a currency that the provider chose outlasts a new address', async () => {
  const draft = await createDraftListing(provider, { currency: 'USD' });
  assert.equal((await editListing(draft, { address: LONDON_ADDRESS })).currency, 'USD');
});

test('once published, a new address changes neither currency nor time zone', async () => {
  const listing = await createListing();
  await provider.post(`/listings/${listing.id}/unpublish`);
  const { currency, timeZone } = await editListing(listing, { address: LONDON_ADDRESS });
  assert.deepEqual([currency, timeZone], ['INR', 'Asia/Kolkata']);
});

test('the currency is fixed once the listing has a fee record', async () => {
  const { provider: owner, listing, batch } = await createProviderWithBatch(backend);
  const enrolment = await enrolStudent(owner, batch);
  await owner.post('/fees', {
    enrolmentId: enrolment.id,
    amount: 1000,
    dueDate: enrolment.joinedAt,
  });
  const { status, body } = await owner.request('PATCH', `/listings/${listing.id}`, {
    body: { currency: 'USD' },
  });
  assert.deepEqual([status, body.error.code], [409, 'currency_locked']);
});
