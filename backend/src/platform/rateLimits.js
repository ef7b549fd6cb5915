import { queryRow } from './database.js';
import { RateLimitError } from './errors.js';
import { hashWithSecret } from './secrets.js';

/**
 * @typedef {object} RateLimit
 * @property {string} name
 * @property {number} max the uses allowed in a window, which starts with the first use
 * @property {number} windowMs
 * @property {string} message shown to the user past the limit
 */

/**
 * Counts one use of `limit` by `subject` (a user id, e-mail or IP address), across all processes.
 * Inside a transaction, a rollback returns the use, so count guesses outside of one.
 * @throws {RateLimitError}
 */
export const consumeRateLimit = async (context, limit, subject) => {
  const now = context.clock.now();
  const { useCount } = await queryRow(
    context.db,
    `insert into rate_limits as r (key, use_count, expires_at) values (:key, 1, :expiresAt)
     on conflict (key) do update set
       use_count = case when r.expires_at <= :now then 1 else r.use_count + 1 end,
       expires_at = case when r.expires_at <= :now then :expiresAt else r.expires_at end
     returning use_count`,
    {
      key: hashWithSecret(context, `${limit.name}:${subject}`),
      now,
      expiresAt: new Date(now.getTime() + limit.windowMs),
    },
  );
  if (useCount > limit.max) throw new RateLimitError(limit.message);
};

export const deleteExpiredRateLimits = ({ db, clock }) =>
  db('rateLimits').where('expiresAt', '<', clock.now()).delete();
