import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@chalklane/common/durations';
import { INVITE_ALPHABET, INVITE_CODE_LENGTH } from '@chalklane/common/invites';
import { ConflictError, requireFound, ValidationError } from '../../platform/errors.js';
import { consumeRateLimit } from '../../platform/rateLimits.js';
import { hashWithSecret } from '../../platform/secrets.js';
import { createNotifications } from '../notifications/service.js';
import { lockRosters } from './batches.js';
import * as queries from './inviteQueries.js';
import { getOwnedStudent } from './students.js';

const INVITE_LIFETIME_MS = 7 * DAY_MS;

const GUESSES_PER_ACCOUNT = {
  name: 'inviteGuessesPerAccount',
  max: 10,
  windowMs: HOUR_MS,
  message: 'Too many codes were tried. Please try again in an hour.',
};
const GUESSES_PER_IP = { ...GUESSES_PER_ACCOUNT, name: 'inviteGuessesPerIp', max: 300 };

/** The code is derived with the server's secret, so it can be shown again without being stored. */
const deriveCode = (context, inviteId) => {
  const bytes = Buffer.from(hashWithSecret(context, `invite:${inviteId}`), 'base64url');
  return [...bytes.subarray(0, INVITE_CODE_LENGTH)]
    .map((byte) => INVITE_ALPHABET[byte % INVITE_ALPHABET.length])
    .join('');
};

const hashCode = (context, code) => hashWithSecret(context, `inviteCode:${code}`);

export const findLiveInvite = ({ db, clock }, studentId) =>
  queries.findLiveInvite(db, studentId, clock.now());

/** Creates an invite unless the student has a live one, whose link may already have been sent. */
export const ensureInvite = async (context, user, studentId) => {
  await lockRosters(context, user);
  const student = await getOwnedStudent(context, user, studentId);
  if (student.learnerId) {
    throw new ConflictError('already_linked', `${student.name} is already connected to an account`);
  }
  if (await findLiveInvite(context, studentId)) return;
  const id = randomUUID();
  await queries.upsertInvite(context.db, {
    id,
    studentId,
    codeHash: hashCode(context, deriveCode(context, id)),
    expiresAt: new Date(context.clock.now().getTime() + INVITE_LIFETIME_MS),
  });
};

export const getInvite = async (context, user, studentId) => {
  await getOwnedStudent(context, user, studentId);
  const { id, expiresAt } = requireFound(await findLiveInvite(context, studentId));
  const code = deriveCode(context, id);
  return { code, url: `${context.settings.publicUrl}/join/${code}`, expiresAt };
};

export const revokeInvite = async (context, user, studentId) => {
  await getOwnedStudent(context, user, studentId);
  await queries.deleteInvite(context.db, studentId);
};

/**
 * Links the student of `code` to the learner `user`. A wrong code does not throw, since the
 * rollback would return the guess.
 * @returns {Promise<string | null>} the student's id, or null if `code` is not a live invite
 */
export const acceptInvite = async (context, user, code, ip) => {
  await consumeRateLimit(context, GUESSES_PER_ACCOUNT, user.id);
  await consumeRateLimit(context, GUESSES_PER_IP, ip);
  const student = await queries.redeemInvite(context.db, {
    codeHash: hashCode(context, code),
    learnerId: user.id,
    now: context.clock.now(),
  });
  if (!student) return null;

  const { studentName, ownerId } = await queries.findLinkedStudent(context.db, user.id, student.id);
  await createNotifications(context, [
    {
      userId: ownerId,
      actorId: user.id,
      kind: 'enrolment',
      title: 'Invite accepted',
      body: `${user.name} now sees ${studentName}’s attendance, fees and updates.`,
      path: `/students/${student.id}`,
    },
  ]);
  return student.id;
};

/** `studentId` is the result of `acceptInvite`. */
export const getAcceptedInvite = async ({ db }, user, studentId) => {
  if (!studentId) {
    throw new ValidationError({
      code: 'This code is wrong, used or expired. Check it, or ask your teacher for a new one.',
    });
  }
  return requireFound(await queries.findLinkedStudent(db, user.id, studentId));
};

export const deleteExpiredInvites = ({ db, clock }) =>
  queries.deleteExpiredInvites(db, clock.now());
