import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDraftListing, createPublishedListing } from '../../../test/factories/listings.js';
import { createLearner, createProvider } from '../../../test/factories/users.js';
import { MAX_SHORTLIST_SIZE } from '../../src/apps/shortlists/service.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();
const provider = await createProvider(backend);

const listShortlistedIds = async (learner) =>
  (await learner.get('/shortlist')).items.map(({ id }) => id);

const shortlistNewListing = async (learner) => {
  const { id } = await createPublishedListing(backend, provider);
  await learner.put(`/shortlist/${id}`);
  return id;
};

const fillShortlist = (learner, count) =>
  backend.db.raw(
    `with inserted as (
       insert into listings (name, category, subcategories, lat, lng, fee_from, fee_period, published)
       select 'Listing ' || n, 'hobby', '{guitar}', 0, 0, 100, 'month', true from generate_series(1, ?) n
       returning id)
     insert into shortlists (user_id, listing_id) select ?, id from inserted`,
    [count, learner.user.id],
  );

test('the shortlist lists the newest entry first', async () => {
  const learner = await createLearner(backend);
  const ids = [await shortlistNewListing(learner), await shortlistNewListing(learner)];
  assert.deepEqual(await listShortlistedIds(learner), ids.toReversed());
});

test('adding a listing twice keeps one entry', async () => {
  const learner = await createLearner(backend);
  const id = await shortlistNewListing(learner);
  await learner.put(`/shortlist/${id}`);
  assert.deepEqual(await listShortlistedIds(learner), [id]);
});

test('removing a listing leaves it on other learners’ shortlists', async () => {
  const [learner, otherLearner] = [await createLearner(backend), await createLearner(backend)];
  const id = await shortlistNewListing(learner);
  await otherLearner.put(`/shortlist/${id}`);
  await learner.delete(`/shortlist/${id}`);
  assert.deepEqual(await listShortlistedIds(learner), []);
  assert.deepEqual(await listShortlistedIds(otherLearner), [id]);
});

test('a draft cannot be shortlisted', async () => {
  const learner = await createLearner(backend);
  const draft = await createDraftListing(provider);
  assert.equal((await learner.request('PUT', `/shortlist/${draft.id}`)).status, 404);
});

test('an unpublished listing is hidden until it is published again', async () => {
  const learner = await createLearner(backend);
  const id = await shortlistNewListing(learner);
  await provider.post(`/listings/${id}/unpublish`);
  assert.deepEqual(await listShortlistedIds(learner), []);
  await provider.post(`/listings/${id}/publish`);
  assert.deepEqual(await listShortlistedIds(learner), [id]);
});

test('concurrent additions cannot exceed the size limit', async () => {
  const learner = await createLearner(backend);
  await fillShortlist(learner, MAX_SHORTLIST_SIZE - 1);
  const listings = await Promise.all(
    [1, 2, 3].map(() => createPublishedListing(backend, provider)),
  );
  const responses = await Promise.all(
    listings.map(({ id }) => learner.request('PUT', `/shortlist/${id}`)),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 409, 409]);
});
