import { ConflictError } from '../../platform/errors.js';
import { getOtherPartyId, getPartyLead, publishToParties } from './parties.js';
import * as queries from './queries.js';

const assertHasProvider = ({ providerId }) => {
  if (!providerId) throw new ConflictError('account_deleted', 'This teacher has left Chalklane');
};

/** Refuses a message between `parties` (`{learnerId, providerId}`) if either has blocked the other. */
export const assertCanSend = async ({ db }, sender, parties) => {
  assertHasProvider(parties);
  const block = await queries.findBlockBetween(db, parties);
  if (!block) return;
  throw new ConflictError(
    'blocked',
    block.blockerId === sender.id
      ? 'You blocked them. Unblock them in your conversation to write again.'
      : 'They are not accepting messages from you',
  );
};

/**
 * A block covers every listing of the provider. A learner's block also withdraws their phone number,
 * and a provider's block marks the learner's open leads as lost.
 */
export const blockOtherParty = async (context, user, leadId) => {
  const { db, clock } = context;
  const lead = await getPartyLead(context, user, leadId);
  assertHasProvider(lead);
  await queries.insertBlock(db, { blockerId: user.id, blockedId: getOtherPartyId(lead, user.id) });
  if (user.id === lead.learnerId) await queries.stopSharingPhone(db, lead, clock.now());
  else await queries.markOpenLeadsLost(db, lead, clock.now());
  await publishToParties(context, lead, 'lead:changed');
};

export const unblockOtherParty = async (context, user, leadId) => {
  const lead = await getPartyLead(context, user, leadId);
  await queries.deleteBlock(context.db, {
    blockerId: user.id,
    blockedId: getOtherPartyId(lead, user.id),
  });
  await publishToParties(context, lead, 'lead:changed');
};
