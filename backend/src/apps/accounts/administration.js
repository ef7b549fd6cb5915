/** Changes to an account that only an admin or the operator's commands make. */
import * as queries from './queries.js';
import { revokeAllSessions } from './sessions.js';

export const setUserRole = ({ db }, id, role) => queries.updateUser(db, id, { role });

export const suspendUser = async (context, id) => {
  await queries.updateUser(context.db, id, { suspendedAt: context.clock.now() });
  await revokeAllSessions(context, id);
};

export const restoreUser = ({ db }, id) => queries.updateUser(db, id, { suspendedAt: null });
