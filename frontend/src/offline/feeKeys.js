export const feeKeys = {
  all: ['fees'],
  lists: ['fees', 'list'],
  list: (filters) => ['fees', 'list', filters],
  snapshots: ['fees', 'snapshot'],
  snapshot: (status) => ['fees', 'snapshot', { status }],
  detail: (feeId) => ['fees', 'detail', feeId],
  monthly: ['fees', 'monthly'],
  reminders: (scope) => ['fees', 'reminders', scope],
  learnerFees: ['fees', 'learnerFees'],
  learnerPayments: ['fees', 'learnerPayments'],
};

export const dashboardKeys = {
  all: ['dashboard'],
  listing: (listingId) => ['dashboard', listingId],
};
