import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLearner } from '../../../test/factories/users.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();
const KEY_HEADER = { 'Idempotency-Key': 'key-1' };

test('a repeated Idempotency-Key succeeds and changes nothing', async () => {
  const learner = await createLearner(backend);
  await learner.patch('/me', { name: 'First' }, KEY_HEADER);
  await learner.patch('/me', { name: 'Second' });
  const user = await learner.patch('/me', { name: 'First' }, KEY_HEADER);
  assert.equal(user.name, 'Second');
});

test('an Idempotency-Key is scoped to its user', async () => {
  const [first, second] = [await createLearner(backend), await createLearner(backend)];
  await first.patch('/me', { name: 'First' }, KEY_HEADER);
  assert.equal((await second.patch('/me', { name: 'Second' }, KEY_HEADER)).name, 'Second');
});

test('a refused write does not consume its Idempotency-Key', async () => {
  const learner = await createLearner(backend);
  await learner.request('PATCH', '/me', { body: { role: 'provider' }, headers: KEY_HEADER });
  assert.equal((await learner.patch('/me', { name: 'Saved' }, KEY_HEADER)).name, 'Saved');
});

test('invalid input gets a message for its field', async () => {
  const learner = await createLearner(backend);
  const { body } = await learner.request('PATCH', '/me', { body: { name: 'x'.repeat(81) } });
  assert.deepEqual(body.error.fields, { name: 'Must be at most 80 characters' });
});

test('a NUL character is refused', async () => {
  const learner = await createLearner(backend);
  assert.equal((await learner.request('PATCH', '/me', { body: { name: 'a\0b' } })).status, 400);
});

test('an unknown path answers in the error shape', async () => {
  const { body } = await backend.guest.request('GET', '/unknown');
  assert.deepEqual(body, { error: { code: 'not_found', message: 'Not found' } });
});

test('the health check answers 204', async () => {
  assert.equal((await backend.guest.request('GET', '/health')).status, 204);
});

test('the OpenAPI document is generated from the route schemas', async () => {
  const { paths } = await backend.guest.get('/openapi.json');
  const { schema } = paths['/auth/email/verify'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['email', 'code']);
});
