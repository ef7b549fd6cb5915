import { OPEN_LEAD_STATUSES } from '@chalklane/common/leads/status';
import { countRows, queryRows } from '../../platform/database.js';
import { selectOwnedListingIds } from '../../platform/ownership.js';

/** Leads with the ids and names of both parties. `providerId` is null after that account's deletion. */
export const selectLeads = (db) =>
  db({ l: 'leads' })
    .join({ listing: 'listings' }, 'listing.id', 'l.listingId')
    .join({ learner: 'users' }, 'learner.id', 'l.learnerId')
    .select('l.*', {
      providerId: 'listing.ownerId',
      listingName: 'listing.name',
      listingLocality: 'listing.locality',
      learnerName: 'learner.name',
    });

/** The access rule of every lead route, as a modifier of `selectLeads`. */
export const filterByParty = (query, userId) =>
  query.whereRaw('? in (l.learner_id, listing.owner_id)', [userId]);

export const findLeadById = (db, id) => selectLeads(db).where('l.id', id).first();

export const findLead = (db, userId, id) => findLeadById(db, id).modify(filterByParty, userId);

export const lockLead = (db, userId, id) => findLead(db, userId, id).forNoKeyUpdate('l');

export const findOpenLead = (db, { listingId, learnerId }) =>
  selectLeads(db)
    .where({ 'l.listingId': listingId, 'l.learnerId': learnerId })
    .whereIn('l.status', OPEN_LEAD_STATUSES)
    .first();

export const findLatestLeadId = async (db, pair) =>
  (await db('leads').where(pair).orderBy('lastMessageAt', 'desc').first('id'))?.id;

export const lockOpenLead = (db, pair) => findOpenLead(db, pair).forNoKeyUpdate('l');

export const insertLead = (db, lead) => db('leads').insert(lead);

export const updateLead = (db, id, changes) => db('leads').where({ id }).update(changes);

const selectLeadsBetween = (db, { learnerId, providerId }) =>
  db('leads').where({ learnerId }).whereIn('listingId', selectOwnedListingIds(db, providerId));

export const stopSharingPhone = (db, parties, updatedAt) =>
  selectLeadsBetween(db, parties)
    .where({ sharePhone: true })
    .update({ sharePhone: false, updatedAt });

export const markOpenLeadsLost = (db, parties, updatedAt) =>
  selectLeadsBetween(db, parties)
    .whereIn('status', OPEN_LEAD_STATUSES)
    .update({ status: 'lost', updatedAt });

export const findBlockBetween = (db, { learnerId, providerId }) =>
  db('blocks')
    .where({ blockerId: learnerId, blockedId: providerId })
    .orWhere({ blockerId: providerId, blockedId: learnerId })
    .first();

export const insertBlock = (db, block) => db('blocks').insert(block).onConflict().ignore();

export const deleteBlock = (db, block) => db('blocks').where(block).delete();

export const countNewLeads = (db, listingIds) =>
  countRows(db('leads').whereIn('listingId', listingIds).where({ status: 'new' }));

/** `todays[i]` is the current date of the listing `listingIds[i]`. */
export const listDueFollowUps = (db, { listingIds, todays, limit }) =>
  queryRows(
    db,
    `select l.id, learner.name as learner_name, l.note, l.follow_up_date
     from unnest(cast(:listingIds as uuid[]), cast(:todays as date[])) listing (id, today)
     join leads l on l.listing_id = listing.id and l.follow_up_date <= listing.today
     join users learner on learner.id = l.learner_id
     order by l.follow_up_date desc, l.id
     limit :limit`,
    { listingIds, todays, limit },
  );

/**
 * Lists the time to the first reply of a listing's latest leads, once for each learner. `delayMs` is
 * null for a lead that is still new and was created before `unansweredCutoff`.
 */
export const listReplyDelays = (db, { listingId, unansweredCutoff, limit }) =>
  queryRows(
    db,
    `select distinct on (learner_id)
       extract(epoch from first_replied_at - created_at) * 1000 as delay_ms
     from (select * from leads where listing_id = :listingId order by created_at desc limit :limit) l
     where first_replied_at is not null or (status = 'new' and created_at < :unansweredCutoff)
     order by learner_id, created_at desc`,
    { listingId, unansweredCutoff, limit },
  );
