import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBatch, enrolLearner } from '../../../test/factories/batches.js';
import {
  createParties,
  createThread,
  ENQUIRY_TEXT,
  sendMessage,
} from '../../../test/factories/leads.js';
import { createAdmin, createLearner, createUserClient } from '../../../test/factories/users.js';
import { commands } from '../../src/apps/moderation/commands.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();
const admin = await createAdmin(backend);

const sendReport = (client, targetType, { id }) =>
  client.request('POST', '/reports', { body: { targetType, targetId: id, reason: 'abusive' } });

const listOpenReports = async ({ id }) =>
  (await admin.get('/reports')).items.filter(({ targetId }) => targetId === id);

const resolveFirstReport = async (target, resolution) => {
  const [report] = await listOpenReports(target);
  return admin.request('POST', `/reports/${report.id}/resolve`, { body: { resolution } });
};

const runCommand = (name, client) =>
  commands.find((command) => command.name === name).run(backend.context, client.user.email);

const createReviewedListing = async (text) => {
  const { provider, listing, learner } = await createParties(backend);
  await enrolLearner(provider, await createBatch(provider, listing), learner);
  return {
    provider,
    listing,
    learner,
    review: await learner.post(`/listings/${listing.id}/reviews`, { stars: 1, text }),
  };
};

const createResolvedListing = async (resolution) => {
  const parties = await createParties(backend);
  await sendReport(parties.learner, 'listing', parties.listing);
  await resolveFirstReport(parties.listing, resolution);
  return parties;
};

test('a report of a message carries that message and not its thread', async () => {
  const { provider, learner, lead } = await createThread(backend);
  const message = await sendMessage(provider, lead, 'Pay me outside the app');
  await sendReport(learner, 'message', message);
  const [report] = await listOpenReports(message);
  assert.equal(report.excerpt, 'Pay me outside the app');
  for (const hiddenText of [ENQUIRY_TEXT, lead.id])
    assert.ok(!JSON.stringify(report).includes(hiddenText));
});

test('a message in someone else’s thread cannot be reported', async () => {
  const { provider, lead } = await createThread(backend);
  const message = await sendMessage(provider, lead, 'Hello');
  assert.equal((await sendReport(admin, 'message', message)).status, 404);
});

test('repeated reports by one user make one open report', async () => {
  const { learner, listing } = await createParties(backend);
  await Promise.all([1, 2, 3].map(() => sendReport(learner, 'listing', listing)));
  assert.equal((await listOpenReports(listing)).length, 1);
});

test('an abusive word raises a report and does not block the save', async () => {
  const { provider, listing } = await createParties(backend);
  await provider.patch(`/listings/${listing.id}`, { about: 'No bullshit teaching' });
  assert.deepEqual(
    (await listOpenReports(listing)).map(({ reporterName }) => reporterName),
    [null],
  );
});

test('dismissed text is not flagged again by a later save', async () => {
  const { provider, listing } = await createParties(backend);
  await provider.patch(`/listings/${listing.id}`, { about: 'We read Moby Dick' });
  await resolveFirstReport(listing, 'dismiss');
  await provider.patch(`/listings/${listing.id}`, { experienceYears: 5 });
  assert.deepEqual(await listOpenReports(listing), []);
});

test('the owner cannot republish a listing that was taken down', async () => {
  const { provider, listing } = await createResolvedListing('take_down');
  assert.equal((await provider.request('POST', `/listings/${listing.id}/publish`)).status, 409);
});

test('removing a review recomputes the rating', async () => {
  const { listing, review } = await createReviewedListing('This class is shit');
  await resolveFirstReport(review, 'remove_review');
  assert.equal((await backend.guest.get(`/listings/${listing.id}`)).ratingCount, 0);
});

test('a report can be upheld after its author has deleted the review', async () => {
  const { learner, review } = await createReviewedListing('This class is shit');
  await learner.delete(`/reviews/${review.id}`);
  assert.equal((await resolveFirstReport(review, 'remove_review')).status, 200);
});

test('an abusive reply cannot get the review itself removed', async () => {
  const { provider, review } = await createReviewedListing('Often late');
  await provider.put(`/reviews/${review.id}/reply`, { text: 'That is bullshit' });
  assert.equal((await resolveFirstReport(review, 'remove_review')).status, 400);
});

test('the author of a removed review cannot review that listing again', async () => {
  const { learner, listing, review } = await createReviewedListing('This class is shit');
  await resolveFirstReport(review, 'remove_review');
  await assert.rejects(
    learner.post(`/listings/${listing.id}/reviews`, { stars: 1 }),
    /review_removed/,
  );
});

test('a suspension ends the sessions and refuses new ones', async () => {
  const { provider } = await createResolvedListing('suspend');
  assert.equal((await provider.request('GET', '/me')).status, 401);
  await assert.rejects(createUserClient(backend, provider.user.email), /suspended/);
});

test('a suspension unpublishes the account’s listings', async () => {
  const { listing } = await createResolvedListing('suspend');
  assert.equal((await backend.guest.request('GET', `/listings/${listing.id}`)).status, 404);
});

test('the unsuspend command lets the account sign in again', async () => {
  const { provider } = await createResolvedListing('suspend');
  await runCommand('unsuspend', provider);
  assert.equal((await createUserClient(backend, provider.user.email)).user.id, provider.user.id);
});

test('the grant-admin command opens the admin routes', async () => {
  const client = await createLearner(backend);
  await runCommand('grant-admin', client);
  assert.equal((await client.request('GET', '/reports')).status, 200);
});

test('the revoke-admin command closes the admin routes', async () => {
  const client = await createAdmin(backend);
  await runCommand('revoke-admin', client);
  const nextClient = await createUserClient(backend, client.user.email);
  assert.equal((await nextClient.request('GET', '/reports')).status, 404);
});

test('an account with listings or leads cannot become an admin', async () => {
  const { provider, learner } = await createThread(backend);
  for (const client of [provider, learner])
    await assert.rejects(runCommand('grant-admin', client), /listings or leads/);
});
