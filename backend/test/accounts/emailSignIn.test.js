import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@chalklane/common/durations';
import {
  createLearner,
  createUser,
  generateEmail,
  getSignInCode,
} from '../../../test/factories/users.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const requestCode = async (email = generateEmail()) => {
  await backend.guest.post('/auth/email/request', { email });
  return { email, code: getSignInCode(backend, email) };
};

const verifyCode = (body) => backend.guest.request('POST', '/auth/email/verify', { body });

test('a code that arrives by SMTP signs in a new account without a role', async () => {
  const credentials = await requestCode();
  const { body } = await verifyCode(credentials);
  assert.deepEqual([body.user.email, body.user.role], [credentials.email, null]);
});

test('an address matches its account regardless of case and outer spaces', async () => {
  const { user } = await createLearner(backend);
  const { body } = await verifyCode(await requestCode(` ${user.email.toUpperCase()} `));
  assert.equal(body.user.id, user.id);
});

test('a code works once, also when it is submitted concurrently', async () => {
  const credentials = await requestCode();
  const responses = await Promise.all([verifyCode(credentials), verifyCode(credentials)]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400]);
});

test('a code expires after ten minutes', async () => {
  const credentials = await requestCode();
  await backend.advanceTime(10 * MINUTE_MS);
  assert.equal((await verifyCode(credentials)).status, 400);
});

test('five wrong attempts invalidate the code', async () => {
  const { email, code } = await requestCode();
  const wrongCode = code === '000000' ? '111111' : '000000';
  for (let attempt = 0; attempt < 5; attempt += 1) await verifyCode({ email, code: wrongCode });
  assert.equal((await verifyCode({ email, code })).status, 400);
});

test('the sixth code for an address within an hour is refused', async () => {
  const email = generateEmail();
  await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));
  const response = await backend.guest.request('POST', '/auth/email/request', { body: { email } });
  assert.equal(response.status, 429);
});

test('a session ends after 90 idle days', async () => {
  const learner = await createLearner(backend);
  await backend.advanceTime(90 * DAY_MS);
  assert.equal((await learner.request('GET', '/me')).status, 401);
});

test('using a session extends it', async () => {
  const learner = await createLearner(backend);
  await backend.advanceTime(60 * DAY_MS);
  await learner.get('/me');
  await backend.advanceTime(60 * DAY_MS);
  assert.equal((await learner.request('GET', '/me')).status, 200);
});

test('signing out revokes the token', async () => {
  const learner = await createLearner(backend);
  await learner.post('/auth/sign-out');
  assert.equal((await learner.request('GET', '/me')).status, 401);
});

test('the role is chosen once', async () => {
  const client = await createUser(backend);
  await client.patch('/me', { role: 'learner' });
  assert.equal((await client.request('PATCH', '/me', { body: { role: 'provider' } })).status, 409);
});

test('the API does not accept the admin role', async () => {
  const client = await createUser(backend);
  assert.equal((await client.request('PATCH', '/me', { body: { role: 'admin' } })).status, 400);
});
