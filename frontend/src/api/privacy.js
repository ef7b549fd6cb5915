import { client } from './client';

// Deleting years of an institute's records takes longer than an ordinary call.
const DELETION_TIMEOUT_MS = 120_000;

export const DATA_EXPORT = {
  url: '/me/export',
  fileName: 'chalklane-data.json',
  mimeType: 'application/json',
};

export const describeDeletion = () => client.get('/me/deletion');

export const deleteAccount = () => client.delete('/me', { timeout: DELETION_TIMEOUT_MS });
