import { ConflictError } from '../../platform/errors.js';
import { restoreUser, setUserRole } from '../accounts/service.js';
import * as queries from './queries.js';

const getAccount = async ({ db }, email) => {
  const account = await queries.findAccount(db, email.trim().toLowerCase());
  if (!account)
    throw new ConflictError(
      'no_account',
      `No account has the address ${email}. Sign in with it once first.`,
    );
  return account;
};

export const commands = [
  {
    name: 'grant-admin',
    parameters: ['<email>'],
    summary: 'Give the admin role to an account without listings or leads',
    async run(context, email) {
      const account = await getAccount(context, email);
      if (account.hasListingsOrLeads) {
        throw new ConflictError(
          'account_in_use',
          `${email} has listings or leads. Use a separate account for admin work.`,
        );
      }
      await setUserRole(context, account.id, 'admin');
    },
  },
  {
    name: 'revoke-admin',
    parameters: ['<email>'],
    summary: 'Remove the admin role',
    async run(context, email) {
      const account = await getAccount(context, email);
      if (account.role !== 'admin')
        throw new ConflictError('not_admin', `${email} is not an admin.`);
      await setUserRole(context, account.id, null);
    },
  },
  {
    name: 'unsuspend',
    parameters: ['<email>'],
    summary: 'Let a suspended account sign in again',
    async run(context, email) {
      await restoreUser(context, (await getAccount(context, email)).id);
    },
  },
];
