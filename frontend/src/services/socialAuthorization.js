import { SOCIAL_RETURN_PATH } from '@chalklane/common/schemas/accounts';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

// Google's and Apple's error codes for a user who declines.
const DECLINE_CODES = ['access_denied', 'user_cancelled_authorize'];

/**
 * Opens a provider's sign-in page in the system browser.
 * @returns {Promise<object | null>} the grant for the server to exchange, or null if the user backs out
 */
export const requestSocialGrant = async ({ authorizationEndpoint, extraParams, ...client }) => {
  const nonce = randomUUID();
  const request = new AuthRequest({ ...client, extraParams: { ...extraParams, nonce } });
  // `promptAsync` waits for the redirect URI, which is the server's; the app waits for its own link.
  const browserResult = await openAuthSessionAsync(
    await request.makeAuthUrlAsync({ authorizationEndpoint }),
    makeRedirectUri({ path: SOCIAL_RETURN_PATH }),
  );
  if (browserResult.type !== 'success') return null;

  const { error, params } = request.parseReturnUrl(browserResult.url);
  if (DECLINE_CODES.includes(error?.code)) return null;
  if (error) throw new Error('That sign-in didn’t work. Try again, or continue with e-mail.');
  const { code, iss, name } = params;
  return { code, iss, name, nonce, codeVerifier: request.codeVerifier };
};
