import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { MINUTE_MS } from '@chalklane/common/durations';
import { createFee, createFeeParties } from '../../../test/factories/fees.js';
import {
  createLead,
  createParties,
  createThread,
  sendMessage,
} from '../../../test/factories/leads.js';
import { createLearner, createUserClient } from '../../../test/factories/users.js';
import { createApiClient } from '../../../test/support/apiClient.js';
import { startApiProcess } from '../../../test/support/apiProcess.js';
import { createSocket, openSocket } from '../../../test/support/socket.js';
import { publishEvent } from '../../src/platform/events.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend({ variables: { LOG_LEVEL: 'error' } });

const getHandshakeError = async (token) =>
  (await once(createSocket(backend.url, token), 'error'))[0].message;

test('a session token does not open a socket', async () => {
  const learner = await createLearner(backend);
  assert.match(await getHandshakeError(learner.token), /401/);
});

test('a ticket works once', async () => {
  const { token } = await (await createLearner(backend)).post('/ws/tickets');
  await once(createSocket(backend.url, token), 'open');
  assert.match(await getHandshakeError(token), /401/);
});

test('a ticket expires', async () => {
  const { token } = await (await createLearner(backend)).post('/ws/tickets');
  await backend.advanceTime(MINUTE_MS);
  assert.match(await getHandshakeError(token), /401/);
});

test('a heartbeat is answered', async () => {
  const connection = await openSocket(backend.url, await createLearner(backend));
  connection.socket.send(JSON.stringify({ type: 'ping' }));
  assert.deepEqual(await connection.waitForEvent('pong'), { type: 'pong' });
});

test('fee:changed reaches the learner of a new due', async () => {
  const { provider, learner, enrolment } = await createFeeParties(backend);
  const connection = await openSocket(backend.url, learner);
  await createFee(provider, enrolment);
  assert.deepEqual(await connection.waitForEvent('fee:changed'), { type: 'fee:changed' });
});

test('lead:new reaches the provider with the id alone', async () => {
  const { provider, learner, listing } = await createParties(backend);
  const connection = await openSocket(backend.url, provider);
  const lead = await createLead(learner, listing, { sharePhone: true });
  assert.deepEqual(await connection.waitForEvent('lead:new'), {
    type: 'lead:new',
    leadId: lead.id,
  });
});

test('message:read reaches the sender', async () => {
  const { provider, learner, lead } = await createThread(backend);
  const connection = await openSocket(backend.url, learner);
  await provider.post(`/leads/${lead.id}/read`, { through: lead.lastMessage.sentAt });
  assert.equal((await connection.waitForEvent('message:read')).leadId, lead.id);
});

test('a thread’s events reach nobody else', async () => {
  const otherLearner = await createLearner(backend);
  const connection = await openSocket(backend.url, otherLearner);
  await createThread(backend);
  await publishEvent(backend.context, [otherLearner.user.id], 'test:sentinel');
  await connection.waitForEvent('test:sentinel');
  assert.deepEqual(
    connection.events.map(({ type }) => type),
    ['connection:ready', 'test:sentinel'],
  );
});

test('signing out closes the socket of that session only', async () => {
  const phone = await createLearner(backend);
  const tablet = await createUserClient(backend, phone.user.email);
  const phoneConnection = await openSocket(backend.url, phone);
  const tabletConnection = await openSocket(backend.url, tablet);
  await phone.post('/auth/sign-out');
  assert.equal(await phoneConnection.closeCode, 4401);
  await publishEvent(backend.context, [phone.user.id], 'test:sentinel');
  assert.ok(await tabletConnection.waitForEvent('test:sentinel'));
});

test('deleting the account closes its socket', async () => {
  const learner = await createLearner(backend);
  const connection = await openSocket(backend.url, learner);
  await learner.delete('/me');
  assert.equal(await connection.closeCode, 4401);
});

test('a user’s 21st socket closes the oldest', async () => {
  const learner = await createLearner(backend);
  const oldestConnection = await openSocket(backend.url, learner);
  await Promise.all(Array.from({ length: 20 }, () => openSocket(backend.url, learner)));
  assert.equal(await oldestConnection.closeCode, 4429);
});

test('after the LISTEN connection is cut, clients are made to reconnect and events flow again', async () => {
  const { provider, learner, lead } = await createThread(backend);
  const staleConnection = await openSocket(backend.url, learner);
  await backend.db.raw(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'chalklane_events'`,
  );
  assert.equal(await staleConnection.closeCode, 1012);
  const connection = await openSocket(backend.url, learner);
  const message = await sendMessage(provider, lead, 'Yes');
  assert.equal((await connection.waitForEvent('message:new')).messageId, message.id);
});

test('with one of two API processes killed in mid-conversation, every acknowledged message shows once and in order', async (testContext) => {
  const apiProcess = await startApiProcess(backend.environment);
  testContext.after(() => apiProcess.stop('SIGKILL'));
  const { provider, learner, lead } = await createThread(backend);
  const connection = await openSocket(backend.url, learner);
  const providerOnSecondProcess = createApiClient(apiProcess.url, provider.token);

  const sendWithFailover = (text) => {
    const request = [`/leads/${lead.id}/messages`, { text }, { 'Idempotency-Key': randomUUID() }];
    return providerOnSecondProcess.post(...request).catch(() => provider.post(...request));
  };

  const acknowledgedIds = [];
  for (let index = 0; index < 10; index += 1) {
    // The first frame follows the commit, so the kill races with the acknowledgement.
    if (index === 5) connection.socket.once('message', () => apiProcess.stop('SIGKILL'));
    acknowledgedIds.push((await sendWithFailover(`Reply ${index}`)).id);
    acknowledgedIds.push((await sendMessage(learner, lead, `Question ${index}`)).id);
  }
  await publishEvent(backend.context, [learner.user.id], 'test:sentinel');
  await connection.waitForEvent('test:sentinel');

  const { items } = await learner.get(
    `/leads/${lead.id}/messages?since=${lead.lastMessage.sentAt}`,
  );
  const deliveredIds = connection.events.flatMap(({ messageId }) => messageId ?? []);
  assert.deepEqual(
    items.map(({ id }) => id),
    acknowledgedIds,
  );
  assert.deepEqual(deliveredIds, acknowledgedIds);
});
