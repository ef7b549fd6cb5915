import { generateKeyPairSync } from 'node:crypto';
import { OAuth2Server } from 'oauth2-mock-server';

/** The fictional person that each provider signs in, by client id. */
const DEMO_CLAIMS = {
  'google-client': { sub: 'demo', email: 'chalklane.demo@gmail.com', name: 'Kavya Menon' },
  'apple-client': { sub: 'demo', email: 'demo@privaterelay.appleid.com', email_verified: 'true' },
};

const generateApplePrivateKey = () =>
  generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });

/**
 * Starts an OpenID server that stands in for Google and Apple, and approves every request at once.
 * `getClaims(clientId)` returns the claims of each ID token.
 */
export const startOpenIdServer = async ({
  host = '127.0.0.1',
  publicHost = host,
  getClaims = (clientId) => DEMO_CLAIMS[clientId],
} = {}) => {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, host);
  server.issuer.url = `http://${publicHost}:${server.address().port}`;
  server.service.on('beforeTokenSigning', (token, request) => {
    Object.assign(token.payload, getClaims(request.body.client_id));
  });

  return {
    service: server.service,
    /** The backend settings that point both providers at this server. */
    variables: {
      GOOGLE_ISSUER_URL: server.issuer.url,
      GOOGLE_CLIENT_ID: 'google-client',
      GOOGLE_CLIENT_SECRET: 'google-secret',
      APPLE_ISSUER_URL: server.issuer.url,
      APPLE_CLIENT_ID: 'apple-client',
      APPLE_TEAM_ID: 'apple-team',
      APPLE_KEY_ID: 'apple-key',
      APPLE_PRIVATE_KEY: generateApplePrivateKey(),
    },
    stop: () => server.stop(),
  };
};
