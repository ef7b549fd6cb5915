import { DAY_MS, HOUR_MS } from '@chalklane/common/durations';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { runInTransaction } from '../../platform/context.js';
import { ValidationError } from '../../platform/errors.js';
import { enqueueJob } from '../../platform/jobs.js';
import { hashWithSecret } from '../../platform/secrets.js';
import { revokeRefreshToken } from './openIdClient.js';
import * as queries from './queries.js';
import { findOrCreateUser } from './users.js';

/**
 * @typedef {object} SocialIdentity
 * @property {'google' | 'apple'} provider
 * @property {string} subject the provider's permanent id of the person
 * @property {string} [email]
 * @property {string} name
 * @property {string | null} encryptedGrant
 */

const LINK_TOKEN_LIFETIME_MS = HOUR_MS;
// Longer than the revocation job's retries.
const REVOCATION_LIFETIME_MS = 7 * DAY_MS;

const deriveKey = (context, purpose) =>
  Buffer.from(hashWithSecret(context, `encryption key:${purpose}`), 'base64url');

const createToken = (payload) =>
  new EncryptJWT(payload).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' });

export const encryptGrant = (context, refreshToken) =>
  createToken({ refreshToken }).encrypt(deriveKey(context, 'grant'));

/** Returns a token that carries `identity` to the e-mail code step, so that nothing is stored before it. */
export const createLinkToken = (context, identity) =>
  createToken({ identity })
    .setExpirationTime(new Date(context.clock.now().getTime() + LINK_TOKEN_LIFETIME_MS))
    .encrypt(deriveKey(context, 'link'));

/** @returns {Promise<SocialIdentity>} the identity in `linkToken`, which must have been issued for `email` */
export const readLinkToken = async (context, linkToken, email) => {
  const identity = await jwtDecrypt(linkToken, deriveKey(context, 'link'), {
    currentDate: context.clock.now(),
    keyManagementAlgorithms: ['dir'],
  }).then(
    ({ payload }) => payload.identity,
    () => null,
  );
  if (identity?.email !== email) {
    throw new ValidationError({ linkToken: 'This sign-in has expired. Go back and start again.' });
  }
  return identity;
};

/** Joins `identity` to the account of its address, which the caller has verified, or to a new one. */
export const linkIdentity = (context, identity) =>
  runInTransaction(context, async (transactionContext) => {
    const user = await findOrCreateUser(transactionContext, identity.email, {
      authSubject: `${identity.provider}:${identity.subject}`,
      name: identity.name,
    });
    await queries.upsertIdentity(transactionContext.db, user.id, identity);
    return user;
  });

/** Queues the revocation of a user's grants, so that an outage at the provider cannot block a deletion. */
export const queueGrantRevocations = async (context, userId) => {
  const { db, clock } = context;
  for (const { provider, encryptedGrant } of await queries.listIdentities(db, userId)) {
    if (!encryptedGrant) continue;
    const revocationId = await queries.insertRevocation(db, {
      provider,
      encryptedGrant,
      createdAt: clock.now(),
    });
    await enqueueJob(context, 'revokeSocialGrant', { revocationId });
  }
};

export const revokePendingGrant = async (context, { revocationId }) => {
  const revocation = await queries.findRevocation(context.db, revocationId);
  if (!revocation) return;
  const { payload } = await jwtDecrypt(revocation.encryptedGrant, deriveKey(context, 'grant'));
  await revokeRefreshToken(context, revocation.provider, payload.refreshToken);
  await queries.deleteRevocation(context.db, revocationId);
};

export const deleteStaleRevocations = ({ db, clock }) =>
  queries.deleteRevocationsBefore(db, new Date(clock.now() - REVOCATION_LIFETIME_MS));
