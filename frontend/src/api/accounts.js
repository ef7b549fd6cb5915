import { client } from './client';

export const requestSignInCode = (email) => client.post('/auth/email/request', { email });

export const verifySignInCode = (credentials) => client.post('/auth/email/verify', credentials);

export const revokeSession = () => client.post('/auth/sign-out', {}, { timeout: 3000 });

export const getProfile = () => client.get('/me');

export const updateProfile = (changes) => client.patch('/me', changes);
