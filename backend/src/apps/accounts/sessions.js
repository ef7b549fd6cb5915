import { DAY_MS, HOUR_MS } from '@chalklane/common/durations';
import { ConflictError } from '../../platform/errors.js';
import { publishEvent } from '../../platform/events.js';
import { generateToken, hashToken } from '../../platform/secrets.js';
import { toUserReply } from './profile.js';
import * as queries from './queries.js';

const IDLE_TIMEOUT_MS = 90 * DAY_MS;
const TOUCH_INTERVAL_MS = HOUR_MS;

const getIdleCutoff = (clock) => new Date(clock.now() - IDLE_TIMEOUT_MS);

export const createSession = async (context, user) => {
  const { db, clock, settings } = context;
  if (user.suspendedAt) {
    throw new ConflictError(
      'account_suspended',
      `This account is suspended. Write to ${settings.contactEmail} for help.`,
    );
  }
  const token = generateToken();
  await queries.insertSession(db, {
    userId: user.id,
    tokenHash: hashToken(token),
    lastUsedAt: clock.now(),
  });
  return { token, user: toUserReply(context, user) };
};

/** Returns the user of the request's bearer token, with `sessionId`, or null. */
export const authenticateRequest = async ({ db, clock }, request) => {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) return null;
  const user = await queries.findSessionUser(db, hashToken(token), getIdleCutoff(clock));
  if (!user) return null;
  if (clock.now() - new Date(user.sessionLastUsedAt) > TOUCH_INTERVAL_MS) {
    await queries.touchSession(db, user.sessionId, clock.now());
  }
  return user;
};

export const revokeSession = async (context, { id, sessionId }) => {
  await queries.deleteSession(context.db, sessionId);
  await publishEvent(context, [id], 'session:revoked', { sessionId });
};

export const revokeAllSessions = async (context, userId) => {
  await queries.deleteUserSessions(context.db, userId);
  await publishEvent(context, [userId], 'session:revoked');
};

export const deleteIdleSessions = ({ db, clock }) =>
  queries.deleteIdleSessions(db, getIdleCutoff(clock));
