import assert from 'node:assert/strict';
import { once } from 'node:events';
import { beforeEach, test } from 'node:test';
import { createAllRecords, PRIVATE_TEXTS } from '../../../test/factories/allRecords.js';
import { createLearner, generateEmail, getSignInCode } from '../../../test/factories/users.js';
import { createApiClient } from '../../../test/support/apiClient.js';
import { createSocket } from '../../../test/support/socket.js';
import { createLogger } from '../../src/platform/logger.js';
import { setUpBackend } from '../setUpBackend.js';

let logText = '';
const logger = createLogger('debug', {
  write(line) {
    // These values could contain a six-digit code by chance.
    const { time, pid, hostname, responseTime, ...entry } = JSON.parse(line);
    logText += `${JSON.stringify(entry)}\n`;
  },
});
const backend = await setUpBackend({ services: { logger } });
const { guest } = backend;

beforeEach(() => {
  logText = '';
});

const listLoggedValues = (values) => values.filter((value) => logText.includes(value));

test('a sign-in and a socket log no address, code, token or ticket', async () => {
  const email = generateEmail();
  await guest.post('/auth/email/request', { email }, { 'X-Forwarded-For': '203.0.113.7' });
  const code = getSignInCode(backend, email);
  const { token } = await guest.post('/auth/email/verify', { email, code });
  const ticket = await createApiClient(backend.url, token).post('/ws/tickets');
  const socket = createSocket(backend.url, ticket.token);
  await once(socket, 'message');
  socket.close();
  assert.match(logText, /"route":"\/ws"/);
  assert.deepEqual(listLoggedValues([email, '203.0.113.7', code, token, ticket.token]), []);
});

test('private texts in bodies, paths and query strings are not logged', async () => {
  const { provider, unlinkedStudent } = await createAllRecords(backend);
  const invite = await provider.post(`/students/${unlinkedStudent.id}/invite`);
  for (const path of [
    invite.url,
    `${invite.url}/unknown`,
    '/places?q=Gulmohar&lat=12.93521&lng=77.6',
  ]) {
    await guest.request('GET', path);
  }
  await backend.runDueJobs();
  assert.match(logText, /"route":"\/join\/:code"/);
  const privateValues = [...Object.values(PRIVATE_TEXTS), invite.code, 'Gulmohar', '12.93521'];
  assert.deepEqual(listLoggedValues(privateValues), []);
});

test('an SMTP refusal is logged without the address that it quotes', async (testContext) => {
  const email = generateEmail();
  testContext.mock.method(backend.context.mailer, 'sendMail', async () => {
    throw new Error(`550 <${email}>: no such mailbox`);
  });
  await guest.request('POST', '/auth/email/request', { body: { email } });
  assert.match(logText, /SMTP delivery/);
  assert.deepEqual(listLoggedValues([email]), []);
});

test('a database error is logged without the values of its row', async () => {
  const learner = await createLearner(backend);
  await backend.db.raw(`alter table users add constraint test_name check (name <> 'Refused Name')`);
  await learner.request('PATCH', '/me', { body: { name: 'Refused Name' } });
  assert.match(logText, /test_name/);
  assert.deepEqual(listLoggedValues([learner.user.email, learner.token, 'Refused Name']), []);
});
