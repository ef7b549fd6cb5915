import assert from 'node:assert/strict';
import { createPublicKey, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { HOUR_MS } from '@chalklane/common/durations';
import { jwtVerify } from 'jose';
import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client';
import { startOpenIdServer } from '../../../dev/backend/openIdServer.js';
import { createDevSettings } from '../../../dev/backend/settings.js';
import { createLearner, generateEmail, getSignInCode } from '../../../test/factories/users.js';
import { createApiClient } from '../../../test/support/apiClient.js';
import { setUpBackend } from '../setUpBackend.js';

let nextClaims = {};
const openIdServer = await startOpenIdServer({ getClaims: () => nextClaims });
const backend = await setUpBackend({
  variables: { ...openIdServer.variables, LOG_LEVEL: 'silent' },
});
after(() => openIdServer.stop());

const buildClaims = (domain, claims) => ({
  sub: randomUUID(),
  email: `${randomUUID()}@${domain}`,
  email_verified: true,
  ...claims,
});

/** Does the app's part: opens the provider's page, and returns the grant from its redirect. */
const authorize = async (provider, claims) => {
  nextClaims = claims;
  const request = await backend.guest.get(`/auth/social/${provider}`);
  const secrets = { codeVerifier: randomPKCECodeVerifier(), nonce: randomUUID() };
  const parameters = new URLSearchParams({
    response_type: 'code',
    client_id: request.clientId,
    redirect_uri: request.redirectUri,
    code_challenge: await calculatePKCECodeChallenge(secrets.codeVerifier),
    code_challenge_method: 'S256',
    nonce: secrets.nonce,
  });
  const { headers } = await backend.guest.request(
    'GET',
    `${request.authorizationEndpoint}?${parameters}`,
  );
  return { ...secrets, code: new URL(headers.get('location')).searchParams.get('code') };
};

const exchangeGrant = (provider, body) =>
  backend.guest.request('POST', `/auth/social/${provider}`, { body });

const signIn = async (provider, claims) =>
  exchangeGrant(provider, await authorize(provider, claims));

const confirmEmail = ({ email, linkToken }) =>
  backend.guest.request('POST', '/auth/email/verify', {
    body: { email, linkToken, code: getSignInCode(backend, email) },
  });

const assertRefused = ({ status, body }) =>
  assert.deepEqual([status, body.error?.code], [400, 'social_sign_in_failed']);

test('a first Google sign-in creates an account with the name and subject', async () => {
  const claims = buildClaims('gmail.com', { name: 'Kavya Menon' });
  const { body } = await signIn('google', claims);
  const { name, email, authSubject } = await createApiClient(backend.url, body.token).get('/me');
  assert.deepEqual(
    [name, email, authSubject],
    ['Kavya Menon', claims.email, `google:${claims.sub}`],
  );
});

test('the subject finds the account after the address has changed', async () => {
  const claims = buildClaims('gmail.com');
  const first = await signIn('google', claims);
  const second = await signIn('google', { ...claims, email: generateEmail() });
  assert.equal(second.body.user.id, first.body.user.id);
});

for (const [description, provider, claims] of [
  ['a Gmail address', 'google', buildClaims('gmail.com')],
  ['a verified Workspace address', 'google', buildClaims('school.test', { hd: 'school.test' })],
  [
    'an iCloud address, verified as a string',
    'apple',
    buildClaims('icloud.com', { email_verified: 'true' }),
  ],
]) {
  test(`${description} joins the existing account`, async () => {
    const { user } = await createLearner(backend, { email: claims.email });
    assert.equal((await signIn(provider, claims)).body.user.id, user.id);
  });
}

for (const [description, provider, claims] of [
  [
    'an unverified address',
    'google',
    buildClaims('school.test', { hd: 'school.test', email_verified: false }),
  ],
  ['a verified address that Google does not host', 'google', buildClaims('mail.test')],
  ['a verified address that Apple does not host', 'apple', buildClaims('mail.test')],
  [
    'an address whose email_verified is the string "false"',
    'apple',
    buildClaims('icloud.com', { email_verified: 'false' }),
  ],
]) {
  test(`${description} needs an e-mail code first`, async () => {
    await createLearner(backend, { email: claims.email });
    assert.equal((await signIn(provider, claims)).body.error?.code, 'email_code_required');
  });
}

test('after the e-mail code, the social identity signs in by itself', async () => {
  const claims = buildClaims('mail.test');
  const { user } = await createLearner(backend, { email: claims.email });
  await confirmEmail((await signIn('google', claims)).body.error);
  assert.equal((await signIn('google', claims)).body.user.id, user.id);
});

test('a link token is refused with the code of another address', async () => {
  const { linkToken } = (await signIn('google', buildClaims('mail.test'))).body.error;
  const email = generateEmail();
  await backend.guest.post('/auth/email/request', { email });
  assert.equal((await confirmEmail({ email, linkToken })).status, 400);
});

test('a link token expires after an hour', async () => {
  const { email, linkToken } = (await signIn('google', buildClaims('mail.test'))).body.error;
  await backend.advanceTime(HOUR_MS);
  await backend.guest.post('/auth/email/request', { email });
  assert.equal((await confirmEmail({ email, linkToken })).status, 400);
});

test('an ID token without an address is refused with advice', async () => {
  assert.equal((await signIn('apple', { sub: randomUUID() })).body.error.code, 'email_missing');
});

for (const [description, claims] of [
  ['for another audience', { aud: 'another-app' }],
  ['from another issuer', { iss: 'https://issuer.test' }],
  ['that has expired', { exp: Math.floor((Date.now() - HOUR_MS) / 1000) }],
  ['with another nonce', { nonce: randomUUID() }],
]) {
  test(`an ID token ${description} is refused`, async () => {
    assertRefused(await signIn('google', buildClaims('gmail.com', claims)));
  });
}

test('an ID token with a wrong signature is refused', async () => {
  openIdServer.service.once('beforeResponse', ({ body }) => {
    body.id_token = body.id_token.replace(/[^.]+$/, body.access_token.split('.')[2]);
  });
  assertRefused(await signIn('google', buildClaims('gmail.com')));
});

test('a replayed code is refused', async () => {
  const grant = await authorize('google', buildClaims('gmail.com'));
  await backend.guest.post('/auth/social/google', grant);
  assertRefused(await exchangeGrant('google', grant));
});

test('a code with a wrong PKCE verifier is refused', async () => {
  const grant = await authorize('google', buildClaims('gmail.com'));
  assertRefused(
    await exchangeGrant('google', { ...grant, codeVerifier: randomPKCECodeVerifier() }),
  );
});

test('an outage at the provider is reported as unavailable', async () => {
  openIdServer.service.once('beforeResponse', (response) => {
    response.statusCode = 502;
  });
  assert.equal((await signIn('google', buildClaims('gmail.com'))).status, 503);
});

test('a suspended account cannot sign in through a provider', async () => {
  const claims = buildClaims('gmail.com');
  const { user } = await createLearner(backend, { email: claims.email });
  await backend.db('users').where({ id: user.id }).update({ suspendedAt: new Date() });
  assert.equal((await signIn('google', claims)).body.error.code, 'account_suspended');
});

test('the callback passes only the provider’s answer to the app’s own scheme', async () => {
  const { headers } = await backend.guest.request(
    'GET',
    '/auth/social/google/callback?code=a%26b&state=xyz&redirect_uri=https://other.test',
  );
  assert.equal(headers.get('location'), 'chalklane://auth/callback?code=a%26b&state=xyz');
});

test('the callback passes the name in Apple’s form post to the app', async () => {
  const user = JSON.stringify({ name: { firstName: 'Asha', lastName: 'Rao' } });
  const { headers } = await fetch(`${backend.url}/auth/social/apple/callback`, {
    method: 'POST',
    redirect: 'manual',
    body: new URLSearchParams({ code: 'abc', user }),
  });
  assert.equal(headers.get('location'), 'chalklane://auth/callback?code=abc&name=Asha+Rao');
});

test('Apple receives a client secret that is signed with the team’s key', async () => {
  const tokenEvent = once(openIdServer.service, 'beforeResponse');
  await signIn('apple', buildClaims('icloud.com'));
  const [, request] = await tokenEvent;
  const publicKey = createPublicKey(openIdServer.variables.APPLE_PRIVATE_KEY);
  const { payload, protectedHeader } = await jwtVerify(request.body.client_secret, publicKey);
  assert.deepEqual(
    [protectedHeader.kid, payload.iss, payload.sub],
    ['apple-key', 'apple-team', 'apple-client'],
  );
});

/** Signs in with Apple, deletes that account, and returns the refresh token that Apple issued. */
const deleteAppleAccount = async () => {
  const tokenEvent = once(openIdServer.service, 'beforeResponse');
  const { body } = await signIn('apple', buildClaims('icloud.com'));
  await createApiClient(backend.url, body.token).delete('/me');
  return (await tokenEvent)[0].body.refresh_token;
};

/** Runs the due jobs, answers a revocation with `statusCode`, and returns the token that it named. */
const runRevocation = async (statusCode) => {
  let formText = '';
  openIdServer.service.once('beforeRevoke', (response, request) => {
    response.statusCode = statusCode;
    formText = readText(request);
  });
  await backend.runDueJobs();
  return new URLSearchParams(await formText).get('token');
};

test('deleting the account revokes its Apple grant and keeps no copy', async () => {
  const refreshToken = await deleteAppleAccount();
  assert.equal(await runRevocation(200), refreshToken);
  assert.deepEqual(await backend.db('pendingRevocations'), []);
});

test('a revocation that Apple fails is retried', async () => {
  const refreshToken = await deleteAppleAccount();
  await runRevocation(503);
  await backend.advanceTime(HOUR_MS);
  assert.equal(await runRevocation(200), refreshToken);
});

test('a partly configured provider stops the start and names the missing setting', () => {
  assert.throws(
    () => createDevSettings({ ...backend.environment, APPLE_KEY_ID: '' }),
    /APPLE_KEY_ID: is not set/,
  );
});
