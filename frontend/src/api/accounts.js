import { client } from './client';

export const requestSignInCode = (email) => client.post('/auth/email/request', { email });

export const verifySignInCode = (credentials) => client.post('/auth/email/verify', credentials);

export const revokeSession = () => client.post('/auth/sign-out', {}, { timeout: 3000 });

export const getProfile = () => client.get('/me');

export const updateProfile = (changes) => client.patch('/me', changes);

export const listSocialProviders = () => client.get('/auth/social');

export const getSocialAuthorization = (provider) => client.get(`/auth/social/${provider}`);

export const exchangeSocialGrant = (provider, grant) =>
  client.post(`/auth/social/${provider}`, grant);

export const getOperator = () => client.get('/operator');
