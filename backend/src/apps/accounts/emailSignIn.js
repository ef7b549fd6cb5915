import { randomInt } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@chalklane/common/durations';
import { SIGN_IN_CODE_LENGTH } from '@chalklane/common/schemas/accounts';
import { UnavailableError, ValidationError } from '../../platform/errors.js';
import { consumeRateLimit } from '../../platform/rateLimits.js';
import { hashWithSecret } from '../../platform/secrets.js';
import * as queries from './queries.js';
import { createSession } from './sessions.js';
import { linkIdentity, readLinkToken } from './socialIdentities.js';
import { findOrCreateUser } from './users.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

const CODES_PER_EMAIL = {
  name: 'signInCodesPerEmail',
  max: 5,
  windowMs: HOUR_MS,
  message: 'We have sent five codes to this address. Use the latest one, or try again in an hour.',
};

// Mobile carriers put many subscribers behind one IP address.
const CODES_PER_IP = {
  name: 'signInCodesPerIp',
  max: 300,
  windowMs: HOUR_MS,
  message: 'Too many codes were requested from this network. Try again in an hour.',
};

const generateCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

const hashCode = (context, email, code) => hashWithSecret(context, `${email}:${code}`);

const mailCode = async ({ mailer, logger }, email, code) => {
  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Chalklane code`,
      text: `Enter ${code} in Chalklane to sign in. The code works once, for ${CODE_LIFETIME_MINUTES} minutes.\n\nIf you didn’t ask for it, you can ignore this e-mail.`,
    });
  } catch (error) {
    logger.error({ code: error.code }, 'SMTP delivery of a sign-in code failed');
    throw new UnavailableError('We couldn’t send the e-mail. Check the address and try again.');
  }
};

export const sendSignInCode = async (context, email, ipAddress) => {
  await consumeRateLimit(context, CODES_PER_IP, ipAddress);
  await consumeRateLimit(context, CODES_PER_EMAIL, email);
  const code = generateCode();
  await queries.upsertSignInCode(context.db, {
    emailHash: hashWithSecret(context, email),
    codeHash: hashCode(context, email, code),
    expiresAt: new Date(context.clock.now().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  await mailCode(context, email, code);
};

/** Call this outside a transaction: a failed attempt must remain counted. */
export const consumeSignInCode = async (context, { email, code }) => {
  const { db, clock } = context;
  const emailHash = hashWithSecret(context, email);
  const signInCode = await queries.countSignInAttempt(db, emailHash, clock.now());
  if (!signInCode || signInCode.attemptCount > MAX_ATTEMPTS) {
    throw new ValidationError({ code: 'This code no longer works. Ask for a new one.' });
  }
  const deletedCount = await queries.deleteSignInCode(
    db,
    emailHash,
    hashCode(context, email, code),
  );
  if (deletedCount === 0)
    throw new ValidationError({ code: 'That code isn’t right. Check the latest e-mail.' });
};

/** With a `linkToken`, the code also confirms the address of that social identity. */
export const signInWithCode = async (context, { email, code, linkToken }) => {
  const identity = linkToken && (await readLinkToken(context, linkToken, email));
  await consumeSignInCode(context, { email, code });
  const user = await (identity
    ? linkIdentity(context, identity)
    : findOrCreateUser(context, email));
  return createSession(context, user);
};

export const deleteExpiredSignInCodes = ({ db, clock }) =>
  queries.deleteExpiredSignInCodes(db, clock.now());
