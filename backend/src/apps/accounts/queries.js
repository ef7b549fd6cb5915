import { queryRow } from '../../platform/database.js';

export const findUser = (db, id) => db('users').where({ id }).first();

export const findUserByEmail = (db, email) => db('users').where({ email }).first();

export const deleteUser = (db, id) => db('users').where({ id }).delete();

export const upsertUserByEmail = async (db, user) => {
  const [stored] = await db('users')
    .insert(user)
    .onConflict('email')
    .merge(['email'])
    .returning('*');
  return stored;
};

export const updateUser = (db, id, changes) =>
  db('users')
    .where({ id })
    .update({ id, ...changes });

/** @returns {Promise<number>} 0 if the user already has another role */
export const setRoleOnce = (db, id, role) =>
  db('users')
    .where({ id })
    .where((query) => query.whereNull('role').orWhere({ role }))
    .update({ role });

export const upsertSignInCode = (db, signInCode) =>
  db('signInCodes')
    .insert({ ...signInCode, attemptCount: 0 })
    .onConflict('emailHash')
    .merge();

/** Counts one attempt and returns the code's row, or undefined if there is no unexpired code. */
export const countSignInAttempt = async (db, emailHash, now) => {
  const [signInCode] = await db('signInCodes')
    .where({ emailHash })
    .where('expiresAt', '>', now)
    .increment('attemptCount')
    .returning('*');
  return signInCode;
};

/** @returns {Promise<number>} 1 if `codeHash` matched */
export const deleteSignInCode = (db, emailHash, codeHash) =>
  db('signInCodes').where({ emailHash, codeHash }).delete();

export const deleteExpiredSignInCodes = (db, now) =>
  db('signInCodes').where('expiresAt', '<', now).delete();

export const insertSession = (db, session) => db('sessions').insert(session);

export const findSessionUser = (db, tokenHash, idleCutoff) =>
  queryRow(
    db,
    `select u.*, s.id as session_id, s.last_used_at as session_last_used_at
     from sessions s join users u on u.id = s.user_id
     where s.token_hash = :tokenHash and s.last_used_at > :idleCutoff and u.suspended_at is null`,
    { tokenHash, idleCutoff },
  );

export const touchSession = (db, id, lastUsedAt) =>
  db('sessions').where({ id }).update({ lastUsedAt });

export const deleteSession = (db, id) => db('sessions').where({ id }).delete();

export const deleteUserSessions = (db, userId) => db('sessions').where({ userId }).delete();

export const deleteIdleSessions = (db, idleCutoff) =>
  db('sessions').where('lastUsedAt', '<', idleCutoff).delete();

export const findIdentityUser = (db, { provider, subject }) =>
  db('socialIdentities')
    .join('users', 'users.id', 'userId')
    .where({ provider, subject })
    .first('users.*');

export const upsertIdentity = (db, userId, { provider, subject, encryptedGrant }) =>
  db('socialIdentities')
    .insert({ userId, provider, subject, encryptedGrant })
    .onConflict(['provider', 'subject'])
    .merge({
      encryptedGrant: db.raw(
        'coalesce(excluded.encrypted_grant, social_identities.encrypted_grant)',
      ),
    });

export const listIdentities = (db, userId) => db('socialIdentities').where({ userId });

export const insertRevocation = async (db, revocation) =>
  (await db('pendingRevocations').insert(revocation).returning('id'))[0].id;

export const findRevocation = (db, id) => db('pendingRevocations').where({ id }).first();

export const deleteRevocation = (db, id) => db('pendingRevocations').where({ id }).delete();

export const deleteRevocationsBefore = (db, cutoff) =>
  db('pendingRevocations').where('createdAt', '<', cutoff).delete();
