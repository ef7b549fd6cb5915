import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createBatch,
  createProviderWithBatch,
  enrolStudent,
  listRoster,
} from '../../../test/factories/batches.js';
import { createLead, createThread } from '../../../test/factories/leads.js';
import { createPublishedListing } from '../../../test/factories/listings.js';
import { createLearner } from '../../../test/factories/users.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const requestConversion = (provider, lead, batch, fields) =>
  provider.request('POST', `/leads/${lead.id}/convert`, { body: { batchId: batch.id, ...fields } });

const createLeadAndBatch = async (batchFields) => {
  const thread = await createThread(backend, { studentName: 'Diya', sharePhone: true });
  return { ...thread, batch: await createBatch(thread.provider, thread.listing, batchFields) };
};

const createConvertedLead = async () => {
  const records = await createLeadAndBatch();
  const { body } = await requestConversion(records.provider, records.lead, records.batch);
  return { ...records, enrolment: body };
};

test('a conversion enrols the named student, linked to the learner and the lead', async () => {
  const { learner, lead, enrolment } = await createConvertedLead();
  const { studentName, learnerId, leadId } = enrolment;
  assert.deepEqual([studentName, learnerId, leadId], ['Diya', learner.user.id, lead.id]);
});

test('a conversion tells the learner', async () => {
  const { learner } = await createConvertedLead();
  const { items } = await learner.get('/notifications');
  assert.equal(items[0].title, 'Diya is enrolled in Class 10 Maths');
});

test('a conversion into a full batch leaves the lead open', async () => {
  const { provider, lead, batch } = await createLeadAndBatch({ capacity: 1 });
  await enrolStudent(provider, batch);
  assert.equal((await requestConversion(provider, lead, batch)).body.error.code, 'batch_full');
  assert.equal((await provider.get(`/leads/${lead.id}`)).status, 'new');
});

test('two conversions racing for the last seat make one enrolment', async () => {
  const { provider, listing, lead, batch } = await createLeadAndBatch({ capacity: 1 });
  const leads = [lead, await createLead(await createLearner(backend), listing)];
  const responses = await Promise.all(
    leads.map((item) => requestConversion(provider, item, batch)),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
  assert.equal((await listRoster(provider, batch)).length, 1);
});

test('a repeated conversion into the same batch is refused', async () => {
  const { provider, lead, batch } = await createConvertedLead();
  const { body } = await requestConversion(provider, lead, batch);
  assert.equal(body.error.code, 'already_enrolled');
});

test('a converted lead enrols the same student in a second batch', async () => {
  const { provider, listing, lead, enrolment } = await createConvertedLead();
  const { body } = await requestConversion(provider, lead, await createBatch(provider, listing));
  assert.equal(body.studentId, enrolment.studentId);
});

test('a converted lead enrols a sibling', async () => {
  const { provider, learner, lead, batch } = await createConvertedLead();
  await enrolStudent(provider, batch);
  await requestConversion(provider, lead, batch, { studentName: 'Kabir' });
  const { items } = await provider.get(`/students?learnerId=${learner.user.id}`);
  assert.deepEqual(
    items.map(({ name }) => name),
    ['Diya', 'Kabir'],
  );
});

test('a lead cannot be converted into a batch of another listing', async () => {
  const { provider, lead } = await createLeadAndBatch();
  const batch = await createBatch(provider, await createPublishedListing(backend, provider));
  assert.equal((await requestConversion(provider, lead, batch)).status, 409);
});

test('another provider’s lead is not found', async () => {
  const { lead } = await createLeadAndBatch();
  const { provider, batch } = await createProviderWithBatch(backend);
  assert.equal((await requestConversion(provider, lead, batch)).status, 404);
});

test('the learner’s phone is in the provider’s replies only while it is shared', async () => {
  const { provider, learner, lead, batch, enrolment } = await createConvertedLead();
  const digits = learner.user.phone.slice(3);
  const urls = [
    `/batches/${batch.id}/enrolments`,
    '/rosters',
    '/students',
    `/students/${enrolment.studentId}`,
  ];
  const countRepliesWithPhone = async () => {
    const replies = await Promise.all(urls.map((url) => provider.get(url)));
    return replies.filter((reply) => JSON.stringify(reply).includes(digits)).length;
  };
  assert.equal(await countRepliesWithPhone(), urls.length);
  await learner.patch(`/leads/${lead.id}`, { sharePhone: false });
  assert.equal(await countRepliesWithPhone(), 0);
});

test('a search by a phone that is no longer shared finds nobody', async () => {
  const { provider, learner, lead } = await createConvertedLead();
  await learner.patch(`/leads/${lead.id}`, { sharePhone: false });
  assert.deepEqual((await provider.get(`/students?q=${learner.user.phone.slice(3)}`)).items, []);
});
