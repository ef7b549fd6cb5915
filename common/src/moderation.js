export const REPORT_REASONS = {
  abusive: 'Abusive or hateful',
  misleading: 'False or misleading',
  spam: 'Spam or a scam',
  unsafe: 'Unsafe for children',
  other: 'Something else',
};

/** What can be reported, and what an admin can do about each. A reply's id is its review's id. */
export const REPORT_TARGETS = {
  listing: { label: 'Listing', resolutions: ['take_down', 'suspend', 'dismiss'] },
  review: { label: 'Review', resolutions: ['remove_review', 'suspend', 'dismiss'] },
  reply: { label: 'Reply', resolutions: ['remove_reply', 'suspend', 'dismiss'] },
  message: { label: 'Message', resolutions: ['suspend', 'dismiss'] },
};
