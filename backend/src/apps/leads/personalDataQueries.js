import { countRows } from '../../platform/database.js';
import { selectOwnedListingIds } from '../../platform/ownership.js';
import { selectLeads } from './queries.js';

export const listLeads = (db, user) =>
  selectLeads(db)
    .select({ learnerPhone: db.raw('case when l.share_phone then learner.phone end') })
    .where(user.role === 'provider' ? 'listing.ownerId' : 'l.learnerId', user.id)
    .orderBy('l.createdAt');

export const listMessages = (db, leadIds) =>
  db('messages').whereRaw('lead_id = any(?)', [leadIds]).orderBy(['leadId', 'sentAt']);

export const countLearnerLeads = (db, learnerId) => countRows(db('leads').where({ learnerId }));

export const countSentMessages = (db, senderId) => countRows(db('messages').where({ senderId }));

export const clearProviderFields = (db, ownerId) =>
  db('leads')
    .whereIn('listingId', selectOwnedListingIds(db, ownerId))
    .update({ note: '', followUpDate: null, sharePhone: false, learnerUnreadCount: 0 });
