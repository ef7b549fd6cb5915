import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProviderWithBatch } from '../../../test/factories/batches.js';
import { createLead } from '../../../test/factories/leads.js';
import { createEnrolledLearner, createReview } from '../../../test/factories/reviews.js';
import { createLearner, createProvider } from '../../../test/factories/users.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const getReviewsPath = ({ listing }) => `/listings/${listing.id}/reviews`;

const postReview = (client, classroom, body = { stars: 4, text: 'Good' }) =>
  client.request('POST', getReviewsPath(classroom), { body });

const listReviews = (classroom, client = backend.guest) => client.get(getReviewsPath(classroom));

const getStoredRating = async ({ listing }) => {
  const { ratingAvg, ratingCount } = await backend.guest.get(`/listings/${listing.id}`);
  return { ratingAvg, ratingCount };
};

const createReviews = (classroom, starValues) =>
  Promise.all(starValues.map((stars) => createReview(backend, classroom, { stars })));

const createReviewedClassroom = async (reviewFields) => {
  const classroom = await createProviderWithBatch(backend);
  return { ...classroom, ...(await createReview(backend, classroom, reviewFields)) };
};

const listReviewNotifications = ({ user }) =>
  backend.db('notifications').where({ userId: user.id, kind: 'review' }).pluck('body');

test('a guest sees a reviewer as a first name and an initial only', async () => {
  const page = await listReviews(await createReviewedClassroom());
  assert.equal(page.items[0].reviewerName, 'Priya N.');
  assert.doesNotMatch(JSON.stringify(page), /Nair|chalklane\.test/);
});

test('a learner with only an open lead cannot review', async () => {
  const classroom = await createProviderWithBatch(backend);
  const learner = await createLearner(backend);
  await createLead(learner, classroom.listing);
  const { status, body } = await postReview(learner, classroom);
  assert.deepEqual([status, body.error.code], [409, 'not_enrolled']);
});

test('an enrolment at another listing does not allow a review', async () => {
  const learner = await createEnrolledLearner(backend, await createProviderWithBatch(backend));
  const { status } = await postReview(learner, await createProviderWithBatch(backend));
  assert.equal(status, 409);
});

test('a converted lead allows a review after the student is unlinked', async () => {
  const classroom = await createProviderWithBatch(backend);
  const learner = await createLearner(backend);
  const lead = await createLead(learner, classroom.listing);
  await classroom.provider.post(`/leads/${lead.id}/convert`, { batchId: classroom.batch.id });
  await backend.db('students').where({ learnerId: learner.user.id }).update({ learnerId: null });
  assert.equal((await postReview(learner, classroom)).status, 201);
});

test('a provider cannot review their own listing', async () => {
  const classroom = await createProviderWithBatch(backend);
  assert.equal((await postReview(classroom.provider, classroom)).status, 404);
});

test('concurrent reviews by one learner store one review', async () => {
  const classroom = await createProviderWithBatch(backend);
  const learner = await createEnrolledLearner(backend, classroom);
  const responses = await Promise.all([1, 2, 3].map(() => postReview(learner, classroom)));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409, 409]);
});

test('stars outside 1 to 5 and text over 1,000 characters are refused', async () => {
  const classroom = await createProviderWithBatch(backend);
  const learner = await createEnrolledLearner(backend, classroom);
  for (const body of [
    {},
    { stars: 0 },
    { stars: 6 },
    { stars: 4.5 },
    { stars: 4, text: 'a'.repeat(1001) },
  ]) {
    assert.equal((await postReview(learner, classroom, body)).status, 400);
  }
});

test('the summary counts the reviews of each star value', async () => {
  const classroom = await createProviderWithBatch(backend);
  await createReviews(classroom, [5, 5, 2]);
  const { starCounts } = await listReviews(classroom);
  assert.deepEqual(
    starCounts.map(({ stars, count }) => `${stars}:${count}`),
    ['5:2', '4:0', '3:0', '2:1', '1:0'],
  );
});

test('the mean is exact after concurrent creations, edits and deletions', async () => {
  const classroom = await createProviderWithBatch(backend);
  const [edited, deleted] = await Promise.all([
    createReviews(classroom, [1, 1]),
    createReviews(classroom, [2, 2]),
  ]);
  const newLearners = await Promise.all(
    [1, 2, 3, 4].map(() => createEnrolledLearner(backend, classroom)),
  );
  await Promise.all([
    ...edited.map(({ learner, review }) => learner.patch(`/reviews/${review.id}`, { stars: 3 })),
    ...deleted.map(({ learner, review }) => learner.delete(`/reviews/${review.id}`)),
    ...newLearners.map((learner) => postReview(learner, classroom, { stars: 5 })),
  ]);
  assert.deepEqual(await getStoredRating(classroom), { ratingAvg: 26 / 6, ratingCount: 6 });
});

test('a new rating shows in the next search', async () => {
  const classroom = await createProviderWithBatch(backend, {}, { lat: 15.3, lng: 75.1 });
  await createReviews(classroom, [5, 4]);
  const { items } = await backend.guest.get('/listings?lat=15.3&lng=75.1');
  assert.equal(items[0].ratingAvg, 4.5);
});

test('deleting the only review leaves the listing unrated', async () => {
  const { learner, review, listing } = await createReviewedClassroom();
  await learner.delete(`/reviews/${review.id}`);
  assert.deepEqual(await getStoredRating({ listing }), { ratingAvg: null, ratingCount: 0 });
});

test('editing the stars keeps the text', async () => {
  const { learner, review } = await createReviewedClassroom({ text: 'Kept' });
  const { stars, text } = await learner.patch(`/reviews/${review.id}`, { stars: 2 });
  assert.deepEqual({ stars, text }, { stars: 2, text: 'Kept' });
});

test('a review is marked as edited only if it changed', async () => {
  const { learner, review } = await createReviewedClassroom({ stars: 5 });
  const path = `/reviews/${review.id}`;
  assert.equal((await learner.patch(path, { stars: 5 })).editedAt, null);
  assert.notEqual((await learner.patch(path, { stars: 4 })).editedAt, null);
});

test('only its author can edit or delete a review', async () => {
  const { provider, review } = await createReviewedClassroom();
  for (const client of [provider, await createLearner(backend)]) {
    const path = `/reviews/${review.id}`;
    assert.equal((await client.request('PATCH', path, { body: { stars: 1 } })).status, 404);
    assert.equal((await client.request('DELETE', path)).status, 404);
  }
});

test('pages neither repeat nor skip reviews that share a timestamp', async () => {
  const classroom = await createProviderWithBatch(backend);
  const created = await createReviews(classroom, Array(23).fill(4));
  await backend
    .db('reviews')
    .where({ listingId: classroom.listing.id })
    .update({ createdAt: new Date() });
  const first = await listReviews(classroom);
  const second = await backend.guest.get(`${getReviewsPath(classroom)}?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id).sort(),
    created.map(({ review }) => review.id).sort(),
  );
});

test('an unpublished listing’s reviews are hidden from guests but not from their authors', async () => {
  const classroom = await createReviewedClassroom();
  await classroom.provider.post(`/listings/${classroom.listing.id}/unpublish`);
  assert.equal((await backend.guest.request('GET', getReviewsPath(classroom))).status, 404);
  assert.equal((await listReviews(classroom, classroom.learner)).ownReview.id, classroom.review.id);
});

test('the provider is notified of a new review', async () => {
  const { provider } = await createReviewedClassroom({ stars: 1 });
  assert.deepEqual(await listReviewNotifications(provider), [
    'Priya N. gave Bright Minds Tuition 1 star.',
  ]);
});

test('a second reply replaces the first, and notifies nobody again', async () => {
  const classroom = await createReviewedClassroom();
  const path = `/reviews/${classroom.review.id}/reply`;
  await classroom.provider.put(path, { text: 'Thanks' });
  await classroom.provider.put(path, { text: 'Thank you' });
  assert.equal((await listReviews(classroom)).items[0].reply, 'Thank you');
  assert.equal((await listReviewNotifications(classroom.learner)).length, 1);
});

test('another provider can neither set nor delete a reply', async () => {
  const { review } = await createReviewedClassroom();
  const otherProvider = await createProvider(backend);
  const path = `/reviews/${review.id}/reply`;
  assert.equal((await otherProvider.request('PUT', path, { body: { text: 'Hi' } })).status, 404);
  assert.equal((await otherProvider.request('DELETE', path)).status, 404);
});

test('an abusive review is stored and raises a report', async () => {
  const { review } = await createReviewedClassroom({ text: 'A fucking waste of money' });
  assert.equal((await backend.db('reports').where({ targetId: review.id })).length, 1);
});

test('deleting a learner’s account recomputes the rating', async () => {
  const classroom = await createProviderWithBatch(backend);
  const [{ learner }] = await createReviews(classroom, [1, 5]);
  await learner.delete('/me');
  assert.deepEqual(await getStoredRating(classroom), { ratingAvg: 5, ratingCount: 1 });
});

test('deleting a provider’s account removes their replies', async () => {
  const { provider, review } = await createReviewedClassroom();
  await provider.put(`/reviews/${review.id}/reply`, { text: 'Written by the provider' });
  await provider.delete('/me');
  assert.deepEqual(await backend.db('reviews').where({ reply: 'Written by the provider' }), []);
});
