import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@chalklane/common/durations';
import { createBatch, enrolStudent } from '../../../test/factories/batches.js';
import { createLead } from '../../../test/factories/leads.js';
import { createPublishedListing } from '../../../test/factories/listings.js';
import { createLearner, createProvider } from '../../../test/factories/users.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

let provider;
let listing;

beforeEach(async () => {
  // 05:15 on 11 January in Kolkata.
  backend.setTime('2027-01-10T23:45:00Z');
  provider = await createProvider(backend);
  listing = await createPublishedListing(backend, provider);
});

const getFigures = () => provider.get(`/listings/${listing.id}/promotion`);

const viewInApp = (client) => client.post(`/listings/${listing.id}/views`);

const viewPage = (userAgent, search = '') =>
  backend.guest.get(`${listing.publicUrl}${search}`, undefined, { 'User-Agent': userAgent });

test('views in the app and on the web add up under the listing’s own date', async () => {
  await Promise.all([
    viewInApp(await createLearner(backend)),
    viewPage('Safari'),
    viewPage('Chrome'),
  ]);
  assert.deepEqual((await getFigures()).dailyViews.at(-1), { date: '2027-01-11', viewCount: 3 });
});

test('a viewer counts once a day', async () => {
  const learner = await createLearner(backend);
  await Promise.all([viewInApp(learner), viewInApp(learner)]);
  await backend.advanceTime(DAY_MS);
  await viewInApp(learner);
  assert.equal((await getFigures()).viewCount, 2);
});

test('the owner’s own views do not count', async () => {
  await viewInApp(provider);
  await viewPage('Safari', '?preview=1');
  assert.equal((await getFigures()).viewCount, 0);
});

test('crawlers and chat previews do not count', async () => {
  await viewPage('WhatsApp/2.23.20.0');
  await viewPage('Mozilla/5.0 (compatible; Googlebot/2.1)');
  assert.equal((await getFigures()).viewCount, 0);
});

test('activity counts for 30 days of the listing’s time zone', async () => {
  const learner = await createLearner(backend);
  await viewInApp(learner);
  await learner.put(`/shortlist/${listing.id}`);
  await createLead(learner, listing);
  await enrolStudent(provider, await createBatch(provider, listing), { joinedAt: '2027-01-11' });
  const listCounts = async () => {
    const { viewCount, shortlistCount, enquiryCount, enrolmentCount } = await getFigures();
    return [viewCount, shortlistCount, enquiryCount, enrolmentCount];
  };

  backend.setTime('2027-02-09T23:30:00+05:30');
  await backend.runJob('deleteOldViews');
  assert.deepEqual(await listCounts(), [1, 1, 1, 1]);
  await backend.advanceTime(HOUR_MS);
  assert.deepEqual(await listCounts(), [0, 0, 0, 0]);
});

test('an earlier student who joins another batch is not a new enrolment', async () => {
  const { studentId } = await enrolStudent(provider, await createBatch(provider, listing), {
    joinedAt: '2026-06-01',
  });
  const { id: batchId } = await createBatch(provider, listing, { name: 'Evening' });
  await backend.db('enrolments').insert({ batchId, studentId, joinedAt: '2027-01-10' });
  assert.equal((await getFigures()).enrolmentCount, 0);
});

test('the daily job forgets the viewers', async () => {
  await viewPage('Safari');
  await backend.advanceTime(3 * DAY_MS);
  await backend.runJob('deleteOldViews');
  assert.deepEqual(await backend.db('countedViews'), []);
});

test('another provider cannot read the figures', async () => {
  const other = await createProvider(backend);
  assert.equal((await other.request('GET', `/listings/${listing.id}/promotion`)).status, 404);
});
