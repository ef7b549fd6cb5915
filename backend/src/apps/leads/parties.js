/** The two parties of a lead: its learner, and the owner of its listing. */
import { requireFound } from '../../platform/errors.js';
import { publishEvent } from '../../platform/events.js';
import * as queries from './queries.js';

export const getThreadPath = (lead) => `/leads/${lead.id}`;

export const getOtherPartyId = (lead, userId) =>
  userId === lead.learnerId ? lead.providerId : lead.learnerId;

/** A provider appears under the listing's name. */
export const getPartyName = (lead, userId) =>
  userId === lead.learnerId ? lead.learnerName : lead.listingName;

export const getUnreadColumn = (lead, userId) =>
  userId === lead.learnerId ? 'learnerUnreadCount' : 'providerUnreadCount';

/** Returns a lead of which `user` is a party, or throws NotFoundError. */
export const getPartyLead = async ({ db }, user, leadId) =>
  requireFound(await queries.findLead(db, user.id, leadId));

/** Like `getPartyLead`, and holds the lead's row lock until the transaction ends. */
export const lockPartyLead = async ({ db }, user, leadId) =>
  requireFound(await queries.lockLead(db, user.id, leadId));

export const publishToParties = (context, lead, type, payload) =>
  publishEvent(context, [lead.learnerId, lead.providerId].filter(Boolean), type, {
    leadId: lead.id,
    ...payload,
  });
