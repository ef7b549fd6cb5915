import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@chalklane/common/durations';
import {
  createLead,
  createThread,
  ENQUIRY_TEXT,
  sendMessage,
} from '../../../test/factories/leads.js';
import { createPublishedListing } from '../../../test/factories/listings.js';
import { createLearner } from '../../../test/factories/users.js';
import { getReportableMessage } from '../../src/apps/leads/service.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const EMAIL_DELAY_MS = 3 * MINUTE_MS;

const getPage = (client, lead, query = {}) =>
  client.get(`/leads/${lead.id}/messages?${new URLSearchParams(query)}`);

const listTexts = async (...pageArguments) =>
  (await getPage(...pageArguments)).items.map(({ text }) => text);

const requestMessage = (client, lead, text = 'Hello') =>
  client.request('POST', `/leads/${lead.id}/messages`, { body: { text } });

const readThrough = (client, lead, message) =>
  client.post(`/leads/${lead.id}/read`, { through: message.sentAt });

const runJobsAfter = async (durationMs) => {
  await backend.advanceTime(durationMs);
  await backend.runDueJobs();
};

const listSubjects = ({ user }) => backend.listMail(user.email).map(({ subject }) => subject);

const getUnsubscribeUrl = ({ user }) =>
  backend.listMail(user.email)[0].text.match(/http\S+\/unsubscribe\/\S+/)[0];

test('a message has 1 to 1,000 characters besides outer spaces', async () => {
  const { learner, lead } = await createThread(backend);
  const statuses = [];
  for (const text of [' \n ', 'a', 'a'.repeat(1000), 'a'.repeat(1001)]) {
    statuses.push((await requestMessage(learner, lead, text)).status);
  }
  assert.deepEqual(statuses, [400, 201, 201, 400]);
});

test('a retried message is stored once', async () => {
  const { learner, lead } = await createThread(backend);
  const headers = { 'Idempotency-Key': randomUUID() };
  const postMessage = () => learner.post(`/leads/${lead.id}/messages`, { text: 'Hello' }, headers);
  await Promise.all([postMessage(), postMessage()]);
  assert.deepEqual(await listTexts(learner, lead), [ENQUIRY_TEXT, 'Hello']);
});

test('since finds a message from a process whose clock is behind', async () => {
  const { provider, learner, lead } = await createThread(backend);
  backend.setTime(new Date(Date.now() - HOUR_MS));
  await sendMessage(provider, lead, 'Yes');
  assert.deepEqual(await listTexts(learner, lead, { since: lead.lastMessage.sentAt }), ['Yes']);
});

test('polling with since during concurrent sends misses and repeats nothing', async () => {
  const { provider, learner, lead } = await createThread(backend);
  const polledMessages = (await getPage(learner, lead)).items;
  const pollMessages = async () => {
    const { items } = await getPage(learner, lead, { since: polledMessages.at(-1).sentAt });
    polledMessages.push(...items);
  };
  for (let round = 0; round < 8; round += 1) {
    const senders = [provider, learner, provider, learner];
    await Promise.all([
      ...senders.map((sender) => sendMessage(sender, lead, 'Hi')),
      pollMessages(),
    ]);
  }
  await pollMessages();
  assert.deepEqual(polledMessages, (await getPage(learner, lead)).items);
});

test('a long thread pages in both directions', async () => {
  const { provider, learner, lead } = await createThread(backend);
  const expectedTexts = [ENQUIRY_TEXT];
  for (let index = 0; index < 52; index += 1) {
    expectedTexts.push((await sendMessage(index % 2 ? learner : provider, lead, `${index}`)).text);
  }
  const listAllTexts = async (order) => {
    const { items, nextCursor } = await getPage(learner, lead, { order });
    const laterTexts = await listTexts(learner, lead, { order, cursor: nextCursor });
    return [...items.map(({ text }) => text), ...laterTexts];
  };
  assert.deepEqual(await listAllTexts('asc'), expectedTexts);
  assert.deepEqual(await listAllTexts('desc'), expectedTexts.toReversed());
});

test('a cursor that PostgreSQL could not parse is refused as bad input', async () => {
  const { learner, lead } = await createThread(backend);
  const timestamp = `2027-01-01T00:00:00.${'1'.repeat(200)}Z`;
  const cursor = Buffer.from(JSON.stringify(timestamp)).toString('base64url');
  const { status } = await learner.request('GET', `/leads/${lead.id}/messages?cursor=${cursor}`);
  assert.equal(status, 400);
});

test('the 31st message of a minute is refused until the next minute', async () => {
  const { learner, lead } = await createThread(backend);
  await Promise.all(Array.from({ length: 29 }, () => sendMessage(learner, lead, 'Hello')));
  const { status, body } = await requestMessage(learner, lead);
  assert.equal(status, 429);
  assert.match(body.error.message, /30 messages a minute/);
  await backend.advanceTime(MINUTE_MS);
  assert.equal((await requestMessage(learner, lead)).status, 201);
});

test('a read receipt leaves later messages unread', async () => {
  const { provider, learner, lead } = await createThread(backend);
  await sendMessage(learner, lead, 'One more thing');
  await readThrough(provider, lead, lead.lastMessage);
  assert.equal((await provider.get(`/leads/${lead.id}`)).unreadCount, 1);
  assert.equal((await getPage(learner, lead)).readThrough, lead.lastMessage.sentAt);
});

test('a sender’s read receipt does not mark their own message', async () => {
  const { learner, lead } = await createThread(backend);
  await readThrough(learner, lead, lead.lastMessage);
  assert.equal((await getPage(learner, lead)).items[0].readAt, null);
});

test('reading a thread clears its badge and its notifications', async () => {
  const { provider, learner, lead } = await createThread(backend);
  const message = await sendMessage(learner, lead, 'One more thing');
  assert.deepEqual(await provider.get('/me/unread'), { threadCount: 1, notificationCount: 2 });
  await readThrough(provider, lead, message);
  assert.deepEqual(await provider.get('/me/unread'), { threadCount: 0, notificationCount: 0 });
});

test('the unread filter lists a thread for its recipient only', async () => {
  const { provider, learner } = await createThread(backend);
  assert.equal((await provider.get('/leads?unread=true')).items.length, 1);
  assert.equal((await learner.get('/leads?unread=true')).items.length, 0);
});

test('a thread’s messages share one feed entry, which holds the latest', async () => {
  const { provider, learner, lead } = await createThread(backend);
  await readThrough(learner, lead, await sendMessage(provider, lead, 'Yes'));
  await sendMessage(provider, lead, 'On Mondays');
  const { items } = await learner.get('/notifications');
  assert.deepEqual(
    items.map(({ body, path, readAt }) => ({ body, path, readAt })),
    [{ body: 'On Mondays', path: `/leads/${lead.id}`, readAt: null }],
  );
});

test('a block stops messages both ways', async () => {
  const { provider, learner, lead } = await createThread(backend);
  await learner.put(`/leads/${lead.id}/block`);
  assert.equal((await requestMessage(provider, lead)).status, 409);
  assert.equal((await requestMessage(learner, lead)).status, 409);
});

test('only the blocker can lift a block', async () => {
  const { provider, learner, lead } = await createThread(backend);
  await learner.put(`/leads/${lead.id}/block`);
  assert.equal((await provider.delete(`/leads/${lead.id}/block`)).canSend, false);
  assert.equal((await learner.delete(`/leads/${lead.id}/block`)).canSend, true);
});

test('a blocked learner cannot enquire at the provider’s other listing', async () => {
  const { provider, learner, lead } = await createThread(backend);
  const branch = await createPublishedListing(backend, provider);
  await provider.put(`/leads/${lead.id}/block`);
  const body = { listingId: branch.id, message: ENQUIRY_TEXT };
  assert.equal((await learner.request('POST', '/leads', { body })).status, 409);
});

test('a provider’s block marks the open lead lost', async () => {
  const { provider, lead } = await createThread(backend);
  assert.equal((await provider.put(`/leads/${lead.id}/block`)).status, 'lost');
});

test('a learner’s block withdraws their phone number', async () => {
  const { provider, learner, lead } = await createThread(backend, { sharePhone: true });
  await learner.put(`/leads/${lead.id}/block`);
  assert.equal((await provider.get(`/leads/${lead.id}`)).learnerPhone, undefined);
});

test('only its recipient can report a message', async () => {
  const { provider, learner, lead } = await createThread(backend);
  const { id } = await sendMessage(provider, lead, 'Pay me first');
  assert.equal(
    (await getReportableMessage(backend.context, learner.user, id)).text,
    'Pay me first',
  );
  for (const { user } of [provider, await createLearner(backend)]) {
    await assert.rejects(getReportableMessage(backend.context, user, id), { statusCode: 404 });
  }
});

test('an enquiry is e-mailed once it has stayed unread for three minutes', async () => {
  const { provider } = await createThread(backend);
  await runJobsAfter(MINUTE_MS);
  assert.deepEqual(listSubjects(provider), []);
  await runJobsAfter(2 * MINUTE_MS);
  assert.deepEqual(listSubjects(provider), ['New enquiry from Priya Nair']);
});

test('a message that was read in time is not e-mailed', async () => {
  const { provider, lead } = await createThread(backend);
  await readThrough(provider, lead, lead.lastMessage);
  await runJobsAfter(EMAIL_DELAY_MS);
  assert.deepEqual(listSubjects(provider), []);
});

test('a burst of replies is e-mailed once', async () => {
  const { provider, learner, lead } = await createThread(backend);
  await sendMessage(provider, lead, 'Yes');
  await sendMessage(provider, lead, 'On Mondays');
  await runJobsAfter(EMAIL_DELAY_MS);
  await sendMessage(provider, lead, 'At four');
  await runJobsAfter(EMAIL_DELAY_MS);
  assert.deepEqual(listSubjects(learner), ['2 new messages from Bright Minds Tuition']);
});

test('a message an hour after a burst is e-mailed again', async () => {
  const { provider, learner, lead } = await createThread(backend);
  await runJobsAfter(EMAIL_DELAY_MS);
  await backend.advanceTime(HOUR_MS);
  await sendMessage(learner, lead, 'Any news?');
  await runJobsAfter(EMAIL_DELAY_MS);
  assert.equal(listSubjects(provider)[0], '1 new message from Priya Nair');
});

test('a message gets its own three minutes after an earlier one was read', async () => {
  const { provider, learner, lead } = await createThread(backend);
  await readThrough(provider, lead, lead.lastMessage);
  await backend.advanceTime(2 * MINUTE_MS);
  await sendMessage(learner, lead, 'One more thing');
  await runJobsAfter(MINUTE_MS);
  assert.equal(listSubjects(provider).length, 0);
  await runJobsAfter(2 * MINUTE_MS);
  assert.equal(listSubjects(provider).length, 1);
});

test('the e-mail quotes the enquiry and omits even a shared phone number', async () => {
  const { provider, learner } = await createThread(backend, { sharePhone: true });
  await runJobsAfter(EMAIL_DELAY_MS);
  const [{ text }] = backend.listMail(provider.user.email);
  assert.ok(text.includes(`> ${ENQUIRY_TEXT}`));
  assert.ok(!text.replaceAll(' ', '').includes(learner.user.phone));
});

test('a line break in a name adds no mail header', async () => {
  const { provider, learner } = await createThread(backend);
  const name = 'Priya\r\nBcc: other@chalklane.test';
  await backend.db('users').where({ id: learner.user.id }).update({ name });
  await runJobsAfter(EMAIL_DELAY_MS);
  assert.deepEqual(listSubjects(provider), ['New enquiry from Priya Bcc: other@chalklane.test']);
  assert.deepEqual(backend.listMail('other@chalklane.test'), []);
});

test('the e-mail’s link leads to the thread in the app', async () => {
  const { provider, lead } = await createThread(backend);
  await runJobsAfter(EMAIL_DELAY_MS);
  const [url] = backend.listMail(provider.user.email)[0].text.match(/http\S+\/open\/\S+/);
  assert.ok((await backend.guest.get(url)).includes(`href="chalklane://leads/${lead.id}"`));
});

test('the unsubscribe page stops later e-mail, without sign-in', async () => {
  const { provider, learner, lead } = await createThread(backend);
  await runJobsAfter(EMAIL_DELAY_MS);
  await backend.guest.post(getUnsubscribeUrl(provider));
  await readThrough(provider, lead, lead.lastMessage);
  await sendMessage(learner, lead, 'Any news?');
  await runJobsAfter(EMAIL_DELAY_MS);
  assert.equal(listSubjects(provider).length, 1);
});

test('merely opening the unsubscribe link changes nothing', async () => {
  const { provider } = await createThread(backend);
  await runJobsAfter(EMAIL_DELAY_MS);
  await backend.guest.get(getUnsubscribeUrl(provider));
  assert.deepEqual((await provider.get('/notifications/settings')).mutedEmailKinds, []);
});

test('an unsubscribe link does not work for another user', async () => {
  const { provider, learner } = await createThread(backend);
  await runJobsAfter(EMAIL_DELAY_MS);
  const url = getUnsubscribeUrl(provider).replace(provider.user.id, learner.user.id);
  assert.equal((await backend.guest.request('POST', url)).status, 404);
});

test('muting e-mail about messages leaves e-mail about enquiries on', async () => {
  const { provider, learner, lead } = await createThread(backend);
  await sendMessage(provider, lead, 'Yes');
  for (const client of [provider, learner]) {
    await client.patch('/notifications/settings', { mutedEmailKinds: ['message'] });
  }
  await runJobsAfter(EMAIL_DELAY_MS);
  assert.deepEqual([listSubjects(provider).length, listSubjects(learner).length], [1, 0]);
});

test('an e-mail that the SMTP server refused is sent on the retry', async (testContext) => {
  const { provider } = await createThread(backend);
  const sendMail = testContext.mock.method(backend.context.mailer, 'sendMail', async () => {
    throw new Error('Connection refused');
  });
  testContext.mock.method(backend.context.logger, 'error', () => {});
  await runJobsAfter(EMAIL_DELAY_MS);
  sendMail.mock.restore();
  await runJobsAfter(MINUTE_MS);
  assert.equal(listSubjects(provider).length, 1);
});

test('each of several threads is returned as its own latest page', async () => {
  const { provider, listing, learner, lead } = await createThread(backend);
  await readThrough(learner, lead, await sendMessage(provider, lead, 'Yes, from Monday'));
  const otherLead = await createLead(await createLearner(backend), listing);
  const { items } = await provider.get(`/threads?leadIds=${lead.id},${otherLead.id}`);
  assert.deepEqual(items, [
    { leadId: lead.id, ...(await getPage(provider, lead, { order: 'desc' })) },
    { leadId: otherLead.id, ...(await getPage(provider, otherLead, { order: 'desc' })) },
  ]);
});

test('fetching threads ahead leaves their messages unread', async () => {
  const { provider, lead } = await createThread(backend);
  await provider.get(`/threads?leadIds=${lead.id}`);
  assert.equal((await provider.get(`/leads/${lead.id}`)).unreadCount, 1);
});

test('another provider’s thread is omitted', async () => {
  const { lead } = await createThread(backend);
  const { provider } = await createThread(backend);
  assert.deepEqual((await provider.get(`/threads?leadIds=${lead.id}`)).items, []);
});
