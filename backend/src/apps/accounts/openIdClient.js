/** The calls to a social provider's OpenID endpoints. */
import { SOCIAL_PROVIDER_NAMES } from '@chalklane/common/schemas/accounts';
import * as openId from 'openid-client';
import { ApiError, NotFoundError, UnavailableError } from '../../platform/errors.js';
import { SOCIAL_PROVIDERS } from './socialProviders.js';

const TIMEOUT_SECONDS = 5;

// openid-client's codes for a timeout and for a reply that is not OAuth's, such as a 502 page.
const OUTAGE_CODES = [
  'OAUTH_TIMEOUT',
  'OAUTH_RESPONSE_IS_NOT_CONFORM',
  'OAUTH_RESPONSE_IS_NOT_JSON',
];

const metadataByIssuer = new Map();

const createConfiguration = async ({ settings }, provider) => {
  const { getClient, getClientSecret } = SOCIAL_PROVIDERS[provider];
  const { issuerUrl, clientId } = getClient(settings);
  if (!clientId) throw new NotFoundError();

  const extensions = issuerUrl.startsWith('http:') ? [openId.allowInsecureRequests] : [];
  if (!metadataByIssuer.has(issuerUrl)) {
    const discovered = await openId.discovery(new URL(issuerUrl), clientId, undefined, undefined, {
      execute: extensions,
      timeout: TIMEOUT_SECONDS,
    });
    metadataByIssuer.set(issuerUrl, discovered.serverMetadata());
  }
  const configuration = new openId.Configuration(
    metadataByIssuer.get(issuerUrl),
    clientId,
    await getClientSecret(settings),
  );
  configuration.timeout = TIMEOUT_SECONDS;
  // The last extension checks the ID token's signature against the issuer's keys.
  for (const extend of [...extensions, openId.enableNonRepudiationChecks]) extend(configuration);
  return configuration;
};

const toSignInError = ({ logger }, provider, error) => {
  if (error instanceof ApiError) return error;
  logger.warn({ provider, code: error.code, oauthError: error.error }, 'social sign-in failed');
  const providerName = SOCIAL_PROVIDER_NAMES[provider];
  // fetch reports a network failure as a TypeError.
  if (error instanceof TypeError || OUTAGE_CODES.includes(error.code)) {
    return new UnavailableError(
      `We can’t reach ${providerName}. Try again, or continue with e-mail.`,
    );
  }
  return new ApiError(
    400,
    'social_sign_in_failed',
    `Signing in with ${providerName} didn’t work. Try again, or continue with e-mail.`,
  );
};

const getRedirectUri = ({ settings }, provider) =>
  `${settings.publicUrl}/auth/social/${provider}/callback`;

/** Returns what the app needs to open the provider's sign-in page. */
export const getAuthorizationRequest = async (context, provider) => {
  try {
    const configuration = await createConfiguration(context, provider);
    const { scopes, extraParams } = SOCIAL_PROVIDERS[provider];
    return {
      authorizationEndpoint: configuration.serverMetadata().authorization_endpoint,
      clientId: configuration.clientMetadata().client_id,
      redirectUri: getRedirectUri(context, provider),
      scopes,
      extraParams,
    };
  } catch (error) {
    throw toSignInError(context, provider, error);
  }
};

/** Exchanges an authorization code, and returns the verified ID token's claims and the refresh token. */
export const exchangeCode = async (context, provider, { code, iss, codeVerifier, nonce }) => {
  const callbackUrl = new URL(getRedirectUri(context, provider));
  callbackUrl.search = new URLSearchParams({ code, ...(iss && { iss }) });
  try {
    const tokens = await openId.authorizationCodeGrant(
      await createConfiguration(context, provider),
      callbackUrl,
      { pkceCodeVerifier: codeVerifier, expectedNonce: nonce, idTokenExpected: true },
    );
    return { claims: tokens.claims(), refreshToken: tokens.refresh_token };
  } catch (error) {
    throw toSignInError(context, provider, error);
  }
};

export const revokeRefreshToken = async (context, provider, refreshToken) =>
  openId.tokenRevocation(await createConfiguration(context, provider), refreshToken, {
    token_type_hint: 'refresh_token',
  });
