import {
  allowAnyone,
  allowOwners,
  allowRoles,
  BOTH_PARTIES,
  LEARNER,
  PROVIDER,
  targetRecord,
} from './ruleKinds.js';

const LISTING_FILTER = { query: { listingId: '$listing' } };
const REGISTER = { batchId: '$batch', date: '$today' };
const FEE_TERMS = { amount: 100000, dueDate: '$today' };

export const CLASSROOM_RULES = {
  'GET /dashboard': allowOwners(PROVIDER, LISTING_FILTER),
  'GET /batches': allowOwners(PROVIDER, LISTING_FILTER),
  'POST /batches': allowOwners(PROVIDER, {
    body: {
      listingId: '$listing',
      name: 'Evening',
      days: [1],
      start: '18:00',
      end: '19:00',
      capacity: 10,
    },
  }),
  'GET /batches/:id': allowOwners(PROVIDER, targetRecord('batch')),
  'PATCH /batches/:id': allowOwners(PROVIDER, targetRecord('batch', { body: { capacity: 400 } })),
  'GET /batches/:id/enrolments': allowOwners(PROVIDER, targetRecord('batch')),
  'POST /batches/:id/enrolments': allowOwners(
    PROVIDER,
    targetRecord('batch', { body: { studentName: 'Kabir Das' } }),
  ),
  'POST /batches/:id/import': allowOwners(PROVIDER, targetRecord('batch', { file: 'roster' })),
  'GET /rosters': allowRoles(PROVIDER),
  'POST /leads/:id/convert': allowOwners(
    PROVIDER,
    targetRecord('lead', { body: { batchId: '$otherBatch' } }),
  ),
  'POST /enrolments/:id/transfer': allowOwners(
    PROVIDER,
    targetRecord('enrolment', { body: { batchId: '$otherBatch' }, isDestructive: true }),
  ),
  'PATCH /enrolments/:id': allowOwners(
    PROVIDER,
    targetRecord('enrolment', { body: { joinedAt: '$today' } }),
  ),
  'GET /enrolments/:id/marks-outside': allowOwners(
    PROVIDER,
    targetRecord('enrolment', { query: { joinedAt: '$today' } }),
  ),
  'DELETE /enrolments/:id': allowOwners(PROVIDER, targetRecord('enrolment')),
  'GET /students': allowOwners(PROVIDER, LISTING_FILTER),
  'GET /students/:id': allowOwners(PROVIDER, targetRecord('student')),
  'PATCH /students/:id': allowOwners(
    PROVIDER,
    targetRecord('unlinkedStudent', { body: { name: 'Aarav S' } }),
  ),
  'DELETE /students/:id/learner': allowOwners(
    PROVIDER,
    targetRecord('student', { isDestructive: true }),
  ),
  'POST /students/:id/invite': allowOwners(PROVIDER, targetRecord('unlinkedStudent')),
  'DELETE /students/:id/invite': allowOwners(PROVIDER, targetRecord('unlinkedStudent')),
  'POST /invites/accept': allowRoles(LEARNER, { body: { code: 'ABCD2345' }, status: 400 }),
  'GET /join/:code': allowAnyone({ params: { code: 'ABCD2345' } }),

  'GET /attendance': allowOwners(PROVIDER, { query: REGISTER }),
  'PUT /attendance': allowOwners(PROVIDER, {
    body: { ...REGISTER, marks: [{ enrolmentId: '$enrolment', mark: 'late' }] },
  }),
  'GET /attendance/changes': allowOwners(PROVIDER, { query: REGISTER }),
  'GET /attendance/months': allowRoles(PROVIDER, { query: { month: '$month' } }),
  'GET /batches/:id/attendance': allowOwners(
    PROVIDER,
    targetRecord('batch', { query: { month: '$month' } }),
  ),
  'GET /enrolments/:id/attendance': allowOwners(
    BOTH_PARTIES,
    targetRecord('enrolment', { query: { month: '$month' } }),
  ),
  'GET /batches/:id/register.csv': allowOwners(
    PROVIDER,
    targetRecord('batch', { query: { from: '$today', to: '$today' } }),
  ),
  'GET /batches/:id/register.pdf': allowOwners(
    PROVIDER,
    targetRecord('batch', { query: { from: '$today', to: '$today' } }),
  ),
  'GET /attendance/insights': allowOwners(PROVIDER, LISTING_FILTER),
  'GET /attendance/trends': allowOwners(PROVIDER, LISTING_FILTER),
  'PUT /attendance/settings': allowRoles(PROVIDER, { body: { thresholdPercent: 80 } }),
  'GET /listings/:id/holidays': allowOwners(PROVIDER, targetRecord('listing')),
  'POST /calendar-entries': allowOwners(PROVIDER, {
    body: { kind: 'holiday', listingId: '$listing', from: '$today', to: '$today', note: 'Holi' },
  }),
  'DELETE /calendar-entries/:id': allowOwners(
    PROVIDER,
    targetRecord('holiday', { isDestructive: true }),
  ),
  'GET /my/classes': allowRoles(LEARNER),
  'GET /my/absence-alerts': allowRoles(LEARNER),
  'PUT /my/absence-alerts': allowRoles(LEARNER, { body: { enabled: true } }),

  'POST /fees': allowOwners(PROVIDER, { body: { ...FEE_TERMS, enrolmentId: '$enrolment' } }),
  'POST /fees/bulk': allowOwners(PROVIDER, {
    body: { ...FEE_TERMS, dues: [{ id: '$newId', enrolmentId: '$enrolment' }] },
  }),
  'GET /fees/:id': allowOwners(BOTH_PARTIES, targetRecord('fee')),
  'PATCH /fees/:id': allowOwners(PROVIDER, targetRecord('fee', { body: { amount: 300000 } })),
  'POST /fees/:id/paid': allowOwners(
    PROVIDER,
    targetRecord('fee', { body: { amount: 100, method: 'upi', paidAt: '$today' } }),
  ),
  'POST /fees/:id/discount': allowOwners(PROVIDER, targetRecord('fee', { body: { amount: 100 } })),
  'POST /fees/:id/waive': allowOwners(PROVIDER, targetRecord('fee', { body: {} })),
  'POST /fees/:id/revert': allowOwners(
    PROVIDER,
    targetRecord('fee', { body: { creditId: '$payment' }, isDestructive: true }),
  ),
  'DELETE /fees/:id': allowOwners(PROVIDER, targetRecord('fee')),
  'GET /fees': allowOwners(PROVIDER, LISTING_FILTER),
  'GET /fees/ledger.csv': allowOwners(PROVIDER, LISTING_FILTER),
  'GET /payments/:id/receipt.pdf': allowOwners(BOTH_PARTIES, targetRecord('payment')),
  'GET /my/fees': allowRoles(LEARNER),
  'GET /my/payments': allowRoles(LEARNER),
  'POST /fees/:id/reminder': allowOwners(PROVIDER, targetRecord('fee')),
  'GET /fees/reminders': allowOwners(PROVIDER, LISTING_FILTER),
  'POST /fees/reminders': allowOwners(PROVIDER, { body: { listingId: '$listing' } }),
  'GET /monthly-fees': allowRoles(PROVIDER),
  'PUT /batches/:id/monthly-fee': allowOwners(
    PROVIDER,
    targetRecord('batch', {
      body: { amount: 100000, dueDay: 5, overrides: [{ enrolmentId: '$enrolment', amount: 500 }] },
    }),
  ),
  'DELETE /batches/:id/monthly-fee': allowOwners(PROVIDER, targetRecord('batch')),

  'GET /updates/audience': allowOwners(PROVIDER, LISTING_FILTER),
  'POST /updates': allowOwners(PROVIDER, {
    body: {
      listingId: '$listing',
      batchId: '$batch',
      title: 'No class',
      body: 'See you on Monday',
    },
  }),
  'GET /updates': allowOwners(PROVIDER, LISTING_FILTER),
  'GET /my/updates': allowRoles(LEARNER),
  'POST /my/updates/read': allowRoles(LEARNER, { body: { ids: ['$update'] } }),
};
