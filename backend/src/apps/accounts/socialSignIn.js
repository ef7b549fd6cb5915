import { HOUR_MS } from '@chalklane/common/durations';
import {
  MAX_NAME_LENGTH,
  SOCIAL_PROVIDER_NAMES,
  SOCIAL_RETURN_PATH,
} from '@chalklane/common/schemas/accounts';
import { emailSchema } from '@chalklane/common/schemas/fields';
import { truncateText } from '@chalklane/common/text';
import { ConflictError } from '../../platform/errors.js';
import { consumeRateLimit } from '../../platform/rateLimits.js';
import { sendSignInCode } from './emailSignIn.js';
import { exchangeCode } from './openIdClient.js';
import * as queries from './queries.js';
import { createSession } from './sessions.js';
import { createLinkToken, encryptGrant, linkIdentity } from './socialIdentities.js';
import { SOCIAL_PROVIDERS } from './socialProviders.js';

const EXCHANGES_PER_IP = {
  name: 'socialSignInsPerIp',
  max: 300,
  windowMs: HOUR_MS,
  message: 'There were too many sign-ins from this network. Try again in an hour.',
};

/** Apple posts the name once, as JSON, and never puts it in the ID token. */
const readAppleName = (userJson) => {
  try {
    const { firstName = '', lastName = '' } = JSON.parse(userJson).name;
    return truncateText(`${firstName} ${lastName}`.trim(), MAX_NAME_LENGTH);
  } catch {
    return undefined;
  }
};

/** Returns the fixed deep link that passes a provider's answer on to the app. */
export const buildAppReturnUrl = ({ settings }, { user, ...answer }) => {
  const parameters = Object.entries({ ...answer, name: readAppleName(user) }).filter(
    ([, value]) => value,
  );
  return `${settings.appLinkPrefix}${SOCIAL_RETURN_PATH}?${new URLSearchParams(parameters)}`;
};

/** @returns {Promise<{identity: SocialIdentity, isEmailProven: boolean}>} */
const verifyGrant = async (context, provider, grant) => {
  const { isAuthoritative, needsRevocation } = SOCIAL_PROVIDERS[provider];
  const { claims, refreshToken } = await exchangeCode(context, provider, grant);
  const email = emailSchema.safeParse(claims.email).data;
  return {
    identity: {
      provider,
      subject: claims.sub,
      email,
      name: truncateText(claims.name ?? grant.name ?? '', MAX_NAME_LENGTH),
      encryptedGrant:
        needsRevocation && refreshToken ? await encryptGrant(context, refreshToken) : null,
    },
    isEmailProven: Boolean(email) && isAuthoritative(email, claims),
  };
};

/**
 * Exchanges a provider's authorization code for a session.
 * @throws {ConflictError} `email_code_required`, with the `email` to which a code was sent and the
 *   `linkToken` to submit with that code
 */
export const signInWithProvider = async (context, { provider, grant, ipAddress }) => {
  await consumeRateLimit(context, EXCHANGES_PER_IP, ipAddress);
  const { identity, isEmailProven } = await verifyGrant(context, provider, grant);

  const user = await queries.findIdentityUser(context.db, identity);
  if (user) {
    await queries.upsertIdentity(context.db, user.id, identity);
    return createSession(context, user);
  }
  if (isEmailProven) return createSession(context, await linkIdentity(context, identity));

  if (!identity.email) {
    throw new ConflictError(
      'email_missing',
      `${SOCIAL_PROVIDER_NAMES[provider]} didn’t share your e-mail address. Continue with e-mail instead.`,
    );
  }
  await sendSignInCode(context, identity.email, ipAddress);
  throw new ConflictError(
    'email_code_required',
    `Enter the code that we sent to ${identity.email}`,
    {
      email: identity.email,
      linkToken: await createLinkToken(context, identity),
    },
  );
};
