import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@chalklane/common/durations';
import {
  createLead,
  createParties,
  createThread,
  ENQUIRY_TEXT,
  sendMessage,
} from '../../../test/factories/leads.js';
import { createPublishedListing } from '../../../test/factories/listings.js';
import { createAdmin, createLearner, createProvider } from '../../../test/factories/users.js';
import { deletePersonalData, exportPersonalData } from '../../src/apps/leads/personalData.js';
import {
  getLeadSummary,
  lockLeadForConversion,
  markLeadConverted,
} from '../../src/apps/leads/service.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const changeLead = (client, lead, body) => client.request('PATCH', `/leads/${lead.id}`, { body });

const requestLead = (client, listing, fields) =>
  client.request('POST', '/leads', {
    body: { listingId: listing.id, message: ENQUIRY_TEXT, ...fields },
  });

const listLeadIds = async (client, query = '') =>
  (await client.get(`/leads?${query}`)).items.map(({ id }) => id);

test('an enquiry opens a new lead whose first message is the enquiry', async () => {
  const { provider, lead } = await createThread(backend);
  const { items } = await provider.get(`/leads/${lead.id}/messages`);
  assert.equal(lead.status, 'new');
  assert.deepEqual(
    items.map(({ text }) => text),
    [ENQUIRY_TEXT],
  );
});

test('an enquiry has 10 to 500 characters', async () => {
  const { learner, listing } = await createParties(backend);
  const statuses = [];
  for (const length of [9, 10, 500, 501]) {
    statuses.push((await requestLead(learner, listing, { message: 'a'.repeat(length) })).status);
  }
  assert.deepEqual(statuses, [400, 201, 201, 400]);
});

test('an unpublished listing takes no enquiry', async () => {
  const { learner, listing } = await createParties(backend);
  await backend.db('listings').where({ id: listing.id }).update({ published: false });
  assert.equal((await requestLead(learner, listing)).status, 404);
});

test('ten enquiries sent at once make one lead with ten messages', async () => {
  const { provider, learner, listing } = await createParties(backend);
  const leads = await Promise.all(Array.from({ length: 10 }, () => createLead(learner, listing)));
  assert.deepEqual(await listLeadIds(provider), [leads[0].id]);
  assert.equal((await provider.get(`/leads/${leads[0].id}/messages`)).items.length, 10);
});

test('the database refuses a second open lead', async () => {
  const { lead } = await createThread(backend);
  const { listingId, learnerId, message } = lead;
  await assert.rejects(backend.db('leads').insert({ listingId, learnerId, message }), {
    constraint: 'leads_one_open',
  });
});

test('a later enquiry keeps the fields that it omits', async () => {
  const fields = { sharePhone: true, studentName: 'Aarav', preferredTime: 'Mondays' };
  const { learner, listing } = await createThread(backend, fields);
  const { sharePhone, studentName, preferredTime } = await createLead(learner, listing);
  assert.deepEqual({ sharePhone, studentName, preferredTime }, fields);
});

test('the 21st new lead of a day is refused until the next day', async () => {
  const { provider, learner, listing } = await createParties(backend);
  for (let index = 0; index < 20; index += 1) {
    await changeLead(provider, await createLead(learner, listing), { status: 'lost' });
  }
  const { status, body } = await requestLead(learner, listing);
  assert.equal(status, 429);
  assert.match(body.error.message, /20 new enquiries a day/);
  await backend.advanceTime(DAY_MS);
  assert.equal((await requestLead(learner, listing)).status, 201);
});

test('the provider sees a shared phone number', async () => {
  const { provider, learner, lead } = await createThread(backend, { sharePhone: true });
  assert.equal((await provider.get(`/leads/${lead.id}`)).learnerPhone, learner.user.phone);
});

test('a withdrawn phone number is in no reply, notification or export', async () => {
  const { provider, learner, lead } = await createThread(backend, { sharePhone: true });
  await changeLead(learner, lead, { sharePhone: false });
  const paths = ['/leads', `/leads/${lead.id}`, `/leads/${lead.id}/messages`, '/notifications'];
  const replies = await Promise.all(paths.map((path) => provider.get(path)));
  const exported = await exportPersonalData(backend.context, provider.user);
  assert.ok(!JSON.stringify([replies, exported]).includes(learner.user.phone));
});

test('a later enquiry can withdraw the phone number', async () => {
  const { provider, learner, listing, lead } = await createThread(backend, { sharePhone: true });
  await createLead(learner, listing, { sharePhone: false });
  assert.ok(!('learnerPhone' in (await provider.get(`/leads/${lead.id}`))));
});

test('neither party can change the other’s fields', async () => {
  const { provider, learner, lead } = await createThread(backend);
  assert.equal((await changeLead(provider, lead, { sharePhone: true })).status, 404);
  assert.equal((await changeLead(learner, lead, { status: 'lost' })).status, 404);
});

test('a private note changes nothing that the learner can read', async () => {
  const { provider, learner, lead } = await createThread(backend);
  const readAsLearner = () =>
    Promise.all([learner.get('/leads'), exportPersonalData(backend.context, learner.user)]);
  const before = await readAsLearner();
  const { body } = await changeLead(provider, lead, {
    note: 'Haggles',
    followUpDate: '2030-01-01',
  });
  assert.equal(body.note, 'Haggles');
  assert.deepEqual(await readAsLearner(), before);
});

test('to everyone else, a lead looks like a missing one', async () => {
  const { lead } = await createThread(backend);
  for (const createClient of [createLearner, createProvider, createAdmin]) {
    const client = await createClient(backend);
    const foreign = await client.request('GET', `/leads/${lead.id}`);
    const missing = await client.request('GET', `/leads/${randomUUID()}`);
    assert.deepEqual([foreign.status, foreign.body], [404, missing.body]);
  }
});

test('a provider’s reply marks a new lead contacted, and a learner’s message does not', async () => {
  const { provider, learner, lead } = await createThread(backend);
  await sendMessage(learner, lead, 'Hello?');
  assert.equal((await provider.get(`/leads/${lead.id}`)).status, 'new');
  await sendMessage(provider, lead, 'Yes');
  assert.equal((await provider.get(`/leads/${lead.id}`)).status, 'contacted');
});

test('a lost lead returns to contacted, but not to new', async () => {
  const { provider, lead } = await createThread(backend);
  await changeLead(provider, lead, { status: 'lost' });
  assert.equal((await changeLead(provider, lead, { status: 'new' })).status, 409);
  assert.equal(
    (await changeLead(provider, lead, { status: 'contacted' })).body.status,
    'contacted',
  );
});

test('a lead cannot be marked converted without an enrolment', async () => {
  const { provider, lead } = await createThread(backend);
  assert.equal((await changeLead(provider, lead, { status: 'converted' })).status, 409);
});

test('reopening a lost lead while a newer one is open is refused, with the open one’s id', async () => {
  const { provider, learner, listing, lead } = await createThread(backend);
  await changeLead(provider, lead, { status: 'lost' });
  const newerLead = await createLead(learner, listing);
  const { status, body } = await changeLead(provider, lead, { status: 'contacted' });
  assert.deepEqual([status, body.error.openLeadId], [409, newerLead.id]);
});

test('a reopening that races with an enquiry leaves one open lead', async () => {
  const { provider, learner, listing, lead } = await createThread(backend);
  await changeLead(provider, lead, { status: 'lost' });
  const [reopening, enquiredLead] = await Promise.all([
    changeLead(provider, lead, { status: 'contacted' }),
    createLead(learner, listing),
  ]);
  assert.equal(reopening.status, enquiredLead.id === lead.id ? 200 : 409);
});

test('the thread of a converted lead stays open', async () => {
  const { provider, lead } = await createThread(backend);
  await markLeadConverted(backend.context, lead.id);
  await sendMessage(provider, lead, 'See you on Monday');
  const { status, lastMessage } = await provider.get(`/leads/${lead.id}`);
  assert.deepEqual([status, lastMessage.text], ['converted', 'See you on Monday']);
});

test('a learner cannot lock their own lead for conversion', async () => {
  const { learner, lead } = await createThread(backend);
  await assert.rejects(lockLeadForConversion(backend.context, learner.user, lead.id), {
    statusCode: 404,
  });
});

test('the inbox pages across listings and statuses, most recent message first', async () => {
  const { provider, listing } = await createParties(backend);
  const listings = [listing, await createPublishedListing(backend, provider)];
  const expectedIds = [];
  for (let index = 0; index < 23; index += 1) {
    const lead = await createLead(await createLearner(backend), listings[index % 2]);
    if (index % 3 === 0) await changeLead(provider, lead, { status: 'lost' });
    expectedIds.unshift(lead.id);
  }
  const { items, nextCursor } = await provider.get('/leads');
  const ids = [
    ...items.map(({ id }) => id),
    ...(await listLeadIds(provider, `cursor=${nextCursor}`)),
  ];
  assert.deepEqual(ids, expectedIds);
});

test('a status filter narrows the items and leaves the counts whole', async () => {
  const { provider, listing, lead } = await createThread(backend);
  await createLead(await createLearner(backend), listing);
  await changeLead(provider, lead, { status: 'lost' });
  const { items, statusCounts } = await provider.get('/leads?status=lost');
  assert.equal(items.length, 1);
  assert.deepEqual(statusCounts, { new: 1, contacted: 0, converted: 0, lost: 1 });
});

test('the inbox of another provider’s listing is not found', async () => {
  const { listing } = await createThread(backend);
  const otherProvider = await createProvider(backend);
  assert.equal((await otherProvider.request('GET', `/leads?listingId=${listing.id}`)).status, 404);
});

test('search matches the other party, the student and any message', async () => {
  const { provider, learner, lead } = await createThread(backend, { studentName: 'Aarav' });
  await sendMessage(provider, lead, 'Bring a geometry box');
  await sendMessage(learner, lead, 'Will do');
  for (const text of ['priya', 'AARAV', 'geometry', 'maths?']) {
    assert.deepEqual(await listLeadIds(provider, `q=${text}`), [lead.id]);
  }
  assert.deepEqual(await listLeadIds(learner, 'q=bright'), [lead.id]);
});

test('search treats wildcards as text', async () => {
  const { provider } = await createThread(backend);
  assert.deepEqual(await listLeadIds(provider, 'q=%25'), []);
});

test('a follow-up falls due by the listing’s time zone', async () => {
  const { provider, listing, lead } = await createThread(backend);
  await changeLead(provider, lead, { note: 'Call back', followUpDate: '2026-01-11' });
  const countFollowUps = async (instant) => {
    backend.setTime(instant);
    return (await getLeadSummary(backend.context, [listing])).followUps.length;
  };
  assert.equal(await countFollowUps('2026-01-10T18:00:00Z'), 0);
  assert.equal(await countFollowUps('2026-01-10T19:00:00Z'), 1);
});

test('a listing shows its reply time from the fifth reply on', async () => {
  const { provider, listing } = await createParties(backend);
  const labels = [];
  for (let index = 0; index < 5; index += 1) {
    const lead = await createLead(await createLearner(backend), listing);
    await backend.advanceTime(40 * MINUTE_MS);
    await sendMessage(provider, lead, 'Yes');
    labels.push((await backend.guest.get(`/listings/${listing.id}/enquiry`)).replyTimeLabel);
  }
  assert.deepEqual(labels, [null, null, null, null, 'Usually replies within an hour']);
});

test('five replies to one learner support no reply time', async () => {
  const { provider, learner, listing } = await createParties(backend);
  for (let index = 0; index < 5; index += 1) {
    const lead = await createLead(learner, listing);
    await sendMessage(provider, lead, 'Yes');
    await changeLead(provider, lead, { status: 'lost' });
  }
  assert.equal((await learner.get(`/listings/${listing.id}/enquiry`)).replyTimeLabel, null);
});

test('a listing names an open lead to its learner alone', async () => {
  const { learner, listing, lead } = await createThread(backend);
  const path = `/listings/${listing.id}/enquiry`;
  assert.equal((await learner.get(path)).openLead.id, lead.id);
  assert.equal((await (await createLearner(backend)).get(path)).openLead, null);
});

test('a listing still names a closed lead to its learner alone', async () => {
  const { provider, learner, listing, lead } = await createThread(backend);
  await changeLead(provider, lead, { status: 'lost' });
  const path = `/listings/${listing.id}/enquiry`;
  assert.equal((await learner.get(path)).latestLeadId, lead.id);
  assert.equal((await (await createLearner(backend)).get(path)).latestLeadId, null);
});

test('after a provider’s deletion, the learner keeps only their own half of the thread', async () => {
  const { provider, learner, lead } = await createThread(backend);
  await sendMessage(provider, lead, 'Yes');
  await changeLead(provider, lead, { note: 'Call back' });
  await deletePersonalData(backend.context, provider.user);
  await backend.db('users').where({ id: provider.user.id }).delete();
  const { canSend, unreadCount, lastMessage } = await learner.get(`/leads/${lead.id}`);
  assert.deepEqual([canSend, unreadCount, lastMessage.text], [false, 0, ENQUIRY_TEXT]);
  assert.equal((await backend.db('leads').where({ id: lead.id }).first()).note, '');
});
