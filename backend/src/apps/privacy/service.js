import { HOUR_MS } from '@chalklane/common/durations';
import { formatCount } from '@chalklane/common/text';
import { importDomainModules } from '../../domains.js';
import { runInTransaction } from '../../platform/context.js';
import { streamJson } from '../../platform/documents/json.js';
import { consumeRateLimit } from '../../platform/rateLimits.js';
import { consumeSignInCode, deleteUser, findUserByEmail, lockUser } from '../accounts/service.js';

const EXPORTS_PER_USER = {
  name: 'dataExportsPerUser',
  max: 5,
  windowMs: HOUR_MS,
  message: 'You can download your data five times an hour. Please try again later.',
};

/** Lists the function `name` of each domain's `personalData.js` that exports one. */
const listDomainFunctions = async (name) =>
  (await importDomainModules('personalData.js')).map((module) => module[name]).filter(Boolean);

const readFromDomains = async (name, context, user) =>
  Promise.all((await listDomainFunctions(name)).map((readData) => readData(context, user)));

/** Returns a JSON stream, so that an institute's years of marks and fees never sit in memory. */
export const exportAccount = async (context, user) => {
  await consumeRateLimit(context, EXPORTS_PER_USER, user.id);
  const sections = await readFromDomains('exportPersonalData', context, user);
  return streamJson(Object.assign({ exportedAt: context.clock.now() }, ...sections));
};

/** Lists what a deletion would remove, as phrases such as "3 reviews". */
export const describeDeletion = async (context, user) =>
  (await readFromDomains('countPersonalData', context, user))
    .flat()
    .filter(({ count }) => count > 0)
    .map(
      ({ count, isLowerBound, singular, plural }) =>
        `${isLowerBound ? 'At least ' : ''}${formatCount(count, singular, plural)}`,
    );

/** Runs in the caller's transaction. The lock stops new rows from referring to the user meanwhile. */
export const deleteAccount = async (context, user) => {
  await lockUser(context, user.id);
  for (const deleteData of await listDomainFunctions('deletePersonalData')) {
    await deleteData(context, user);
  }
  await deleteUser(context, user.id);
};

export const deleteAccountWithCode = async (context, credentials) => {
  await consumeSignInCode(context, credentials);
  const user = await findUserByEmail(context, credentials.email);
  if (user)
    await runInTransaction(context, (transactionContext) =>
      deleteAccount(transactionContext, user),
    );
};
