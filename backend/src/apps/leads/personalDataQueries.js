import { filterByParty, selectLeads } from './queries.js';

export const listLeads = (db, userId) =>
  selectLeads(db)
    .select({ learnerPhone: db.raw('case when l.share_phone then learner.phone end') })
    .modify(filterByParty, userId)
    .orderBy('l.createdAt');

export const listMessages = (db, leadIds) =>
  db('messages').whereRaw('lead_id = any(?)', [leadIds]).orderBy(['leadId', 'sentAt']);

export const countLearnerLeads = async (db, learnerId) =>
  (await db('leads').where({ learnerId }).count().first()).count;

export const countSentMessages = async (db, senderId) =>
  (await db('messages').where({ senderId }).count().first()).count;

export const clearProviderFields = (db, ownerId) =>
  db('leads')
    .whereIn('listingId', db('listings').where({ ownerId }).select('id'))
    .update({ note: '', followUpDate: null, sharePhone: false, learnerUnreadCount: 0 });
