import { importPKCS8, SignJWT } from 'jose';

/**
 * @typedef {object} SocialProvider What differs between OpenID providers.
 * @property {(settings: object) => {issuerUrl: string, clientId?: string}} getClient
 * @property {(settings: object) => string | Promise<string>} getClientSecret
 * @property {string[]} scopes
 * @property {Record<string, string>} extraParams added to the authorization request
 * @property {(email: string, claims: object) => boolean} isAuthoritative true if the provider hosts
 *   `email`. For any other address, it knows only who held it when it was verified.
 * @property {boolean} needsRevocation true if the grant must be revoked when the account is deleted
 */

const APPLE_DOMAINS = ['icloud.com', 'me.com', 'mac.com', 'privaterelay.appleid.com'];

const getDomain = (email) => email.split('@')[1];

// Apple may send this claim as a string.
const isEmailVerified = (claims) => String(claims.email_verified) === 'true';

const signAppleClientSecret = async (settings) =>
  new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: settings.appleKeyId })
    .setIssuer(settings.appleTeamId)
    .setSubject(settings.appleClientId)
    .setAudience(settings.appleIssuerUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(settings.applePrivateKey, 'ES256'));

/** @type {Record<string, SocialProvider>} */
export const SOCIAL_PROVIDERS = {
  apple: {
    getClient: (settings) => ({
      issuerUrl: settings.appleIssuerUrl,
      clientId: settings.appleClientId,
    }),
    getClientSecret: signAppleClientSecret,
    scopes: ['openid', 'email', 'name'],
    extraParams: { response_mode: 'form_post' },
    isAuthoritative: (email, claims) =>
      isEmailVerified(claims) && APPLE_DOMAINS.includes(getDomain(email)),
    needsRevocation: true,
  },
  google: {
    getClient: (settings) => ({
      issuerUrl: settings.googleIssuerUrl,
      clientId: settings.googleClientId,
    }),
    getClientSecret: (settings) => settings.googleClientSecret,
    scopes: ['openid', 'email', 'profile'],
    extraParams: { prompt: 'select_account' },
    isAuthoritative: (email, claims) =>
      getDomain(email) === 'gmail.com' || (isEmailVerified(claims) && Boolean(claims.hd)),
    needsRevocation: false,
  },
};

export const listConfiguredProviders = ({ settings }) =>
  Object.keys(SOCIAL_PROVIDERS).filter(
    (provider) => SOCIAL_PROVIDERS[provider].getClient(settings).clientId,
  );
