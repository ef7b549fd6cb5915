import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QueryClient } from '@tanstack/react-query';
import { buildLeadList, listCachedLeads } from '../../frontend/src/offline/cachedLeads.js';
import { leadKeys } from '../../frontend/src/offline/leadKeys.js';

const buildLead = (listingId, status) => ({ listingId, status, lastMessage: { text: 'Hello' } });

const LEADS = [buildLead('north', 'new'), buildLead('north', 'lost'), buildLead('south', 'new')];

test('a complete inbox gives the leads and the counts of one listing', () => {
  assert.deepEqual(
    buildLeadList(LEADS, { listingId: 'north', status: 'new' }, { isPartial: false }),
    {
      items: [LEADS[0]],
      statusCounts: { new: 1, contacted: 0, converted: 0, lost: 1 },
    },
  );
});

test('a partial inbox never reports a list as empty', () => {
  assert.equal(buildLeadList(LEADS, { status: 'converted' }, { isPartial: true }), undefined);
});

const buildListedLead = (id, sentAt) => ({ id, status: 'new', lastMessage: { sentAt } });

const MONDAY_LEAD = buildListedLead('monday', '2026-06-08T10:00:00.000Z');
const TUESDAY_LEAD = buildListedLead('tuesday', '2026-06-09T10:00:00.000Z');

/** Caches a snapshot of MONDAY_LEAD at time 2, and an inbox of `inboxLeads` at `inboxUpdatedAt`. */
const createCache = ({ snapshotCursor = null, inboxLeads, inboxUpdatedAt }) => {
  const queryClient = new QueryClient();
  const snapshot = { items: [MONDAY_LEAD], nextCursor: snapshotCursor };
  queryClient.setQueryData(leadKeys.snapshot, snapshot, { updatedAt: 2 });
  const inbox = { pages: [{ items: inboxLeads }] };
  queryClient.setQueryData(leadKeys.list({}), inbox, { updatedAt: inboxUpdatedAt });
  return queryClient;
};

test('a lead that arrived after the snapshot is listed first', () => {
  const queryClient = createCache({ inboxLeads: [TUESDAY_LEAD], inboxUpdatedAt: 3 });
  assert.deepEqual(listCachedLeads(queryClient), [TUESDAY_LEAD, MONDAY_LEAD]);
});

test('the most recently fetched copy of a lead wins', () => {
  const lostLead = { ...MONDAY_LEAD, status: 'lost' };
  const queryClient = createCache({ inboxLeads: [lostLead], inboxUpdatedAt: 3 });
  assert.deepEqual(listCachedLeads(queryClient), [lostLead]);
});

test('a lead that a later, complete snapshot lacks is not listed', () => {
  const queryClient = createCache({ inboxLeads: [TUESDAY_LEAD], inboxUpdatedAt: 1 });
  assert.deepEqual(listCachedLeads(queryClient), [MONDAY_LEAD]);
});

test('a lead that a partial snapshot lacks is still listed', () => {
  const queryClient = createCache({
    snapshotCursor: 'next',
    inboxLeads: [TUESDAY_LEAD],
    inboxUpdatedAt: 1,
  });
  assert.deepEqual(listCachedLeads(queryClient), [TUESDAY_LEAD, MONDAY_LEAD]);
});
