export const leadKeys = {
  all: ['leads'],
  lists: ['leads', 'list'],
  list: (filters) => ['leads', 'list', filters],
  snapshot: ['leads', 'snapshot'],
  details: ['leads', 'detail'],
  detail: (leadId) => ['leads', 'detail', leadId],
  threads: ['leads', 'thread'],
  thread: (leadId) => ['leads', 'thread', leadId],
  enquiry: (listingId) => ['leads', 'enquiry', listingId],
};
