import { userSchema } from '@chalklane/common/schemas/accounts';
import { toUserReply } from './profile.js';
import * as queries from './queries.js';
import { revokeAllSessions } from './sessions.js';
import { queueGrantRevocations } from './socialIdentities.js';

export const exportPersonalData = async (context, user) => {
  const identities = await queries.listIdentities(context.db, user.id);
  return {
    profile: userSchema.parse(toUserReply(context, user)),
    socialSignIns: identities.map(({ provider, subject }) => ({ provider, subject })),
  };
};

export const deletePersonalData = async (context, user) => {
  await queueGrantRevocations(context, user.id);
  await revokeAllSessions(context, user.id);
};
