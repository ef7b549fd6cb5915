export const LEAD_STATUSES = ['new', 'contacted', 'converted', 'lost'];

/** A learner has at most one lead in these statuses for each listing. */
export const OPEN_LEAD_STATUSES = ['new', 'contacted'];

const NEXT_STATUSES = {
  new: ['contacted', 'converted', 'lost'],
  contacted: ['converted', 'lost'],
  // A converted lead can enrol a sibling or a second batch.
  converted: ['converted'],
  lost: ['contacted'],
};

export const canChangeStatus = (fromStatus, toStatus) =>
  NEXT_STATUSES[fromStatus].includes(toStatus);
