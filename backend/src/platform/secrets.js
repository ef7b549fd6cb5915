import { createHash, createHmac, randomBytes } from 'node:crypto';

export const generateToken = () => randomBytes(32).toString('base64url');

/** Hashes a high-entropy token for storage. */
export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');

/** Hashes a guessable `value` with the server's secret key, so a database copy cannot reveal it. */
export const hashWithSecret = ({ settings }, value) =>
  createHmac('sha256', settings.secretKey).update(value).digest('base64url');
