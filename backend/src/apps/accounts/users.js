import { requireFound } from '../../platform/errors.js';
import * as queries from './queries.js';

export const getUser = async ({ db }, id) => requireFound(await queries.findUser(db, id));

/** `email` must be normalized and verified by the caller. `columns` apply to a new account only. */
export const findOrCreateUser = ({ db, clock }, email, columns) =>
  queries.upsertUserByEmail(db, {
    email,
    authSubject: `email:${email}`,
    createdAt: clock.now(),
    ...columns,
  });

export const findUserByEmail = ({ db }, email) => queries.findUserByEmail(db, email);

/** Blocks new references to the user until the caller's transaction ends. */
export const lockUser = ({ db }, id) => queries.findUser(db, id).forUpdate();

export const deleteUser = ({ db }, id) => queries.deleteUser(db, id);
