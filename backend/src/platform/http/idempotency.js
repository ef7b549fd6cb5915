import { DAY_MS } from '@chalklane/common/durations';
import { runInTransaction } from '../context.js';
import { ConflictError, ValidationError } from '../errors.js';
import { hashToken } from '../secrets.js';

const KEY_LIFETIME_MS = 90 * DAY_MS;
const MAX_KEY_LENGTH = 200;

const getStoredRecordId = async (db, primaryKey, requestHash) => {
  const stored = await db('idempotencyKeys').where(primaryKey).first();
  if (stored.requestHash !== requestHash) {
    throw new ConflictError(
      'idempotency_key_reused',
      'This Idempotency-Key was used for another request',
    );
  }
  return stored.recordId;
};

/**
 * Runs `write` in a transaction that also stores the request's Idempotency-Key, if it has one.
 * A repeat skips `write`; a concurrent repeat waits on the key's row until the first has committed.
 * @returns {Promise<string | null>} the record id that the first run of `write` returned
 */
export const runIdempotentWrite = (context, request, write) => {
  const key = request.headers['idempotency-key'];
  if (key?.length > MAX_KEY_LENGTH) {
    throw new ValidationError({
      idempotencyKey: `Idempotency-Key must be at most ${MAX_KEY_LENGTH} characters`,
    });
  }
  return runInTransaction(context, async (transactionContext) => {
    if (!key || !request.user) return write(transactionContext, request);

    const { db, clock } = transactionContext;
    const primaryKey = { userId: request.user.id, key };
    const requestHash = hashToken(`${request.method} ${request.url}`);
    const { rowCount } = await db('idempotencyKeys')
      .insert({ ...primaryKey, requestHash, createdAt: clock.now() })
      .onConflict()
      .ignore();
    if (rowCount === 0) return getStoredRecordId(db, primaryKey, requestHash);

    const recordId = await write(transactionContext, request);
    if (typeof recordId === 'string')
      await db('idempotencyKeys').where(primaryKey).update({ recordId });
    return recordId;
  });
};

export const deleteExpiredIdempotencyKeys = ({ db, clock }) =>
  db('idempotencyKeys')
    .where('createdAt', '<', new Date(clock.now() - KEY_LIFETIME_MS))
    .delete();
