/** Filters a provider's cached leads, so that a list that was never fetched opens offline. */
import { LEAD_STATUSES } from '@chalklane/common/leads/status';

const countStatuses = (leads) =>
  Object.fromEntries(
    LEAD_STATUSES.map((status) => [status, leads.filter((lead) => lead.status === status).length]),
  );

const matchesSearch = ({ learnerName, studentName, message, lastMessage }, q) =>
  [learnerName, studentName, message, lastMessage.text]
    .join(' ')
    .toLowerCase()
    .includes(q.toLowerCase());

/**
 * Applies the parameters of `GET /leads` to `leads`. If `isPartial`, the server has more leads, so
 * the list has no `statusCounts`, and is undefined when nothing matches.
 */
export const buildLeadList = (leads, { listingId, status, q = '' }, { isPartial }) => {
  const listingLeads = leads.filter((lead) => !listingId || lead.listingId === listingId);
  const items = listingLeads.filter(
    (lead) => (!status || lead.status === status) && matchesSearch(lead, q),
  );
  if (!isPartial) return { items, statusCounts: countStatuses(listingLeads) };
  return items.length > 0 ? { items, isPartial } : undefined;
};
