import { buildListingFields, KORAMANGALA } from '../factories/listings.js';
import {
  allowAnyone,
  allowOwners,
  allowRoles,
  BOTH_PARTIES,
  LEARNER,
  PROVIDER,
  targetRecord,
} from './ruleKinds.js';

const documents = [{ uploadId: '$document', kind: 'address', fileName: 'bill.jpg' }];

export const MARKETPLACE_RULES = {
  'GET /places': allowAnyone({ query: { q: 'Koramangala', ...KORAMANGALA } }),
  'GET /places/nearest': allowAnyone({ query: KORAMANGALA }),
  'GET /catalogue': allowAnyone(),
  'GET /listings': allowAnyone({ query: KORAMANGALA }),
  'GET /listings/map': allowAnyone({ query: KORAMANGALA }),
  'GET /listings/suggestions': allowAnyone({ query: { q: 'Ragh', ...KORAMANGALA } }),

  'GET /listings/:id': allowAnyone(targetRecord('listing')),
  'GET /my/listings': allowRoles(PROVIDER),
  'GET /my/listings/:id': allowOwners(PROVIDER, targetRecord('listing')),
  'POST /listings': allowRoles(PROVIDER, {
    body: buildListingFields({
      offerings: [{ subject: 'mathematics', gradeFrom: 8, gradeTo: 10, boards: ['cbse'] }],
    }),
  }),
  'PATCH /listings/:id': allowOwners(
    PROVIDER,
    targetRecord('listing', { body: { experienceYears: 4 } }),
  ),
  'POST /listings/:id/publish': allowOwners(PROVIDER, targetRecord('listing')),
  'POST /listings/:id/unpublish': allowOwners(
    PROVIDER,
    targetRecord('listing', { isDestructive: true }),
  ),
  'POST /listings/:id/duplicate': allowOwners(PROVIDER, targetRecord('listing')),
  'DELETE /listings/:id': allowOwners(PROVIDER, targetRecord('listing')),
  'GET /listings/:id/badge': allowAnyone(targetRecord('listing')),
  'GET /listings/:id/verification': allowOwners(PROVIDER, targetRecord('listing')),
  'POST /listings/:id/verification': allowOwners(
    PROVIDER,
    targetRecord('listing', { body: { documents }, isDestructive: true }),
  ),
  'PUT /listings/:id/verification/documents': allowOwners(
    PROVIDER,
    targetRecord('listing', { body: { documents } }),
  ),

  'GET /l/:id': allowAnyone(targetRecord('listing')),
  'POST /listings/:id/views': allowAnyone(targetRecord('listing')),
  'GET /listings/:id/promotion': allowOwners(PROVIDER, targetRecord('listing')),
  'GET /listings/:id/poster.pdf': allowOwners(PROVIDER, targetRecord('listing')),
  'GET /link-preview.png': allowAnyone(),
  'GET /sitemap.xml': allowAnyone(),
  'GET /sitemap-:idPrefix.xml': allowAnyone({ params: { idPrefix: '0a' } }),
  'GET /robots.txt': allowAnyone(),

  'GET /shortlist': allowRoles(LEARNER),
  'PUT /shortlist/:id': allowRoles(LEARNER, targetRecord('listing')),
  'DELETE /shortlist/:id': allowRoles(LEARNER, targetRecord('listing')),
  'GET /listings/:id/reviews': allowAnyone(targetRecord('listing')),
  'POST /listings/:id/reviews': allowRoles(
    LEARNER,
    targetRecord('listing', { body: { stars: 5 } }),
  ),
  'PATCH /reviews/:id': allowOwners(LEARNER, targetRecord('review', { body: { stars: 3 } })),
  'DELETE /reviews/:id': allowOwners(LEARNER, targetRecord('review', { isDestructive: true })),
  'PUT /reviews/:id/reply': allowOwners(
    PROVIDER,
    targetRecord('review', { body: { text: 'Thank you' } }),
  ),
  'DELETE /reviews/:id/reply': allowOwners(PROVIDER, targetRecord('review')),

  'POST /leads': allowRoles(LEARNER, {
    body: { listingId: '$listing', message: 'Is there a free seat?' },
  }),
  'GET /leads': allowRoles(BOTH_PARTIES),
  'GET /leads/:id': allowOwners(BOTH_PARTIES, targetRecord('lead')),
  'PATCH /leads/:id': allowOwners(
    PROVIDER,
    targetRecord('lead', { body: { followUpDate: '$today' } }),
  ),
  'GET /leads/:id/messages': allowOwners(BOTH_PARTIES, targetRecord('lead')),
  'GET /threads': allowRoles(BOTH_PARTIES, { query: { leadIds: '$lead' } }),
  'POST /leads/:id/messages': allowOwners(
    BOTH_PARTIES,
    targetRecord('lead', { body: { text: 'Hello' } }),
  ),
  'POST /leads/:id/read': allowOwners(
    BOTH_PARTIES,
    targetRecord('lead', { body: { through: '2030-01-01T00:00:00.000Z' } }),
  ),
  'PUT /leads/:id/block': allowOwners(BOTH_PARTIES, targetRecord('lead', { isDestructive: true })),
  'DELETE /leads/:id/block': allowOwners(BOTH_PARTIES, targetRecord('lead')),
  'GET /listings/:id/enquiry': allowAnyone(targetRecord('listing')),
  'GET /open/leads/:id': allowAnyone(targetRecord('lead')),
};
