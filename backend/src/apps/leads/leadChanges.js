import { canChangeStatus } from '@chalklane/common/leads/status';
import { ConflictError, NotFoundError } from '../../platform/errors.js';
import { publishEvent } from '../../platform/events.js';
import { acquireOpenLeadLock } from './enquiries.js';
import { getPartyLead, lockPartyLead, publishToParties } from './parties.js';
import * as queries from './queries.js';

const EDITABLE_FIELDS = {
  learner: ['sharePhone'],
  provider: ['status', 'note', 'followUpDate'],
};

const assertNoOpenLead = async ({ db }, lead) => {
  const openLead = await queries.findOpenLead(db, lead);
  if (!openLead) return;
  throw new ConflictError(
    'open_lead_exists',
    `${lead.learnerName} has sent a newer enquiry, which is still open`,
    { openLeadId: openLead.id },
  );
};

const assertStatusChange = async (context, lead, status) => {
  if (status === 'converted') {
    throw new ConflictError('invalid_status', 'Choose a batch to convert this lead to a student');
  }
  if (!canChangeStatus(lead.status, status)) {
    throw new ConflictError('invalid_status', `A ${lead.status} lead can’t be marked ${status}`);
  }
  if (lead.status === 'lost') await assertNoOpenLead(context, lead);
};

export const updateLead = async (context, user, leadId, changes) => {
  const fields = Object.keys(changes);
  if (fields.some((field) => !EDITABLE_FIELDS[user.role].includes(field))) {
    throw new NotFoundError();
  }
  // The same lock order as in `sendEnquiry`.
  await acquireOpenLeadLock(context, await getPartyLead(context, user, leadId));
  const lead = await lockPartyLead(context, user, leadId);
  const { status = lead.status, sharePhone = lead.sharePhone } = changes;

  if (status !== lead.status) await assertStatusChange(context, lead, status);
  if (status !== lead.status || sharePhone !== lead.sharePhone) {
    await queries.updateLead(context.db, leadId, { ...changes, updatedAt: context.clock.now() });
    await publishToParties(context, lead, 'lead:changed');
  } else if (fields.length > 0) {
    // Neither `updatedAt` nor an event tells the learner that a private note has changed.
    await queries.updateLead(context.db, leadId, changes);
    await publishEvent(context, [user.id], 'lead:changed', { leadId });
  }
};

/** Locks a lead on a listing that `user` owns, or throws NotFoundError. */
export const lockLeadForConversion = async (context, user, leadId) => {
  const lead = await lockPartyLead(context, user, leadId);
  if (lead.providerId !== user.id) throw new NotFoundError();
  const { id, listingId, learnerId, learnerName, studentName, status } = lead;
  return { id, listingId, learnerId, learnerName, studentName, status };
};

/** Call `lockLeadForConversion` first, in the same transaction. A lost lead is refused. */
export const markLeadConverted = async (context, leadId) => {
  const lead = await queries.findLeadById(context.db, leadId);
  if (!canChangeStatus(lead.status, 'converted')) {
    throw new ConflictError('invalid_status', 'Reopen this lead before you convert it');
  }
  await queries.updateLead(context.db, leadId, {
    status: 'converted',
    followUpDate: null,
    updatedAt: context.clock.now(),
  });
  await publishToParties(context, lead, 'lead:changed');
};
