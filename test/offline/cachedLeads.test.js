import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLeadList } from '../../frontend/src/offline/cachedLeads.js';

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
