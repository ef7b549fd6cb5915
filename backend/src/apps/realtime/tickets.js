/** A socket's URL carries a single-use ticket, so that no session token reaches a proxy's log. */
import { MINUTE_MS, SECOND_MS } from '@chalklane/common/durations';
import { consumeRateLimit } from '../../platform/rateLimits.js';
import { generateToken, hashToken } from '../../platform/secrets.js';
import * as queries from './queries.js';

const TICKET_LIFETIME_MS = 30 * SECOND_MS;

const TICKETS_PER_MINUTE = {
  name: 'socketTicketsPerMinute',
  max: 60,
  windowMs: MINUTE_MS,
  message: 'Too many connection attempts. Try again in a minute.',
};

export const createTicket = async (context, user) => {
  await consumeRateLimit(context, TICKETS_PER_MINUTE, user.id);
  const token = generateToken();
  await queries.insertTicket(context.db, {
    tokenHash: hashToken(token),
    sessionId: user.sessionId,
    expiresAt: new Date(context.clock.now().getTime() + TICKET_LIFETIME_MS),
  });
  return { token };
};

/** Returns `{id, sessionId}` of the ticket's user, or null. `token` is unvalidated input. */
export const consumeTicket = async ({ db, clock }, token) => {
  if (typeof token !== 'string') return null;
  return (await queries.consumeTicket(db, hashToken(token), clock.now())) ?? null;
};

export const deleteExpiredTickets = ({ db, clock }) =>
  queries.deleteExpiredTickets(db, clock.now());
