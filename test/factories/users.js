import { randomUUID } from 'node:crypto';
import { createSession, findOrCreateUser } from '@chalklane/backend/apps/accounts/service';
import { createApiClient } from '../support/apiClient.js';

export const generateEmail = () => `user-${randomUUID().slice(0, 8)}@chalklane.test`;

export const getSignInCode = (backend, email) => backend.listMail(email)[0].text.match(/\d{6}/)[0];

/** Opens a session for `email` and returns its API client, with the account as `user`. */
export const createUserClient = async (backend, email) => {
  const { token } = await createSession(
    backend.context,
    await findOrCreateUser(backend.context, email),
  );
  const client = createApiClient(backend.url, token);
  return { ...client, user: await client.get('/me') };
};

/** Creates an account whose row has the given `columns`, and returns its API client. */
export const createUser = async (backend, { email = generateEmail(), ...columns } = {}) => {
  await backend.db('users').insert({ email, authSubject: `email:${email}`, ...columns });
  return createUserClient(backend, email);
};

export const createLearner = (backend, columns) =>
  createUser(backend, { role: 'learner', name: 'Priya Nair', ...columns });

export const createProvider = (backend, columns) =>
  createUser(backend, { role: 'provider', name: 'Ravi Kumar', ...columns });

export const createAdmin = (backend) => createUser(backend, { role: 'admin', name: 'Asha Verma' });

/** Lists the notifications of `kind` in the feed of `client`, newest first, as "title | body". */
export const listFeedTexts = async (client, kind) => {
  const { items } = await client.get('/notifications');
  return items.filter((item) => item.kind === kind).map(({ title, body }) => `${title} | ${body}`);
};
