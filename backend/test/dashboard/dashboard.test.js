import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBatch, enrolStudent } from '../../../test/factories/batches.js';
import {
  createFee,
  createFeeParties,
  createPartiesWithFee,
  payFee,
} from '../../../test/factories/fees.js';
import { createLead } from '../../../test/factories/leads.js';
import { createPublishedListing } from '../../../test/factories/listings.js';
import { createProvider } from '../../../test/factories/users.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

test('a provider without a listing has every step still to take', async () => {
  const { setup } = await (await createProvider(backend)).get('/dashboard');
  assert.deepEqual(Object.values(setup).filter(Boolean), []);
});

test('the steps follow what the provider has done', async () => {
  const { provider, listing, batch } = await createPartiesWithFee(backend);
  assert.deepEqual((await provider.get('/dashboard')).setup, {
    listingId: listing.id,
    batchId: batch.id,
    isPublished: true,
    hasRequestedVerification: false,
    hasLeads: false,
    hasStudents: true,
    hasFees: true,
  });
});

test('one call has the new leads, today’s registers and this month’s attendance', async () => {
  const { provider, learner, listing, batch, enrolment, today } = await createFeeParties(backend);
  await createLead(learner, listing);
  const marks = [{ enrolmentId: enrolment.id, mark: 'present' }];
  await provider.put('/attendance', { batchId: batch.id, date: today, marks });
  const { newLeadCount, todaySessions, monthPercent } = await provider.get('/dashboard');
  assert.deepEqual(
    [newLeadCount, todaySessions.map(({ batchId }) => batchId), monthPercent],
    [1, [batch.id], 100],
  );
});

test('a payment counts in the month of its date, and not once it is reverted', async () => {
  backend.setTime('2027-01-31T19:00:00Z');
  const { provider, fee } = await createPartiesWithFee(backend);
  await payFee(provider, fee, { amount: 100, paidAt: '2027-01-31' });
  await payFee(provider, fee, { amount: 20, paidAt: '2027-02-01' });
  const { credits } = await payFee(provider, fee, { amount: 3, paidAt: '2027-02-01' });
  await provider.post(`/fees/${fee.id}/revert`, { creditId: credits[2].id });
  const { feeTotals, pastCollections } = await provider.get('/dashboard');
  assert.deepEqual([feeTotals[0].collectionMonth, feeTotals[0].collected], ['2027-02', 20]);
  assert.deepEqual(
    pastCollections.map(({ collected }) => collected),
    [0, 0, 0, 0, 100],
  );
});

test('listings in different currencies keep separate totals, for all of them or for one', async () => {
  const { provider } = await createPartiesWithFee(backend);
  const listing = await createPublishedListing(backend, provider, { currency: 'JPY' });
  const enrolment = await enrolStudent(provider, await createBatch(provider, listing));
  await createFee(provider, enrolment, { amount: 3000 });
  const listDueTotals = async (query) =>
    (await provider.get(`/dashboard${query}`)).feeTotals.map(
      ({ due, currency }) => `${due} ${currency}`,
    );
  assert.deepEqual(await listDueTotals(''), ['200000 INR', '3000 JPY']);
  assert.deepEqual(await listDueTotals(`?listingId=${listing.id}`), ['3000 JPY']);
});

test('another provider’s listing is not found', async () => {
  const { listing } = await createFeeParties(backend);
  const stranger = await createProvider(backend);
  assert.equal((await stranger.request('GET', `/dashboard?listingId=${listing.id}`)).status, 404);
});
