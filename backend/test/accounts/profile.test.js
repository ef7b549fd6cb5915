import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUpload } from '../../../test/factories/uploads.js';
import { createLearner, createUser } from '../../../test/factories/users.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const INDIRANAGAR_HOME = { homeLat: 12.9719, homeLng: 77.6412 };

const sendChanges = (client, body) => client.request('PATCH', '/me', { body });

for (const phone of ['098450 12345', '+91-98450-12345', ' 9845012345 ', '0091 98450 12345']) {
  test(`the phone "${phone}" is stored as E.164`, async () => {
    const learner = await createLearner(backend);
    assert.equal((await learner.patch('/me', { phone })).phone, '+919845012345');
  });
}

test('a phone without a calling code belongs to the country of the home', async () => {
  const learner = await createLearner(backend);
  await learner.patch('/me', { homeLat: 37.77, homeLng: -122.42 });
  assert.equal((await learner.patch('/me', { phone: '(415) 555-2671' })).phone, '+14155552671');
});

test('an empty phone clears the stored one', async () => {
  const learner = await createLearner(backend, { phone: '+919845012345' });
  assert.equal((await learner.patch('/me', { phone: '' })).phone, null);
});

test('an incomplete phone is refused under its field', async () => {
  const { body } = await sendChanges(await createLearner(backend), { phone: '98450' });
  assert.match(body.error.fields.phone, /full phone number/);
});

test('a refused save leaves the role open', async () => {
  const client = await createUser(backend);
  await sendChanges(client, { role: 'provider', name: 'Ravi', phone: '98450' });
  assert.equal((await client.get('/me')).role, null);
});

test('fields that a request omits keep their values', async () => {
  const learner = await createLearner(backend);
  const before = await learner.patch('/me', { phone: '9845012345', ...INDIRANAGAR_HOME });
  assert.deepEqual(await learner.patch('/me', { name: 'Priya' }), { ...before, name: 'Priya' });
});

test('a name of 81 characters is refused under its field', async () => {
  const { body } = await sendChanges(await createLearner(backend), { name: 'a'.repeat(81) });
  assert.equal(body.error.fields.name, 'Must be at most 80 characters');
});

test('a home without a label is named after the nearest place', async () => {
  const learner = await createLearner(backend);
  assert.equal((await learner.patch('/me', INDIRANAGAR_HOME)).homeLabel, 'Indiranagar, Bengaluru');
});

test('clearing the home clears its label', async () => {
  const learner = await createLearner(backend, { ...INDIRANAGAR_HOME, homeLabel: 'Indiranagar' });
  assert.equal((await learner.patch('/me', { homeLat: null, homeLng: null })).homeLabel, null);
});

test('a latitude without a longitude is refused', async () => {
  const response = await sendChanges(await createLearner(backend), { homeLat: 12, homeLng: null });
  assert.equal(response.status, 400);
});

test('an uploaded photo is served at the profile’s photoUrl', async () => {
  const learner = await createLearner(backend);
  const { photoUrl } = await learner.patch('/me', { photoId: (await createUpload(learner)).id });
  const { headers } = await backend.guest.request('GET', photoUrl);
  assert.match(headers.get('content-type'), /^image\//);
});

test('another user’s upload cannot become the photo', async () => {
  const upload = await createUpload(await createLearner(backend));
  const response = await sendChanges(await createLearner(backend), { photoId: upload.id });
  assert.equal(response.status, 404);
});

test('a server without social settings offers no provider', async () => {
  assert.deepEqual((await backend.guest.get('/auth/social')).items, []);
});

test('a provider that is not configured is not found', async () => {
  assert.equal((await backend.guest.request('GET', '/auth/social/google')).status, 404);
});
