import { ConflictError, requireFound } from '../../platform/errors.js';
import * as queries from './queries.js';

export const getUser = async ({ db }, id) => requireFound(await queries.findUser(db, id));

/** `email` must be normalized and verified by the caller. */
export const findOrCreateUser = ({ db, clock }, email) =>
  queries.upsertUserByEmail(db, { email, authSubject: `email:${email}`, createdAt: clock.now() });

export const updateProfile = async ({ db }, user, { role, ...changes }) => {
  if (role && (await queries.setRoleOnce(db, user.id, role)) === 0) {
    throw new ConflictError(
      'role_already_chosen',
      'Your role is already chosen and can’t be changed',
    );
  }
  await queries.updateUser(db, user.id, changes);
};
