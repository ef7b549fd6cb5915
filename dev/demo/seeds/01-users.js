import { DEMO_ACCOUNTS } from '../accounts.js';
import { generateName } from '../names.js';
import { createRandom } from '../random.js';

const PARENT_COUNT = 40;

/** Adds `demo.accounts` (by the keys of DEMO_ACCOUNTS) and `demo.parents` (other learners). */
export const seedRecords = async ({ db }) => {
  const insertUsers = (users) =>
    db('users')
      .insert(users.map((user) => ({ ...user, authSubject: `email:${user.email}` })))
      .returning('*');

  const accounts = {};
  for (const [key, account] of Object.entries(DEMO_ACCOUNTS)) {
    [accounts[key]] = await insertUsers([account]);
  }

  const random = createRandom('parents');
  const parents = await insertUsers(
    Array.from({ length: PARENT_COUNT }, (_, index) => ({
      email: `parent${index + 1}@chalklane.test`,
      role: 'learner',
      name: generateName(random),
      phone: `+9198450${random.getInteger(10000, 99999)}`,
    })),
  );
  return { accounts, parents };
};
