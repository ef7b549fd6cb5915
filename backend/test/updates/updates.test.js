import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@chalklane/common/durations';
import {
  createBatch,
  createProviderWithBatch,
  enrolLearner,
  enrolStudent,
} from '../../../test/factories/batches.js';
import { createPublishedListing } from '../../../test/factories/listings.js';
import { createLearner } from '../../../test/factories/users.js';
import { deletePersonalData } from '../../src/apps/updates/personalData.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

/** Creates a batch with one linked student, and `sendUpdate(fields)` for its listing. */
const createAudience = async () => {
  const { provider, listing, batch } = await createProviderWithBatch(backend);
  const parent = await createLearner(backend);
  const enrolment = await enrolLearner(provider, batch, parent);
  const sendUpdate = (fields, headers) =>
    provider.request('POST', '/updates', {
      body: { listingId: listing.id, title: 'Test on Friday', body: 'Chapter 8', ...fields },
      headers,
    });
  return { provider, listing, batch, parent, enrolment, sendUpdate };
};

const sendConcurrently = (sendUpdate, count) =>
  Promise.all(Array.from({ length: count }, () => sendUpdate()));

const listTitles = async (client, url) => (await client.get(url)).items.map(({ title }) => title);

test('an update to one batch does not reach another', async () => {
  const { provider, listing, batch, parent, sendUpdate } = await createAudience();
  const otherParent = await createLearner(backend);
  await enrolLearner(provider, await createBatch(provider, listing), otherParent);
  await sendUpdate({ batchId: batch.id });
  assert.deepEqual(await listTitles(parent, '/my/updates'), ['Test on Friday']);
  assert.deepEqual(await listTitles(otherParent, '/my/updates'), []);
});

test('a parent with two children gets an update once', async () => {
  const { provider, batch, parent, sendUpdate } = await createAudience();
  await enrolLearner(provider, batch, parent, { studentName: 'Diya' });
  assert.equal((await sendUpdate()).body.recipientCount, 2);
  await backend.runDueJobs();
  assert.deepEqual(await listTitles(parent, '/my/updates'), ['Test on Friday']);
  assert.deepEqual(await listTitles(parent, '/notifications'), ['Test on Friday']);
});

test('the audience counts each student once, and those with the app', async () => {
  const { provider, listing, batch, enrolment, sendUpdate } = await createAudience();
  await enrolStudent(provider, batch, { studentName: 'Kabir' });
  await enrolStudent(provider, await createBatch(provider, listing), {
    studentId: enrolment.studentId,
  });
  await sendUpdate();
  assert.deepEqual(await provider.get(`/updates/audience?listingId=${listing.id}`), {
    recipientCount: 2,
    linkedCount: 1,
    remainingSendCount: 19,
  });
});

test('an update to students without the app is accepted', async () => {
  const { provider, enrolment, sendUpdate } = await createAudience();
  await provider.delete(`/students/${enrolment.studentId}/learner`);
  const { status, body } = await sendUpdate({ batchId: null });
  assert.deepEqual([status, body.recipientCount, body.accountCount], [201, 1, 0]);
});

test('an update is blocked when every student has left', async () => {
  const { provider, enrolment, sendUpdate } = await createAudience();
  await provider.patch(`/enrolments/${enrolment.id}`, { status: 'left' });
  assert.equal((await sendUpdate()).body.error.code, 'no_recipients');
});

test('an archived batch has no recipients', async () => {
  const { provider, batch, sendUpdate } = await createAudience();
  await provider.patch(`/batches/${batch.id}`, { archived: true });
  assert.equal((await sendUpdate()).body.error.code, 'no_recipients');
});

test('of 25 concurrent sends, 20 are accepted', async () => {
  const { sendUpdate } = await createAudience();
  backend.setTime('2026-01-10T06:00:00Z');
  const statuses = (await sendConcurrently(sendUpdate, 25)).map(({ status }) => status);
  assert.deepEqual(statuses.sort(), [...Array(20).fill(201), ...Array(5).fill(429)]);
});

test('the limit resets at the listing’s midnight', async () => {
  const { sendUpdate } = await createAudience();
  backend.setTime('2026-01-10T18:20:00Z');
  await sendConcurrently(sendUpdate, 20);
  backend.setTime('2026-01-10T18:30:00Z');
  assert.equal((await sendUpdate()).status, 201);
});

test('a repeated Idempotency-Key sends one update', async () => {
  const { provider, sendUpdate } = await createAudience();
  await sendConcurrently(() => sendUpdate({}, { 'Idempotency-Key': 'update-1' }), 2);
  assert.deepEqual(await listTitles(provider, '/updates'), ['Test on Friday']);
});

test('a repeated job notifies once', async () => {
  const { parent, sendUpdate } = await createAudience();
  await backend.runJob('notifyUpdateRecipients', { updateId: (await sendUpdate()).body.id });
  await backend.runDueJobs();
  assert.deepEqual(await listTitles(parent, '/notifications'), ['Test on Friday']);
});

test('a recipient who reads an update twice counts once', async () => {
  const { provider, parent, sendUpdate } = await createAudience();
  const ids = [(await sendUpdate()).body.id];
  await sendConcurrently(() => parent.post('/my/updates/read', { ids }), 2);
  assert.equal((await provider.get('/updates')).items[0].readCount, 1);
});

test('a learner who is not a recipient does not count as a reader', async () => {
  const { provider, sendUpdate } = await createAudience();
  const otherLearner = await createLearner(backend);
  await otherLearner.post('/my/updates/read', { ids: [(await sendUpdate()).body.id] });
  assert.equal((await provider.get('/updates')).items[0].readCount, 0);
});

test('the feed’s last page ends with the oldest update', async () => {
  const { parent, sendUpdate } = await createAudience();
  await sendUpdate({ title: 'Oldest' });
  await backend.advanceTime(DAY_MS);
  await sendConcurrently(sendUpdate, 20);
  const { nextCursor } = await parent.get('/my/updates');
  assert.deepEqual(await listTitles(parent, `/my/updates?cursor=${nextCursor}`), ['Oldest']);
});

test('a listing or batch outside the sender’s listing is not found', async () => {
  const { provider, sendUpdate } = await createAudience();
  const other = await createAudience();
  const branchBatch = await createBatch(provider, await createPublishedListing(backend, provider));
  for (const fields of [
    { listingId: other.listing.id },
    { batchId: other.batch.id },
    { batchId: branchBatch.id },
  ]) {
    assert.equal((await sendUpdate(fields)).status, 404);
  }
});

test('a provider’s deletion removes the updates from learners’ feeds', async () => {
  const { provider, parent, sendUpdate } = await createAudience();
  await sendUpdate();
  await deletePersonalData(backend.context, provider.user);
  assert.deepEqual(await listTitles(parent, '/my/updates'), []);
});
